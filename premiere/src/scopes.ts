import { createContext } from 'react';
import type { StoreApi } from 'zustand';
import { useRequiredContext } from '../../app/hooks/useRequiredContext.ts';
import { createApiClient, type ApiClient } from '../../app/services/api/apiClient.ts';
import { UploadManager } from '../../app/services/uploads/UploadManager.ts';
import {
  createSessionStore,
  expireSession,
  type Session,
  type SessionState,
} from '../../app/stores/sessionStore.ts';
import { ClipLinks } from './clips/ClipLinks.ts';
import { PremiereHost } from './host/PremiereHost.ts';
import { createSecureStorage } from './host/secureStorage.ts';
import { UxpFiles } from './host/UxpFiles.ts';
import type { UxpModules } from './host/UxpModules.ts';

/** UXP's fetch is partial, while its XMLHttpRequest has timeouts and sends an ArrayBuffer. */
export const HTTP_ADAPTER = 'xhr';

export interface PanelScope {
  /** The server to use until the user enters another. Null if the build names none. */
  defaultServerUrl: string | null;
  host: PremiereHost;
  files: UxpFiles;
  sessionStore: StoreApi<SessionState>;
}

/** The services whose lifetime is one session. */
export interface AccountScope extends PanelScope {
  session: Session;
  /** False in the on-premise edition, where the panel shows no prices or credit. */
  hasBilling: boolean;
  api: ApiClient;
  clipLinks: ClipLinks;
  uploadManager: UploadManager;
}

export function createPanelScope(modules: UxpModules, defaultServerUrl: string | null): PanelScope {
  const secureStorage = createSecureStorage(modules.uxp);
  return {
    defaultServerUrl,
    host: new PremiereHost(modules.premiere),
    files: new UxpFiles(modules),
    sessionStore: createSessionStore({ secureStorage, defaultServerUrl }),
  };
}

export function createAccountScope(panelScope: PanelScope, session: Session): AccountScope {
  const { serverUrl, token, user, edition } = session;
  const api = createApiClient({
    serverUrl,
    token,
    adapter: HTTP_ADAPTER,
    onUnauthenticated: () => expireSession(panelScope.sessionStore, token),
  });
  const clipLinks = new ClipLinks(localStorage, `v1.clipLinks.${user.id}`);
  const uploadManager = new UploadManager(api, panelScope.files, clipLinks);
  return {
    ...panelScope,
    session,
    hasBilling: edition === 'hosted',
    api,
    clipLinks,
    uploadManager,
  };
}

export const AccountContext = createContext<AccountScope | null>(null);

export function useAccountScope(): AccountScope {
  return useRequiredContext(AccountContext, 'AccountContext');
}
