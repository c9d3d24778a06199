import type { SecureStorage } from '../../../app/services/device/secureStorage.ts';
import type { UxpModules } from './UxpModules.ts';

/** UXP returns stored text as bytes and has no TextDecoder, so values are percent-encoded to ASCII. */
export function createSecureStorage(uxp: UxpModules['uxp']): SecureStorage {
  const { secureStorage } = uxp.storage;
  return {
    async getItem(key) {
      // The result for a missing key is undocumented, so a rejection also counts as one.
      const bytes = await secureStorage.getItem(key).catch(() => undefined);
      return bytes?.length ? decodeURIComponent(String.fromCharCode(...bytes)) : null;
    },
    setItem: (key, value) => secureStorage.setItem(key, encodeURIComponent(value)),
    removeItem: (key) => secureStorage.removeItem(key),
  };
}
