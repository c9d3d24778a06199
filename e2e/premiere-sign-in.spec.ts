import { waitForMailCode } from '../tests/support/mailCodes.ts';
import { createPasswordUser } from '../tests/support/passwordUsers.ts';
import { TestServer } from '../tests/support/TestServer.ts';
import { startTestServerProcess } from '../tests/support/testServerProcess.ts';
import { expect } from './support/fixtures.ts';
import { getProjectRow, openCheckout, signIn, test } from './support/premierePanel.ts';
import { getButton } from './support/transcriptActions.ts';

test('the session persists across a restart', async ({ server, openPanel }) => {
  const panel = await openPanel();
  await signIn(panel, (await createPasswordUser(server)).email);
  await panel.getByText('No projects yet').waitFor();

  await panel.reload();

  await expect(panel.getByText('15 min credit')).toBeVisible();
});

test("the next user does not see the previous user's projects", async ({ server, openPanel }) => {
  const user = await server.createUser();
  await server.createReadyProject(user);
  const panel = await openPanel({ user });
  await getProjectRow(panel, 'Harbour interview').waitFor();
  await getButton(panel, 'Sign out').click();

  await signIn(panel, (await createPasswordUser(server)).email);

  await expect(panel.getByText('No projects yet')).toBeVisible();
});

test('an expired session returns to sign-in with the reason', async ({ server, openPanel }) => {
  const user = await server.createUser();
  await user.api.post('/auth/logout');

  const panel = await openPanel({ user });

  await expect(panel.getByRole('status')).toContainText('Your session has ended.');
  await expect(panel.getByLabel('Email')).toHaveValue(user.email);
});

test('a lost connection is reported', async ({ openPanel }) => {
  const panel = await openPanel();
  await panel.context().setOffline(true);

  await signIn(panel, 'maya@studio.test');

  await expect(panel.getByRole('alert')).toContainText('Cuefinch can’t reach the server.');
});

test('an on-premise server confirms the email and shows no prices', async ({ openPanel }) => {
  const environment = { EDITION: 'on-premise', SIGN_UP_DOMAINS: 'studio.test' };
  const serverProcess = await startTestServerProcess({ environment });
  const server = new TestServer(serverProcess.url);
  const email = 'zoe@studio.test';
  await expect(createPasswordUser(server, { email })).rejects.toMatchObject({
    code: 'email_not_verified',
  });
  const panel = await openPanel();
  await getButton(panel, 'Use your company’s server').click();
  await panel.getByLabel('Server address').fill(server.url);
  await signIn(panel, email);
  await panel.getByLabel('Code').fill(await waitForMailCode(server, email, 'Confirm'));
  await getButton(panel, 'Sign in').click();

  await openCheckout(panel);

  await expect(panel.getByRole('listitem')).toHaveText(['Length 1 min']);
  await serverProcess.stop();
});
