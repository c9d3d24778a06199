import { createReadStream, createWriteStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import {
  paginateListObjectsV2,
  paginateListParts,
  S3,
  S3ServiceException,
  type CompletedPart,
} from '@aws-sdk/client-s3';
import { shareDownloads } from './shared-downloads.ts';
import type { ByteRange, Storage, UploadPart } from './storage.ts';

interface S3Settings {
  bucket: string;
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** S3 allows 10,000 parts, so `writeFile` stores up to 156 GiB. */
const FILE_PART_SIZE_BYTES = 16 * 1024 * 1024;
const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
/** Each media stream holds a socket for as long as it plays; the SDK's default is 50. */
const AGENT_OPTIONS = { maxSockets: Infinity };

function isMissingUploadError(error: unknown): boolean {
  return error instanceof S3ServiceException && error.name === 'NoSuchUpload';
}

export class S3Storage implements Storage {
  private readonly client: S3;
  private readonly bucket: string;

  constructor({ bucket, endpoint, region, accessKeyId, secretAccessKey }: S3Settings) {
    this.bucket = bucket;
    this.client = new S3({
      endpoint,
      region,
      // With explicit credentials, the SDK contacts no host other than `endpoint`.
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: true,
      // Many S3-compatible servers reject the checksum headers that the SDK adds by default.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
        httpAgent: AGENT_OPTIONS,
        httpsAgent: AGENT_OPTIONS,
      },
    });
  }

  async checkAccess(): Promise<void> {
    await this.client.listObjectsV2({ Bucket: this.bucket, MaxKeys: 1 });
  }

  async createUpload(key: string): Promise<string> {
    await this.abortUploads(key);
    const { UploadId } = await this.client.createMultipartUpload(this.locateObject(key));
    if (!UploadId) throw new Error(`CreateMultipartUpload returned no UploadId for key "${key}"`);
    return UploadId;
  }

  async writePart(key: string, part: UploadPart): Promise<void> {
    await this.uploadPart(key, part).catch((error) => this.ignoreIfCompleted(key, error));
  }

  async completeUpload(key: string, uploadId: string): Promise<void> {
    await this.joinParts(key, uploadId).catch((error) => this.ignoreIfCompleted(key, error));
  }

  async writeFile(key: string, sourcePath: string): Promise<void> {
    const { size: sizeBytes } = await stat(sourcePath);
    if (sizeBytes <= FILE_PART_SIZE_BYTES) {
      await this.client.putObject({ ...this.locateObject(key), Body: await readFile(sourcePath) });
      return;
    }

    const uploadId = await this.createUpload(key);
    for (let index = 0; index * FILE_PART_SIZE_BYTES < sizeBytes; index++) {
      const offsetBytes = index * FILE_PART_SIZE_BYTES;
      const range = { start: offsetBytes, end: offsetBytes + FILE_PART_SIZE_BYTES - 1 };
      const data = await buffer(createReadStream(sourcePath, range));
      await this.uploadPart(key, { uploadId, index, offsetBytes, data });
    }
    await this.joinParts(key, uploadId);
  }

  async copyObject(sourceKey: string, key: string): Promise<void> {
    const CopySource = `${this.bucket}/${sourceKey}`;
    await this.client.copyObject({ ...this.locateObject(key), CopySource });
  }

  async getSizeBytes(key: string): Promise<number> {
    return Number((await this.client.headObject(this.locateObject(key))).ContentLength);
  }

  async createReadStream(key: string, range?: ByteRange): Promise<Readable> {
    const { Body } = await this.client.getObject({
      ...this.locateObject(key),
      Range: range && `bytes=${range.start}-${range.end}`,
    });
    return Body as Readable;
  }

  readonly useLocalFile = shareDownloads(async (key, path) =>
    pipeline(await this.createReadStream(key), createWriteStream(path)),
  );

  async deleteByPrefix(prefix: string): Promise<void> {
    await this.abortUploads(prefix);
    const request = { Bucket: this.bucket, Prefix: prefix };
    for await (const { Contents = [] } of paginateListObjectsV2({ client: this.client }, request)) {
      for (const { Key } of Contents) await this.client.deleteObject({ Bucket: this.bucket, Key });
    }
  }

  private locateObject(key: string): { Bucket: string; Key: string } {
    return { Bucket: this.bucket, Key: key };
  }

  private async uploadPart(key: string, { uploadId, index, data }: UploadPart): Promise<void> {
    const upload = { ...this.locateObject(key), UploadId: uploadId };
    await this.client.uploadPart({ ...upload, PartNumber: index + 1, Body: data });
  }

  /** Lists the parts on the S3 server, because other processes may have written some of them. */
  private async joinParts(key: string, uploadId: string): Promise<void> {
    const upload = { ...this.locateObject(key), UploadId: uploadId };
    const parts: CompletedPart[] = [];
    for await (const { Parts = [] } of paginateListParts({ client: this.client }, { ...upload })) {
      parts.push(...Parts.map(({ PartNumber, ETag }) => ({ PartNumber, ETag })));
    }
    await this.client.completeMultipartUpload({ ...upload, MultipartUpload: { Parts: parts } });
  }

  /** An upload's id becomes invalid on completion, so the object's existence shows the outcome. */
  private async ignoreIfCompleted(key: string, error: unknown): Promise<void> {
    if (!isMissingUploadError(error)) throw error;
    await this.client.headObject(this.locateObject(key));
  }

  private async abortUploads(prefix: string): Promise<void> {
    const { Uploads = [] } = await this.client.listMultipartUploads({
      Bucket: this.bucket,
      Prefix: prefix,
    });
    for (const { Key, UploadId } of Uploads) {
      await this.client.abortMultipartUpload({ Bucket: this.bucket, Key, UploadId });
    }
  }
}
