import type { ApiClient } from '../api/apiClient.ts';
import { hasErrorCode } from '../api/ApiError.ts';
import type { Project } from '../api/schema.ts';
import type { KeyValueStorage } from '../storage/KeyValueStorage.ts';
import { EditQueue } from './EditQueue.ts';
import { ProjectEditor } from './ProjectEditor.ts';
import { ProjectSync } from './ProjectSync.ts';
import { listCachedProjects, ReplicaCache } from './ReplicaCache.ts';
import { ServerClock } from './ServerClock.ts';
import type { SyncDependencies, SyncEvent } from './syncDependencies.ts';
import { UndeliveredTexts } from './UndeliveredTexts.ts';

export interface LocalProject {
  sync: ProjectSync;
  editor: ProjectEditor;
}

interface SyncManagerOptions {
  api: ApiClient;
  /** Scoped to one user of one server. */
  storage: KeyValueStorage;
  createId: () => string;
  getDeviceTimeMs: () => number;
}

/** Owns one user's edit queue and local projects. */
export class SyncManager {
  readonly queue: EditQueue;
  readonly undeliveredTexts: UndeliveredTexts;
  private readonly dependencies: SyncDependencies;
  private readonly projectsStorage: KeyValueStorage;
  private readonly projectById = new Map<string, LocalProject>();
  private readonly listeners = new Set<(event: SyncEvent) => void>();

  constructor({ api, storage, createId, getDeviceTimeMs }: SyncManagerOptions) {
    this.queue = new EditQueue(storage.createScope('edits'));
    this.undeliveredTexts = new UndeliveredTexts(storage.createScope('undelivered'));
    this.projectsStorage = storage.createScope('projects');
    this.dependencies = {
      api,
      createId,
      queue: this.queue,
      undeliveredTexts: this.undeliveredTexts,
      clock: new ServerClock(storage, getDeviceTimeMs),
      emitEvent: (event) => this.listeners.forEach((listener) => listener(event)),
    };
  }

  /** Must resolve before any other method is called. */
  async load(): Promise<void> {
    await Promise.all([
      this.queue.load(),
      this.undeliveredTexts.load(),
      this.dependencies.clock.load(),
    ]);
  }

  /** Returns a function that removes the listener. */
  addListener(listener: (event: SyncEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  getProject(projectId: string): LocalProject {
    const existingProject = this.projectById.get(projectId);
    if (existingProject) return existingProject;
    const cache = new ReplicaCache(this.projectsStorage.createScope(projectId));
    const sync = new ProjectSync(projectId, cache, this.dependencies);
    const project = { sync, editor: new ProjectEditor(sync, this.dependencies) };
    this.projectById.set(projectId, project);
    return project;
  }

  listProjectIdsWithEdits(): string[] {
    return [...new Set(this.queue.store.getState().edits.map((edit) => edit.projectId))];
  }

  /** Returns the projects that can be opened offline. */
  listCachedProjects(): Promise<Project[]> {
    return listCachedProjects(this.projectsStorage);
  }

  /** Removes the project from this device if the server no longer gives the user access to it. */
  async removeIfInaccessible(projectId: string): Promise<void> {
    try {
      await this.dependencies.api.get('/projects/{projectId}', { params: { projectId } });
    } catch (error) {
      if (!hasErrorCode(error, 'project_not_found')) throw error;
      await this.getProject(projectId).sync.removeFromDevice();
    }
  }
}
