import type { Page } from '@playwright/test';
import { waitForMailCode } from '../tests/support/mailCodes.ts';
import { createEmail } from '../tests/support/passwordUsers.ts';
import { TestServer } from '../tests/support/TestServer.ts';
import {
  startTestServerProcess,
  type TestServerProcess,
} from '../tests/support/testServerProcess.ts';
import {
  fillFields,
  openAccount,
  pressButton,
  submitSignIn,
  submitSignUp,
} from './support/accountActions.ts';
import { expect, test } from './support/fixtures.ts';

const BILLING_TEXT = /\$\d|free|credit|purchase|subscription/i;

let serverProcess: TestServerProcess;
let companyServer: TestServer;
let page: Page;

test.beforeAll(async () => {
  const environment = { EDITION: 'on-premise', SIGN_UP_DOMAINS: 'studio.test' };
  serverProcess = await startTestServerProcess({ environment });
  companyServer = new TestServer(serverProcess.url);
});

test.afterAll(() => serverProcess.stop());

/** The app starts on the hosted server, and the user enters the company's. */
test.beforeEach(async ({ openApp }) => {
  page = await openApp();
  await pressButton(page, 'Sign in');
  await page.getByRole('button', { name: /^Server:/ }).click();
  await fillFields(page, { 'Server address': companyServer.url });
  await pressButton(page, 'Connect');
  await pressButton(page, 'Create an account');
});

async function signUpAndVerify() {
  const email = createEmail('studio.test');
  await submitSignUp(page, email);
  await fillFields(page, { Code: await waitForMailCode(companyServer, email, 'Confirm') });
  await pressButton(page, 'Confirm');
  await page.getByText('No projects yet').waitFor();
}

test('sign-up offers neither free minutes nor Google', async () => {
  await page.getByText('Use your work email.').waitFor();
  await expect(page.getByText(BILLING_TEXT).or(page.getByText('Google'))).toHaveCount(0);
});

test('sign-up refuses an email outside the company', async () => {
  await submitSignUp(page, createEmail('example.test'));
  await expect(page.getByRole('alert')).toContainText('only accepts your company’s email');
});

test('sign-in asks for the emailed code until the email is verified', async () => {
  const email = createEmail('studio.test');
  await submitSignUp(page, email);
  await pressButton(page, 'Cancel');
  await pressButton(page, 'I already have an account');

  await submitSignIn(page, email);

  await expect(page.getByText(`Enter the code that we sent to ${email}.`)).toBeVisible();
});

test('Projects and Account show no prices, credit or plans', async () => {
  await signUpAndVerify();
  await openAccount(page);
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  await expect(page.getByText(BILLING_TEXT)).toHaveCount(0);
});

test("after a restart the app calls only the company's server", async () => {
  await signUpAndVerify();
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.reload();

  await page.getByText('No projects yet').waitFor();
  expect(origins).toEqual(new Set([process.env.APP_URL, companyServer.url]));
});
