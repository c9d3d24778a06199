/** Divides translated chunks among their cues by dynamic programming over the split points. */
import { CUE_BREAK_WEIGHT } from '../../../../core/cues/break-costs.ts';
import {
  countLines,
  findBestLayout,
  getRunWidth,
  measureTokens,
  type TokenMetrics,
} from '../../../../core/cues/line-breaking.ts';
import { getMaxCharsPerSecond } from '../../../../core/cues/style.ts';
import { convertFrameToSeconds } from '../../../../core/frames.ts';
import type { FrameRate, SubtitleStyle } from '../../../../core/model.ts';
import { getDurationFrames } from '../../../../core/transcript/word-timing.ts';
import type { CueChunk, SourceCue } from './cue-chunks.ts';
import { splitWhere } from './partition.ts';
import type { TargetToken } from './target-tokens.ts';

// On the scale of BREAK_COSTS.
const EMPTY_CUE_COST = 100_000;
const OVERFLOW_COST = 10_000;
const EXCESS_LINE_COST = 200;
const EXCESS_READING_COST_PER_CHARACTER = 0.5;
/** For each column of a token whose source word is in another cue. */
const DISPLACEMENT_COST = 2.5;
/** The same, for each source character between that word and the cue. */
const DISPLACEMENT_COST_PER_CHARACTER = 0.1;

export interface TargetContext {
  targetLanguage: string;
  /** The style of the target language. */
  style: SubtitleStyle;
  frameRate: FrameRate;
}

export interface ChunkToken extends TargetToken {
  chunk: CueChunk;
}

interface DistributionInput {
  tokens: readonly ChunkToken[];
  metrics: TokenMetrics;
  context: TargetContext;
}

/** A distribution of tokens `[0, end)`, as a linked list with one node for each cue. */
interface Distribution {
  end: number;
  cost: number;
  previous: Distribution | null;
}

/** Returns the number of source characters between the source word of `token` and `cue`. */
function getSourceDistance({ chunk, sourcePosition }: ChunkToken, cue: SourceCue): number {
  const part = chunk.parts.find((candidate) => candidate.cue === cue);
  if (!part) return Infinity;
  return (
    chunk.text.length *
    Math.max(0, part.startPosition - sourcePosition, sourcePosition - part.endPosition)
  );
}

function getLayoutCost(
  { metrics, context }: DistributionInput,
  start: number,
  end: number,
): number {
  const lineCount = countLines(metrics, start, end);
  const excessLineCount = lineCount - context.style.maxLines;
  return excessLineCount > 0
    ? OVERFLOW_COST + EXCESS_LINE_COST * excessLineCount
    : findBestLayout(metrics, start, end, lineCount).cost;
}

/** Returns the cost of showing tokens `[start, end)` in `cue`. */
function getCueCost(input: DistributionInput, cue: SourceCue, start: number, end: number): number {
  const { tokens, metrics, context } = input;
  if (start === end) return EMPTY_CUE_COST;
  let cost = CUE_BREAK_WEIGHT * metrics.breakCosts[end - 1] + getLayoutCost(input, start, end);
  let characterCount = 0;
  for (let index = start; index < end; index++) {
    characterCount += tokens[index].separator.length + tokens[index].text.length;
    const distance = getSourceDistance(tokens[index], cue);
    if (distance === 0) continue;
    cost +=
      getRunWidth(metrics, index, index + 1) *
      (DISPLACEMENT_COST + DISPLACEMENT_COST_PER_CHARACTER * distance);
  }

  const durationSec = convertFrameToSeconds(getDurationFrames(cue), context.frameRate);
  const readableCount = durationSec * getMaxCharsPerSecond(context.targetLanguage);
  return cost + EXCESS_READING_COST_PER_CHARACTER * Math.max(0, characterCount - readableCount);
}

/** Returns, for each cue in order, the token indexes at which it can end. */
function listPossibleEnds(tokens: readonly ChunkToken[]): Map<SourceCue, number[]> {
  const endsByCue = new Map<SourceCue, number[]>();
  let chunkStart = 0;
  for (const chunkTokens of splitWhere(tokens, (token, next) => token.chunk !== next.chunk)) {
    const { parts } = chunkTokens[0].chunk;
    const ends = Array.from({ length: chunkTokens.length + 1 }, (_, offset) => chunkStart + offset);
    // The last cue of a chunk takes all of its remaining tokens, unless the next chunk extends it.
    parts.forEach(({ cue }, index) =>
      endsByCue.set(cue, index < parts.length - 1 ? ends : ends.slice(-1)),
    );
    chunkStart += chunkTokens.length;
  }
  return endsByCue;
}

/** Returns the cheapest extension of one of `distributions` in which `cue` ends at `end`. */
function findBestExtension(
  input: DistributionInput,
  distributions: readonly Distribution[],
  cue: SourceCue,
  end: number,
): Distribution {
  return distributions
    .filter((previous) => previous.end <= end)
    .map((previous) => ({
      end,
      previous,
      cost: previous.cost + getCueCost(input, cue, previous.end, end),
    }))
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
}

/**
 * Assigns each token, in order, to one of the cues that show its chunk. The priorities are the
 * fewest empty cues, then the fewest cues with too many lines, then synchrony and good breaks.
 */
export function distributeTokens(
  tokens: readonly ChunkToken[],
  context: TargetContext,
): Map<SourceCue, ChunkToken[]> {
  const metrics = measureTokens(tokens, context.targetLanguage, context.style);
  const endsByCue = listPossibleEnds(tokens);
  let distributions: Distribution[] = [{ end: 0, cost: 0, previous: null }];
  for (const [cue, ends] of endsByCue) {
    distributions = ends.map((end) =>
      findBestExtension({ tokens, metrics, context }, distributions, cue, end),
    );
  }

  const boundaries: number[] = [];
  for (let node: Distribution | null = distributions[0]; node; node = node.previous) {
    boundaries.push(node.end);
  }
  boundaries.reverse();
  return new Map(
    [...endsByCue.keys()].map((cue, index) => [
      cue,
      tokens.slice(boundaries[index], boundaries[index + 1]),
    ]),
  );
}
