import { readFile } from 'node:fs/promises';
import { THREE_CLIP_FCPXML } from '../tests/support/editPackage.ts';
import { expect, test } from './support/fixtures.ts';
import { chooseFiles, getProjectCard, importFiles } from './support/importFlow.ts';

const CLIP_NAMES = ['Opening', 'Answer', 'Voice-over'];
const PACKAGE_FILE = {
  name: 'Rough cut.fcpxml',
  mimeType: 'application/xml',
  buffer: Buffer.from(THREE_CLIP_FCPXML),
};

test('creates a project with its range for each of three clips', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user);

  await importFiles(page, PACKAGE_FILE);
  await page.getByText('0 of 3 matched').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  for (const name of CLIP_NAMES) await expect(getProjectCard(page, name, 'Draft')).toBeVisible();
  const { projects } = await user.api.get('/projects');
  const rangesByTitle = Object.fromEntries(
    projects.map(({ title, sourceClipRef }) => [title, JSON.parse(sourceClipRef ?? '').ranges]),
  );
  expect(rangesByTitle).toEqual({
    Opening: [{ startFrame: 25, endFrame: 175 }],
    Answer: [{ startFrame: 275, endFrame: 400 }],
    'Voice-over': [{ startFrame: 50, endFrame: 250 }],
  });
});

test('matches media to the clips and transcribes them in one order', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser());
  const video = await readFile(await server.getMediaPath({ hasVideo: true }));
  const audio = await readFile(await server.getMediaPath());
  await importFiles(page, PACKAGE_FILE);
  await page.getByText('0 of 3 matched').waitFor();

  await chooseFiles(page, [
    { name: 'Interview.mp4', mimeType: 'video/mp4', buffer: video },
    { name: 'Boom.m4a', mimeType: 'audio/mp4', buffer: audio },
  ]);
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Start transcription' }).click();

  for (const name of CLIP_NAMES) await expect(getProjectCard(page, name, 'Ready')).toBeVisible();
});

test('scrolls past the clips to the missing language', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await page.setViewportSize({ width: 360, height: 640 });
  await page.getByRole('button', { name: 'Import media' }).click();
  await chooseFiles(page, PACKAGE_FILE);

  await page.getByRole('button', { name: 'Next' }).click();

  await expect(page.getByRole('radio', { name: 'English' })).toBeInViewport();
});
