import { useMemo } from 'react';
import { Linking } from 'react-native';
import { showErrorToast } from '../components/toasts.ts';
import { StorePurchases } from '../services/billing/StorePurchases.ts';
import { KeyValueStorage } from '../services/storage/KeyValueStorage.ts';
import { useAccountScope, useAppScope } from './useScopes.ts';
import { useSession } from './useUser.ts';

export function useStorePurchases(): StorePurchases {
  const { api } = useAccountScope();
  const { billing, storage } = useAppScope().device;
  const { serverUrl, user } = useSession();
  return useMemo(() => {
    // Receipts stay outside the account's storage, which signing out deletes.
    const keyPrefix = `v1/receipts/${encodeURIComponent(serverUrl)}/${user.id}/`;
    return new StorePurchases(api, billing, new KeyValueStorage(storage, keyPrefix), user.id);
  }, [api, billing, storage, serverUrl, user.id]);
}

/** Returns a function that opens the store's page for changing or cancelling a subscription. */
export function useSubscriptionManagement(): () => void {
  const { billing } = useAppScope().device;
  return () => void Linking.openURL(billing.manageUrl()).catch(showErrorToast);
}
