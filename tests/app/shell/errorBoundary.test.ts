import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import { createTestDevice } from '../../support/testDevice.ts';
import { pressButton } from '../../support/userActions.ts';

const SCREEN_ERROR = new Error('subscribeToShares failed');

/** Opens Import, which throws as it mounts. */
async function openFailingScreen() {
  const device = createTestDevice();
  const recordError = jest.spyOn(device.crashReporter, 'recordError').mockImplementation();
  await renderApp(await server.createUser(), device);
  jest.spyOn(device.files, 'subscribeToShares').mockImplementationOnce(() => {
    throw SCREEN_ERROR;
  });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await pressButton('Import media');
  return recordError;
}

it('replaces a screen that throws with an explanation', async () => {
  await openFailingScreen();
  expect(screen.getByText(/^This screen stopped working/)).toBeOnTheScreen();
});

it('reports the error', async () => {
  const recordError = await openFailingScreen();
  expect(recordError).toHaveBeenCalledWith(SCREEN_ERROR);
});

it('returns to Projects, still signed in', async () => {
  await openFailingScreen();
  await pressButton('Back to the start');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});
