import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { REQUEST_TIMEOUT_MS } from '../api/apiClient.ts';
import { hasErrorCode, isPermanentRejection } from '../api/ApiError.ts';
import { SerialExecutor } from '../SerialExecutor.ts';
import { applyChangePage } from './changePages.ts';
import type { PendingEdit } from './EditQueue.ts';
import { applyPendingEdit } from './optimisticEdits.ts';
import type { ProjectContent, Replica } from './projectContent.ts';
import type { ReplicaCache } from './ReplicaCache.ts';
import type { SyncDependencies } from './syncDependencies.ts';

interface ProjectState {
  /** The replica with the pending edits applied. Null until the cache or the server has answered. */
  content: ProjectContent | null;
  /** False while `content` holds only the first part of the project. */
  isComplete: boolean;
  /** The cause of the last failure to load a project that has no content. */
  error: unknown;
}

/** An edit of thousands of rows has megabytes, and must not time out on a slow connection. */
const TIMEOUT_MS_PER_CHANGE = 100;

/** After a conflict, the server's history has every text but those of rows that it never had. */
function listUnrecordedChanges(
  { rows }: Replica,
  { collection, changes }: PendingEdit,
): PendingEdit['changes'] {
  const knownIds = new Set(rows[collection].map((row) => row.id));
  return changes.filter(({ id, base }) => base !== null && !knownIds.has(id));
}

/** Keeps one project's local replica in sync with the server: sends edits, then fetches changes. */
export class ProjectSync {
  readonly store = createStore<ProjectState>(() => ({
    content: null,
    isComplete: false,
    error: null,
  }));
  private replica: Replica | null = null;
  private isCacheLoaded = false;
  /** These edits stay queued until the replica contains them, so that the screen never reverts. */
  private readonly acceptedEditIds = new Set<string>();
  private readonly executor = new SerialExecutor();

  constructor(
    readonly projectId: string,
    private readonly cache: ReplicaCache,
    private readonly dependencies: SyncDependencies,
  ) {}

  /** Resolves once `edit` is durable, and only then shows it. */
  async addEdit(edit: PendingEdit): Promise<void> {
    await this.dependencies.queue.add(edit);
    this.store.setState(({ content }) => ({ content: content && applyPendingEdit(content, edit) }));
  }

  /** Resolves once every edit added before the call has been accepted or rejected. */
  synchronize(): Promise<void> {
    return this.executor.run(async () => {
      try {
        await this.loadCache();
        await this.sendEdits();
        await this.fetchChanges();
      } catch (error) {
        if (hasErrorCode(error, 'project_not_found')) await this.removeProject();
        if (!this.replica) this.store.setState({ error });
        throw error;
      }
    });
  }

  /** Fetches the project's details, whose file URLs expire even if nothing changes. */
  refreshProject(): Promise<void> {
    return this.executor.run(async () => {
      if (!this.replica) return;
      const params = { projectId: this.projectId };
      const project = await this.dependencies.api.get('/projects/{projectId}', { params });
      this.replica = { ...this.replica, project: replaceEqualDeep(this.replica.project, project) };
      this.publishContent(this.replica);
    });
  }

  removeFromDevice(): Promise<void> {
    return this.executor.run(async () => {
      await this.loadCache();
      await this.removeProject();
    });
  }

  /** Frees the replica's memory. The next `synchronize` loads it from the cache. */
  unload(): Promise<void> {
    return this.executor.run(async () => {
      this.replica = null;
      this.isCacheLoaded = false;
      this.store.setState(this.store.getInitialState());
    });
  }

  private publishContent({ project, rows, isComplete }: Replica): void {
    const edits = this.dependencies.queue.listEdits(this.projectId);
    const content = edits.reduce(applyPendingEdit, { project, rows });
    this.store.setState({ content, isComplete, error: null });
  }

  private async loadCache(): Promise<void> {
    if (this.isCacheLoaded) return;
    try {
      this.replica = await this.cache.load((preview) => this.publishContent(preview));
    } catch {
      // The cache only copies the server, so an unreadable one is downloaded again.
      await this.cache.clear();
    }
    this.isCacheLoaded = true;
    if (this.replica) this.publishContent(this.replica);
  }

