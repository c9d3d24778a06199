import type { Page } from '@playwright/test';
import { checkResource } from '../server/tests/support/optional-resources.ts';
import { captureDownload, openExportScreen } from './support/exportFlow.ts';
import { expect, openProject, test } from './support/fixtures.ts';
import { correctWord, getButton, getParagraphs } from './support/transcriptActions.ts';

const testWithRealModel = test.extend({
  serverOptions: [{ realEngines: ['translation'] }, { scope: 'worker' }],
});

async function translateIntoSpanish(page: Page) {
  await openProject(page);
  await getButton(page, 'Translate').click();
  await page.getByRole('checkbox', { name: 'Spanish' }).click();
  await getButton(page, 'Translate with 1 min credit').click();
  await page.getByRole('tab', { name: 'Spanish', selected: true }).waitFor();
}

async function exportCueTimes(page: Page, language: string, buttonName = 'Export SRT') {
  await page.getByRole('radio', { name: language }).click();
  const { content } = await captureDownload(page, buttonName);
  const timingLines = content.toString().match(/^.+ --> .+$/gm);
  expect(timingLines).toHaveLength(6);
  return timingLines;
}

test('a Spanish tab appears, and its SRT has the source times', async ({ server, openApp }) => {
  const owner = await server.createUser();
  await server.createReadyProject(owner);
  const page = await openApp(owner);

  await translateIntoSpanish(page);

  await expect(getParagraphs(page).first()).toContainText('machine-es');
  await openExportScreen(page);
  // The fake translator lengthens every word, so some of its cues exceed the line limit.
  const spanishTimes = await exportCueTimes(page, 'Spanish', 'Export anyway');
  expect(spanishTimes).toEqual(await exportCueTimes(page, 'English'));
});

testWithRealModel(
  'the real model translates into Spanish at the source times',
  async ({ server, openApp }) => {
    const owner = await server.createUser();
    const params = { projectId: await server.createReadyProject(owner) };
    const { targetLanguages } = await owner.api.get('/projects/{projectId}/translations', {
      params,
    });
    test.skip(
      !checkResource('models', targetLanguages.includes('es')),
      'bergamot-en-es is not installed',
    );
    const page = await openApp(owner);

    await translateIntoSpanish(page);

    await expect(getParagraphs(page).first()).toContainText('los sonidos de la máquina');
    await openExportScreen(page);
    expect(await exportCueTimes(page, 'Spanish')).toEqual(await exportCueTimes(page, 'English'));
  },
);

test('a corrected sentence is refreshed from its translation tab', async ({ server, openApp }) => {
  const owner = await server.createUser();
  await server.createReadyProject(owner);
  const page = await openApp(owner);
  await translateIntoSpanish(page);
  await expect(getParagraphs(page).first()).toContainText('machine-es');
  await page.getByRole('tab', { name: 'English' }).click();
  await correctWord(page, 'sounds', 'noises');
  await page.getByRole('tab', { name: 'Spanish' }).click();

  await getButton(page, 'Refresh free').click();

  await expect(getParagraphs(page).first()).toContainText('noises-es');
});
