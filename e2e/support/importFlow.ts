import type { FileChooser, Locator, Page } from '@playwright/test';

/** Paths, or objects with a name and a buffer. */
type Files = Parameters<FileChooser['setFiles']>[0];

export async function chooseFiles(page: Page, files: Files): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from Files' }).click();
  await (await fileChooser).setFiles(files);
}

/** Goes from Projects through Import, to Checkout or to the screen that asks for clips' media. */
export async function importFiles(page: Page, files: Files): Promise<void> {
  await page.getByRole('button', { name: 'Import media' }).click();
  await chooseFiles(page, files);
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
}

/** Imports and orders files whose length the user's credit covers, and returns to Projects. */
export async function submitFiles(page: Page, files: Files): Promise<void> {
  await importFiles(page, files);
  await page.getByRole('button', { name: 'Start transcription' }).click();
}

/** A project's title is its file's name without the extension. `status` is the badge's text. */
export function getProjectCard(page: Page, title: string, status: string): Locator {
  return page.getByRole('button', { name: `${title}, ${status},` });
}
