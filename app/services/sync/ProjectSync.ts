import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { hasErrorCode } from '../api/ApiError.ts';
import type { Project } from '../api/schema.ts';
import { SerialExecutor } from '../SerialExecutor.ts';
import { applyChangePage } from './changePages.ts';
import type { PendingEdit } from './EditQueue.ts';
import { EditSender } from './EditSender.ts';
import { applyPendingEdits } from './optimisticEdits.ts';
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

/** Every edit changes `updatedAt`, which no open screen shows. It must not make them render. */
function shareUnchangedParts(shownProject: Project | undefined, project: Project): Project {
  if (!shownProject) return project;
  return replaceEqualDeep(shownProject, { ...project, updatedAt: shownProject.updatedAt });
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
  private hasStorageFailed = false;
  private readonly sender: EditSender;
  private readonly executor = new SerialExecutor();

  constructor(
    readonly projectId: string,
    private readonly cache: ReplicaCache,
    private readonly dependencies: SyncDependencies,
  ) {
    this.sender = new EditSender(projectId, dependencies);
  }

  /** Resolves once `edit` is durable, and only then shows it. */
  async addEdit(edit: PendingEdit): Promise<void> {
    await this.dependencies.queue.add(edit);
    this.store.setState(({ content }) => ({
      content: content && { ...content, rows: applyPendingEdits(content.rows, [edit]) },
    }));
  }

  /** Resolves once every edit, also one added meanwhile, has been accepted or rejected. */
  synchronize(): Promise<void> {
    return this.executor.run(async () => {
      try {
        await this.loadCache();
        do {
          await this.sender.sendEdits(this.replica);
          await this.fetchChanges();
        } while (this.sender.listUnansweredEdits().length > 0);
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
      this.replica = { ...this.replica, project };
      this.store.setState(({ content }) => ({
        content: content && { ...content, project: shareUnchangedParts(content.project, project) },
      }));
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
    const content = {
      project: shareUnchangedParts(this.store.getState().content?.project, project),
      rows: applyPendingEdits(rows, this.sender.listUnansweredEdits()),
    };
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

  private async fetchChanges(): Promise<void> {
    const replica = await this.fetchLatestReplica(this.replica);
    if (!replica || (replica === this.replica && !this.sender.hasAnsweredEdits())) return;
    await this.replaceReplica(replica);
    if (!this.hasStorageFailed) await this.sender.removeAnsweredEdits();
  }

  /** If the device's storage is full, the user is told once and the project stays in memory. */
  private async replaceReplica(replica: Replica): Promise<void> {
    this.replica = replica;
    this.publishContent(replica);
    try {
      await this.cache.save(replica);
      this.hasStorageFailed = false;
    } catch (error) {
      const { projectId, hasStorageFailed } = this;
      this.hasStorageFailed = true;
      if (!hasStorageFailed)
        this.dependencies.emitEvent({ kind: 'storageFailed', projectId, error });
    }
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
    if (!nextReplica.isComplete) await this.replaceReplica(nextReplica);
    return page.hasMore ? this.fetchLatestReplica(nextReplica) : nextReplica;
  }

  /** Removes a project that was deleted or is no longer shared, keeping its unsynced text. */
  private async removeProject(): Promise<void> {
    const { queue, undeliveredTexts, emitEvent } = this.dependencies;
    const { projectId, replica } = this;
    const unsentChanges = this.sender.listUnansweredEdits().flatMap((edit) => edit.changes);
    if (replica) await undeliveredTexts.addChanges(replica, unsentChanges);
    await queue.remove(queue.listEdits(projectId));
    await this.cache.clear();
    this.replica = null;
    this.store.setState({ content: null, isComplete: false });
    if (replica)
      emitEvent({ kind: 'projectRemoved', projectId, projectTitle: replica.project.title });
  }
}
