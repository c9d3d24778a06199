import type { Page } from '@playwright/test';
import { PASSWORD } from '../../tests/support/passwordUsers.ts';
import { getButton } from './transcriptActions.ts';

export function pressButton(page: Page, name: string): Promise<void> {
  return getButton(page, name).click();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function submitSignUp(page: Page, email: string): Promise<void> {
  await fillFields(page, { Name: 'Maya', Email: email, Password: PASSWORD });
  await pressButton(page, 'Create account');
}

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await fillFields(page, { Email: email, Password: password });
  await pressButton(page, 'Sign in');
}

export function openAccount(page: Page): Promise<void> {
  return page.getByLabel('Account', { exact: true }).click();
}
