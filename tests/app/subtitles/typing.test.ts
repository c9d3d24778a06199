import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FIFTY_CHARACTER_LINE } from '../../support/sampleTexts.ts';
import { server } from '../../support/sharedServer.ts';
import type { TestDevice } from '../../support/testDevice.ts';
import { pressButton, setAppState } from '../../support/userActions.ts';
import {
  createTrack,
  expectServerCues,
  getCueInput,
  renderEditor,
  selectCue,
  typeCueText,
  updateServerCue,
  type TestTrack,
} from './editorScreen.ts';

let track: TestTrack;
let device: TestDevice;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  track = await createTrack();
  device = await renderEditor(track);
});

afterEach(() => setAppState('active'));

function blurInput() {
  return act(async () => fireEvent(getCueInput(), 'blur'));
}

it('previews text before it is saved', () => {
  typeCueText('Listen.');

  expect(screen.getByLabelText('Preview: Listen.')).toBeOnTheScreen();
});

it('turns the cue red before an overlong line is saved', () => {
  typeCueText(FIFTY_CHARACTER_LINE);

  expect(screen.getByLabelText('Subtitle 1')).toHaveStyle({ borderColor: '#E01E5A' });
});

it.each([
  ['the input loses the focus', blurInput],
  ['another cue is selected', () => selectCue(2)],
  ['the user goes back', () => pressButton('Back')],
])('saves typed text when %s', async (_description, leaveInput) => {
  typeCueText('Listen.');

  await leaveInput();

  await expectServerCues(track, [{ text: 'Listen.', isTextEdited: true }]);
});

it('stores typed text on the device when the app moves to the background', async () => {
  typeCueText('Listen.');

  await setAppState('background');

  expect([...device.storage.values.values()].join()).toContain('"text":"Listen."');
});

it('offers typed text for copying when the project is deleted', async () => {
  typeCueText('Listen.');

  await track.user.api.delete('/projects/{projectId}', { params: { projectId: track.projectId } });

  expect(await screen.findByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
});

it('saves text that is typed while a save is in progress', async () => {
  typeCueText('Listen');
  fireEvent(getCueInput(), 'blur');

  typeCueText('Listen again.');

  await expectServerCues(track, [{ text: 'Listen again.' }]);
});

it('reports a conflict with a save that arrived during typing', async () => {
  const editor = await server.createMember(track.projectId, 'editor');
  typeCueText('Mine.');
  await updateServerCue({ ...track, user: editor }, 0, { text: 'Theirs.', startFrame: 20 });
  await screen.findByText('00:00:00:20');

  await blurInput();

  expect(await screen.findByText('Later save wins')).toBeOnTheScreen();
});

describe('when the device cannot store the edit', () => {
  beforeEach(() => {
    jest.spyOn(device.crashReporter, 'recordError').mockImplementation();
    const { multiSet } = device.storage;
    jest.spyOn(device.storage, 'multiSet').mockImplementation(async (entries) => {
      if (entries[0][0].includes('/edits/')) throw new Error('The storage is full');
      await multiSet.call(device.storage, entries);
    });
    typeCueText('Listen.');
  });

  it('keeps the typed text instead of selecting another cue', async () => {
    await selectCue(2);

    expect(getCueInput()).toHaveDisplayValue('Listen.');
  });

  it('asks before leaving the screen', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
