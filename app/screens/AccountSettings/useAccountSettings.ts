import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAccountScope, useSessionStore } from '../../hooks/useScopes.ts';
import { useSignOut } from '../../hooks/useSignOut.ts';
import type { SessionSummary } from '../../services/api/schema.ts';

interface AccountActions {
  renameUser(displayName: string): Promise<void>;
  changePassword(passwords: { currentPassword: string; newPassword: string }): Promise<void>;
  revokeSession(sessionId: string): Promise<void>;
  /** Also signs out. `password` is undefined for an account that has none. */
  deleteAccount(password: string | undefined): Promise<void>;
}

const SESSIONS_QUERY_KEY = ['sessions'];

export function useSessionList(): UseQueryResult<SessionSummary[]> {
  const { api } = useAccountScope();
  return useQuery({
    queryKey: SESSIONS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/sessions', { signal }),
  });
}

export function useAccountActions(): AccountActions {
  const { api } = useAccountScope();
  const queryClient = useQueryClient();
  const updateUser = useSessionStore((state) => state.updateUser);
  const signOut = useSignOut();

  return {
    async renameUser(displayName) {
      await updateUser(await api.patch('/me', { body: { displayName } }));
    },

    async changePassword(body) {
      await api.put('/me/password', { body });
      void queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY });
    },

    async revokeSession(sessionId) {
      await api.delete('/me/sessions/{sessionId}', { params: { sessionId } });
      await queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY });
    },

    async deleteAccount(password) {
      await api.post('/me/deletion', { body: { password } });
      await signOut();
    },
  };
}
