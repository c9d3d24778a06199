import type { Page } from '@playwright/test';
import { createEmail, createPasswordUser, PASSWORD } from '../tests/support/passwordUsers.ts';
import { fillFields, openAccount, pressButton } from './support/accountActions.ts';
import { expect, test } from './support/fixtures.ts';

async function submitConsentPage(page: Page, email: string, answer: 'Continue' | 'Cancel') {
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Continue with Google');
  const consentPage = page.getByTitle('Test sign-in').contentFrame();
  await consentPage.getByLabel('Email').fill(email);
  await consentPage.getByRole('button', { name: answer }).click();
}

test('a first Google sign-in creates an account with 15 minutes of credit', async ({ openApp }) => {
  const page = await openApp();
  await submitConsentPage(page, createEmail(), 'Continue');
  await openAccount(page);
  await expect(page.getByLabel('Credit: 15 min')).toBeVisible();
});

test('Google opens an existing account after its password is entered', async ({
  server,
  openApp,
}) => {
  const user = await createPasswordUser(server);
  await server.createReadyProject(user);
  const page = await openApp();
  await submitConsentPage(page, user.email, 'Continue');

  await fillFields(page, { 'Cuefinch password': PASSWORD });
  await pressButton(page, 'Link and sign in');

  await expect(page.getByText('Harbour interview')).toBeVisible();
});

test('cancelling at Google returns to sign-in without an error', async ({ openApp }) => {
  const page = await openApp();
  await submitConsentPage(page, createEmail(), 'Cancel');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
