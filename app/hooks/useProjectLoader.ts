import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { hasErrorCode } from '../services/api/ApiError.ts';
import type { Project } from '../services/api/schema.ts';
import type { LocalProject } from '../services/sync/SyncManager.ts';
import { useAccountScope } from './useScopes.ts';

interface ProjectLoader {
  localProject: LocalProject;
  project: Project | undefined;
  error: unknown;
  /** True if the project was deleted or the user's access was revoked. */
  isRemoved: boolean;
  retryLoading(): void;
}

/** Opens a project from the cache or the server, and keeps it synchronised while mounted. */
export function useProjectLoader(projectId: string): ProjectLoader {
  const { syncManager, syncScheduler } = useAccountScope();
  const localProject = syncManager.getProject(projectId);
  useEffect(() => syncScheduler.watchProject(projectId), [syncScheduler, projectId]);

  const { store } = localProject.sync;
  const error = useStore(store, (state) => state.error);
  const retry = useMutation({ mutationFn: () => localProject.sync.synchronize() });
  return {
    localProject,
    project: useStore(store, (state) => state.content?.project),
    error: retry.isPending ? null : error,
    isRemoved: hasErrorCode(error, 'project_not_found'),
    retryLoading: () => retry.mutate(),
  };
}
