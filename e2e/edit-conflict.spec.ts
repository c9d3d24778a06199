import type { Page } from '@playwright/test';
import { fetchParagraphTexts } from '../tests/support/serverContent.ts';
import { expect, openProject, test as baseTest } from './support/fixtures.ts';
import { correctWord, getButton, getParagraphs } from './support/transcriptActions.ts';

const EARLIER_TEXT = 'Does it ever rest? Every day here sounds the same to me.';
const LATER_TEXT = 'Does it ever end? Every day here sounds the same to me.';

interface Conflict {
  /** Maya's device, offline with `EARLIER_TEXT` saved. */
  earlierPage: Page;
  /** Jonas's device, offline with `LATER_TEXT` saved. */
  laterPage: Page;
  fetchServerTexts: () => Promise<string[]>;
}

const test = baseTest.extend<{ conflict: Conflict }>({
  conflict: async ({ server, openApp }, provide) => {
    const owner = await server.createUser('Maya');
    const projectId = await server.createReadyProject(owner);
    const earlierPage = await openApp(owner);
    const laterPage = await openApp(await server.createMember(projectId, 'editor', 'Jonas'));
    for (const page of [earlierPage, laterPage]) {
      await openProject(page);
      await page.context().setOffline(true);
    }
    await correctWord(earlierPage, 'stop?', 'rest');
    await correctWord(laterPage, 'stop?', 'end');
    await provide({
      earlierPage,
      laterPage,
      fetchServerTexts: () => fetchParagraphTexts(owner, projectId),
    });
  },
});

async function expectLaterSaveToWin({ earlierPage, laterPage, fetchServerTexts }: Conflict) {
  await Promise.all([
    expect(earlierPage.getByText('Jonas saved the same text after you.')).toBeVisible(),
    expect(laterPage.getByText('Maya changed the same text.')).toBeVisible(),
  ]);
  await expect(getParagraphs(earlierPage).nth(1)).toHaveText(LATER_TEXT);
  await expect(getParagraphs(laterPage).nth(1)).toHaveText(LATER_TEXT);
  expect(await fetchServerTexts()).toContain(LATER_TEXT);
}

test('the later save wins when it arrives second, and both users see the toast', async ({
  conflict,
}) => {
  await conflict.earlierPage.context().setOffline(false);
  await expect.poll(conflict.fetchServerTexts).toContain(EARLIER_TEXT);

  await conflict.laterPage.context().setOffline(false);

  await expectLaterSaveToWin(conflict);
});

test('the later save wins when it arrives first, and both users see the toast', async ({
  conflict,
}) => {
  await conflict.laterPage.context().setOffline(false);
  await expect.poll(conflict.fetchServerTexts).toContain(LATER_TEXT);

  await conflict.earlierPage.context().setOffline(false);

  await expectLaterSaveToWin(conflict);
});

test('the toast leads to the history, where the losing text can be restored', async ({
  conflict,
}) => {
  const { earlierPage, laterPage, fetchServerTexts } = conflict;
  await laterPage.context().setOffline(false);
  await expect.poll(fetchServerTexts).toContain(LATER_TEXT);
  await earlierPage.context().setOffline(false);

  await earlierPage.getByText('Later save wins').click();
  await getButton(earlierPage, 'Restore').first().click();

  await expect.poll(fetchServerTexts).toContain(EARLIER_TEXT);
});
