import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FIFTY_CHARACTER_LINE } from '../../support/sampleTexts.ts';
import { pressButton } from '../../support/userActions.ts';
import {
  chooseTrackAction,
  createTrack,
  expectServerCues,
  FIRST_CUE_TEXT,
  getCueInput,
  renderEditor,
  selectCue,
  updateServerCue,
  type TestTrack,
} from './editorScreen.ts';

let track: TestTrack;

beforeEach(async () => {
  track = await createTrack();
});

describe('problems', () => {
  it('goes to an error before an earlier warning', async () => {
    await updateServerCue(track, 1, { text: '' });
    await updateServerCue(track, 3, { text: FIFTY_CHARACTER_LINE });
    await renderEditor(track);

    await pressButton('Next error');

    expect(getCueInput()).toHaveDisplayValue(FIFTY_CHARACTER_LINE);
  });

  it('gives the reason for a warning', async () => {
    await updateServerCue(track, 0, { text: 'Listen.', endFrame: 45 });

    await renderEditor(track);

    expect(screen.getByText('Too brief to read. Add 1 frame.')).toBeOnTheScreen();
  });

  it('fixes an overlap', async () => {
    await updateServerCue(track, 0, { endFrame: 90 });
    await renderEditor(track);

    await pressButton('Fix 2');

    await expectServerCues(track, [{ endFrame: 79 }, { startFrame: 81 }]);
  });
});

describe('an outdated cue with edited text', () => {
  beforeEach(async () => {
    await updateServerCue(track, 0, { text: 'Listen.', isTextEdited: true, isOutdated: true });
    await renderEditor(track);
  });

  it("takes the transcript's text after a confirmation", async () => {
    await pressButton('Refresh');
    await pressButton('Replace');

    await expectServerCues(track, [{ text: FIRST_CUE_TEXT, isOutdated: false }]);
  });

  it('can be accepted as it is', async () => {
    await pressButton('Keep');

    await expectServerCues(track, [{ text: 'Listen.', isOutdated: false }]);
  });
});

describe('style', () => {
  it('rebuilds the cues for a changed limit and keeps edited text', async () => {
    await updateServerCue(track, 0, { text: 'Listen.', isTextEdited: true });
    await renderEditor(track);
    await pressButton('Subtitle style');
    await pressButton('Lines per subtitle: decrease');
    await pressButton('Save');

    await pressButton('Rebuild');

    await expectServerCues(track, [{ text: 'Listen.' }, { text: 'It has been running' }]);
  });

  it("changes the preview's font size", async () => {
    await renderEditor(track);
    await pressButton('Subtitle style');
    await pressButton('Preview text size: increase');

    await pressButton('Save');

    const preview = screen.getByLabelText(`Preview: ${FIRST_CUE_TEXT}`);
    await waitFor(() =>
      expect(within(preview).getByText(FIRST_CUE_TEXT)).toHaveStyle({ fontSize: 16 }),
    );
  });
});

describe('shift', () => {
  beforeEach(async () => {
    await renderEditor(track);
    await selectCue(2);
    await chooseTrackAction('Shift times');
  });

  it('moves all cues by seconds and frames', async () => {
    fireEvent.changeText(screen.getByLabelText('Seconds'), '1');
    fireEvent.changeText(screen.getByLabelText('Frames'), '5');

    await pressButton('Shift');

    await expectServerCues(track, [{ startFrame: 55 }, { startFrame: 111 }]);
  });

  it('can leave the cues before the selected one unchanged', async () => {
    fireEvent.changeText(screen.getByLabelText('Seconds'), '1');
    fireEvent(screen.getByLabelText('Only from subtitle 2 on'), 'valueChange', true);

    await pressButton('Shift');

    await expectServerCues(track, [{ startFrame: 25 }, { startFrame: 106 }]);
  });

  it('refuses an offset that moves a cue out of the media', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Earlier' }));
    fireEvent.changeText(screen.getByLabelText('Seconds'), '4');

    await pressButton('Shift');

    expect(await screen.findByText(/outside the media/)).toBeOnTheScreen();
  });
});
