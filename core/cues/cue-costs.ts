/** The costs by which segmentation compares possible cues, on the scale of `BREAK_COSTS`. */
import { convertFrameToSeconds } from '../frames.ts';
import { BREAK_COSTS, CUE_BREAK_WEIGHT } from './break-costs.ts';
import { getRunWidth, type TokenMetrics } from './line-breaking.ts';
import type { CueContext } from './style.ts';
import { countCharacters } from './text-width.ts';
import type { TimedToken } from './tokens.ts';

/** A shorter silence inside a cue has no cost. */
const NEGLIGIBLE_PAUSE_SEC = 0.25;
/** The share of a cue's capacity that leaves room for a longer translation. */
const PREFERRED_FILL_RATIO = 0.75;

const CUE_COST = 8;
const OVERFILL_COST = 240;
const PAUSE_COST_PER_SEC = 20;
const WHOLE_SENTENCES_COST = 12;
const PARTIAL_SENTENCE_COST = 50;
const TOO_SHORT_COST = 100;
const TOO_FAST_COST = 120;
const MISSING_READING_COST_PER_SEC = 50;

/** The totals over all tokens before an index. */
interface RunningTotals {
  characterCount: number;
  sentenceEndCount: number;
  /** Of the pause after each token. */
  pauseCost: number;
}

export interface CostInput {
  metrics: TokenMetrics;
  /** Has one entry for each token, and one more. */
  totals: RunningTotals[];
  /** False when the speech as a whole exceeds the reading speed, as Japanese does. */
  isReadingSpeedAttainable: boolean;
  context: CueContext;
}

interface CueDurations {
  /** Meets both the minimum duration and the reading speed. */
  requiredFrames: number;
  /** The longest duration if this cue and the next start with their speech. */
  unshiftedFrames: number;
  /** The longest duration if both starts move as far as they can. */
  maxFrames: number;
}

function isSentenceStart(metrics: TokenMetrics, index: number): boolean {
  return index === 0 || metrics.breakCosts[index - 1] === BREAK_COSTS.afterSentence;
}

export function listRunningTotals(
  tokens: readonly TimedToken[],
  metrics: TokenMetrics,
  { frameRate }: CueContext,
): RunningTotals[] {
  const totals = [{ characterCount: 0, sentenceEndCount: 0, pauseCost: 0 }];
  tokens.forEach(({ text, separator, endFrame }, index) => {
    const { characterCount, sentenceEndCount, pauseCost } = totals[index];
    const pauseFrames = (tokens.at(index + 1)?.startFrame ?? endFrame) - endFrame;
    const pauseSec = convertFrameToSeconds(pauseFrames, frameRate);
    totals.push({
      characterCount: characterCount + separator.length + countCharacters(text),
      sentenceEndCount: sentenceEndCount + Number(isSentenceStart(metrics, index + 1)),
      pauseCost: pauseCost + PAUSE_COST_PER_SEC * Math.max(0, pauseSec - NEGLIGIBLE_PAUSE_SEC),
    });
  });
  return totals;
}

/** Returns the cost of the pauses and sentence boundaries inside tokens `[start, end)`. */
function getInteriorCost({ metrics, totals }: CostInput, start: number, end: number): number {
  const sentenceEndCost =
    isSentenceStart(metrics, start) && isSentenceStart(metrics, end)
      ? WHOLE_SENTENCES_COST
      : PARTIAL_SENTENCE_COST;
  const sentenceEndCount = totals[end - 1].sentenceEndCount - totals[start].sentenceEndCount;
  return sentenceEndCost * sentenceEndCount + totals[end - 1].pauseCost - totals[start].pauseCost;
}

/** Returns the cost of a cue of tokens `[start, end)`, apart from its duration and line breaks. */
export function getTextCost(input: CostInput, start: number, end: number): number {
  const { maxCharsPerLine, maxLines } = input.context.style;
  const fillRatio = getRunWidth(input.metrics, start, end) / (maxCharsPerLine * maxLines);
  return (
    CUE_COST +
    CUE_BREAK_WEIGHT * input.metrics.breakCosts[end - 1] +
    OVERFILL_COST * Math.max(0, fillRatio - PREFERRED_FILL_RATIO) +
    getInteriorCost(input, start, end)
  );
}

export function getTimingCost(
  { isReadingSpeedAttainable, context }: CostInput,
  { requiredFrames, unshiftedFrames, maxFrames }: CueDurations,
): number {
  const { style, frameRate } = context;
  const missingFrames = Math.max(0, requiredFrames - Math.min(unshiftedFrames, maxFrames));
  return (
    MISSING_READING_COST_PER_SEC * convertFrameToSeconds(missingFrames, frameRate) +
    (isReadingSpeedAttainable && maxFrames < requiredFrames ? TOO_FAST_COST : 0) +
    (maxFrames < style.minDurationFrames ? TOO_SHORT_COST : 0)
  );
}
