import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  CORRECTED_PARAGRAPH,
  FIRST_PARAGRAPH,
  SECOND_PARAGRAPH,
  THIRD_PARAGRAPH,
} from '../../support/sampleTexts.ts';
import { fetchParagraphTexts } from '../../support/serverContent.ts';
import { saveOverlongCue } from '../../support/serverEdits.ts';
import { chooseMenuItem, pressButton } from '../../support/userActions.ts';
import {
  addNote,
  renderProject,
  SECOND_PARAGRAPH_MENU,
  selectTab,
  submitPrompt,
  typeParagraph,
} from '../project/projectScreen.ts';

const ORIGINAL_PARAGRAPHS = [FIRST_PARAGRAPH, SECOND_PARAGRAPH, THIRD_PARAGRAPH];

async function renderHistoryOfCorrection() {
  const project = await renderProject();
  await typeParagraph('stop?', CORRECTED_PARAGRAPH);
  await pressButton('Done');
  await chooseMenuItem(SECOND_PARAGRAPH_MENU, 'History');
  return project;
}

async function renderNote(body: string) {
  await renderProject();
  await addNote('ferry', body);
  selectTab('Notes');
}

it('highlights the words in which a version differs from the current text', async () => {
  await renderHistoryOfCorrection();

  expect(await screen.findByTestId('different-words')).toHaveTextContent('stop?');
});

it('restores the recogniser’s text of a corrected paragraph', async () => {
  const { owner, projectId } = await renderHistoryOfCorrection();

  await pressButton('Restore');

  await waitFor(async () =>
    expect(await fetchParagraphTexts(owner, projectId)).toEqual(ORIGINAL_PARAGRAPHS),
  );
});

it('restores a deleted paragraph from the project’s history', async () => {
  const { owner, projectId } = await renderProject();
  await chooseMenuItem(SECOND_PARAGRAPH_MENU, 'Delete paragraph');
  await chooseMenuItem('Project options', 'History');
  fireEvent.press(screen.getByRole('radio', { name: 'Paragraphs' }));

  await pressButton('Restore');

  await waitFor(async () =>
    expect(await fetchParagraphTexts(owner, projectId)).toEqual(ORIGINAL_PARAGRAPHS),
  );
});

it('labels the generated text of an edited subtitle as made automatically', async () => {
  const { owner, projectId } = await renderProject();
  await saveOverlongCue(owner, projectId);

  await chooseMenuItem('Project options', 'History');

  expect(await screen.findByText('Made automatically')).toBeOnTheScreen();
});

it('restores the replaced text of a note', async () => {
  await renderNote('Which one?');
  await chooseMenuItem('Options for Which one?', 'Edit note');
  await submitPrompt('Your note', 'The night ferry');
  await chooseMenuItem('Project options', 'History');

  await pressButton('Restore');

  await pressButton('Back');
  expect(await screen.findByLabelText('Note at 00:00:13:00 by Maya: Which one?')).toBeOnTheScreen();
});

it('offers only Copy for the text of a deleted note', async () => {
  await renderNote('Which one?');
  await chooseMenuItem('Options for Which one?', 'Delete');
  await pressButton('Delete');

  await chooseMenuItem('Project options', 'History');

  expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});
