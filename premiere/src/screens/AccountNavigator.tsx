import { useEffect, useState, type ReactNode } from 'react';
import type { Session } from '../../../app/stores/sessionStore.ts';
import { AccountContext, createAccountScope, type PanelScope } from '../scopes.ts';
import { CheckoutScreen } from './Checkout/CheckoutScreen.tsx';
import { ProjectsScreen } from './Projects/ProjectsScreen.tsx';
import type { Route } from './routes.ts';
import { SelectionScreen } from './Selection/SelectionScreen.tsx';
import { TranscriptScreen } from './Transcript/TranscriptScreen.tsx';

/** Shows the signed-in screens, and uploads for as long as it is mounted. */
export function AccountNavigator({
  panelScope,
  session,
}: {
  panelScope: PanelScope;
  session: Session;
}): ReactNode {
  const [scope] = useState(() => createAccountScope(panelScope, session));
  const [route, setRoute] = useState<Route>({ name: 'Projects' });
  useEffect(() => scope.uploadManager.startUploading(), [scope]);

  return (
    <AccountContext value={scope}>
      {route.name === 'Projects' && <ProjectsScreen navigate={setRoute} />}
      {route.name === 'Selection' && <SelectionScreen navigate={setRoute} />}
      {route.name === 'Checkout' && <CheckoutScreen navigate={setRoute} order={route.order} />}
      {route.name === 'Transcript' && (
        <TranscriptScreen navigate={setRoute} projectId={route.projectId} />
      )}
    </AccountContext>
  );
}
