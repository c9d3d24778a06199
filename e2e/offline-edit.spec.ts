import { CORRECTED_PARAGRAPH } from '../tests/support/sampleTexts.ts';
import { fetchParagraphTexts } from '../tests/support/serverContent.ts';
import { expect, openProject, test } from './support/fixtures.ts';
import { correctWord, getParagraphs } from './support/transcriptActions.ts';

test('a word edited offline reaches the server when the device is online again', async ({
  openNewProject,
}) => {
  const { page, owner, projectId } = await openNewProject();
  await page.context().setOffline(true);
  await correctWord(page, 'stop?', 'rest');
  await expect(page.getByLabel('1 edit not synced yet').last()).toBeVisible();
  expect(await fetchParagraphTexts(owner, projectId)).not.toContain(CORRECTED_PARAGRAPH);

  await page.context().setOffline(false);

  await expect.poll(() => fetchParagraphTexts(owner, projectId)).toContain(CORRECTED_PARAGRAPH);
  await expect(page.getByLabel('1 edit not synced yet')).toHaveCount(0);
  await expect(getParagraphs(page)).toHaveText(await fetchParagraphTexts(owner, projectId));
});

test('an unsynced edit survives a restart while the server is unreachable', async ({
  server,
  openNewProject,
}) => {
  const { page, owner, projectId } = await openNewProject();
  await page.route(`${server.url}/**`, (route) => route.abort());
  await correctWord(page, 'stop?', 'rest');

  await page.reload();
  await openProject(page);

  await expect(getParagraphs(page).nth(1)).toHaveText(CORRECTED_PARAGRAPH);
  await page.unrouteAll();
  await expect.poll(() => fetchParagraphTexts(owner, projectId)).toContain(CORRECTED_PARAGRAPH);
});
