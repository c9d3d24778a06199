import {
  DEFAULT_FRAME_RATE,
  findNearestStandardFrameRate,
  getFramesPerSecond,
} from '../../../core/frames.ts';
import type { FrameRate } from '../../../core/model.ts';

/** Less than half of the 0.1% by which 29.97 differs from 30. */
const RELATIVE_RATE_TOLERANCE = 0.0004;
/** Covers the jitter of timestamps that a container has rounded to milliseconds. */
const RELATIVE_INTERVAL_TOLERANCE = 0.15;

function parseFraction(fraction: string): FrameRate {
  const [numerator, denominator] = fraction.split('/').map(Number);
  return { numerator, denominator };
}

function areRatesEqual(first: FrameRate, second: FrameRate): boolean {
  const ratio = getFramesPerSecond(first) / getFramesPerSecond(second);
  return Math.abs(ratio - 1) < RELATIVE_RATE_TOLERANCE;
}

/** Returns the mean of the frame intervals near the median, or null if there is no interval. */
function findTypicalIntervalSec(packetTimesSec: readonly number[]): number | null {
  const timesSec = packetTimesSec.toSorted((first, second) => first - second);
  const intervalsSec = timesSec
    .slice(1)
    .map((timeSec, index) => timeSec - timesSec[index])
    .filter((intervalSec) => intervalSec > 0)
    .sort((first, second) => first - second);
  if (intervalsSec.length === 0) return null;

  const medianSec = intervalsSec[Math.floor(intervalsSec.length / 2)];
  const typicalIntervalsSec = intervalsSec.filter(
    (intervalSec) => Math.abs(intervalSec / medianSec - 1) < RELATIVE_INTERVAL_TOLERANCE,
  );
  return typicalIntervalsSec.reduce((sum, value) => sum + value) / typicalIntervalsSec.length;
}

/**
 * Returns the rate of a video stream from ffprobe's `r_frame_rate` and `avg_frame_rate`. They
 * agree for a constant rate. Variable-rate video gets the standard rate nearest its typical one.
 */
export function determineFrameRate(
  baseRateFraction: string,
  averageRateFraction: string,
  packetTimesSec: readonly number[],
): FrameRate {
  const baseRate = parseFraction(baseRateFraction);
  if (areRatesEqual(baseRate, parseFraction(averageRateFraction))) {
    const standardRate = findNearestStandardFrameRate(getFramesPerSecond(baseRate));
    return areRatesEqual(baseRate, standardRate) ? standardRate : baseRate;
  }

  const intervalSec = findTypicalIntervalSec(packetTimesSec);
  return intervalSec === null ? DEFAULT_FRAME_RATE : findNearestStandardFrameRate(1 / intervalSec);
}
