import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../config/queryClient.ts';
import { createApiClient } from '../services/api/apiClient.ts';
import type { ServerInfo } from '../services/api/schema.ts';
import { useSessionStore } from './useScopes.ts';

/** Describes the session's server or, before sign-in, the selected one. */
export function useServerInfo(): UseQueryResult<ServerInfo> {
  const serverUrl = useSessionStore((state) => state.session?.serverUrl ?? state.serverUrl);
  return useQuery({
    queryKey: [...QUERY_KEYS.serverInfo, serverUrl],
    queryFn: serverUrl ? () => createApiClient({ serverUrl }).get('/server') : skipToken,
  });
}
