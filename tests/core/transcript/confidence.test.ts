import { findNextLowConfidenceWord } from '../../../core/transcript/confidence.ts';
import { buildSegment, buildSegmentFromWords } from '../support/fixtures.ts';

const segments = [0, 100].map((startFrame) => {
  const [first, second] = buildSegment('Hello Siobhan', startFrame).words;
  return buildSegmentFromWords([first, { ...second, confidence: 0.2 }]);
});

it('finds the next low-confidence word after the frame', () => {
  expect(findNextLowConfidenceWord(segments, 10)).toEqual({ segmentIndex: 1, wordIndex: 1 });
});

it('wraps around to the first low-confidence word', () => {
  expect(findNextLowConfidenceWord(segments, 110)).toEqual({ segmentIndex: 0, wordIndex: 1 });
});

it('returns null when every word is confident', () => {
  expect(findNextLowConfidenceWord([buildSegment('Hello')], 0)).toBeNull();
});
