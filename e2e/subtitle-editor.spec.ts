import type { Page } from '@playwright/test';
import { FIFTY_CHARACTER_LINE } from '../tests/support/sampleTexts.ts';
import { captureDownload } from './support/exportFlow.ts';
import { expect, test } from './support/fixtures.ts';
import { getCueInput, getWaveformCenter, openSubtitleEditor } from './support/subtitleActions.ts';
import { getButton, getWord } from './support/transcriptActions.ts';

let page: Page;

// The first cue, on frames 25 to 79, is selected. The waveform shows 60 pixels a second.
test.beforeEach(async ({ server, openApp }) => {
  const owner = await server.createUser();
  await server.createReadyProject(owner);
  page = await openApp(owner);
  await openSubtitleEditor(page);
});

async function chooseMenuItem(name: string) {
  await getButton(page, 'More subtitle actions').click();
  await page.getByRole('menuitem', { name }).click();
}

/** Presses at `startOffset` pixels from the playhead and moves to `endOffset`, without releasing. */
async function dragWaveform(startOffset: number, endOffset: number) {
  const { x, y } = await getWaveformCenter(page);
  await page.mouse.move(x + startOffset, y);
  await page.mouse.down();
  await page.mouse.move(x + endOffset, y, { steps: 6 });
}

test.describe('a 50-character line with a limit of 42', () => {
  test.beforeEach(() => getCueInput(page).fill(FIFTY_CHARACTER_LINE));

  test('turns the cue red', async () => {
    const card = page.getByRole('group', { name: 'Subtitle 1' });

    await expect(card).toHaveCSS('border-color', 'rgb(224, 30, 90)');
    await expect(card).toContainText('Line 1 has 50 characters. The limit is 42.');
  });

  test('blocks export', async () => {
    await chooseMenuItem('Export');

    await expect(page.getByText('1 subtitle has an error that blocks this export.')).toBeVisible();
    await expect(getButton(page, 'Export SRT')).toBeHidden();
  });

  test('is exported when the block is overridden', async () => {
    await chooseMenuItem('Export');

    const file = await captureDownload(page, 'Export anyway');

    expect(file.content.toString()).toContain(FIFTY_CHARACTER_LINE);
  });

  test('no longer blocks export after it is fixed', async () => {
    await getButton(page, 'Fix 1').click();
    await page.getByText('1 subtitle changed').waitFor();
    await chooseMenuItem('Export');

    const file = await captureDownload(page, 'Export SRT');

    expect(file.content.toString()).toMatch(
      /It has been running\r?\nsince before the harbour rose/,
    );
  });
});

test('dragging a handle moves the edge of the cue', async () => {
  await dragWaveform(0, 24);
  await page.mouse.up();

  await expect(getButton(page, 'Undo')).toBeEnabled();
  await expect(page.getByRole('group', { name: 'Subtitle 1' })).toContainText('00:00:01:10');
});

test('dragging the waveform scrubs and selects the cue at the playhead', async () => {
  await dragWaveform(60, -120);

  await expect(page.getByRole('timer')).toHaveText('00:00:04:00');
  await expect(getCueInput(page)).toHaveValue(/^It has been running/);
});

test('a wide pinch zooms in to the maximum', async () => {
  await getButton(page, 'Zoom in').click();
  const { x, y } = await getWaveformCenter(page);
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', offsets: number[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset) => ({ x: x + offset, y })),
    });

  await sendTouches('touchStart', [-4, 4]);
  for (let offset = 6; offset <= 190; offset += 4)
    await sendTouches('touchMove', [-offset, offset]);
  await sendTouches('touchEnd', []);

  await expect(getButton(page, 'Zoom out')).toBeVisible();
});

test('opens with the cue at the playhead in view on a small phone', async () => {
  await getButton(page, 'Back').click();
  await getWord(page, 'Every').click();
  await page.setViewportSize({ width: 360, height: 640 });

  await getButton(page, 'Subtitles').click();

  await expect(page.getByRole('group', { name: 'Subtitle 4' })).toBeInViewport({ ratio: 1 });
});
