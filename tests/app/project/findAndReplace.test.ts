import { fireEvent, screen } from '@testing-library/react-native';
import { FIRST_PARAGRAPH, SECOND_PARAGRAPH, THIRD_PARAGRAPH } from '../../support/sampleTexts.ts';
import { pressButton } from '../../support/userActions.ts';
import { expectParagraphs, renderProject } from './projectScreen.ts';

async function renderSearch(query: string, replacement = '') {
  await renderProject();
  await pressButton('Find in transcript');
  fireEvent.changeText(screen.getByLabelText('Find'), query);
  fireEvent.changeText(screen.getByLabelText('Replace with'), replacement);
}

it('seeks to the next match', async () => {
  await renderSearch('sounds');

  await pressButton('Next match');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('00:00:09:06');
});

it('ignores parts of words when asked for whole words', async () => {
  await renderSearch('sound');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Whole words only' }));

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('continues after a replacement that contains the query', async () => {
  await renderSearch('sounds', 'deep sounds');

  await pressButton('Replace');

  expect(screen.getByText(/^Listen to the deep sounds of/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it('reverts Replace all with one undo', async () => {
  await renderSearch('sounds', 'noises');
  await pressButton('Replace all');
  expect(await screen.findAllByText('noises')).toHaveLength(2);

  await pressButton('Undo');

  await expectParagraphs([FIRST_PARAGRAPH, SECOND_PARAGRAPH, THIRD_PARAGRAPH]);
});
