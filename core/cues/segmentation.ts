/** Chooses cue boundaries by dynamic programming, as Knuth and Plass choose line breaks. */
import { convertFrameToSeconds, countFrames } from '../frames.ts';
import { BREAK_COSTS } from './break-costs.ts';
import {
  countLines,
  findBestLayout,
  getRunWidth,
  measureTokens,
  type TokenMetrics,
} from './line-breaking.ts';
import {
  getMaxDurationFrames,
  getReadingFrames,
  MIN_GAP_FRAMES,
  type CueContext,
} from './style.ts';
import { countCharacters } from './text-width.ts';
import { getMaxExtensionFrames, snapStartFrame } from './timing.ts';
import type { TimedToken } from './tokens.ts';

/** No cue spans a longer silence. */
const MAX_PAUSE_SEC = 1.5;
/** A shorter silence inside a cue has no cost. */
const NEGLIGIBLE_PAUSE_SEC = 0.25;
/** The share of a cue's capacity that leaves room for a longer translation. */
const PREFERRED_FILL_RATIO = 0.75;

// On the scale of BREAK_COSTS.
const CUE_COST = 8;
const CUE_BREAK_WEIGHT = 1.5;
const OVERFILL_COST = 200;
const PAUSE_COST_PER_SEC = 20;
const WHOLE_SENTENCES_COST = 12;
const PARTIAL_SENTENCE_COST = 40;
const TOO_SHORT_COST = 70;
const TOO_FAST_COST = 25;
const MISSING_READING_COST_PER_SEC = 30;

interface SegmentationInput {
  tokens: readonly TimedToken[];
  metrics: TokenMetrics;
  /** The number of characters before each token, and then the total. */
  characterOffsets: number[];
  /** The start frame of a cue that begins with each token, and then that of the following cue. */
  startFrames: number[];
  context: CueContext;
}

function getTimingCost(input: SegmentationInput, start: number, end: number): number {
  const { tokens, characterOffsets, startFrames, context } = input;
  const latestEndFrame = Math.min(
    startFrames[end] - MIN_GAP_FRAMES,
    tokens[end - 1].endFrame + getMaxExtensionFrames(context.frameRate),
  );
  const availableFrames = latestEndFrame - startFrames[start];
  const characterCount =
    characterOffsets[end] - characterOffsets[start] - tokens[start].separator.length;
  const missingFrames = getReadingFrames(characterCount, context) - availableFrames;
  const missingSec = convertFrameToSeconds(missingFrames, context.frameRate);
  return (
    (availableFrames < context.style.minDurationFrames ? TOO_SHORT_COST : 0) +
    (missingSec > 0 ? TOO_FAST_COST + MISSING_READING_COST_PER_SEC * missingSec : 0)
  );
}

function isSentenceStart(metrics: TokenMetrics, index: number): boolean {
  return index === 0 || metrics.breakCosts[index - 1] === BREAK_COSTS.afterSentence;
}

/** Returns the cost of the pauses and sentence boundaries inside tokens `[start, end)`. */
function getInteriorCost(input: SegmentationInput, start: number, end: number): number {
  const { tokens, metrics, context } = input;
  const sentenceCost =
    isSentenceStart(metrics, start) && isSentenceStart(metrics, end)
      ? WHOLE_SENTENCES_COST
      : PARTIAL_SENTENCE_COST;
  let cost = 0;
  for (let index = start + 1; index < end; index++) {
    const pauseFrames = tokens[index].startFrame - tokens[index - 1].endFrame;
    const pauseSec = convertFrameToSeconds(pauseFrames, context.frameRate);
    cost += PAUSE_COST_PER_SEC * Math.max(0, pauseSec - NEGLIGIBLE_PAUSE_SEC);
    if (isSentenceStart(metrics, index)) cost += sentenceCost;
  }
  return cost;
}

/** Returns the cost of a cue of tokens `[start, end)`, apart from that of its line breaks. */
function getCueCost(input: SegmentationInput, start: number, end: number): number {
  const { maxCharsPerLine, maxLines } = input.context.style;
  const fillRatio = getRunWidth(input.metrics, start, end) / (maxCharsPerLine * maxLines);
  return (
    CUE_COST +
    CUE_BREAK_WEIGHT * input.metrics.breakCosts[end - 1] +
    OVERFILL_COST * Math.max(0, fillRatio - PREFERRED_FILL_RATIO) +
    getTimingCost(input, start, end) +
    getInteriorCost(input, start, end)
  );
}

function exceedsLimits(input: SegmentationInput, start: number, end: number): boolean {
  const { tokens, metrics, startFrames, context } = input;
  return (
    tokens[end - 1].endFrame - startFrames[start] > getMaxDurationFrames(context.frameRate) ||
    countLines(metrics, start, end) > context.style.maxLines
  );
}

/** Returns the first index from `minStart` at which a cue that ends at `end` can start. */
function findEarliestStart(input: SegmentationInput, minStart: number, end: number): number {
  const { tokens, context } = input;
  const last = tokens[end - 1];
  const pauseFrames = end > 1 ? last.startFrame - tokens[end - 2].endFrame : 0;
  if (last.isParagraphStart || pauseFrames > countFrames(MAX_PAUSE_SEC, context.frameRate)) {
    return end - 1;
  }
  let start = minStart;
  while (start < end - 1 && exceedsLimits(input, start, end)) start++;
  return start;
}

/** Returns, for each end index, the start of the last cue in the cheapest segmentation up to it. */
function findBestStarts(input: SegmentationInput): number[] {
  const { tokens, metrics } = input;
  const bestCosts = [0];
  const bestStarts = [0];
  let earliestStart = 0;
  for (let end = 1; end <= tokens.length; end++) {
    earliestStart = findEarliestStart(input, earliestStart, end);
    bestCosts[end] = Infinity;
    for (let start = end - 1; start >= earliestStart; start--) {
      const lowerBound = bestCosts[start] + getCueCost(input, start, end);
      if (lowerBound >= bestCosts[end]) continue;
      const layout = findBestLayout(metrics, start, end, countLines(metrics, start, end));
      if (lowerBound + layout.cost >= bestCosts[end]) continue;
      bestCosts[end] = lowerBound + layout.cost;
      bestStarts[end] = start;
    }
  }
  return bestStarts;
}

/** Partitions `tokens` into one group per cue. The last cue must end by `maxEndFrame`. */
export function groupTokens(
  tokens: readonly TimedToken[],
  maxEndFrame: number,
  context: CueContext,
): TimedToken[][] {
  const characterOffsets = [0];
  tokens.forEach(({ text, separator }, index) => {
    characterOffsets.push(characterOffsets[index] + separator.length + countCharacters(text));
  });
  const startFrames = tokens.map((token) => snapStartFrame(token.startFrame, context));
  startFrames.push(maxEndFrame + MIN_GAP_FRAMES);
  const metrics = measureTokens(tokens, context.language, context.style);
  const bestStarts = findBestStarts({ tokens, metrics, characterOffsets, startFrames, context });

  const groups: TimedToken[][] = [];
  for (let end = tokens.length; end > 0; end = bestStarts[end]) {
    groups.push(tokens.slice(bestStarts[end], end));
  }
  return groups.reverse();
}
