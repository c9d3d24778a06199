import { createSessionStore, SERVER_URL_KEY } from '../../../app/stores/sessionStore.ts';
import { createTestDevice } from '../../support/testDevice.ts';

it("never selects the build's server on a device that uses another", async () => {
  const device = createTestDevice({ defaultServerUrl: 'https://hosted.test' });
  await device.secureStorage.setItem(SERVER_URL_KEY, 'https://studio.test');
  const store = createSessionStore(device);
  const selectedUrls = new Set([store.getState().serverUrl]);
  store.subscribe(({ serverUrl }) => selectedUrls.add(serverUrl));

  await store.getState().restoreSession();

  expect([...selectedUrls]).toEqual([null, 'https://studio.test']);
});
