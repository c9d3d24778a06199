import { isEmptyHunk, type Hunk } from '../transcript/word-diff.ts';
import type { TimedToken, Token } from './tokens.ts';

function hasSameText(first: Token, second: Token): boolean {
  return first.text === second.text && first.separator === second.separator;
}

/** Shrinks `hunk` by the leading and trailing tokens whose text is unchanged. */
function trimHunk(hunk: Hunk, previous: readonly Token[], next: readonly Token[]): Hunk {
  let { previousStart, previousEnd, nextStart, nextEnd } = hunk;
  const hasBothSides = (): boolean => previousStart < previousEnd && nextStart < nextEnd;
  while (hasBothSides() && hasSameText(previous[previousStart], next[nextStart])) {
    previousStart++;
    nextStart++;
  }
  while (hasBothSides() && hasSameText(previous[previousEnd - 1], next[nextEnd - 1])) {
    previousEnd--;
    nextEnd--;
  }
  return { previousStart, previousEnd, nextStart, nextEnd };
}

/** Diffs two chronological lists in linear time, using the start frames to synchronise them. */
export function diffTokens(previous: readonly TimedToken[], next: readonly TimedToken[]): Hunk[] {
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
    if (previousFrame === nextFrame && hasSameText(previous[previousEnd], next[nextEnd])) {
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
