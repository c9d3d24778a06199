import Constants from 'expo-constants';
import { createApiClient } from '../services/api/apiClient.ts';
import { hasErrorCode } from '../services/api/ApiError.ts';
import type { SignInResult } from '../services/api/schema.ts';
import { requestGoogleGrant, type GoogleGrant } from '../services/auth/googleAuthorization.ts';
import { useAppScope, useSessionStore } from './useScopes.ts';

export interface Credentials {
  email: string;
  password: string;
}

/** A Google sign-in that waits for the password of the existing account with the same email. */
export interface PendingGoogleLink {
  email: string;
  grant: GoogleGrant;
}

/** An on-premise server emails a code instead of signing in an unverified account. */
type SignInOutcome = 'signedIn' | 'verificationRequired';

interface Authentication {
  signUp(account: Credentials & { displayName: string }): Promise<SignInOutcome>;
  signIn(credentials: Credentials & { verificationCode?: string }): Promise<SignInOutcome>;
  requestPasswordReset(email: string): Promise<void>;
  resetPassword(reset: Credentials & { code: string }): Promise<void>;
  /** Resolves to null if the user has signed in or cancelled. */
  signInWithGoogle(): Promise<PendingGoogleLink | null>;
  linkGoogleAccount(link: PendingGoogleLink, password: string): Promise<void>;
}

/** The ways to start a session on the selected server. */
export function useAuthentication(): Authentication {
  const { authBrowser } = useAppScope().device;
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const startSession = useSessionStore((state) => state.startSession);
  if (!serverUrl) throw new Error('useAuthentication requires a selected server');

  const api = createApiClient({ serverUrl });
  const deviceName = Constants.deviceName ?? undefined;
  const saveSession = (result: SignInResult): Promise<void> =>
    startSession({ ...result, serverUrl });

  async function completeSignIn(request: Promise<SignInResult>): Promise<SignInOutcome> {
    try {
      await saveSession(await request);
      return 'signedIn';
    } catch (error) {
      if (hasErrorCode(error, 'email_not_verified')) return 'verificationRequired';
      throw error;
    }
  }

  async function redeemGoogleGrant(grant: GoogleGrant, password?: string): Promise<void> {
    await saveSession(await api.post('/auth/google', { body: { ...grant, password, deviceName } }));
  }

  async function signInWithGoogle(): Promise<PendingGoogleLink | null> {
    const grant = await requestGoogleGrant(api, authBrowser);
    if (!grant) return null;
    try {
      await redeemGoogleGrant(grant);
      return null;
    } catch (error) {
      if (!hasErrorCode(error, 'password_required')) throw error;
      return { email: String(error.details.email), grant };
    }
  }

  return {
    signUp: (account) =>
      completeSignIn(api.post('/auth/signup', { body: { ...account, deviceName } })),
    signIn: (credentials) =>
      completeSignIn(api.post('/auth/login', { body: { ...credentials, deviceName } })),
    requestPasswordReset: (email) => api.post('/auth/reset', { body: { email } }),
    resetPassword: async (reset) =>
      saveSession(await api.post('/auth/reset/confirm', { body: { ...reset, deviceName } })),
    signInWithGoogle,
    linkGoogleAccount: ({ grant }, password) => redeemGoogleGrant(grant, password),
  };
}
