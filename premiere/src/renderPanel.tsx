import '../../app/config/i18n.ts';
import { QueryClientProvider } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useStore } from 'zustand';
import { createQueryClient } from '../../app/config/queryClient.ts';
import { Button } from './components/Button.tsx';
import { EmptyState } from './components/EmptyState.tsx';
import type { UxpModules } from './host/UxpModules.ts';
import { createPanelScope, type PanelScope } from './scopes.ts';
import { AccountNavigator } from './screens/AccountNavigator.tsx';
import { SignInScreen } from './screens/SignIn/SignInScreen.tsx';
import { TEXTS } from './texts.ts';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <EmptyState title={t('common.crashTitle')} message={TEXTS.crashMessage}>
      <Button label={t('common.crashAction')} onClick={resetErrorBoundary} />
    </EmptyState>
  );
}

function QueryCacheProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function Panel({ panelScope }: { panelScope: PanelScope }): ReactNode {
  const { isRestored, session } = useStore(panelScope.sessionStore);
  if (!isRestored) return null;
  // The key gives each session its own cache, so that no user sees another's data.
  return (
    <QueryCacheProvider key={session?.token}>
      {session ? (
        <AccountNavigator panelScope={panelScope} session={session} />
      ) : (
        <SignInScreen panelScope={panelScope} />
      )}
    </QueryCacheProvider>
  );
}

export function renderPanel(modules: UxpModules, defaultServerUrl: string | null): void {
  // React DOM uses this class in an instanceof test on every commit, and UXP has no iframes.
  if (!('HTMLIFrameElement' in window)) Object.assign(window, { HTMLIFrameElement: class {} });

  const panelScope = createPanelScope(modules, defaultServerUrl);
  void panelScope.sessionStore.getState().restoreSession();
  createRoot(document.getElementById('root')!).render(
    <ErrorBoundary FallbackComponent={CrashFallback}>
      <Panel panelScope={panelScope} />
    </ErrorBoundary>,
  );
}
