import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FIRST_PARAGRAPH, SECOND_PARAGRAPH, THIRD_PARAGRAPH } from '../../support/sampleTexts.ts';
import { fetchSegments } from '../../support/serverContent.ts';
import { chooseMenuItem, pressButton } from '../../support/userActions.ts';
import {
  expectParagraphs,
  longPressWord,
  renderProject,
  SECOND_PARAGRAPH_MENU,
  selectWords,
  submitPrompt,
} from './projectScreen.ts';

function expectSpeakers(
  { owner, projectId }: Awaited<ReturnType<typeof renderProject>>,
  expectedSpeakers: string[],
) {
  return waitFor(async () => {
    const segments = await fetchSegments(owner, projectId);
    expect(segments.map(({ speaker }) => speaker)).toEqual(expectedSpeakers);
  });
}

it('splits a paragraph before the long-pressed word', async () => {
  await renderProject();

  longPressWord('Every');
  await pressButton('Split');

  await expectParagraphs([
    FIRST_PARAGRAPH,
    'Does it ever stop?',
    'Every day here sounds the same to me.',
    THIRD_PARAGRAPH,
  ]);
});

it('joins a paragraph with the previous one', async () => {
  await renderProject();

  await chooseMenuItem(SECOND_PARAGRAPH_MENU, 'Join with previous');

  await expectParagraphs([`${FIRST_PARAGRAPH} ${SECOND_PARAGRAPH}`, THIRD_PARAGRAPH]);
});

it('deletes a paragraph', async () => {
  await renderProject();

  await chooseMenuItem(SECOND_PARAGRAPH_MENU, 'Delete paragraph');

  await expectParagraphs([FIRST_PARAGRAPH, THIRD_PARAGRAPH]);
});

it('adds a paragraph at the playhead', async () => {
  await renderProject();
  await chooseMenuItem('Project options', 'Add paragraph');

  await submitPrompt('Paragraph text', 'Are we rolling?');

  await expectParagraphs(['Are we rolling?', FIRST_PARAGRAPH, SECOND_PARAGRAPH, THIRD_PARAGRAPH]);
});

it('renames a speaker in every paragraph', async () => {
  const project = await renderProject();
  await pressButton('Rename Speaker 1');

  await submitPrompt('Speaker name', 'Ingrid');

  await expectSpeakers(project, ['Ingrid', 'Speaker 2', 'Ingrid']);
});

it('merges one speaker into another', async () => {
  const project = await renderProject();
  await chooseMenuItem('Options for the paragraph at 00:00:01:00', 'Merge speakers');

  fireEvent.press(screen.getByLabelText('Speaker 2'));

  await expectSpeakers(project, ['Speaker 2', 'Speaker 2', 'Speaker 2']);
});

it('gives one paragraph to a new speaker', async () => {
  const project = await renderProject();
  await chooseMenuItem('Options for the paragraph at 00:00:01:00', 'Change speaker');
  await pressButton('New speaker');

  await submitPrompt('Speaker name', 'Narrator');

  await expectSpeakers(project, ['Narrator', 'Speaker 2', 'Speaker 1']);
});

it('gives the selected half of a paragraph to another speaker', async () => {
  const project = await renderProject();
  await selectWords('Every', 'me.');
  await pressButton('Speaker');

  fireEvent.press(screen.getByLabelText('Speaker 1'));

  await expectSpeakers(project, ['Speaker 1', 'Speaker 2', 'Speaker 1', 'Speaker 1']);
});
