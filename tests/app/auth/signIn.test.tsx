import { screen } from '@testing-library/react-native';
import { SESSION_KEY } from '../../../app/stores/sessionStore.ts';
import { waitForMailCode } from '../../support/mailCodes.ts';
import { createEmail, createPasswordUser, PASSWORD } from '../../support/passwordUsers.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import { createTestDevice } from '../../support/testDevice.ts';
import { fillFields, pressButton } from '../../support/userActions.ts';

function findImportButton() {
  return screen.findByRole('button', { name: 'Import media' });
}

async function submitSignUp(email: string, password = PASSWORD) {
  await pressButton('Get 15 free minutes');
  await fillFields({ Name: 'Maya', Email: email, Password: password });
  await pressButton('Create account');
}

/** Consents on the dev server's OAuth page, and follows the redirects as a browser would. */
async function approveGoogleSignIn(url: string, returnUrl: string) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ decision: 'allow', email: createEmail() }),
  });
  return returnUrl + new URL(response.url).search;
}

describe('sign-up', () => {
  it('keeps the session in the secure store', async () => {
    const device = await renderApp();
    await submitSignUp(createEmail());
    await findImportButton();
    expect(await device.secureStorage.getItem(SESSION_KEY)).toContain('"token"');
  });

  it('shows the error of a short password beside its field', async () => {
    await renderApp();
    await submitSignUp(createEmail(), 'short');
    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('explains a taken email', async () => {
    const { email } = await server.createUser();
    await renderApp();
    await submitSignUp(email);
    expect(await screen.findByRole('alert')).toHaveTextContent(/already has an account/);
  });
});

describe('sign-in', () => {
  it('explains an incorrect password', async () => {
    await renderApp();
    await pressButton('Sign in');
    await fillFields({ Email: createEmail(), Password: 'incorrect' });
    await pressButton('Sign in');
    expect(await screen.findByRole('alert')).toHaveTextContent(/email and password don’t match/);
  });

  it('works with Google', async () => {
    const authBrowser = { openAuthSession: approveGoogleSignIn };
    await renderApp(undefined, createTestDevice({ authBrowser }));
    await pressButton('Sign in');
    await pressButton('Continue with Google');
    expect(await findImportButton()).toBeOnTheScreen();
  });

  it('follows a password reset', async () => {
    const { email } = await createPasswordUser(server);
    await renderApp();
    await pressButton('Sign in');
    await fillFields({ Email: email });
    await pressButton('Forgot your password?');
    await pressButton('Send code');
    await fillFields({ 'New password': 'battery staple' });
    await fillFields({ Code: await waitForMailCode(server, email, 'Reset') });
    await pressButton('Save and sign in');
    expect(await findImportButton()).toBeOnTheScreen();
  });
});

describe('a build that names no server', () => {
  async function submitServerAddress(address: string) {
    await renderApp(undefined, createTestDevice({ defaultServerUrl: null }));
    await fillFields({ 'Server address': address });
    await pressButton('Connect');
  }

  it('opens sign-in for an address with spaces and a trailing slash', async () => {
    await submitServerAddress(` ${server.url}/ `);
    expect(await screen.findByText(`Server: ${new URL(server.url).host}`)).toBeOnTheScreen();
  });

  it('explains an address at which no Cuefinch server answers', async () => {
    await submitServerAddress(`${server.url}/intranet`);
    expect(await screen.findByRole('alert')).toHaveTextContent(/No Cuefinch server answered/);
  });

  it('explains text that is not an address', async () => {
    await submitServerAddress('our server');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter an address/);
  });
});
