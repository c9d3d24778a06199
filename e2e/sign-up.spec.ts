import { createEmail, createPasswordUser } from '../tests/support/passwordUsers.ts';
import { openAccount, pressButton, submitSignIn, submitSignUp } from './support/accountActions.ts';
import { expect, test } from './support/fixtures.ts';

test('a new account has no projects and 15 minutes of credit', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Get 15 free minutes');

  await submitSignUp(page, createEmail());

  await expect(page.getByText('No projects yet')).toBeVisible();
  await openAccount(page);
  await expect(page.getByLabel('Credit: 15 min')).toBeVisible();
});

test("the next user of a device sees none of the previous user's projects", async ({
  server,
  openApp,
}) => {
  const [previousUser, nextUser] = [await server.createUser(), await createPasswordUser(server)];
  await server.createReadyProject(previousUser);
  const page = await openApp(previousUser);
  await page.getByText('Harbour interview').waitFor();
  await openAccount(page);
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await pressButton(page, 'Sign in');

  await submitSignIn(page, nextUser.email);

  await expect(page.getByText('No projects yet')).toBeVisible();
});
