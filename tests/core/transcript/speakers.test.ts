import { listSpeakers, reassignWords, renameSpeaker } from '../../../core/transcript/speakers.ts';
import {
  applyChanges,
  buildSegment,
  createIdGenerator,
  listParagraphs,
} from '../support/fixtures.ts';

const segments = [
  buildSegment('Ready? Yes. Good.'),
  buildSegment('Wait.', 50, { speaker: 'Ben' }),
  buildSegment('Why?', 100),
];

it('renames a speaker in every paragraph', () => {
  expect(listParagraphs(renameSpeaker(segments, 'Ana', 'Anna').savedRows)).toEqual([
    ['segment-0', 'Anna', 'Ready? Yes. Good.'],
    ['segment-100', 'Anna', 'Why?'],
  ]);
});

it('merges two speakers when one takes the name of the other', () => {
  expect(listSpeakers(applyChanges(segments, renameSpeaker(segments, 'Ben', 'Ana')))).toEqual([
    'Ana',
  ]);
});

it('splits a paragraph around reassigned words', () => {
  const { savedRows } = reassignWords(
    segments[0],
    { startWordIndex: 1, endWordIndex: 2 },
    'Ben',
    createIdGenerator(),
  );

  expect(listParagraphs(savedRows)).toEqual([
    ['segment-0', 'Ana', 'Ready?'],
    ['new-1', 'Ben', 'Yes.'],
    ['new-2', 'Ana', 'Good.'],
  ]);
});

it('keeps one paragraph when all its words are reassigned', () => {
  const { savedRows } = reassignWords(
    segments[0],
    { startWordIndex: 0, endWordIndex: 3 },
    'Ben',
    createIdGenerator(),
  );

  expect(listParagraphs(savedRows)).toEqual([['segment-0', 'Ben', 'Ready? Yes. Good.']]);
});
