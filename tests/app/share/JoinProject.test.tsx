import { act, screen } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { waitForMailCode } from '../../support/mailCodes.ts';
import { createPasswordUser, PASSWORD } from '../../support/passwordUsers.ts';
import { renderApp, renderScreen } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import type { TestUser } from '../../support/TestServer.ts';
import { fillFields, pressButton } from '../../support/userActions.ts';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

let invitee: TestUser;
let code: string;

beforeEach(async () => {
  jest.mocked(addEventListener).mockClear();
  const owner = await server.createUser('Maya');
  invitee = await server.createUser('Jonas');
  const projectId = await server.createReadyProject(owner, {
    mediaPath: await server.getMediaPath(),
  });
  await owner.api.post('/projects/{projectId}/members', {
    params: { projectId },
    body: { inviteEmail: invitee.email, role: 'viewer' },
  });
  code = await waitForMailCode(server, invitee.email, 'Maya shared');
});

function openLink(url: string) {
  const listeners = jest.mocked(addEventListener).mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener({ url })));
}

async function submitCode(text: string) {
  await fillFields({ 'Invitation code': text });
  await pressButton('Join project');
}

async function signInToNewAccount() {
  const { email } = await createPasswordUser(server);
  await pressButton('Sign in');
  await fillFields({ Email: email, Password: PASSWORD });
  await pressButton('Sign in');
}

function findProjectHeading() {
  return screen.findByRole('heading', { name: 'Harbour interview' });
}

it('opens the project for a typed code', async () => {
  await renderScreen(invitee, 'JoinProject', undefined);

  await submitCode(code);

  expect(await findProjectHeading()).toBeOnTheScreen();
});

it('shows an error for a wrong code, and keeps the text', async () => {
  await renderScreen(invitee, 'JoinProject', undefined);

  await submitCode('AAAA-BBBB-CCCC');

  expect(await screen.findByText(/^That code doesn’t match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('AAAA-BBBB-CCCC');
});

it('opens the project when a link launches the app', async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce(`cuefinch://join?code=${code}`);

  await renderApp(invitee);

  expect(await findProjectHeading()).toBeOnTheScreen();
});

it('opens the project when a link arrives while the app is running', async () => {
  await renderApp(invitee);

  await openLink(`cuefinch://join?code=${code}`);

  expect(await findProjectHeading()).toBeOnTheScreen();
});

it('opens the project after sign-in when a link arrived before it', async () => {
  await renderApp();
  await openLink(`cuefinch://join?code=${code}`);

  await signInToNewAccount();

  expect(await findProjectHeading()).toBeOnTheScreen();
});
