import type { Page } from '@playwright/test';
import { openAccount, pressButton } from './support/accountActions.ts';
import { expect, test } from './support/fixtures.ts';

let page: Page;

test.beforeEach(async ({ server, openApp }) => {
  page = await openApp(await server.createUser());
  await openAccount(page);
  await pressButton(page, 'Buy minutes or a plan');
});

test('bought minutes appear in the credit and in the history', async () => {
  await page.getByRole('radio', { name: '20 min' }).click();
  await pressButton(page, 'Pay $5.00');
  await pressButton(page, 'Approve payment');

  await expect(page.getByLabel('Credit: 35 min')).toBeVisible();
  await expect(page.getByLabel('Credit minutes, −$5.00, +20 min')).toBeVisible();
});

test('Pro adds 120 minutes and lowers the rate', async () => {
  await pressButton(page, 'Get Pro');
  await pressButton(page, 'Approve payment');

  await expect(page.getByLabel('Credit: 135 min')).toBeVisible();
  await expect(page.getByLabel('Rate per minute: $0.15')).toBeVisible();
});

test("a refused payment shows the store's message", async () => {
  await pressButton(page, 'Get Pro');
  await pressButton(page, 'Refuse payment');

  await expect(page.getByRole('alert')).toHaveText('Your card was declined.');
});

test('a purchase that did not reach the server is credited at the next launch', async ({
  server,
}) => {
  await page.route(`${server.url}/purchases`, (route) => route.abort());
  await pressButton(page, 'Pay $15.00');
  await pressButton(page, 'Approve payment');
  await page.getByRole('alert').waitFor();
  await page.unrouteAll();

  await page.reload();

  await openAccount(page);
  await expect(page.getByText('Your balance of $15.00')).toBeVisible();
});
