import type { SegmentContent, Word } from '../model.ts';

const LOW_CONFIDENCE_THRESHOLD = 0.5;

interface WordPosition {
  segmentIndex: number;
  wordIndex: number;
}

export function isLowConfidence(word: Word): boolean {
  return word.confidence < LOW_CONFIDENCE_THRESHOLD;
}

/** Returns the first low-confidence word that starts after `frame`, wrapping around, or null. */
export function findNextLowConfidenceWord(
  segments: readonly SegmentContent[],
  frame: number,
): WordPosition | null {
  for (const [segmentIndex, { words }] of segments.entries()) {
    const wordIndex = words.findIndex((word) => word.startFrame > frame && isLowConfidence(word));
    if (wordIndex >= 0) return { segmentIndex, wordIndex };
  }
  return frame < 0 ? null : findNextLowConfidenceWord(segments, -1);
}
