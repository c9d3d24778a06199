export interface DeviceFile {
  /** Valid only until the app closes. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface MediaMetadata {
  durationSec: number;
  hasVideo: boolean;
  framesPerSecond: number | null;
}

export interface DownloadOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress(progress: number): void;
  signal?: AbortSignal;
}

export class FileAccessDeniedError extends Error {
  override readonly name = 'FileAccessDeniedError';
}

/**
 * Picked, shared and downloaded files are temporary. Pass each to `storeFile` or to
 * `deleteTemporaryFile`; the rest are deleted at the next launch.
 */
export interface FileService {
  /** Returns no file if the user cancels. */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<DeviceFile[]>;
  /** Opens Photos. Rejects with a FileAccessDeniedError if the user has denied access. */
  pickVideos(): Promise<DeviceFile[]>;
  /** Calls `listener` whenever files shared from another app are waiting, on subscribing too. */
  subscribeToShares(listener: () => void): () => void;
  /** Returns the waiting shared files, each only once. */
  takeSharedFiles(): Promise<DeviceFile[]>;

  /** Returns null if the device cannot read the file's duration. */
  readMediaMetadata(file: DeviceFile): Promise<MediaMetadata | null>;
  /** Loads the whole file into memory, so check `sizeBytes` first. */
  readFile(file: DeviceFile): Promise<ArrayBuffer>;
  readChunk(file: DeviceFile, offsetBytes: number, lengthBytes: number): Promise<ArrayBuffer>;

  downloadFile(url: string, fileName: string, options: DownloadOptions): Promise<DeviceFile>;
  /** Opens the share sheet. Keep the file afterwards: on Android, the other app reads it later. */
  shareFile(file: DeviceFile, mimeType: string): Promise<void>;
  /** Never deletes the user's own file. */
  deleteTemporaryFile(file: DeviceFile): Promise<void>;
  deleteAllTemporaryFiles(): Promise<void>;

  /** Makes a temporary file permanent. `path` is relative, as the documents directory moves on iOS. */
  storeFile(file: DeviceFile, path: string): Promise<DeviceFile>;
  findStoredFile(path: string): Promise<DeviceFile | null>;
  deleteStoredFile(path: string): Promise<void>;
}
