import { createStore } from 'zustand/vanilla';
import type { Project } from '../api/schema.ts';
import type { DeviceFile, FileService } from '../device/FileService.ts';
import { SerialExecutor } from '../SerialExecutor.ts';
import type { KeyValueStorage } from '../storage/KeyValueStorage.ts';
import { getExtension } from './fileNames.ts';

interface MediaRecord {
  /** Relative to the documents directory. Clips of one file share it. */
  mediaLocalPath: string;
  kind: 'original' | 'proxy';
  sizeBytes: number;
}

/** Keyed by project id. */
export type LocalCopies = ReadonlyMap<string, MediaRecord & { file: DeviceFile }>;

/** Returns the project's imported file, unless another device has replaced the draft's file. */
export function findOriginalFile(copies: LocalCopies, project: Project): DeviceFile | null {
  const copy = copies.get(project.id);
  return copy?.kind === 'original' && copy.sizeBytes === project.sizeBytes ? copy.file : null;
}

/** Returns the other projects that use the same local file, such as clips of one recording. */
export function listProjectIdsSharingFile(copies: LocalCopies, projectId: string): string[] {
  const mediaLocalPath = copies.get(projectId)?.mediaLocalPath;
  return [...copies]
    .filter(([id, copy]) => id !== projectId && copy.mediaLocalPath === mediaLocalPath)
    .map(([id]) => id);
}

/** Returns true if the project cannot be transcribed until the user picks its file. */
export function isMediaMissing(copies: LocalCopies, project: Project): boolean {
  return project.uploadedBytes !== project.sizeBytes && !findOriginalFile(copies, project);
}

/** Returns the local equivalent of `project.mediaUrl`. With `usesProxy`, only the proxy is frame-exact. */
export function findPlayableFile(copies: LocalCopies, project: Project): DeviceFile | null {
  if (!project.usesProxy) return findOriginalFile(copies, project);
  const copy = copies.get(project.id);
  return copy?.kind === 'proxy' ? copy.file : null;
}

/** The media files that one user keeps on this device, at most one for each project. */
export class MediaLibrary {
  readonly store = createStore<{ copies: LocalCopies }>(() => ({ copies: new Map() }));
  private readonly executor = new SerialExecutor();

  constructor(
    private readonly files: FileService,
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  /** Loads the records, and discards those whose file is missing or incomplete. */
  async load(): Promise<void> {
    const copies = new Map(this.getCopies());
    for (const [projectId, record] of await this.storage.readAll<MediaRecord>()) {
      const file = await this.files.findStoredFile(record.mediaLocalPath);
      if (file?.sizeBytes === record.sizeBytes) copies.set(projectId, { ...record, file });
      else await this.discardFile([projectId], record);
    }
    this.store.setState({ copies });
  }

  getCopies(): LocalCopies {
    return this.store.getState().copies;
  }

  /** Stores a temporary file as the copy of every project in `projectIds`, replacing earlier copies. */
  addCopy(
    projectIds: readonly string[],
    temporaryFile: DeviceFile,
    kind: MediaRecord['kind'],
  ): Promise<void> {
    const mediaLocalPath = `media/${this.createId()}${getExtension(temporaryFile.name)}`;
    const record = { mediaLocalPath, kind, sizeBytes: temporaryFile.sizeBytes };
    return this.executor.run(async () => {
      for (const projectId of projectIds) await this.releaseCopy(projectId);
      // The record is written first, so that `load` finds a file whose storing was interrupted.
      await this.storage.writeMany(projectIds.map((projectId) => [projectId, record]));
      try {
        const file = await this.files.storeFile(temporaryFile, mediaLocalPath);
        this.publishCopy(projectIds, record, file);
      } catch (error) {
        await this.discardFile(projectIds, record);
        throw error;
      }
    });
  }

  /** Gives the copy of `sourceProjectId`, if it has one, to `projectIds`, which must have none. */
  shareCopy(sourceProjectId: string, projectIds: readonly string[]): Promise<void> {
    return this.executor.run(async () => {
      const copy = this.getCopies().get(sourceProjectId);
      if (!copy) return;
      const { file, ...record } = copy;
      await this.storage.writeMany(projectIds.map((projectId) => [projectId, record]));
      this.publishCopy(projectIds, record, file);
    });
  }

  removeCopy(projectId: string): Promise<void> {
    return this.executor.run(() => this.releaseCopy(projectId));
  }

  removeAllCopies(): Promise<void> {
    return this.executor.run(async () => {
      for (const projectId of this.getCopies().keys()) await this.releaseCopy(projectId);
    });
  }

  private publishCopy(projectIds: readonly string[], record: MediaRecord, file: DeviceFile): void {
    const copies = new Map(this.getCopies());
    for (const projectId of projectIds) copies.set(projectId, { ...record, file });
    this.store.setState({ copies });
  }

  /** Deletes the project's record, and its file unless another project uses it. */
  private async releaseCopy(projectId: string): Promise<void> {
    const copy = this.getCopies().get(projectId);
    if (!copy) return;
    const isShared = listProjectIdsSharingFile(this.getCopies(), projectId).length > 0;
    const copies = new Map(this.getCopies());
    copies.delete(projectId);
    this.store.setState({ copies });
    if (isShared) await this.storage.remove([projectId]);
    else await this.discardFile([projectId], copy);
  }

  private async discardFile(projectIds: readonly string[], record: MediaRecord): Promise<void> {
    await this.files.deleteStoredFile(record.mediaLocalPath);
    await this.storage.remove(projectIds);
  }
}
