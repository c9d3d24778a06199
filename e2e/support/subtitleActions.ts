/** What a user does in the subtitle editor. */
import type { Locator, Page } from '@playwright/test';
import { openProject } from './fixtures.ts';
import { getButton } from './transcriptActions.ts';

export function getCueInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Subtitle text' });
}

/** Opens the editor from the Projects screen, and waits for its cues and waveform. */
export async function openSubtitleEditor(page: Page): Promise<void> {
  await openProject(page);
  await getButton(page, 'Subtitles').click();
  await getCueInput(page).waitFor();
  await page.getByText('Preparing the waveform').waitFor({ state: 'hidden' });
}

/** Returns the position of the playhead. */
export async function getWaveformCenter(page: Page): Promise<{ x: number; y: number }> {
  const box = await page.getByRole('img', { name: 'Waveform' }).boundingBox();
  if (!box) throw new Error('The waveform is not visible');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
