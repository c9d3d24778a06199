import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient.ts';
import { hasErrorCode } from '../api/ApiError.ts';
import type { Project } from '../api/schema.ts';
import type { FileService } from '../device/FileService.ts';
import { getExtension } from './fileNames.ts';
import type { MediaLibrary } from './MediaLibrary.ts';

/** Keyed by project id. Progress is a fraction from 0 to 1. */
type DownloadProgress = Partial<Record<string, number>>;

/** Downloads projects' media into the library, and keeps the library in sync with the server. */
export class MediaDownloader {
  readonly store = createStore<DownloadProgress>(() => ({}));
  private readonly controllerByProjectId = new Map<string, AbortController>();

  constructor(
    private readonly api: ApiClient,
    private readonly files: FileService,
    private readonly library: MediaLibrary,
  ) {}

  /** Does nothing while the project has no `mediaUrl` or is being downloaded. */
  async downloadCopy({ id, mediaUrl, usesProxy }: Project): Promise<void> {
    if (!mediaUrl || this.controllerByProjectId.has(id)) return;
    const controller = new AbortController();
    this.controllerByProjectId.set(id, controller);
    this.store.setState({ [id]: 0 });
    try {
      const url = this.api.resolveUrl(mediaUrl);
      const fileName = `media${getExtension(new URL(url).pathname)}`;
      const file = await this.files.downloadFile(url, fileName, {
        signal: controller.signal,
        onProgress: (progress) => this.store.setState({ [id]: progress }),
      });
      await this.library.addCopy([id], file, usesProxy ? 'proxy' : 'original');
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      this.controllerByProjectId.delete(id);
      this.store.setState({ [id]: undefined });
    }
  }

  /** Also cancels a running download. */
  removeCopy(projectId: string): Promise<void> {
    this.controllerByProjectId.get(projectId)?.abort();
    return this.library.removeCopy(projectId);
  }

  removeAllCopies(): Promise<void> {
    this.controllerByProjectId.forEach((controller) => controller.abort());
    return this.library.removeAllCopies();
  }

  /** Replaces an imported file that is not frame-exact, so that its owner can play it offline. */
  async replaceOriginalWithProxy(project: Project): Promise<void> {
    if (!project.usesProxy || this.library.getCopies().get(project.id)?.kind !== 'original') return;
    // A failed download leaves the original in the library, so the next call tries again.
    await this.downloadCopy(project).catch(() => undefined);
  }

  /** Removes the copies of deleted and revoked projects, and fetches proxies that have become ready. */
  async refreshCopies(): Promise<void> {
    for (const projectId of this.library.getCopies().keys()) {
      try {
        const project = await this.api.get('/projects/{projectId}', { params: { projectId } });
        await this.replaceOriginalWithProxy(project);
      } catch (error) {
        if (!hasErrorCode(error, 'project_not_found')) return;
        await this.removeCopy(projectId);
      }
    }
  }
}
