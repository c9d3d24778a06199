import * as fc from 'fast-check';
import { getSearchRanges } from '../../../core/cues/alignment.ts';
import {
  applyTranscriptCorrection,
  type TranscriptCorrection,
} from '../../../core/cues/transcript-correction.ts';
import { hasOverlap } from '../../../core/frames.ts';
import { correctSegmentText } from '../../../core/transcript/paragraphs.ts';
import { sortByStartFrame } from '../../../core/transcript/word-timing.ts';
import { joinWords } from '../../../core/word-joining.ts';
import { assertProperty, concatenateTexts, projectArbitrary } from '../support/arbitraries.ts';
import { applyChanges, createIdGenerator, generateCueRows } from '../support/fixtures.ts';

/** Replaces a random run of one paragraph's words with random words. */
const caseArbitrary = fc
  .tuple(projectArbitrary, fc.nat(), fc.nat(40), fc.nat(12))
  .map(([{ segments, context, typedWords }, segmentNumber, wordIndex, removedCount]) => {
    const index = segmentNumber % segments.length;
    const { words } = segments[index];
    const text = joinWords(
      [...words.slice(0, wordIndex), ...typedWords, ...words.slice(wordIndex + removedCount)],
      context.language,
    );
    const changes = correctSegmentText({ ...context, segments }, index, text);
    const previousSegments = [segments[index]];
    const nextSegments = applyChanges(previousSegments, changes);
    return {
      text,
      paragraphWords: nextSegments.flatMap((segment) => segment.words),
      transcriptWords: applyChanges(segments, changes).flatMap((segment) => segment.words),
      correction: {
        cues: generateCueRows(segments, context),
        previousSegments,
        nextSegments,
        context,
      },
    };
  });

function getCueChanges(correction: Omit<TranscriptCorrection, 'createId'>) {
  return applyTranscriptCorrection({ ...correction, createId: createIdGenerator() });
}

it('saves the typed text', () => {
  assertProperty(caseArbitrary, ({ paragraphWords, text, correction }) => {
    expect(joinWords(paragraphWords, correction.context.language)).toBe(text);
  });
});

it('gives every word at least one frame', () => {
  assertProperty(caseArbitrary, ({ paragraphWords }) => {
    expect(paragraphWords.filter((word) => word.startFrame >= word.endFrame)).toEqual([]);
  });
});

it('keeps start frames in ascending order', () => {
  assertProperty(caseArbitrary, ({ transcriptWords }) => {
    expect(transcriptWords).toEqual(sortByStartFrame(transcriptWords));
  });
});

it('leaves the cues with the words of the corrected transcript', () => {
  assertProperty(caseArbitrary, ({ correction, transcriptWords }) => {
    const correctedCues = applyChanges(correction.cues, getCueChanges(correction));

    expect(concatenateTexts(correctedCues)).toBe(concatenateTexts(transcriptWords));
  });
});

it('computes the same cue changes from the nearby cues alone', () => {
  assertProperty(caseArbitrary, ({ correction }) => {
    const { cues, previousSegments, nextSegments, context } = correction;
    const ranges = getSearchRanges([...previousSegments, ...nextSegments], context.frameRate);
    const nearbyCues = cues.filter((cue) => ranges.some((range) => hasOverlap(range, cue)));

    expect(getCueChanges({ ...correction, cues: nearbyCues })).toEqual(getCueChanges(correction));
  });
});
