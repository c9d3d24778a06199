import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getButton } from './transcriptActions.ts';

interface DownloadedFile {
  name: string;
  content: Buffer;
}

/** Each value is a label on the Export screen. */
interface ExportChoice {
  /** Such as "SRT", "Final Cut Pro" or "Word". */
  destination: string;
  /** For a destination with several files, such as "EDL". Defaults to the first. */
  file?: string;
  /** Such as "Spanish". Defaults to the selected language. */
  language?: string;
}

/** Opens the Export screen from the Project screen. */
export async function openExportScreen(page: Page): Promise<void> {
  await getButton(page, 'Export').click();
  await page.getByRole('heading', { name: 'Video editors' }).waitFor();
}

/** Presses a button and returns the shared file, which a browser receives as a download. */
export async function captureDownload(
  page: Page,
  buttonName: string | RegExp,
): Promise<DownloadedFile> {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloading;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Exports one file from the Export screen, and stays there. */
export async function exportFile(
  page: Page,
  { destination, file, language }: ExportChoice,
): Promise<DownloadedFile> {
  const chips = page.getByRole('radiogroup');
  if (language) await chips.getByRole('radio', { name: language, exact: true }).click();
  await page.getByRole('radio', { name: destination, exact: true }).first().click();
  if (file) await chips.getByRole('radio', { name: file, exact: true }).click();
  return captureDownload(page, /^Export (?!anyway)/);
}
