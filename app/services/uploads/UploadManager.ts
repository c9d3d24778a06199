import { createStore } from 'zustand/vanilla';
import { uploadChunks } from '../../../core/upload.ts';
import type { ApiClient } from '../api/apiClient.ts';
import { hasErrorCode } from '../api/ApiError.ts';
import type { Project } from '../api/schema.ts';
import type { FileService } from '../device/FileService.ts';
import {
  findOriginalFile,
  listProjectIdsSharingFile,
  type MediaLibrary,
} from '../media/MediaLibrary.ts';
import { SerialExecutor } from '../SerialExecutor.ts';
import { copyUploadedMedia, sendMediaChunk } from './uploadRequests.ts';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface UploadState {
  activeProjectId: string | null;
  /** Set while a retry is scheduled. */
  failure: 'interrupted' | 'serverStorageFull' | null;
}

export type UploadStatus = 'running' | 'waiting' | 'offline' | 'interrupted' | 'serverStorageFull';

export function getUploadStatus(
  { activeProjectId, failure }: UploadState,
  projectId: string,
): UploadStatus {
  if (failure) return failure;
  return activeProjectId === null || activeProjectId === projectId ? 'running' : 'waiting';
}

/**
 * Uploads, one at a time, the projects that the server lists as uploading and whose file is on this
 * device. The server holds every offset, so an upload resumes after any interruption.
 */
export class UploadManager {
  readonly store = createStore<UploadState>(() => ({
    activeProjectId: null,
    failure: null,
  }));
  private readonly executor = new SerialExecutor();
  /** Null while the app is offline or in the background. */
  private signal: AbortSignal | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(
    private readonly api: ApiClient,
    private readonly files: Pick<FileService, 'readChunk'>,
    private readonly library: Pick<MediaLibrary, 'getCopies'>,
  ) {}

  /** Uploads until the returned function is called. */
  startUploading(): () => void {
    const controller = new AbortController();
    this.signal = controller.signal;
    this.resumeUploads();
    return () => {
      this.signal = null;
      clearTimeout(this.retryTimer);
      controller.abort();
    };
  }

  /** Checks for pending uploads now: after a payment, after a file was picked again, or to retry at once. */
  resumeUploads(): void {
    void this.executor.run(async () => {
      const { signal } = this;
      clearTimeout(this.retryTimer);
      if (!signal || this.library.getCopies().size === 0) return;
      this.store.setState({ failure: null });
      try {
        await this.uploadPendingProjects(signal);
      } catch (error) {
        if (!signal.aborted) this.scheduleRetry(error);
      }
      this.store.setState({ activeProjectId: null });
    });
  }

  private scheduleRetry(error: unknown): void {
    const failure = hasErrorCode(error, 'storage_full') ? 'serverStorageFull' : 'interrupted';
    this.store.setState({ failure });
    this.retryTimer = setTimeout(() => this.resumeUploads(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Rejects only after trying every project, so that one unreadable file blocks no other. */
  private async uploadPendingProjects(signal: AbortSignal): Promise<void> {
    const errors: unknown[] = [];
    const projects = await this.listUploadingProjects(signal);
    // Started uploads go first, so that the projects that share their files can copy them.
    projects.sort((first, second) => second.uploadedBytes - first.uploadedBytes);
    for (const project of projects) {
      if (signal.aborted) return;
      await this.uploadProject(project, signal).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  private async listUploadingProjects(signal: AbortSignal, cursor?: string): Promise<Project[]> {
    const query = { status: 'uploading', cursor };
    const { projects, nextCursor } = await this.api.get('/projects', { query, signal });
    if (!nextCursor) return projects;
    return [...projects, ...(await this.listUploadingProjects(signal, nextCursor))];
  }

  /** Returns the project's `uploadedBytes`: all of them, if another project has sent its file. */
  private async reuseSharedUpload(project: Project, signal: AbortSignal): Promise<number> {
    const sourceProjectIds = listProjectIdsSharingFile(this.library.getCopies(), project.id);
    if (sourceProjectIds.length === 0) return project.uploadedBytes;
    return copyUploadedMedia(this.api, { projectId: project.id, sourceProjectIds }, signal);
  }

  private async uploadProject(project: Project, signal: AbortSignal): Promise<void> {
    const file = findOriginalFile(this.library.getCopies(), project);
    if (!file) return;
    this.store.setState({ activeProjectId: project.id });
    await uploadChunks({
      sizeBytes: file.sizeBytes,
      uploadedBytes: await this.reuseSharedUpload(project, signal),
      readChunk: (offsetBytes, lengthBytes) => this.files.readChunk(file, offsetBytes, lengthBytes),
      sendChunk: (offsetBytes, chunk) =>
        sendMediaChunk(this.api, { projectId: project.id, offsetBytes, chunk }, signal),
      onProgress: () => {
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      },
    });
  }
}
