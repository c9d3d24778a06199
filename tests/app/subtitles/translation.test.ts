import { screen, waitFor, within } from '@testing-library/react-native';
import { FIFTY_CHARACTER_LINE } from '../../support/sampleTexts.ts';
import { correctFirstWord, orderSpanishTranslation } from '../../support/serverEdits.ts';
import { pressButton } from '../../support/userActions.ts';
import {
  chooseTrackAction,
  createTrack,
  expectServerCues,
  fetchCues,
  FIRST_CUE_TEXT,
  renderEditor,
  updateServerCue,
  type TestTrack,
} from './editorScreen.ts';

let track: TestTrack;

beforeEach(async () => {
  track = { ...(await createTrack()), language: 'es' };
  await orderSpanishTranslation(track.user, track.projectId);
  await waitFor(async () => expect(await fetchCues(track)).not.toEqual([]));
});

it("shows the source cue's text with the translated cue", async () => {
  await renderEditor(track);

  expect(within(screen.getByLabelText('Subtitle 1')).getByText(FIRST_CUE_TEXT)).toBeOnTheScreen();
});

it('keeps the source times when it rebuilds', async () => {
  await updateServerCue(track, 0, { text: FIFTY_CHARACTER_LINE });
  await renderEditor(track);
  await chooseTrackAction('Rebuild subtitles');

  await pressButton('Rebuild');

  await expectServerCues(track, [
    { startFrame: 25, endFrame: 79, text: expect.stringContaining('\n') },
  ]);
});

it('refreshes a cue from the corrected source, not from its outdated sentence', async () => {
  await correctFirstWord(track.user, track.projectId, 'en', 'Attend');
  await renderEditor(track);

  await pressButton('Refresh all');

  expect(await screen.findByDisplayValue(/^Attend-es/)).toBeOnTheScreen();
});
