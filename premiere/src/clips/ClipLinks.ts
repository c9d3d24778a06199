import type { DeviceFile } from '../../../app/services/device/FileService.ts';
import type { LocalCopies } from '../../../app/services/media/MediaLibrary.ts';

/** Remembers, across restarts, which media file on this computer belongs to each project. */
export class ClipLinks {
  private readonly fileByProjectId: Map<string, DeviceFile>;

  constructor(
    private readonly storage: Pick<Storage, 'getItem' | 'setItem'>,
    private readonly storageKey: string,
  ) {
    this.fileByProjectId = new Map(JSON.parse(storage.getItem(storageKey) ?? '[]'));
  }

  linkFile(projectId: string, file: DeviceFile): void {
    this.fileByProjectId.set(projectId, file);
    this.storage.setItem(this.storageKey, JSON.stringify([...this.fileByProjectId]));
  }

  findMediaPath(projectId: string): string | undefined {
    return this.fileByProjectId.get(projectId)?.uri;
  }

  findLatestProjectId({ uri, sizeBytes }: DeviceFile): string | undefined {
    return [...this.fileByProjectId]
      .filter(([, file]) => file.uri === uri && file.sizeBytes === sizeBytes)
      .map(([projectId]) => projectId)
      .at(-1);
  }

  /**
   * Returns the links in the form that UploadManager reads. Each has its own `mediaLocalPath`, so
   * none reuses another's upload: a new mix can replace a file with the same path and size.
   */
  getCopies(): LocalCopies {
    return new Map(
      [...this.fileByProjectId].map(([projectId, file]) => [
        projectId,
        { file, kind: 'original', mediaLocalPath: projectId, sizeBytes: file.sizeBytes },
      ]),
    );
  }
}
