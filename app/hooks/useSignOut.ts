import { useAccountScope, useSessionStore } from './useScopes.ts';

/** Returns a function that ends the session and deletes the user's data from this device. */
export function useSignOut(): () => Promise<void> {
  const { api, deleteLocalData } = useAccountScope();
  const endSession = useSessionStore((state) => state.endSession);
  return async () => {
    // Signing out must work offline. The server's session then lasts until it expires.
    api.post('/auth/logout').catch(() => undefined);
    await endSession('signedOut');
    await deleteLocalData();
  };
}
