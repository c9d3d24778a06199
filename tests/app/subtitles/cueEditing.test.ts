import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeVideoPlayer } from '../../support/FakeVideoPlayer.ts';
import { pressButton } from '../../support/userActions.ts';
import {
  chooseCueAction,
  chooseTrackAction,
  createTrack,
  expectServerCues,
  FIRST_CUE_TEXT,
  getCueInput,
  renderEditor,
  selectCue,
  typeCueText,
  type TestTrack,
} from './editorScreen.ts';

let track: TestTrack;

beforeEach(async () => {
  track = await createTrack();
  await renderEditor(track);
});

function moveCursor(offset: number) {
  fireEvent(getCueInput(), 'selectionChange', {
    nativeEvent: { selection: { start: offset, end: offset } },
  });
}

/** Plays in steps, because a time far from the last seek is ignored as stale. */
async function playUntil(timeSec: number) {
  const player = FakeVideoPlayer.latest;
  await act(async () => player.advanceTo(player.currentTime));
  await act(async () => player.advanceTo(timeSec));
}

it('adds up nudges in quick succession', async () => {
  const button = screen.getByRole('button', { name: 'In point one frame earlier' });

  fireEvent.press(button);
  fireEvent.press(button);

  await expectServerCues(track, [{ startFrame: 23, isTimingEdited: true }]);
});

it("shows the cue's last frame after its out point is nudged", async () => {
  await pressButton('Out point one frame earlier');

  expect(screen.getByRole('timer')).toHaveTextContent('00:00:03:02');
});

it('splits at the cursor, on the frame of the word that follows it', async () => {
  moveCursor('Listen to the sounds'.length);

  await pressButton('Split');

  await expectServerCues(track, [
    { text: 'Listen to the sounds', endFrame: 55 },
    { text: 'of the machine.', startFrame: 57 },
  ]);
});

it('splits unsaved text at the cursor although saving removes blank lines', async () => {
  typeCueText('\n\n\n\nHark to the machine.');
  moveCursor('\n\n\n\nHark'.length);

  await pressButton('Split');

  await expectServerCues(track, [{ text: 'Hark' }, { text: 'to the machine.' }]);
});

it('splits at the line break when there is no cursor', async () => {
  await selectCue(2);

  await pressButton('Split');

  expect(getCueInput()).toHaveDisplayValue('It has been running');
});

it('merges the selected cue with the next', async () => {
  await pressButton('Merge');

  await expectServerCues(track, [{ startFrame: 25, endFrame: 162 }, { startFrame: 175 }]);
});

it('focuses an inserted cue', async () => {
  await selectCue(2);

  await chooseCueAction('Add subtitle after');

  expect(getCueInput().props).toMatchObject({ value: '', autoFocus: true });
});

it('explains that a cue cannot be inserted between adjacent cues', async () => {
  await chooseCueAction('Add subtitle after');

  expect(await screen.findByText(/no room for a subtitle here/)).toBeOnTheScreen();
});

it('renumbers the cues after a deletion', async () => {
  await chooseCueAction('Delete');

  expect(screen.getByRole('button', { name: 'Subtitle 2, Does it ever stop?' })).toBeOnTheScreen();
});

it('restores a deleted cue on undo', async () => {
  await chooseCueAction('Delete');
  await expectServerCues(track, [{ startFrame: 81 }]);

  await pressButton('Undo');

  await expectServerCues(track, [{ text: FIRST_CUE_TEXT }]);
});

it('restores undone typing on redo', async () => {
  typeCueText('Listen.');
  await pressButton('Undo');
  await screen.findByDisplayValue(FIRST_CUE_TEXT);

  await chooseTrackAction('Redo');

  expect(getCueInput()).toHaveDisplayValue('Listen.');
});

it('selects the cue that playback reaches', async () => {
  await pressButton('Play');

  await playUntil(7.2);

  expect(getCueInput()).toHaveDisplayValue('Does it ever stop?');
});

it('returns to the start of a looped cue at its end', async () => {
  await pressButton('Loop');

  await playUntil(3.2);

  expect(screen.getByRole('timer')).toHaveTextContent('00:00:01:00');
});
