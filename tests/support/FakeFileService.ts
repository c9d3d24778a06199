import { randomUUID } from 'node:crypto';
import {
  FileAccessDeniedError,
  type DeviceFile,
  type DownloadOptions,
  type FileService,
  type MediaMetadata,
} from '../../app/services/device/FileService.ts';

export interface FakeFile {
  name: string;
  content: string | Buffer;
  /** Defaults to the size of `content`. */
  sizeBytes?: number;
  /** Without it, the device cannot read the file as media. */
  metadata?: MediaMetadata;
}

const STORED_URI_PREFIX = 'file:///documents/';
const TEMPORARY_URI_PREFIX = 'file:///cache/';

/** Stands in for the phone's pickers, file system and share sheet, in memory. */
export class FakeFileService implements FileService {
  /** What the user chooses in the next picker. */
  nextPickedFiles: FakeFile[] = [];
  isPhotoAccessDenied = false;
  /** What the app has passed to the share sheet. */
  readonly outgoingShares: { name: string; mimeType: string; content: Buffer }[] = [];
  private readonly incomingShares: FakeFile[] = [];
  private readonly shareListeners = new Set<() => void>();
  private readonly fileByUri = new Map<string, FakeFile>();

  /** Simulates a share from another app. Call it inside `act`. */
  receiveShare(files: FakeFile[]) {
    this.incomingShares.push(...files);
    this.shareListeners.forEach((listener) => listener());
  }

  /** Returns the names of all files that take up the app's storage. */
  listFileNames() {
    return [...this.fileByUri.values()].map(({ name }) => name);
  }

  async pickDocuments() {
    const files = this.nextPickedFiles;
    this.nextPickedFiles = [];
    return files.map((file) => this.addTemporaryFile(file));
  }

  async pickVideos() {
    if (this.isPhotoAccessDenied) throw new FileAccessDeniedError('isPhotoAccessDenied is true');
    return this.pickDocuments();
  }

  subscribeToShares(listener: () => void) {
    this.shareListeners.add(listener);
    if (this.incomingShares.length > 0) listener();
    return () => void this.shareListeners.delete(listener);
  }

  async takeSharedFiles() {
    return this.incomingShares.splice(0).map((file) => this.addTemporaryFile(file));
  }

  async readMediaMetadata({ uri }: DeviceFile) {
    return this.getFile(uri).metadata ?? null;
  }

  readFile(file: DeviceFile) {
    return this.readChunk(file, 0, file.sizeBytes);
  }

  async readChunk({ uri }: DeviceFile, offsetBytes: number, lengthBytes: number) {
    const content = Buffer.from(this.getFile(uri).content);
    const bytes = content.subarray(offsetBytes, offsetBytes + lengthBytes);
    const chunk = new ArrayBuffer(bytes.length);
    new Uint8Array(chunk).set(bytes);
    return chunk;
  }

  async downloadFile(url: string, name: string, { onProgress, signal }: DownloadOptions) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
    const content = Buffer.from(await response.arrayBuffer());
    onProgress(1);
    return this.addTemporaryFile({ name, content });
  }

  async shareFile({ uri, name }: DeviceFile, mimeType: string) {
    this.outgoingShares.push({ name, mimeType, content: Buffer.from(this.getFile(uri).content) });
  }

  async deleteTemporaryFile({ uri }: DeviceFile) {
    this.fileByUri.delete(uri);
  }

  async deleteAllTemporaryFiles() {
    for (const uri of this.fileByUri.keys()) {
      if (uri.startsWith(TEMPORARY_URI_PREFIX)) this.fileByUri.delete(uri);
    }
  }

  async storeFile({ uri }: DeviceFile, path: string) {
    this.fileByUri.set(STORED_URI_PREFIX + path, this.getFile(uri));
    this.fileByUri.delete(uri);
    return this.describeFile(STORED_URI_PREFIX + path);
  }

  async findStoredFile(path: string) {
    const uri = STORED_URI_PREFIX + path;
    return this.fileByUri.has(uri) ? this.describeFile(uri) : null;
  }

  async deleteStoredFile(path: string) {
    this.fileByUri.delete(STORED_URI_PREFIX + path);
  }

  private addTemporaryFile(file: FakeFile) {
    const uri = TEMPORARY_URI_PREFIX + randomUUID();
    this.fileByUri.set(uri, file);
    return this.describeFile(uri);
  }

  private getFile(uri: string) {
    const file = this.fileByUri.get(uri);
    if (!file) throw new Error(`No file exists at ${uri}`);
    return file;
  }

  private describeFile(uri: string): DeviceFile {
    const { name, content, sizeBytes = Buffer.byteLength(content) } = this.getFile(uri);
    return { uri, name, sizeBytes };
  }
}
