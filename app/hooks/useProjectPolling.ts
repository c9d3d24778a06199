import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isProjectInProgress } from '../../core/project-status.ts';
import { hasErrorCode } from '../services/api/ApiError.ts';
import type { Project } from '../services/api/schema.ts';
import { useIsOnline } from './useConnectivity.ts';
import { removeListedProject, replaceListedProject } from './useProjectList.ts';
import { useAccountScope } from './useScopes.ts';

const POLL_INTERVAL_MS = 2000;
/** A thumbnail or proxy can follow the transcript, but it never arrives if its job fails. */
const DERIVED_FILE_TIMEOUT_MS = 2 * 60 * 1000;

function isAwaitingDerivedFile(project: Project): boolean {
  const lacksThumbnail = project.pictureSize !== null && project.thumbnailUrl === null;
  const lacksProxy = project.usesProxy && project.mediaUrl === null;
  const isRecent = Date.now() - Date.parse(project.updatedAt) < DERIVED_FILE_TIMEOUT_MS;
  return (lacksThumbnail || lacksProxy) && isRecent;
}

/** Polls one row of the list while its jobs are running. Only mounted rows poll. */
export function useProjectPolling(project: Project): void {
  const { api, mediaDownloader } = useAccountScope();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  async function pollProject(signal: AbortSignal): Promise<Project> {
    try {
      const latest = await api.get('/projects/{projectId}', {
        params: { projectId: project.id },
        signal,
      });
      replaceListedProject(queryClient, latest);
      void mediaDownloader.replaceOriginalWithProxy(latest);
      return latest;
    } catch (error) {
      if (hasErrorCode(error, 'project_not_found')) removeListedProject(queryClient, project.id);
      throw error;
    }
  }

  useQuery({
    queryKey: ['projectPoll', project.id],
    queryFn: ({ signal }) => pollProject(signal),
    enabled: () => isOnline && (isProjectInProgress(project) || isAwaitingDerivedFile(project)),
    refetchInterval: POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
    gcTime: 0,
  });
}
