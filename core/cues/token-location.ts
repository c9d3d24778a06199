/** Determines which existing cue shows each token of a transcript. */
import { findLastStartedIndex, hasOverlap } from '../frames.ts';
import type { Cue } from '../model.ts';
import { getMiddleFrame } from '../transcript/word-timing.ts';
import { alignCues, type CueToken } from './alignment.ts';
import type { CueContext } from './style.ts';
import type { TimedToken } from './tokens.ts';

/** With a smaller share of matched tokens, a cue's matches are treated as false positives. */
const MIN_MATCH_RATIO = 0.5;

export interface Slot {
  cueIndex: number;
  /** Orders the tokens of one cue. Tokens with equal keys keep their transcript order. */
  sortKey: number;
}

/** Transcript tokens and, at the same indexes, their slots: null for a token that is in no cue. */
export interface Assignment {
  tokens: readonly TimedToken[];
  slots: (Slot | null)[];
}

export interface TokenLocations extends Assignment {
  tokensByCue: CueToken[][];
  /** By cue index: whether the cue is unedited and shows a copy of some of `tokens`. */
  isVerbatim: boolean[];
}

export function isParagraphBoundary(tokens: readonly TimedToken[], index: number): boolean {
  return index === tokens.length || tokens[index].isParagraphStart;
}

/** In a copy, unmatched tokens come from other paragraphs, so they adjoin paragraph boundaries. */
function isCopyOfTranscript(
  cueTokens: readonly CueToken[],
  tokens: readonly TimedToken[],
): boolean {
  const isUnmatched = (index: number): boolean => cueTokens[index]?.transcriptIndex === null;
  const hasDivergence = cueTokens.some(
    ({ transcriptIndex }, index) =>
      transcriptIndex !== null &&
      ((isUnmatched(index - 1) && !isParagraphBoundary(tokens, transcriptIndex)) ||
        (isUnmatched(index + 1) && !isParagraphBoundary(tokens, transcriptIndex + 1))),
  );
  return !hasDivergence && cueTokens.some((token) => token.transcriptIndex !== null);
}

/** A token belongs to the cue that shows its text, or else to the reworded cue that is on screen. */
export function locateTokens(
  cues: readonly Cue[],
  tokens: readonly TimedToken[],
  context: CueContext,
): TokenLocations {
  const tokensByCue = alignCues(cues, tokens, context);
  const isVerbatim = cues.map(
    (cue, index) => !cue.isTextEdited && isCopyOfTranscript(tokensByCue[index], tokens),
  );
  const slots = tokens.map((token): Slot | null => {
    const cueIndex = findLastStartedIndex(cues, getMiddleFrame(token));
    const isOnScreen = cueIndex >= 0 && hasOverlap(cues[cueIndex], token);
    return isOnScreen && !isVerbatim[cueIndex] ? { cueIndex, sortKey: 0 } : null;
  });
  tokensByCue.forEach((cueTokens, cueIndex) => {
    const matchedIndexes = cueTokens.flatMap((token) => token.transcriptIndex ?? []);
    if (isVerbatim[cueIndex]) {
      cueTokens.forEach(({ transcriptIndex }, sortKey) => {
        if (transcriptIndex !== null) slots[transcriptIndex] = { cueIndex, sortKey };
      });
    } else if (matchedIndexes.length > cueTokens.length * MIN_MATCH_RATIO) {
      slots.fill({ cueIndex, sortKey: 0 }, matchedIndexes[0], Math.max(...matchedIndexes) + 1);
    }
  });
  return { tokens, slots, tokensByCue, isVerbatim };
}
