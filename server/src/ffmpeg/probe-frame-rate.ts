import {
  DEFAULT_FRAME_RATE,
  findNearestStandardFrameRate,
  getFramesPerSecond,
} from '../../../core/frames.ts';
import { MAX_FRAMES_PER_SECOND } from '../../../core/limits.ts';
import type { FrameRate } from '../../../core/model.ts';
import { isInterlaced, type StreamHeader } from './probe-headers.ts';

/** Each word needs a frame of its own, which a still image at 1 fps cannot provide. */
const MIN_FRAMES_PER_SECOND = 10;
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

/** Returns null unless the stream's base and average rates agree. */
function findConstantRate(stream: StreamHeader): FrameRate | null {
  const baseRate = parseFraction(stream.r_frame_rate);
  const averageRate = parseFraction(stream.avg_frame_rate);
  if (areRatesEqual(baseRate, averageRate)) return baseRate;

  // Where each field is coded alone, as by AVCHD cameras, the base rate counts fields.
  const fieldRate = { ...averageRate, numerator: 2 * averageRate.numerator };
  return isInterlaced(stream) && areRatesEqual(baseRate, fieldRate) ? averageRate : null;
}

function isSupportedRate(frameRate: FrameRate): boolean {
  const framesPerSecond = getFramesPerSecond(frameRate);
  return framesPerSecond >= MIN_FRAMES_PER_SECOND && framesPerSecond <= MAX_FRAMES_PER_SECOND;
}

/** Video with a variable or unsupported rate gets the standard rate nearest its typical one. */
export function determineFrameRate(
  stream: StreamHeader,
  packetTimesSec: readonly number[],
): FrameRate {
  const constantRate = findConstantRate(stream);
  if (constantRate && isSupportedRate(constantRate)) {
    const standardRate = findNearestStandardFrameRate(getFramesPerSecond(constantRate));
    return areRatesEqual(constantRate, standardRate) ? standardRate : constantRate;
  }

  const intervalSec = findTypicalIntervalSec(packetTimesSec);
  return intervalSec === null ? DEFAULT_FRAME_RATE : findNearestStandardFrameRate(1 / intervalSec);
}
