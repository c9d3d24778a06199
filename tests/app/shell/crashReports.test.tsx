import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import { createTestDevice } from '../../support/testDevice.ts';
import type { TestUser } from '../../support/TestServer.ts';

async function renderWithReporter(user?: TestUser, defaultServerUrl = server.url) {
  const crashReporter = {
    setCollectionEnabled: jest.fn(),
    setUserId: jest.fn(),
    recordError: jest.fn(),
  };
  await renderApp(user, createTestDevice({ crashReporter, defaultServerUrl }));
  return crashReporter;
}

it('does not start collecting while no server has answered', async () => {
  const { setCollectionEnabled } = await renderWithReporter(undefined, `${server.url}/missing`);
  await screen.findByRole('button', { name: 'Try again' });
  expect(setCollectionEnabled).not.toHaveBeenCalled();
});

it('starts collecting once a hosted server has answered', async () => {
  const { setCollectionEnabled } = await renderWithReporter();
  await waitFor(() => expect(setCollectionEnabled).toHaveBeenCalledWith(true));
});

it("tags reports with the user's id", async () => {
  const user = await server.createUser();
  const { setUserId } = await renderWithReporter(user);
  expect(setUserId).toHaveBeenLastCalledWith(user.id);
});

it("never collects in an on-premise session, although the build's server is hosted", async () => {
  const user = await server.createUser();
  user.session.edition = 'on-premise';
  const { setCollectionEnabled } = await renderWithReporter(user);
  expect(setCollectionEnabled.mock.calls).toEqual([[false]]);
});
