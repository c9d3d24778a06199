import { expect } from './support/fixtures.ts';
import { getHostState, openTranscript, test } from './support/premierePanel.ts';
import { getButton } from './support/transcriptActions.ts';

test('clicking a word moves the playhead of the clip that has the project’s file', async ({
  server,
  openPanel,
}) => {
  const user = await server.createUser();
  await server.createReadyProject(user);
  const clips = [{ name: 'B-roll.mp4' }, { name: 'Renamed', mediaPath: '/Footage/Interview.mp4' }];
  const panel = await openPanel({ user, clips });
  await openTranscript(panel);

  await panel.getByText('machine.').click();

  await expect
    .poll(async () => (await getHostState(panel)).sourceMonitor)
    .toEqual({ clipName: 'Renamed', positionSec: 2.92 });
});

test('a file with another name can be chosen as the clip', async ({ server, openPanel }) => {
  const user = await server.createUser();
  await server.createReadyProject(user);
  const panel = await openPanel({ user, clips: [{ name: 'A001_C002.mov' }] });
  await openTranscript(panel);
  await panel.getByText('Cuefinch can’t tell which clip is “Interview.mp4”.').waitFor();

  await getButton(panel, 'Use selected clip').click();

  await expect(panel.getByText('Clip: A001_C002.mov')).toBeVisible();
});

test('a search reaches the end of a six-hour transcript with one page mounted', async ({
  server,
  openPanel,
}) => {
  const user = await server.createUser();
  await server.createReadyProject(user, { wordCount: 60_000 });
  const panel = await openPanel({ user });
  await openTranscript(panel);
  await panel.getByLabel('Find in transcript').fill('the ferry');

  await getButton(panel, 'Previous match').click();

  await expect(panel.getByText('1395 of 1395')).toBeVisible();
  await expect(panel.locator('.current-match').last()).toBeInViewport();
  await expect(panel.getByRole('paragraph')).toHaveCount(2);
});

test('a viewer can read but not send', async ({ server, openPanel }) => {
  const projectId = await server.createReadyProject(await server.createUser());
  const panel = await openPanel({ user: await server.createMember(projectId, 'viewer') });

  await openTranscript(panel);

  await expect(panel.getByText('Viewers can’t export.')).toBeVisible();
  await expect(getButton(panel, 'Markers')).toBeHidden();
});
