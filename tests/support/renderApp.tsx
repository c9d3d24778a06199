import { CommonActions } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import { App } from '../../app/App.tsx';
import { navigationRef } from '../../app/navigation/RootNavigator.tsx';
import type { MainStackParams } from '../../app/navigation/routeParams.ts';
import { SESSION_KEY } from '../../app/stores/sessionStore.ts';
import { createTestDevice, type TestDevice } from './testDevice.ts';
import { type TestUser } from './TestServer.ts';

/** Renders the whole app against the real server. Passing a used `device` simulates a restart. */
export async function renderApp(user?: TestUser, device = createTestDevice()): Promise<TestDevice> {
  if (user) await device.secureStorage.setItem(SESSION_KEY, JSON.stringify(user.session));
  render(<App device={device} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return device;
}

export async function renderScreen<Name extends keyof MainStackParams>(
  user: TestUser,
  name: Name,
  params: MainStackParams[Name],
  device = createTestDevice(),
): Promise<TestDevice> {
  await renderApp(user, device);
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
  return device;
}
