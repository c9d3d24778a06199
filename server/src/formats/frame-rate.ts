import { InvalidInputError } from '../../../core/errors.ts';
import { findNearestStandardFrameRate, getFramesPerSecond } from '../../../core/frames.ts';
import { MAX_FRAMES_PER_SECOND } from '../../../core/limits.ts';
import type { FrameRate } from '../../../core/model.ts';

const STANDARD_RATE_TOLERANCE_FPS = 0.01;
const MAX_PARSED_FRAMES_PER_SECOND = 1000;

/** Media at any other rate, such as a high-speed camera's, takes its package's rate. */
export function isProjectFrameRate(framesPerSecond: number): boolean {
  return framesPerSecond >= 1 && framesPerSecond <= MAX_FRAMES_PER_SECOND;
}

/** Returns the standard rate that `framesPerSecond` approximates, or else its own fraction. */
export function toFrameRate(framesPerSecond: number): FrameRate {
  if (!(framesPerSecond >= 1 && framesPerSecond <= MAX_PARSED_FRAMES_PER_SECOND)) {
    throw new InvalidInputError(
      `The frame rate must be from 1 to ${MAX_PARSED_FRAMES_PER_SECOND}, but is ${framesPerSecond}.`,
    );
  }
  const standardRate = findNearestStandardFrameRate(framesPerSecond);
  if (Math.abs(getFramesPerSecond(standardRate) - framesPerSecond) < STANDARD_RATE_TOLERANCE_FPS) {
    return standardRate;
  }
  const denominator = Number.isInteger(framesPerSecond) ? 1 : 1000;
  return { numerator: Math.round(framesPerSecond * denominator), denominator };
}
