import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { server } from '../../support/sharedServer.ts';
import {
  createTrack,
  FIRST_CUE_TEXT,
  getCueInput,
  renderEditor,
  selectCue,
  updateServerCue,
} from './editorScreen.ts';

it('opens on the cue at the requested frame', async () => {
  await renderEditor(await createTrack(), { frame: 180 });

  expect(getCueInput()).toHaveDisplayValue('Does it ever stop?');
});

it('starts each line of a Hebrew cue with a right-to-left mark', async () => {
  const track = await createTrack({ language: 'he' });
  await updateServerCue(track, 0, { text: 'היום\nNASA שיגרה 3 לוויינים!' });

  await renderEditor(track);

  expect(screen.getByLabelText(/^Preview: /)).toHaveTextContent(/^\u200Fהיום\s\u200FNASA/);
});

describe('a viewer', () => {
  beforeEach(async () => {
    const track = await createTrack();
    await renderEditor({ ...track, user: await server.createMember(track.projectId, 'viewer') });
  });

  it('has no edit controls', () => {
    expect(
      screen.queryAllByLabelText(/^(Subtitle text|Split|Merge|Undo|More subtitle actions)$/),
    ).toEqual([]);
  });

  it('previews the cue that they press', async () => {
    await selectCue(3);

    expect(screen.getByLabelText('Preview: Does it ever stop?')).toBeOnTheScreen();
  });
});

describe('on a 360 × 640 screen with the keyboard open', () => {
  const keyboardStateMock = jest.mocked(useKeyboardState);
  const selectClosedState = keyboardStateMock.getMockImplementation();
  const window = Dimensions.get('window');

  beforeAll(() => {
    Dimensions.set({ window: { ...window, width: 360, height: 640 } });
    keyboardStateMock.mockImplementation((selector) =>
      selector?.({ isVisible: true, height: 280 } as never),
    );
  });

  afterAll(() => {
    Dimensions.set({ window });
    keyboardStateMock.mockImplementation(selectClosedState);
  });

  beforeEach(async () => void (await renderEditor(await createTrack())));

  it('shows the cue and its preview', () => {
    expect(getCueInput()).toBeVisible();
    expect(screen.getByLabelText(`Preview: ${FIRST_CUE_TEXT}`)).toBeVisible();
  });

  it('hides the waveform', () => {
    expect(screen.queryByLabelText('Waveform')).toBeNull();
  });
});
