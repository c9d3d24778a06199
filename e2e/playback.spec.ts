import type { Page } from '@playwright/test';
import { correctFirstWord } from '../tests/support/serverEdits.ts';
import { expect, openProject, test } from './support/fixtures.ts';
import { addSelect, getButton, getParagraphs, getWord } from './support/transcriptActions.ts';

function getVideoFrame(page: Page) {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => Math.floor(video.currentTime * 25));
}

/** Playwright's touchscreen can only tap, so this sends the touch events itself. */
async function longPressWordByTouch(page: Page, word: string) {
  await getWord(page, word).tap({ trial: true });
  const point = await getWord(page, word).evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  await getButton(page, 'Bookmark').waitFor();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('tapping a word seeks to its first frame, and the timecode matches', async ({
  openNewProject,
}) => {
  const { page } = await openNewProject();

  await getWord(page, 'machine.').tap();

  await expect(page.getByRole('timer')).toHaveText('00:00:02:23');
  await expect.poll(() => getVideoFrame(page)).toBe(73);
  await expect(page.getByTestId('spoken-word')).toHaveText('machine.');
});

test('the word menu stays open when the long press ends', async ({ openNewProject }) => {
  const { page } = await openNewProject();

  await longPressWordByTouch(page, 'machine.');
  await getButton(page, 'Edit').tap();

  await expect(page.getByLabel('Paragraph text')).toBeFocused();
});

test('the rough cut plays the selects in their order and stops in the last', async ({
  openNewProject,
}) => {
  const { page } = await openNewProject();
  await addSelect(page, { firstWord: 'Only', lastWord: 'winter,', label: 'Answer' });
  await addSelect(page, { firstWord: 'Does', lastWord: 'ever', label: 'Question' });
  await page.getByRole('tab', { name: 'Notes' }).click();

  await getButton(page, 'Play rough cut').click();

  await expect(page.getByRole('timer')).toHaveText(/^00:00:07:/);
  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^00:00:07:/);
});

test('scrubbing through six hours brings the spoken word into view, with few rows mounted', async ({
  openNewProject,
}) => {
  const { page } = await openNewProject({ wordCount: 60_000 });

  await page.getByRole('slider', { name: 'Position in the recording' }).click();

  await expect(page.getByRole('timer')).toHaveText(/^02:5/);
  await expect(page.getByTestId('spoken-word')).toBeInViewport();
  expect(await getParagraphs(page).count()).toBeLessThan(15);
});

test('the transcript stops following when the user scrolls, and returns on request', async ({
  openNewProject,
}) => {
  const { page } = await openNewProject({ wordCount: 1000 });
  await getWord(page, 'machine.').click();

  await page.mouse.wheel(0, 1500);
  await expect(page.getByTestId('spoken-word')).not.toBeInViewport();
  await getButton(page, 'Back to the playhead').click();

  await expect(page.getByTestId('spoken-word')).toBeInViewport();
});

test('a new device shows an edited first paragraph, which it downloads last', async ({
  server,
  openApp,
}) => {
  const owner = await server.createUser();
  const projectId = await server.createReadyProject(owner, { wordCount: 1000 });
  await correctFirstWord(owner, projectId, 'en', 'Hark');
  const page = await openApp(owner);
  await page.route(
    /changes\?since=[1-9]/,
    async (route) => {
      await getParagraphs(page).first().click({ trial: true });
      await route.continue();
    },
    { times: 1 },
  );

  await openProject(page);

  await expect(getWord(page, 'Hark')).toBeInViewport();
});
