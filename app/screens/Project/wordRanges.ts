import { hasOverlap } from '../../../core/frames.ts';
import type { FrameRange, Segment } from '../../../core/model.ts';
import { getMiddleFrame } from '../../../core/transcript/word-timing.ts';
import { joinWords } from '../../../core/word-joining.ts';

/** `endWordIndex` is exclusive. */
export interface WordRange {
  startWordIndex: number;
  endWordIndex: number;
}

/** Returns the words of `segment` whose middle frame is in `range`. */
export function findWordRange({ words }: Segment, range: FrameRange): WordRange {
  const countWordsBefore = (frame: number): number =>
    words.filter((word) => getMiddleFrame(word) < frame).length;
  return {
    startWordIndex: countWordsBefore(range.startFrame),
    endWordIndex: countWordsBefore(range.endFrame),
  };
}

/** Returns the text that is spoken in `range`. */
export function getRangeText(
  segments: readonly Segment[],
  range: FrameRange,
  language: string,
): string {
  const words = segments
    .filter((segment) => hasOverlap(segment, range))
    .flatMap((segment) => {
      const { startWordIndex, endWordIndex } = findWordRange(segment, range);
      return segment.words.slice(startWordIndex, endWordIndex);
    });
  return joinWords(words, language);
}
