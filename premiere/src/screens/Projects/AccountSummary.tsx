import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { QUERY_KEYS } from '../../../../app/config/queryClient.ts';
import { Button } from '../../components/Button.tsx';
import { useAccountScope } from '../../scopes.ts';
import { IDLE_POLL_INTERVAL_MS } from './useProjects.ts';

/** Shows the credit, where the edition has any, and Sign out. */
export function AccountSummary(): ReactNode {
  const { api, hasBilling, sessionStore } = useAccountScope();
  const { data: user } = useQuery({
    queryKey: QUERY_KEYS.user,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    refetchInterval: IDLE_POLL_INTERVAL_MS,
    enabled: hasBilling,
  });

  function signOut(): void {
    // Signing out also works offline. The server's session then lasts until it expires.
    api.post('/auth/logout').catch(() => undefined);
    void sessionStore.getState().endSession('signedOut');
  }

  return (
    <>
      {user && (
        <div className="badge accent">{t('projects.credit', { minutes: user.creditMinutes })}</div>
      )}
      <Button variant="link" label={t('account.signOut')} onClick={signOut} />
    </>
  );
}
