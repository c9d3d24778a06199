import { useEffect } from 'react';
import { useAppScope, useSessionStore } from './useScopes.ts';
import { useServerInfo } from './useServerInfo.ts';

/** Turns crash reports on once a hosted server has answered, and off for an on-premise server. */
export function useCrashReporting(): void {
  const { crashReporter } = useAppScope().device;
  const session = useSessionStore((state) => state.session);
  const serverInfo = useServerInfo().data;
  const edition = (session ?? serverInfo)?.edition;
  const userId = session?.edition === 'hosted' ? session.user.id : null;

  useEffect(() => {
    if (edition) crashReporter.setCollectionEnabled(edition === 'hosted');
  }, [crashReporter, edition]);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);
}
