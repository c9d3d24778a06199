import type { Page } from '@playwright/test';
import type { TestServer } from '../tests/support/TestServer.ts';
import { expect, test } from './support/fixtures.ts';
import { getProjectCard, importFiles, submitFiles } from './support/importFlow.ts';

/** Spends 9 of the 15 free minutes, then opens Checkout for a 10-minute file. */
async function openPaidCheckout(page: Page, server: TestServer) {
  await submitFiles(page, await server.getMediaPath({ durationSec: 9 * 60 }));
  await getProjectCard(page, 'Interview', 'Ready').waitFor();
  await importFiles(page, await server.getMediaPath({ durationSec: 10 * 60 }));
}

test('transcribes a 9-minute file with free credit and no payment sheet', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser());
  await importFiles(page, await server.getMediaPath({ durationSec: 9 * 60 }));
  await expect(page.getByLabel('Total: $0.00')).toBeVisible();

  await page.getByRole('button', { name: 'Start transcription' }).click();

  await expect(getProjectCard(page, 'Interview', 'Ready')).toBeVisible();
  await expect(page.getByText('6 min credit')).toBeVisible();
});

test('charges $1.00 for a 10-minute file with 6 minutes of credit', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await openPaidCheckout(page, server);
  await expect(page.getByLabel('Billable minutes: 4 min')).toBeVisible();
  await expect(page.getByLabel('Total: $1.00')).toBeVisible();

  await page.getByRole('button', { name: 'Pay $1.00' }).click();
  await page.getByRole('button', { name: 'Approve payment' }).click();

  await expect(getProjectCard(page, 'Interview', 'Ready')).toHaveCount(2);
});

test('keeps the draft and uploads nothing when the card is refused', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await openPaidCheckout(page, server);

  await page.getByRole('button', { name: 'Pay $1.00' }).click();
  await page.getByRole('button', { name: 'Refuse payment' }).click();

  await expect(page.getByRole('alert')).toHaveText('Your card was declined.');
  const { projects } = await user.api.get('/projects', { query: { status: 'draft' } });
  expect(projects).toMatchObject([{ uploadedBytes: 0 }]);
});

test('resumes an interrupted upload after a restart', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await page.route('**/media?*', (route) => route.abort());
  await submitFiles(page, await server.getMediaPath());
  await page.getByText('Interrupted at 0%').waitFor();

  await page.reload({ waitUntil: 'commit' });
  await page.unrouteAll();

  await expect(getProjectCard(page, 'Interview', 'Ready')).toBeVisible();
});
