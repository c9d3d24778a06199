import type { DeviceFile } from '../../../app/services/device/FileService.ts';
import type { UxpModules } from './UxpModules.ts';

/** The computer's files. In the panel, the `uri` of a DeviceFile is its native path. */
export class UxpFiles {
  constructor(private readonly modules: UxpModules) {}

  /** Returns null if no file can be read at `path`. */
  async getSizeBytes(path: string): Promise<number | null> {
    const stats = await this.modules.fs.lstat(path).catch(() => null);
    return stats?.size ?? null;
  }

  async readChunk(
    file: DeviceFile,
    offsetBytes: number,
    lengthBytes: number,
  ): Promise<ArrayBuffer> {
    // Resuming with a file that was replaced would join two recordings.
    const sizeBytes = await this.getSizeBytes(file.uri);
    if (sizeBytes !== file.sizeBytes) {
      throw new Error(`The size of ${file.uri} is ${sizeBytes}, expected ${file.sizeBytes}`);
    }
    const descriptor = await this.modules.fs.open(file.uri, 'r');
    try {
      return await this.readBytes(descriptor, offsetBytes, lengthBytes);
    } finally {
      await this.modules.fs.close(descriptor);
    }
  }

  /** Returns the path of a new, permanent file. It never overwrites one that a sequence may use. */
  async saveTextFile(fileName: string, text: string): Promise<string> {
    const dataDirectory = await this.modules.uxp.storage.localFileSystem.getDataFolder();
    const directory = await dataDirectory.createFolder(crypto.randomUUID());
    const file = await directory.createFile(fileName);
    await file.write(text);
    return file.nativePath;
  }

  private async readBytes(
    descriptor: number,
    offsetBytes: number,
    lengthBytes: number,
  ): Promise<ArrayBuffer> {
    const { fs } = this.modules;
    const buffer = new ArrayBuffer(lengthBytes);
    let filledBytes = 0;
    while (filledBytes < lengthBytes) {
      const position = offsetBytes + filledBytes;
      const missingBytes = lengthBytes - filledBytes;
      const { bytesRead } = await fs.read(descriptor, buffer, filledBytes, missingBytes, position);
      if (bytesRead === 0) throw new Error(`Unexpected end of file at position ${position}`);
      filledBytes += bytesRead;
    }
    return buffer;
  }
}