  private async sendEdits(): Promise<void> {
    const { api, queue } = this.dependencies;
    for (const edit of queue.listEdits(this.projectId)) {
      if (this.acceptedEditIds.has(edit.id)) continue;
      const { projectId, collection, ...body } = edit;
      try {
        await api.patch(`/projects/{projectId}/${collection}`, {
          params: { projectId },
          body: body as never,
          timeoutMs: REQUEST_TIMEOUT_MS + body.changes.length * TIMEOUT_MS_PER_CHANGE,
        });
        this.acceptedEditIds.add(edit.id);
      } catch (error) {
        await this.handleSendError(edit, error);
      }
    }
  }

  /** Drops an edit that the server has refused, so that it cannot block the queue. */
  private async handleSendError(edit: PendingEdit, error: unknown): Promise<void> {
    if (!isPermanentRejection(error) || error.code === 'project_not_found') throw error;
    const { queue, undeliveredTexts, emitEvent } = this.dependencies;
    if (this.replica) {
      const changes =
        error.status === 409 ? listUnrecordedChanges(this.replica, edit) : edit.changes;
      await undeliveredTexts.addEdits(this.replica, [{ ...edit, changes }]);
    }
    emitEvent({ kind: 'editRejected', projectId: this.projectId, error });
    await queue.remove([edit]);
    if (this.replica) this.publishContent(this.replica);
  }

  private async fetchChanges(): Promise<void> {
    const { queue } = this.dependencies;
    const replica = await this.fetchLatestReplica(this.replica);
    const acceptedEdits = queue
      .listEdits(this.projectId)
      .filter(({ id }) => this.acceptedEditIds.has(id));
    if (!replica || (replica === this.replica && acceptedEdits.length === 0)) return;

    if (await this.saveReplica(replica)) {
      await queue.remove(acceptedEdits);
      this.acceptedEditIds.clear();
    }
    this.publishContent(replica);
  }

  /** Returns false if the device's storage is full. The project then stays readable in memory. */
  private saveReplica(replica: Replica): Promise<boolean> {
    this.replica = replica;
    return this.cache.save(replica).then(
      () => true,
      () => false,
    );
  }

  /** Only a first download is shown page by page: one atomic edit can span several pages. */
  private async fetchLatestReplica(replica: Replica | null): Promise<Replica | null> {
    const { api, clock, emitEvent } = this.dependencies;
    const { projectId } = this;
    const since = replica?.sequence ?? 0;
    const page = await clock.measureRequest(() =>
      api.get('/projects/{projectId}/changes', { params: { projectId }, query: { since } }),
    );
    // The server is behind the replica only after it has been restored from a backup.
    if (page.sequence < since) return this.fetchLatestReplica(null);
    if (!page.project) return replica;

    // A first download also returns old notices, which concern edits made on other devices.
    const notices = replica?.isComplete ? page.conflicts : [];
    for (const notice of notices) emitEvent({ kind: 'conflict', projectId, notice });
    const nextReplica = applyChangePage(replica, page, page.project);
    if (!nextReplica.isComplete) {
      this.publishContent(nextReplica);
      await this.saveReplica(nextReplica);
    }
    return page.hasMore ? this.fetchLatestReplica(nextReplica) : nextReplica;
  }

  /** Removes a project that was deleted or is no longer shared, keeping its unsynced text. */
  private async removeProject(): Promise<void> {
    const { queue, undeliveredTexts, emitEvent } = this.dependencies;
    const { projectId, replica } = this;
    const edits = queue.listEdits(projectId);
    if (replica) await undeliveredTexts.addEdits(replica, edits);
    await queue.remove(edits);
    await this.cache.clear();
    this.replica = null;
    this.store.setState({ content: null, isComplete: false });
    if (replica)
      emitEvent({ kind: 'projectRemoved', projectId, projectTitle: replica.project.title });
  }
}
