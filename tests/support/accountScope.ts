import { loadAccountScope } from '../../app/stores/accountScope.ts';
import { createSessionStore } from '../../app/stores/sessionStore.ts';
import type { TestDevice } from './testDevice.ts';
import type { TestUser } from './TestServer.ts';

/** Loads the user's services on `device` without rendering the app. */
export function loadScope({ id: userId, session }: TestUser, device: TestDevice) {
  return loadAccountScope(
    { device, sessionStore: createSessionStore(device) },
    { ...session, userId },
  );
}
