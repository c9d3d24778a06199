import { screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../app/navigation/RootNavigator.tsx';
import { renderScreen } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import type { TestUser } from '../../support/TestServer.ts';
import { chooseMenuItem, fillFields, pressButton } from '../../support/userActions.ts';

let owner: TestUser;
let viewer: TestUser;
let projectId: string;

beforeEach(async () => {
  owner = await server.createUser('Maya');
  projectId = await server.createReadyProject(owner, { mediaPath: await server.getMediaPath() });
  viewer = await server.createMember(projectId, 'viewer', 'Jonas');
});

async function renderShareScreen(user: TestUser) {
  await renderScreen(user, 'Share', { projectId });
  await screen.findByText('People with access');
}

async function submitInvitation(email: string) {
  await fillFields({ Email: email });
  await pressButton('Send invitation');
}

async function listRoles({ api }: TestUser) {
  return (await api.get('/projects')).projects.map(({ role }) => role);
}

describe('for the owner', () => {
  beforeEach(() => renderShareScreen(owner));

  it('lists an invited email as pending', async () => {
    await submitInvitation('client@example.test');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('client@example.test')).toBeOnTheScreen();
  });

  it('shows an error for a malformed email, and keeps the text', async () => {
    await submitInvitation('client@');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('client@');
  });

  it("shows an error for a member's email", async () => {
    await submitInvitation(viewer.email);

    expect(await screen.findByText(/^That person is already on/)).toBeOnTheScreen();
  });

  it('asks before it discards a typed email', async () => {
    await fillFields({ Email: 'client@example.test' });

    await pressButton('Back');

    expect(await screen.findByText('Discard this invitation?')).toBeOnTheScreen();
  });

  it("changes a member's role", async () => {
    await chooseMenuItem('Manage Jonas', 'Make editor');

    await waitFor(async () => expect(await listRoles(viewer)).toEqual(['editor']));
  });

  it('revokes access after a confirmation', async () => {
    await chooseMenuItem('Manage Jonas', 'Revoke access');
    await screen.findByText('Revoke access for Jonas?');

    await pressButton('Revoke access');

    await waitFor(async () => expect(await listRoles(viewer)).toEqual([]));
  });
});

describe('for a viewer', () => {
  beforeEach(() => renderShareScreen(viewer));

  it('lists the members without controls to invite or manage them', () => {
    expect(screen.getByText('Maya')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^(Email|Manage)/)).toEqual([]);
  });

  it('leaves the project and returns to Projects', async () => {
    await pressButton('Leave project');

    await pressButton('Leave');

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Projects'));
    expect(await listRoles(viewer)).toEqual([]);
  });
});
