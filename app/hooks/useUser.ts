import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../config/queryClient.ts';
import type { User } from '../services/api/schema.ts';
import { SessionContext, type Session } from '../stores/sessionStore.ts';
import { useRequiredContext } from './useRequiredContext.ts';
import { useAccountScope, useSessionStore } from './useScopes.ts';

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'AccountProvider');
}

/** Returns the signed-in user as last fetched, offline too. Invalidating `QUERY_KEYS.user` refreshes it. */
export function useUser(): User {
  return useSession().user;
}

/** Returns false in the on-premise edition, where the app shows no prices, credit or plans. */
export function useHasBilling(): boolean {
  return useSession().edition === 'hosted';
}

export function useUserQuery(): UseQueryResult<User> {
  const { api } = useAccountScope();
  const updateUser = useSessionStore((state) => state.updateUser);
  return useQuery({
    queryKey: QUERY_KEYS.user,
    async queryFn({ signal }) {
      const user = await api.get('/me', { signal });
      await updateUser(user);
      return user;
    },
  });
}
