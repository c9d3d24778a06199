import { ApiError } from '../api/ApiError.ts';
import type { SyncManager } from './SyncManager.ts';

const POLL_INTERVAL_MS = 2000;
const PROJECT_REFRESH_INTERVAL_MS = 60 * 60 * 1000;

/** Decides when projects synchronise: while they are on screen, and while they have pending edits. */
export class SyncScheduler {
  private readonly watcherCounts = new Map<string, number>();
  private readonly refreshTimesMs = new Map<string, number>();
  private readonly runningProjectIds = new Set<string>();

  constructor(
    private readonly manager: SyncManager,
    private readonly reportError: (error: unknown) => void,
  ) {}

  /** Polls until the returned function is called. */
  startPolling(): () => void {
    const timer = setInterval(() => this.synchronizeActiveProjects(), POLL_INTERVAL_MS);
    const unsubscribe = this.manager.queue.store.subscribe((state, previousState) => {
      if (state.edits.length > previousState.edits.length) this.synchronizeActiveProjects();
    });
    this.synchronizeActiveProjects();
    void this.removeInaccessibleProjects();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  /** Loads the project and includes it in polling until the returned function is called. */
  watchProject(projectId: string): () => void {
    this.addWatchers(projectId, 1);
    void this.synchronizeProject(projectId);
    return () => this.addWatchers(projectId, -1);
  }

  async removeInaccessibleProjects(): Promise<void> {
    try {
      for (const { id } of await this.manager.listCachedProjects()) {
        await this.manager.removeIfInaccessible(id);
      }
    } catch (error) {
      this.handleError(error);
    }
  }

  private addWatchers(projectId: string, count: number): void {
    this.watcherCounts.set(projectId, (this.watcherCounts.get(projectId) ?? 0) + count);
  }

  private synchronizeActiveProjects(): void {
    const projectIds = new Set([
      ...this.watcherCounts.keys(),
      ...this.manager.listProjectIdsWithEdits(),
    ]);
    for (const projectId of projectIds) void this.synchronizeProject(projectId);
  }

  private async synchronizeProject(projectId: string): Promise<void> {
    if (this.runningProjectIds.has(projectId)) return;
    this.runningProjectIds.add(projectId);
    try {
      const { sync } = this.manager.getProject(projectId);
      await sync.synchronize();
      if (Date.now() - (this.refreshTimesMs.get(projectId) ?? 0) > PROJECT_REFRESH_INTERVAL_MS) {
        await sync.refreshProject();
        this.refreshTimesMs.set(projectId, Date.now());
      }
    } catch (error) {
      this.handleError(error);
    }
    this.runningProjectIds.delete(projectId);
    this.unloadIfIdle(projectId);
  }

  private unloadIfIdle(projectId: string): void {
    const hasEdits = this.manager.listProjectIdsWithEdits().includes(projectId);
    if (hasEdits || this.watcherCounts.get(projectId)) return;
    this.watcherCounts.delete(projectId);
    this.refreshTimesMs.delete(projectId);
    void this.manager.getProject(projectId).sync.unload();
  }

  /** A failed request is expected on a phone, and the next poll repeats it. */
  private handleError(error: unknown): void {
    if (!(error instanceof ApiError)) this.reportError(error);
  }
}
