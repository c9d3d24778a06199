import { mergeRanges } from '../frames.ts';
import type { FrameRange, SegmentContent } from '../model.ts';
import { isEmptyHunk, type Hunk } from './word-diff.ts';
import { sortByStartFrame } from './word-timing.ts';

type TimedText = FrameRange & { text: string };

/** Shrinks `hunk` by the leading and trailing items whose text is unchanged. */
function trimHunk(
  hunk: Hunk,
  previous: readonly { text: string }[],
  next: readonly { text: string }[],
): Hunk {
  let { previousStart, previousEnd, nextStart, nextEnd } = hunk;
  const hasBothSides = (): boolean => previousStart < previousEnd && nextStart < nextEnd;
  while (hasBothSides() && previous[previousStart].text === next[nextStart].text) {
    previousStart++;
    nextStart++;
  }
  while (hasBothSides() && previous[previousEnd - 1].text === next[nextEnd - 1].text) {
    previousEnd--;
    nextEnd--;
  }
  return { previousStart, previousEnd, nextStart, nextEnd };
}

/** Diffs two chronological lists in linear time, using the start frames to synchronise them. */
export function diffTimedTexts(previous: readonly TimedText[], next: readonly TimedText[]): Hunk[] {
  const hunks: Hunk[] = [];
  let previousEnd = 0;
  let nextEnd = 0;
  let previousStart = 0;
  let nextStart = 0;
  const closeHunk = (): void => {
    const hunk = trimHunk({ previousStart, previousEnd, nextStart, nextEnd }, previous, next);
    if (!isEmptyHunk(hunk)) hunks.push(hunk);
  };

  while (previousEnd < previous.length || nextEnd < next.length) {
    const previousFrame = previous.at(previousEnd)?.startFrame ?? Infinity;
    const nextFrame = next.at(nextEnd)?.startFrame ?? Infinity;
    if (previousFrame === nextFrame && previous[previousEnd].text === next[nextEnd].text) {
      closeHunk();
      previousStart = previousEnd + 1;
      nextStart = nextEnd + 1;
    }
    if (previousFrame <= nextFrame) previousEnd++;
    if (nextFrame <= previousFrame) nextEnd++;
  }
  closeHunk();
  return hunks;
}

/**
 * Returns the sorted, disjoint frame ranges of the words that an edit added, removed or respelled.
 * Changes to speakers and paragraph boundaries yield none.
 */
export function findChangedRanges(
  previousSegments: readonly SegmentContent[],
  nextSegments: readonly SegmentContent[],
): FrameRange[] {
  const previousWords = sortByStartFrame(previousSegments).flatMap((segment) => segment.words);
  const nextWords = sortByStartFrame(nextSegments).flatMap((segment) => segment.words);
  return mergeRanges(
    diffTimedTexts(previousWords, nextWords).flatMap((hunk) => [
      ...previousWords.slice(hunk.previousStart, hunk.previousEnd),
      ...nextWords.slice(hunk.nextStart, hunk.nextEnd),
    ]),
  );
}
