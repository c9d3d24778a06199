import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeVideoPlayer } from '../../support/FakeVideoPlayer.ts';
import { chooseMenuItem, pressButton } from '../../support/userActions.ts';
import {
  addNote,
  longPressWord,
  renderProject,
  selectTab,
  selectWords,
  submitPrompt,
} from './projectScreen.ts';

async function addSelect(firstWord: string, lastWord: string, label: string) {
  await selectWords(firstWord, lastWord);
  await pressButton('Save select');
  await submitPrompt('Label (optional)', label);
}

async function renderTwoSelects() {
  await renderProject();
  await addSelect('Does', 'stop?', 'Question');
  await addSelect('winter,', 'Only', 'Answer');
  selectTab('Notes');
}

it('seeks to a viewer’s bookmark from the list', async () => {
  await renderProject({ role: 'viewer' });
  longPressWord('ferry');
  await pressButton('Bookmark');
  await submitPrompt('Label (optional)', 'Cutaway');
  selectTab('Notes');

  await pressButton('Bookmark at 00:00:13:00 by Jonas: Cutaway');

  expect(screen.getByRole('timer')).toHaveTextContent('00:00:13:00');
});

it('keeps an over-long note in its field, with a message', async () => {
  await renderProject();

  await addNote('ferry', 'a'.repeat(2001));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This has 2001 characters. The limit is 2000.',
  );
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('a'.repeat(2001));
});

it('changes the text of a note', async () => {
  await renderProject();
  await addNote('ferry', 'Which one?');
  selectTab('Notes');
  await chooseMenuItem('Options for Which one?', 'Edit note');

  await submitPrompt('Your note', 'The night ferry');

  expect(
    await screen.findByLabelText('Note at 00:00:13:00 by Maya: The night ferry'),
  ).toBeOnTheScreen();
});

it('deletes a note after confirmation', async () => {
  await renderProject();
  await addNote('ferry', 'Which one?');
  selectTab('Notes');
  await chooseMenuItem('Options for Which one?', 'Delete');

  await pressButton('Delete');

  await waitFor(() => expect(screen.getByText('Nothing marked yet')).toBeOnTheScreen());
});

it('skips from the end of one select to the start of the next in the rough cut', async () => {
  await renderTwoSelects();
  await pressButton('Play rough cut');
  act(() => FakeVideoPlayer.latest.advanceTo(7.1));

  act(() => FakeVideoPlayer.latest.advanceTo(8.3));

  expect(screen.getByRole('timer')).toHaveTextContent('00:00:11:10');
});

it('starts the rough cut with the select that was moved first', async () => {
  await renderTwoSelects();
  await pressButton('Move Answer earlier');

  await pressButton('Play rough cut');

  expect(screen.getByRole('timer')).toHaveTextContent('00:00:11:10');
});
