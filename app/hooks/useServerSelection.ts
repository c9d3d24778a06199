import { useQueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../config/queryClient.ts';
import { createApiClient } from '../services/api/apiClient.ts';
import { verifyServer } from '../services/auth/serverVerification.ts';
import { useSessionStore } from './useScopes.ts';

/** Returns a function that selects `serverUrl` for sign-in if a Cuefinch server answers there. */
export function useServerSelection(): (serverUrl: string) => Promise<void> {
  const queryClient = useQueryClient();
  const selectServer = useSessionStore((state) => state.selectServer);
  return async (serverUrl) => {
    const serverInfo = await verifyServer(createApiClient({ serverUrl }));
    queryClient.setQueryData([...QUERY_KEYS.serverInfo, serverUrl], serverInfo);
    await selectServer(serverUrl);
  };
}
