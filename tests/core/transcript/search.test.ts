import { applyTranscriptCorrection } from '../../../core/cues/transcript-correction.ts';
import type { Segment } from '../../../core/model.ts';
import { findMatches, replaceMatches } from '../../../core/transcript/search.ts';
import {
  buildContext,
  buildSegment,
  createIdGenerator,
  FRAME_RATE,
  generateCueRows,
  listTexts,
  listTimedTexts,
} from '../support/fixtures.ts';

const findName = (segments: Segment[]) => findMatches(segments, { text: 'jon', isWholeWord: true });

it.each([
  ['a phrase in any case', 'en', 'In New York, new yorkers', 'new  YORK', true, [[1, 3]]],
  [
    'part of a word',
    'en',
    'Jon met Jonathan',
    'jon',
    false,
    [
      [0, 1],
      [2, 3],
    ],
  ],
  ['pattern syntax literally', 'en', 'Pay $5.00 or $5x00', '$5.00', true, [[1, 2]]],
  ['a straight apostrophe from a curly one', 'en', "We don't", 'don’t', true, [[1, 2]]],
  ['Japanese across words', 'ja', '昨日 は 東京 駅 で', '京駅', true, [[2, 4]]],
  ['nothing for a blank query', 'en', 'We left', ' ', false, []],
])('finds %s', (_, language, paragraphText, text, isWholeWord, expectedWordRanges) => {
  const matches = findMatches([buildSegment(paragraphText, 0, { language })], {
    text,
    isWholeWord,
  });

  expect(matches.map((match) => [match.startWordIndex, match.endWordIndex])).toEqual(
    expectedWordRanges,
  );
});

it('keeps adjacent punctuation and frames when replacing', () => {
  const { savedRows } = replaceMatches(
    findName([buildSegment(`"Jon," Jon's Jonathan`)]),
    'John',
    FRAME_RATE,
  );

  expect(listTimedTexts(savedRows[0].words)).toEqual([
    ['"John,"', 0, 10],
    ["John's", 10, 20],
    ['Jonathan', 20, 30],
  ]);
});

it('replaces a single match', () => {
  const matches = findName([buildSegment('Jon met Jon.')]);

  expect(listTexts(replaceMatches([matches[1]], '$&', FRAME_RATE).savedRows[0].words)).toEqual([
    'Jon',
    'met',
    '$&.',
  ]);
});

it('replaces a name in 12 cues without changing their times', () => {
  const context = buildContext();
  const previousSegments = Array.from({ length: 12 }, (_, index) =>
    buildSegment('Thank you, Jon.', index * 40),
  );
  const cues = generateCueRows(previousSegments, context);
  const nextSegments = replaceMatches(findName(previousSegments), 'John', FRAME_RATE).savedRows;

  const { savedRows } = applyTranscriptCorrection({
    cues,
    previousSegments,
    nextSegments,
    context,
    createId: createIdGenerator(),
  });

  expect(savedRows).toEqual(cues.map((cue) => ({ ...cue, text: 'Thank you, John.' })));
});
