import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { PhoneServices } from '../../app/services/device/phoneServices.ts';
import { browserAuth } from './browserAuth.ts';
import { browserFiles } from './browserFiles.ts';

/** Stand-ins for the phone's services in the browser preview. */
export const browserServices: PhoneServices = {
  // AsyncStorage would use localStorage, whose 5 MB cannot hold a long transcript.
  storage: {
    getAllKeys: () => keys<string>(),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys]);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries),
    multiRemove: (removedKeys) => delMany([...removedKeys]),
  },
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  files: browserFiles,
  network: {
    subscribe(listener) {
      const subscription = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => listener(navigator.onLine), subscription);
      }
      listener(navigator.onLine);
      return () => subscription.abort();
    },
  },
  authBrowser: browserAuth,
};
