import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorState } from '../components/ErrorState.tsx';
import { createQueryClient } from '../config/queryClient.ts';
import { useIsInForeground, useIsOnline } from '../hooks/useConnectivity.ts';
import { useAppScope } from '../hooks/useScopes.ts';
import { AccountScopeContext, loadAccountScope } from '../stores/accountScope.ts';
import { SessionContext, type Session } from '../stores/sessionStore.ts';

/** Gives one session its own services and query cache, so that no data passes between users. */
export function AccountProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactNode {
  const appScope = useAppScope();
  const [queryClient] = useState(createQueryClient);
  const { serverUrl, token, user } = session;
  const {
    data: accountScope,
    error,
    refetch,
  } = useQuery({
    queryKey: ['accountScope', token],
    queryFn: () => loadAccountScope(appScope, { serverUrl, token, userId: user.id }),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });

  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  useEffect(
    () => (isOnline && isInForeground ? accountScope?.startBackgroundWork() : undefined),
    [accountScope, isOnline, isInForeground],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!accountScope) return error && <ErrorState error={error} onRetry={refetch} />;
  return (
    <SessionContext value={session}>
      <AccountScopeContext value={accountScope}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AccountScopeContext>
    </SessionContext>
  );
}
