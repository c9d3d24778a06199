import { exportFile, openExportScreen } from './support/exportFlow.ts';
import { expect, test } from './support/fixtures.ts';
import { correctWord } from './support/transcriptActions.ts';

/** Each row has a choice on the screen, the file name after the title, and a part of the content. */
const EXPORTS = [
  [{ destination: 'SRT' }, '.en.srt', '00:00:01,000 --> '],
  [{ destination: 'WebVTT' }, '.en.vtt', 'WEBVTT'],
  [{ destination: 'TTML' }, '.en.ttml', 'http://www.w3.org/ns/ttml'],
  [{ destination: 'Video with subtitles' }, ' subtitled.en.mp4', 'ftypisom'],
  [{ destination: 'Final Cut Pro' }, '.en.fcpxml', '<caption '],
  [{ destination: 'Premiere Pro', file: 'XML' }, '.en.xml', '<xmeml '],
  [{ destination: 'Premiere Pro', file: 'EDL' }, ' 25fps.en.edl', 'FROM CLIP NAME: Interview.mp4'],
  [{ destination: 'DaVinci Resolve', file: 'Markers' }, ' Resolve markers 25fps.en.edl', '|M:'],
  [{ destination: 'Avid Media Composer', file: 'Markers' }, ' Avid markers.en.txt', '\tV1\t'],
  [{ destination: 'Avid Media Composer', file: 'SubCap' }, ' SubCap.en.txt', '<begin subtitles>'],
  [{ destination: 'Word' }, '.en.docx', 'word/document.xml'],
  [{ destination: 'Plain text' }, '.en.txt', '[00:00:01:00] Speaker 1'],
] as const;

test('downloads each format', async ({ openNewProject }) => {
  const { page } = await openNewProject();
  await openExportScreen(page);

  for (const [choice, expectedSuffix, expectedText] of EXPORTS) {
    const { name, content } = await exportFile(page, choice);

    expect(name).toBe(`Harbour interview${expectedSuffix}`);
    expect(content.includes(expectedText), `${name} contains ${expectedText}`).toBe(true);
  }
});

test('includes an edit that has not reached the server yet', async ({ openNewProject }) => {
  const { page } = await openNewProject();
  // Delays the edit until the export has begun, and fails an export request that overtakes it.
  await page.route('**/exports', (route) => route.abort());
  await page.route('**/segments', async (route) => {
    await page.getByText('Preparing your file…').waitFor();
    await page.unroute('**/exports');
    await route.continue();
  });
  await correctWord(page, 'machine.', 'engine');
  await openExportScreen(page);

  const { content } = await exportFile(page, { destination: 'SRT' });

  expect(content.toString()).toContain('engine.');
});
