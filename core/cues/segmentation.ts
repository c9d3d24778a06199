/** Chooses cue boundaries by dynamic programming, as Knuth and Plass choose line breaks. */
import { countFrames } from '../frames.ts';
import { getTextCost, getTimingCost, listRunningTotals, type CostInput } from './cue-costs.ts';
import { countLines, findBestLayout, measureTokens } from './line-breaking.ts';
import {
  createFixedWindow,
  findNextStartFrame,
  getStartWindow,
  type StartWindow,
} from './start-adjustment.ts';
import {
  getMaxDurationFrames,
  getMinReadableFrames,
  getReadingFrames,
  MIN_GAP_FRAMES,
  type CueContext,
} from './style.ts';
import { getMaxExtensionFrames, snapStartFrame } from './timing.ts';
import type { TimedToken } from './tokens.ts';

/** No cue spans a longer silence. */
const MAX_PAUSE_SEC = 1.5;

interface SegmentationInput extends CostInput {
  tokens: readonly TimedToken[];
  /** The window of a cue that begins with each token, and then that of the following cue. */
  startWindows: StartWindow[];
}

/** A division of tokens `[0, end)` into cues, as a linked list with one node for each cue. */
interface Segmentation {
  end: number;
  cost: number;
  /** The earliest frame at which the next cue can start. */
  nextStartFrame: number;
  previous: Segmentation | null;
}

/** Returns `previous` followed by a cue that ends at token `end`, with that cue's timing cost. */
function appendCue(input: SegmentationInput, previous: Segmentation, end: number): Segmentation {
  const { tokens, totals, startWindows, context } = input;
  const { end: start, nextStartFrame: startFrame } = previous;
  const characterCount =
    totals[end].characterCount - totals[start].characterCount - tokens[start].separator.length;
  const requiredFrames = getMinReadableFrames(characterCount, context);
  const latestEndFrame = Math.min(
    startWindows[end].maxFrame - MIN_GAP_FRAMES,
    tokens[end - 1].endFrame + getMaxExtensionFrames(context.frameRate),
  );
  const unshiftedFrames =
    startWindows[end].preferredFrame - MIN_GAP_FRAMES - startWindows[start].preferredFrame;
  const durations = { requiredFrames, unshiftedFrames, maxFrames: latestEndFrame - startFrame };
  return {
    end,
    previous,
    cost: previous.cost + getTimingCost(input, durations),
    nextStartFrame: findNextStartFrame(startFrame, requiredFrames, startWindows[end], context),
  };
}

function dominates(first: Segmentation, second: Segmentation): boolean {
  return first.cost <= second.cost && first.nextStartFrame <= second.nextStartFrame;
}

function isDominated(candidate: Segmentation, front: readonly Segmentation[]): boolean {
  return front.some((other) => dominates(other, candidate));
}

function exceedsLimits(input: SegmentationInput, start: number, end: number): boolean {
  const { tokens, metrics, startWindows, context } = input;
  const durationFrames = tokens[end - 1].endFrame - startWindows[start].preferredFrame;
  return (
    durationFrames > getMaxDurationFrames(context.frameRate) ||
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

/**
 * Returns the Pareto front of the segmentations of tokens `[0, end)`, because a costlier one can
 * leave the next cue more time. `fronts` has the front of every lower `end`.
 */
function findFront(
  input: SegmentationInput,
  fronts: readonly Segmentation[][],
  earliestStart: number,
  end: number,
): Segmentation[] {
  const { metrics } = input;
  let front: Segmentation[] = [];
  for (let start = end - 1; start >= earliestStart; start--) {
    const textCost = getTextCost(input, start, end);
    let layoutCost: number | undefined;
    for (const previous of fronts[start]) {
      const candidate = appendCue(input, previous, end);
      candidate.cost += textCost;
      // Most candidates are rejected before the layout search, which is slow.
      if (isDominated(candidate, front)) continue;
      layoutCost ??= findBestLayout(metrics, start, end, countLines(metrics, start, end)).cost;
      candidate.cost += layoutCost;
      if (isDominated(candidate, front)) continue;
      front = [...front.filter((other) => !dominates(candidate, other)), candidate];
    }
  }
  return front;
}

function findBestSegmentation(input: SegmentationInput): Segmentation {
  const nextStartFrame = input.startWindows[0].minFrame;
  const fronts: Segmentation[][] = [[{ end: 0, cost: 0, nextStartFrame, previous: null }]];
  let earliestStart = 0;
  for (let end = 1; end <= input.tokens.length; end++) {
    earliestStart = findEarliestStart(input, earliestStart, end);
    fronts.push(findFront(input, fronts, earliestStart, end));
  }
  return fronts[input.tokens.length].reduce((best, other) =>
    other.cost < best.cost ? other : best,
  );
}

/** Returns the frames in which `tokens` are spoken, with the pauses that a cue can span. */
function sumSpeechFrames(tokens: readonly TimedToken[], { frameRate }: CueContext): number {
  const maxPauseFrames = countFrames(MAX_PAUSE_SEC, frameRate);
  return tokens.reduce((sum, { startFrame, endFrame }, index) => {
    const nextStartFrame = tokens.at(index + 1)?.startFrame ?? Infinity;
    return sum + Math.min(endFrame + maxPauseFrames, nextStartFrame) - startFrame;
  }, 0);
}

function createInput(
  tokens: readonly TimedToken[],
  maxEndFrame: number,
  context: CueContext,
): SegmentationInput {
  const metrics = measureTokens(tokens, context.language, context.style);
  const totals = listRunningTotals(tokens, metrics, context);
  const startWindows = tokens.map(({ startFrame }) =>
    getStartWindow(snapStartFrame(startFrame, context), 0, context),
  );
  startWindows.push(createFixedWindow(maxEndFrame + MIN_GAP_FRAMES));
  const readingFrames = getReadingFrames(totals[tokens.length].characterCount, context);
  return {
    tokens,
    metrics,
    totals,
    startWindows,
    isReadingSpeedAttainable: readingFrames <= sumSpeechFrames(tokens, context),
    context,
  };
}

/** Partitions `tokens` into one group per cue. The last cue must end by `maxEndFrame`. */
export function groupTokens(
  tokens: readonly TimedToken[],
  maxEndFrame: number,
  context: CueContext,
): TimedToken[][] {
  const groups: TimedToken[][] = [];
  const best = findBestSegmentation(createInput(tokens, maxEndFrame, context));
  for (let node = best; node.previous; node = node.previous) {
    groups.push(tokens.slice(node.previous.end, node.end));
  }
  return groups.reverse();
}
