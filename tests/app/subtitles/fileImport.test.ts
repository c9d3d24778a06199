import { screen } from '@testing-library/react-native';
import type { TestDevice } from '../../support/testDevice.ts';
import { pressButton } from '../../support/userActions.ts';
import {
  chooseTrackAction,
  createTrack,
  expectServerCues,
  FIRST_CUE_TEXT,
  renderEditor,
  typeCueText,
  type TestTrack,
} from './editorScreen.ts';

const SRT = '1\n00:00:18,000 --> 00:00:19,000\nHello.\n';

let track: TestTrack;
let device: TestDevice;

beforeEach(async () => {
  track = await createTrack();
  device = await renderEditor(track);
});

function pickFile(content: string, sizeBytes?: number) {
  device.files.nextPickedFiles = [{ name: 'Harbour.srt', content, sizeBytes }];
  return chooseTrackAction('Import SRT or WebVTT');
}

it("replaces the cues with the file's, marked as edited", async () => {
  await pickFile(SRT);

  await pressButton('Import');

  await expectServerCues(track, [
    { startFrame: 450, endFrame: 475, text: 'Hello.', isTextEdited: true, isTimingEdited: true },
  ]);
});

it('restores the previous cues with one undo', async () => {
  await pickFile(SRT);
  await pressButton('Import');
  await expectServerCues(track, [{ text: 'Hello.' }]);

  await pressButton('Undo');

  await expectServerCues(track, [{ text: FIRST_CUE_TEXT }, { startFrame: 81 }]);
});

it('warns before it replaces an edited cue', async () => {
  typeCueText('Listen.');

  await pickFile(SRT);

  expect(await screen.findByText('1 subtitle edited by hand will be replaced.')).toBeOnTheScreen();
});

it('subtracts the hour from a file that counts from 01:00:00', async () => {
  await pickFile('1\n01:00:02,000 --> 01:00:03,000\nHello.\n');

  await pressButton('Import');

  await expectServerCues(track, [{ startFrame: 50, endFrame: 75 }]);
});

it('warns of cues that run past the media', async () => {
  await pickFile(`${SRT}\n2\n00:05:00,000 --> 00:05:01,000\nGoodbye.\n`);

  expect(await screen.findByText(/^1 subtitle runs past the end of the media/)).toBeOnTheScreen();
});

it('names the line of a file that cannot be read', async () => {
  await pickFile('1\n00:00:01,000 --> soon\nHello.\n');

  expect(await screen.findByText(/^Line 2 has times that can't be read/)).toBeOnTheScreen();
});

it('refuses a file over 10 MB', async () => {
  await pickFile(SRT, 10_000_001);

  expect(await screen.findByText('This subtitle file is larger than 10 MB.')).toBeOnTheScreen();
});
