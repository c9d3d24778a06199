import type { Page } from '@playwright/test';
import { waitForMailCode } from '../tests/support/mailCodes.ts';
import { createPasswordUser } from '../tests/support/passwordUsers.ts';
import type { TestServer } from '../tests/support/TestServer.ts';
import { fillFields, pressButton, submitSignIn } from './support/accountActions.ts';
import { expect, test } from './support/fixtures.ts';

const NEW_PASSWORD = 'battery staple';

async function resetPassword(page: Page, server: TestServer, email: string) {
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Forgot your password?');
  await fillFields(page, { Email: email });
  await pressButton(page, 'Send code');
  const code = await waitForMailCode(server, email, 'Reset');
  await fillFields(page, { Code: code, 'New password': NEW_PASSWORD });
  await pressButton(page, 'Save and sign in');
  await page.getByText('No projects yet').waitFor();
}

test('the password chosen with an emailed code signs in', async ({ server, openApp }) => {
  const { email } = await createPasswordUser(server);
  await resetPassword(await openApp(), server, email);
  const page = await openApp();
  await pressButton(page, 'Sign in');

  await submitSignIn(page, email, NEW_PASSWORD);

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a reset returns another device to sign-in', async ({ server, openApp }) => {
  const user = await createPasswordUser(server);
  await resetPassword(await openApp(), server, user.email);

  const otherDevice = await openApp(user);

  await expect(otherDevice.getByText('You were signed out because')).toBeVisible();
});
