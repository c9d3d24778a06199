import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../../../app/services/api/apiClient.ts';
import { applyChangePage } from '../../../../app/services/sync/changePages.ts';
import type { Replica } from '../../../../app/services/sync/projectContent.ts';
import { useAccountScope } from '../../scopes.ts';

const POLL_INTERVAL_MS = 3000;

async function fetchChanges(
  api: ApiClient,
  projectId: string,
  replica: Replica | null,
): Promise<Replica> {
  const since = replica?.sequence ?? 0;
  const page = await api.get('/projects/{projectId}/changes', {
    params: { projectId },
    query: { since },
  });
  const wasRestoredFromBackup = page.sequence < since;
  if (wasRestoredFromBackup) return fetchChanges(api, projectId, null);

  const nextReplica = page.project ? applyChangePage(replica, page, page.project) : replica;
  if (!nextReplica) throw new Error(`The first change page of ${projectId} has no project`);
  return page.hasMore ? fetchChanges(api, projectId, nextReplica) : nextReplica;
}

/** Downloads the project's content, then polls for the changes made elsewhere. */
export function useReplica(projectId: string): UseQueryResult<Replica> {
  const { api } = useAccountScope();
  return useQuery({
    queryKey: ['replica', projectId],
    queryFn: ({ client, queryKey }) =>
      fetchChanges(api, projectId, client.getQueryData<Replica>(queryKey) ?? null),
    refetchInterval: POLL_INTERVAL_MS,
    // applyChangePage already keeps the identity of unchanged rows.
    structuralSharing: false,
  });
}
