import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  CORRECTED_PARAGRAPH,
  FIRST_PARAGRAPH,
  SECOND_PARAGRAPH,
  THIRD_PARAGRAPH,
} from '../../support/sampleTexts.ts';
import { fetchSegments } from '../../support/serverContent.ts';
import { pressButton, setAppState } from '../../support/userActions.ts';
import { expectParagraphs, longPressWord, renderProject, typeParagraph } from './projectScreen.ts';

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('selects the long-pressed word in the editor', async () => {
  await renderProject();

  longPressWord('ever');
  await pressButton('Edit');

  expect(screen.getByDisplayValue(SECOND_PARAGRAPH)).toHaveProp('selection', { start: 8, end: 12 });
});

it("leaves the long-pressed word's punctuation out of the selection", async () => {
  await renderProject();

  longPressWord('stop?');
  await pressButton('Edit');

  expect(screen.getByDisplayValue(SECOND_PARAGRAPH)).toHaveProp('selection', {
    start: 13,
    end: 17,
  });
});

it('saves a corrected word with the frames of the word that it replaces', async () => {
  const { owner, projectId } = await renderProject();
  await typeParagraph('stop?', CORRECTED_PARAGRAPH);

  await pressButton('Done');

  await waitFor(async () => {
    const segments = await fetchSegments(owner, projectId);
    expect(segments[1].words[3]).toMatchObject({ text: 'rest?', startFrame: 199, endFrame: 207 });
  });
});

it.each([
  ['empty', ' ', 'This can’t be empty.'],
  ['over-long', 'a'.repeat(10_001), 'This has 10001 characters. The limit is 10000.'],
])('keeps %s text in the editor, with a message', async (_name, text, expectedMessage) => {
  await renderProject();
  await typeParagraph('stop?', text);

  await pressButton('Done');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Paragraph text')).toHaveProp('value', text);
});

it('saves typed text on Back', async () => {
  await renderProject();
  await typeParagraph('stop?', CORRECTED_PARAGRAPH);

  await pressButton('Back');

  await expectParagraphs([FIRST_PARAGRAPH, CORRECTED_PARAGRAPH, THIRD_PARAGRAPH]);
});

it('asks before Cancel discards typed text', async () => {
  await renderProject();
  await typeParagraph('stop?', CORRECTED_PARAGRAPH);

  await pressButton('Cancel editing');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps typed text in the editor when the device cannot store it', async () => {
  const { device } = await renderProject();
  await typeParagraph('stop?', CORRECTED_PARAGRAPH);
  device.crashReporter.recordError = () => {};
  device.storage.multiSet = () => Promise.reject(new Error('The disk is full'));

  await pressButton('Done');

  expect(await screen.findByText(/^Your change wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Paragraph text')).toHaveDisplayValue(CORRECTED_PARAGRAPH);
});

it('offers typed text for copying when the project is deleted', async () => {
  const { owner, projectId } = await renderProject({ role: 'editor' });
  await typeParagraph('stop?', CORRECTED_PARAGRAPH);

  await owner.api.delete('/projects/{projectId}', { params: { projectId } });

  expect(await screen.findByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
  expect(screen.getByText(CORRECTED_PARAGRAPH)).toBeOnTheScreen();
});

it('redoes a correction that was undone', async () => {
  await renderProject();
  await typeParagraph('stop?', CORRECTED_PARAGRAPH);
  await pressButton('Done');
  await pressButton('Undo');
  await screen.findByText(SECOND_PARAGRAPH);

  await pressButton('Redo');

  await expectParagraphs([FIRST_PARAGRAPH, CORRECTED_PARAGRAPH, THIRD_PARAGRAPH]);
});

it('gives screen readers the word menu as an action', async () => {
  await renderProject();

  fireEvent(screen.getByText(SECOND_PARAGRAPH), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('stores typed text and keeps the editor open when the app moves to the background', async () => {
  const { device } = await renderProject();
  await typeParagraph('stop?', CORRECTED_PARAGRAPH);

  await setAppState('background');

  expect([...device.storage.values.values()].join()).toContain('rest?');
  expect(screen.getByLabelText('Paragraph text')).toHaveDisplayValue(CORRECTED_PARAGRAPH);
});
