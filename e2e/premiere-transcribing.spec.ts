import { execFileSync } from 'node:child_process';
import { expect } from './support/fixtures.ts';
import {
  buyProduct,
  getProjectRow,
  openCheckout,
  test,
  transcribeSelection,
} from './support/premierePanel.ts';
import { getButton } from './support/transcriptActions.ts';

test('each selected item that cannot be transcribed has a reason', async ({
  server,
  openPanel,
}) => {
  const clips = [
    { name: 'Rough cut', mediaPath: '' },
    { name: 'B-roll.mov', isOffline: true },
    { name: 'Logo.png' },
    { name: 'Conference.mp4', durationSec: 7 * 3600 },
  ];
  const panel = await openPanel({ user: await server.createUser(), clips });

  await getButton(panel, 'Transcribe selected clips').click();

  await expect(panel.getByRole('listitem')).toContainText([
    'This isn’t a video or audio clip.',
    'This clip’s media is offline.',
    'This file has no sound to transcribe.',
    'The limit is 6 hours.',
  ]);
});

test('a clip selected on the timeline is listed once', async ({ server, openPanel }) => {
  const panel = await openPanel({
    user: await server.createUser(),
    clips: [{ name: 'Interview.mp4', selectedIn: 'timeline' }],
  });

  await getButton(panel, 'Transcribe selected clips').click();

  await expect(panel.getByRole('listitem')).toHaveText([/^Interview.mp4/]);
});

test('insufficient credit refers the user to the phone app', async ({ server, openPanel }) => {
  const panel = await openPanel({
    user: await server.createUser(),
    clips: [{ name: 'Interview.mp4', durationSec: 19 * 60 }],
  });

  await openCheckout(panel);

  await expect(panel.getByRole('status')).toContainText(
    'You need $1.00 more. Buy minutes under Account in the Cuefinch phone app',
  );
});

test('a balance bought on the phone pays the order', async ({ server, openPanel }) => {
  const user = await server.createUser();
  const panel = await openPanel({
    user,
    clips: [{ name: 'Interview.mp4', durationSec: 19 * 60 }],
  });
  await openCheckout(panel);
  await getButton(panel, 'Check again').waitFor();
  await buyProduct(user, 'balance_001');

  await getButton(panel, 'Check again').click();
  await getButton(panel, 'Pay $1.00 from your balance').click();

  await expect(getProjectRow(panel, 'Interview')).toContainText('Ready');
});

test('leaving Checkout and starting again reuses the draft', async ({ server, openPanel }) => {
  const user = await server.createUser();
  const panel = await openPanel({ user });
  await openCheckout(panel);
  await getButton(panel, 'Back').click();

  await openCheckout(panel);

  expect((await user.api.get('/projects')).projects).toHaveLength(1);
});

test('an interrupted upload resumes after a restart', async ({ server, openPanel }, testInfo) => {
  const mediaPath = testInfo.outputPath('Interview.wav');
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'sine', '-t', '80', mediaPath]);
  const clips = [{ name: 'Interview.wav', durationSec: 80, framesPerSecond: 44100 }];
  const panel = await openPanel({ user: await server.createUser(), clips, mediaPath });
  const receivedOffsets: number[] = [];
  let isSecondChunkBlocked = true;
  await panel.route(`${server.url}/media?*`, (route) => {
    const offsetBytes = Number(new URL(route.request().url()).searchParams.get('offsetBytes'));
    if (offsetBytes > 0 && isSecondChunkBlocked) return route.abort();
    receivedOffsets.push(offsetBytes);
    return route.continue();
  });
  await transcribeSelection(panel);
  await panel.getByText('The upload was interrupted.').waitFor();

  await panel.reload();
  isSecondChunkBlocked = false;

  await expect(getProjectRow(panel, 'Interview')).toContainText('Ready');
  expect(receivedOffsets).toEqual([0, 5_242_880]);
});
