import type { Segment } from '../../../core/model.ts';
import { restoreSegmentVersion } from '../../../core/transcript/history.ts';
import { replaceWords } from '../../../core/transcript/paragraphs.ts';
import {
  applyChanges,
  buildSegment,
  createIdGenerator,
  listParagraphs,
} from '../support/fixtures.ts';

const version = buildSegment('We met Jon.', 100);
const restoreVersion = (segments: Segment[]) =>
  applyChanges(segments, restoreSegmentVersion(segments, version, createIdGenerator()));

it('replaces the corrected text and leaves the adjacent paragraph', () => {
  const adjacent = buildSegment('Good.', 130);

  expect(restoreVersion([buildSegment('We saw John.', 100), adjacent])).toEqual([
    version,
    adjacent,
  ]);
});

it('replaces both halves of a paragraph that was split', () => {
  expect(restoreVersion([buildSegment('We', 100), buildSegment('met Jon.', 110)])).toEqual([
    version,
  ]);
});

it('keeps the words that were joined to the paragraph', () => {
  expect(listParagraphs(restoreVersion([buildSegment('Well. We saw John. Good.', 90)]))).toEqual([
    ['segment-90', 'Ana', 'Well.'],
    ['segment-100', 'Ana', 'We met Jon.'],
    ['new-1', 'Ana', 'Good.'],
  ]);
});

it('removes a word that was typed after the end of the paragraph', () => {
  const typedWord = { text: 'Twice.', startFrame: 130, endFrame: 138, confidence: 1 };

  expect(restoreVersion([replaceWords(version, [...version.words, typedWord])])).toEqual([version]);
});

it('recreates a deleted paragraph', () => {
  expect(restoreVersion([])).toEqual([version]);
});

it('does not overwrite a row with the same id outside the range', () => {
  expect(listParagraphs(restoreVersion([buildSegment('Good.', 130, { id: version.id })]))).toEqual([
    ['new-1', 'Ana', 'We met Jon.'],
    ['segment-100', 'Ana', 'Good.'],
  ]);
});
