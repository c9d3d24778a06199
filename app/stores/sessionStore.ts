import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SignInResult, User } from '../services/api/schema.ts';
import type { SecureStorage } from '../services/device/secureStorage.ts';

export interface Session extends SignInResult {
  /** The server that issued the token, and the only one to which it is sent. */
  serverUrl: string;
}

export interface SessionState {
  isRestored: boolean;
  /** The server that the sign-in screens use. */
  serverUrl: string | null;
  session: Session | null;
  /** The email of a session that the server ended, to offer at sign-in. */
  expiredEmail: string | null;
  restoreSession(): Promise<void>;
  selectServer(serverUrl: string): Promise<void>;
  startSession(session: Session): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** Deletes the token. The user's cached projects and pending edits stay on the device. */
  endSession(reason: 'signedOut' | 'expired'): Promise<void>;
}

/** Holds the session for the signed-in screens, which never see it become null. */
export const SessionContext = createContext<Session | null>(null);

export const SESSION_KEY = 'v1.session';
export const SERVER_URL_KEY = 'v1.serverUrl';

export function createSessionStore({
  secureStorage,
  defaultServerUrl,
}: {
  secureStorage: SecureStorage;
  defaultServerUrl: string | null;
}): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => ({
    isRestored: false,
    // Not defaultServerUrl: an on-premise user's app must never call the hosted server.
    serverUrl: null,
    session: null,
    expiredEmail: null,

    async restoreSession() {
      try {
        const sessionText = await secureStorage.getItem(SESSION_KEY);
        set({
          session: sessionText ? (JSON.parse(sessionText) as Session) : null,
          serverUrl: await secureStorage.getItem(SERVER_URL_KEY),
        });
      } finally {
        set({ isRestored: true, serverUrl: get().serverUrl ?? defaultServerUrl });
      }
    },

    async selectServer(serverUrl) {
      await secureStorage.setItem(SERVER_URL_KEY, serverUrl);
      set({ serverUrl });
    },

    async startSession(session) {
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      set({ session, expiredEmail: null });
    },

    async updateUser(user) {
      const { session } = get();
      if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user))
        return;
      set({ session: { ...session, user } });
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(get().session));
    },

    async endSession(reason) {
      const email = get().session?.user.email ?? null;
      set({ session: null, expiredEmail: reason === 'expired' ? email : null });
      await secureStorage.removeItem(SESSION_KEY);
    },
  }));
}

/** Ends the session of `token`. A late 401 response to an earlier session has no effect. */
export function expireSession(sessionStore: StoreApi<SessionState>, token: string): void {
  const { session, endSession } = sessionStore.getState();
  if (session?.token === token) void endSession('expired');
}
