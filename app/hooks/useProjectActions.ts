import { useQueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../config/queryClient.ts';
import { hasErrorCode } from '../services/api/ApiError.ts';
import { removeListedProject, replaceListedProject } from './useProjectList.ts';
import { useAccountScope } from './useScopes.ts';

interface ProjectActions {
  renameProject(title: string): Promise<void>;
  deleteProject(): Promise<void>;
}

export function useProjectActions(projectId: string): ProjectActions {
  const { api, syncManager, mediaDownloader } = useAccountScope();
  const queryClient = useQueryClient();
  const params = { projectId };
  return {
    async renameProject(title) {
      const project = await api.patch('/projects/{projectId}', { params, body: { title } });
      replaceListedProject(queryClient, project);
      await syncManager.getProject(projectId).sync.refreshProject();
    },

    async deleteProject() {
      try {
        await api.delete('/projects/{projectId}', { params });
      } catch (error) {
        if (!hasErrorCode(error, 'project_not_found')) throw error;
      }
      // Deleting an unfinished project returns its credit.
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.user });
      removeListedProject(queryClient, projectId);
      await mediaDownloader.removeCopy(projectId);
      await syncManager.getProject(projectId).sync.removeFromDevice();
    },
  };
}
