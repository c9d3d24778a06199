import type { Readable } from 'node:stream';

/** Both ends are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface UploadPart {
  uploadId: string;
  index: number;
  offsetBytes: number;
  data: Buffer;
}

/** Object storage that every API process and worker shares. Keys never contain users' text. */
export interface Storage {
  /** Rejects if the storage cannot be reached. */
  checkAccess(): Promise<void>;

  /** Starts an object that arrives in parts, discarding earlier parts. Returns the upload's id. */
  createUpload(key: string): Promise<string>;
  /** Resolves once the part is durable. Idempotent, also after `completeUpload`. */
  writePart(key: string, part: UploadPart): Promise<void>;
  /** Idempotent, because the caller's transaction can fail afterwards and be repeated. */
  completeUpload(key: string, uploadId: string): Promise<void>;

  /** Stores a copy of the file at `sourcePath`. */
  writeFile(key: string, sourcePath: string): Promise<void>;
  /** Copies an object of up to 5 GiB inside the storage. Deleting either keeps the other. */
  copyObject(sourceKey: string, key: string): Promise<void>;
  getSizeBytes(key: string): Promise<number>;
  createReadStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Calls `operation` with the path of a local file that holds the object until it settles. */
  useLocalFile<Result>(key: string, operation: (path: string) => Promise<Result>): Promise<Result>;
  /** Deletes every object and unfinished upload under `prefix`, which ends with a slash. */
  deleteByPrefix(prefix: string): Promise<void>;
}
