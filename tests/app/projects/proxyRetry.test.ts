import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import { pressButton } from '../../support/userActions.ts';

async function createProjectWithFailedProxy() {
  const owner = await server.createUser();
  const projectId = await server.createReadyProject(owner, {
    mediaPath: await server.getMediaPath(),
  });
  await server.failProxy(projectId);
  return { owner, projectId };
}

it('plays the media after the owner tries a failed proxy again', async () => {
  const { owner, projectId } = await createProjectWithFailedProxy();
  await renderScreen(owner, 'Project', { projectId });

  await pressButton(/couldn’t be made\. Tap to try again/);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled());
});

it('tells a viewer who can try again', async () => {
  const { projectId } = await createProjectWithFailedProxy();

  await renderScreen(await server.createMember(projectId, 'viewer'), 'Project', { projectId });

  expect(await screen.findByText(/The owner can try again/)).toBeOnTheScreen();
});
