/** Finds transcript tokens in cues by text, because a cue may have been retimed or merged. */
import { countFrames, findLastStartedIndex, hasOverlap, mergeRanges } from '../frames.ts';
import type { CueContent, FrameRange, FrameRate } from '../model.ts';
import { normalizeWord } from '../text-splitting.ts';
import { distributeFrames } from '../transcript/word-timing.ts';
import type { CueContext } from './style.ts';
import { tokenizeText, type TimedToken, type Token } from './tokens.ts';

/** The furthest that a cue can be from its speech and still be recognised as showing it. */
const SEARCH_MARGIN_SEC = 5;
/** Added to a match's base score of 1 when it directly follows the previous match. */
const ADJACENCY_SCORE = 0.5;
const DISTANCE_PENALTY_PER_MARGIN = 0.1;

export interface CueToken extends Token {
  /** Interpolated from the cue's range. */
  startFrame: number;
  cueIndex: number;
  /** The index of the transcript token that this token shows, or null if none was found. */
  transcriptIndex: number | null;
}

interface MatchChain {
  score: number;
  transcriptIndex: number;
  cueTokenIndex: number;
  previous: MatchChain | null;
}

/** Returns the sorted, disjoint ranges in which the cues or the speech of `ranges` can lie. */
export function getSearchRanges(ranges: readonly FrameRange[], frameRate: FrameRate): FrameRange[] {
  const marginFrames = countFrames(SEARCH_MARGIN_SEC, frameRate);
  return mergeRanges(
    ranges.map(({ startFrame, endFrame }) => ({
      startFrame: Math.max(0, startFrame - marginFrames),
      endFrame: endFrame + marginFrames,
    })),
  );
}

/** Returns the `items` that overlap the search ranges of `ranges`. */
export function selectNearby<Item extends FrameRange>(
  items: readonly Item[],
  ranges: readonly FrameRange[],
  frameRate: FrameRate,
): Item[] {
  const searchRanges = getSearchRanges(ranges, frameRate);
  return items.filter((item) => {
    const rangeIndex = findLastStartedIndex(searchRanges, item.endFrame - 1);
    return rangeIndex >= 0 && hasOverlap(searchRanges[rangeIndex], item);
  });
}

function getScore(chain: MatchChain | null): number {
  return chain?.score ?? 0;
}

function addChainToRow(row: (MatchChain | null)[], chain: MatchChain): void {
  for (let index = chain.cueTokenIndex + 1; index < row.length; index++) {
    if (chain.score > getScore(row[index])) row[index] = chain;
  }
}

/** Returns, for each transcript token, the index range of the cue tokens that can show it. */
function findBands(
  transcriptTokens: readonly TimedToken[],
  cueRanges: readonly FrameRange[],
  marginFrames: number,
): { start: number; end: number }[] {
  let start = 0;
  let end = 0;
  return transcriptTokens.map(({ startFrame, endFrame }) => {
    while (end < cueRanges.length && cueRanges[end].startFrame < endFrame + marginFrames) end++;
    while (start < end && cueRanges[start].endFrame < startFrame - marginFrames) start++;
    return { start, end };
  });
}

/** Computes a weighted longest common subsequence, banded by time, with one rolling row. */
function findBestChain(
  transcriptTokens: readonly TimedToken[],
  cueTokens: readonly CueToken[],
  cues: readonly CueContent[],
  marginFrames: number,
): MatchChain | null {
  const cueKeys = cueTokens.map((token) => normalizeWord(token.text));
  const cueRanges = cueTokens.map((token) => cues[token.cueIndex]);
  // row[index] is the best chain that uses only the cue tokens before index.
  const row: (MatchChain | null)[] = [null];
  // The chains that end at the previous transcript token, by cue token index.
  let previousMatches = new Map<number, MatchChain>();

  findBands(transcriptTokens, cueRanges, marginFrames).forEach((band, transcriptIndex) => {
    while (row.length <= band.end) row.push(row[row.length - 1]);
    const { text, startFrame } = transcriptTokens[transcriptIndex];
    const key = normalizeWord(text);
    const matches = new Map<number, MatchChain>();
    for (let index = band.start; index < band.end; index++) {
      if (cueKeys[index] !== key) continue;
      const adjacent = previousMatches.get(index - 1);
      const isAdjacent = adjacent && adjacent.score + ADJACENCY_SCORE >= getScore(row[index]);
      const previous = isAdjacent ? adjacent : row[index];
      const distance = Math.abs(cueTokens[index].startFrame - startFrame) / marginFrames;
      const gain = 1 + (isAdjacent ? ADJACENCY_SCORE : 0) - DISTANCE_PENALTY_PER_MARGIN * distance;
      const score = getScore(previous) + gain;
      matches.set(index, { score, transcriptIndex, cueTokenIndex: index, previous });
    }
    for (const chain of matches.values()) addChainToRow(row, chain);
    previousMatches = matches;
  });
  return row[row.length - 1];
}

/** Returns the tokens of each cue, linked to the transcript tokens that they show. */
export function alignCues(
  cues: readonly CueContent[],
  transcriptTokens: readonly TimedToken[],
  { language, frameRate }: CueContext,
): CueToken[][] {
  const tokensByCue = cues.map((cue, cueIndex) =>
    distributeFrames(tokenizeText(cue.text, language), cue).map(
      ({ text, separator, isWordStart, startFrame }): CueToken => ({
        text,
        separator,
        isWordStart,
        startFrame,
        cueIndex,
        transcriptIndex: null,
      }),
    ),
  );
  const cueTokens = tokensByCue.flat();
  const marginFrames = countFrames(SEARCH_MARGIN_SEC, frameRate);
  const bestChain = findBestChain(transcriptTokens, cueTokens, cues, marginFrames);
  for (let chain = bestChain; chain; chain = chain.previous) {
    cueTokens[chain.cueTokenIndex].transcriptIndex = chain.transcriptIndex;
  }
  return tokensByCue;
}
