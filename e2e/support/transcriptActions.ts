/** What a user does on the Project screen. A word includes its punctuation, as in "machine.". */
import type { Locator, Page } from '@playwright/test';

/** Returns the mounted paragraphs' texts. */
export function getParagraphs(page: Page): Locator {
  return page.getByTestId('paragraph-text');
}

/** Returns the first occurrence of `word`. */
export function getWord(page: Page, word: string): Locator {
  return getParagraphs(page).getByText(word, { exact: true }).first();
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Holds `word` until its menu opens. */
export async function longPressWord(page: Page, word: string): Promise<void> {
  await getWord(page, word).hover();
  await page.mouse.down();
  await getButton(page, 'Bookmark').waitFor();
  await page.mouse.up();
}

/** The punctuation around `word` stays, so `replacement` has none. */
export async function correctWord(page: Page, word: string, replacement: string): Promise<void> {
  const editor = page.getByLabel('Paragraph text');
  await longPressWord(page, word);
  await getButton(page, 'Edit').click();
  await editor.waitFor();
  await page.keyboard.insertText(replacement);
  await getButton(page, 'Done').click();
  await editor.waitFor({ state: 'detached' });
}

async function submitPrompt(page: Page, fieldLabel: string, text: string): Promise<void> {
  const field = page.getByLabel(fieldLabel);
  await field.fill(text);
  await getButton(page, 'Save').click();
  await field.waitFor({ state: 'detached' });
}

export async function addBookmark(page: Page, word: string, label: string): Promise<void> {
  await longPressWord(page, word);
  await getButton(page, 'Bookmark').click();
  await submitPrompt(page, 'Label (optional)', label);
}

export async function addNote(page: Page, word: string, body: string): Promise<void> {
  await longPressWord(page, word);
  await getButton(page, 'Note').click();
  await submitPrompt(page, 'Your note', body);
}

export async function addSelect(
  page: Page,
  { firstWord, lastWord, label }: { firstWord: string; lastWord: string; label: string },
): Promise<void> {
  await longPressWord(page, firstWord);
  await getButton(page, 'Select').click();
  await getWord(page, lastWord).click();
  await getButton(page, 'Save select').click();
  await submitPrompt(page, 'Label (optional)', label);
}
