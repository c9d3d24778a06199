import type { FrameRange, FrameRate } from './model.ts';
import { getMiddleFrame, sortByStartFrame } from './transcript/word-timing.ts';

export const DEFAULT_FRAME_RATE: FrameRate = { numerator: 25, denominator: 1 };

const NTSC_DENOMINATOR = 1001;

/** In ascending order. */
export const STANDARD_FRAME_RATES: readonly FrameRate[] = [
  { numerator: 24000, denominator: NTSC_DENOMINATOR },
  { numerator: 24, denominator: 1 },
  DEFAULT_FRAME_RATE,
  { numerator: 30000, denominator: NTSC_DENOMINATOR },
  { numerator: 30, denominator: 1 },
  { numerator: 48, denominator: 1 },
  { numerator: 50, denominator: 1 },
  { numerator: 60000, denominator: NTSC_DENOMINATOR },
  { numerator: 60, denominator: 1 },
  { numerator: 100, denominator: 1 },
  { numerator: 120000, denominator: NTSC_DENOMINATOR },
  { numerator: 120, denominator: 1 },
  { numerator: 240, denominator: 1 },
];

/** Absorbs floating-point error, so that a time on a frame boundary maps to that boundary. */
const FRAME_EPSILON = 1e-6;

export function getFramesPerSecond(frameRate: FrameRate): number {
  return frameRate.numerator / frameRate.denominator;
}

export function isNtscFrameRate(frameRate: FrameRate): boolean {
  return frameRate.denominator === NTSC_DENOMINATOR;
}

export function findNearestStandardFrameRate(framesPerSecond: number): FrameRate {
  const getDistance = (frameRate: FrameRate): number =>
    Math.abs(getFramesPerSecond(frameRate) - framesPerSecond);
  return STANDARD_FRAME_RATES.reduce((nearest, candidate) =>
    getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
  );
}

/** Returns the conventional decimal name of `frameRate`, such as "23.976", "29.97" or "25". */
export function formatFrameRate(frameRate: FrameRate): string {
  return String(Number(getFramesPerSecond(frameRate).toFixed(3)));
}

/** Returns the time at which `frame` begins. */
export function convertFrameToSeconds(frame: number, frameRate: FrameRate): number {
  return (frame * frameRate.denominator) / frameRate.numerator;
}

/** Returns the frame that is displayed at `seconds`. */
export function convertSecondsToFrame(seconds: number, frameRate: FrameRate): number {
  return Math.floor(seconds * getFramesPerSecond(frameRate) + FRAME_EPSILON);
}

/** Returns the number of frames that cover `durationSec`, including a partial last frame. */
export function countFrames(durationSec: number, frameRate: FrameRate): number {
  return Math.max(0, Math.ceil(durationSec * getFramesPerSecond(frameRate) - FRAME_EPSILON));
}

/** Rounds up, so that a reader that truncates milliseconds to frames recovers `frame`. */
export function convertFrameToMilliseconds(frame: number, frameRate: FrameRate): number {
  return Math.ceil((frame * frameRate.denominator * 1000) / frameRate.numerator);
}

/** Returns the frame boundary nearest to `milliseconds`. */
export function convertMillisecondsToFrame(milliseconds: number, frameRate: FrameRate): number {
  return Math.round((milliseconds * frameRate.numerator) / (frameRate.denominator * 1000));
}

export function containsFrame(range: FrameRange, frame: number): boolean {
  return range.startFrame <= frame && frame < range.endFrame;
}

export function hasOverlap(first: FrameRange, second: FrameRange): boolean {
  return first.startFrame < second.endFrame && second.startFrame < first.endFrame;
}

/** Like `hasOverlap`, but it ignores the slight overlap that retiming causes between neighbours. */
export function isSimultaneous(first: FrameRange, second: FrameRange): boolean {
  return (
    first.startFrame === second.startFrame ||
    containsFrame(first, getMiddleFrame(second)) ||
    containsFrame(second, getMiddleFrame(first))
  );
}

/**
 * Returns the index of the last range that starts at or before `frame`, or -1, by binary search.
 * `ranges` must be sorted by `startFrame`.
 */
export function findLastStartedIndex(ranges: readonly FrameRange[], frame: number): number {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (ranges[middle].startFrame <= frame) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Returns the union of `ranges` as sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges: readonly FrameRange[]): FrameRange[] {
  const mergedRanges: FrameRange[] = [];
  for (const { startFrame, endFrame } of sortByStartFrame(ranges)) {
    const previous = mergedRanges.at(-1);
    if (previous && startFrame <= previous.endFrame) {
      previous.endFrame = Math.max(previous.endFrame, endFrame);
    } else {
      mergedRanges.push({ startFrame, endFrame });
    }
  }
  return mergedRanges;
}
