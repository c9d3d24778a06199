/** Moves start frames slightly, so that a short cue gets the frames that a neighbour does not need. */
import { convertSecondsToFrame } from '../frames.ts';
import type { CueContent, FrameRange } from '../model.ts';
import { clampFrame, getMiddleFrame } from '../transcript/word-timing.ts';
import { findNearestShotChange } from './shot-changes.ts';
import { getSyncToleranceFrames, MIN_GAP_FRAMES, type CueContext } from './style.ts';
import { getRequiredFrames } from './timing.ts';

/** How far a cue's start may move from its speech. */
const MAX_START_SHIFT_SEC = 1 / 3;

/** The inclusive bounds of a cue's start frame. */
interface StartWindow {
  minFrame: number;
  maxFrame: number;
}

/** Delays a cue that starts just after an overlapping one, so that the earlier one can be read. */
export function staggerOverlappingCues<Item extends CueContent>(
  cues: readonly Item[],
  { style }: CueContext,
): Item[] {
  const staggeredCues: Item[] = [];
  for (const cue of cues) {
    const previous = staggeredCues.at(-1);
    const earliestFrame = previous
      ? Math.min(
          previous.startFrame + style.minDurationFrames + MIN_GAP_FRAMES,
          previous.endFrame,
          getMiddleFrame(cue),
        )
      : 0;
    staggeredCues.push({ ...cue, startFrame: Math.max(cue.startFrame, earliestFrame) });
  }
  return staggeredCues;
}

/** A start near a shot change belongs on it, so it cannot move. */
function getStartWindow(
  { startFrame }: FrameRange,
  bounds: FrameRange,
  { shotChangeFrames, frameRate }: CueContext,
): StartWindow {
  const isNearShotChange =
    findNearestShotChange(shotChangeFrames, startFrame, getSyncToleranceFrames(frameRate)) !== null;
  const shiftFrames = isNearShotChange ? 0 : convertSecondsToFrame(MAX_START_SHIFT_SEC, frameRate);
  return {
    minFrame: Math.max(bounds.startFrame, startFrame - shiftFrames),
    maxFrame: startFrame + shiftFrames,
  };
}

/**
 * Returns the frames to reserve from each cue's start to the next one's, by scheduling every cue
 * as early as it may start. A cue that cannot get its reading time gets its minimum duration, or 0.
 */
function reserveFrames(
  cues: readonly CueContent[],
  windows: readonly StartWindow[],
  context: CueContext,
): number[] {
  let startFrame = windows[0].minFrame;
  return cues.map(({ text }, index) => {
    const { minFrame, maxFrame } = windows[index + 1];
    const reservedFrames =
      [getRequiredFrames(text, context), context.style.minDurationFrames]
        .map((durationFrames) => durationFrames + MIN_GAP_FRAMES)
        .find((frames) => startFrame + frames <= maxFrame) ?? 0;
    startFrame = Math.max(minFrame, startFrame + reservedFrames);
    return reservedFrames;
  });
}

/** Moves starts, no further than needed, so that as many cues as possible can be read in time. */
export function redistributeReadingTime(
  cues: readonly CueContent[],
  bounds: FrameRange,
  context: CueContext,
): CueContent[] {
  const followingFrame = bounds.endFrame + MIN_GAP_FRAMES;
  const windows = cues.map((cue) => getStartWindow(cue, bounds, context));
  windows.push({ minFrame: followingFrame, maxFrame: followingFrame });
  const reservedFrames = reserveFrames(cues, windows, context);

  const startFrames = [...cues.map((cue) => cue.startFrame), followingFrame];
  // An early cue is less noticeable than a late one, so starts are advanced before any is delayed.
  for (let index = cues.length - 1; index >= 0; index--) {
    const latestFrame = startFrames[index + 1] - reservedFrames[index];
    startFrames[index] = clampFrame(startFrames[index], windows[index].minFrame, latestFrame);
  }
  for (let index = 1; index < cues.length; index++) {
    const earliestFrame = startFrames[index - 1] + reservedFrames[index - 1];
    startFrames[index] = Math.max(startFrames[index], earliestFrame);
  }
  return cues.map((cue, index) => ({ ...cue, startFrame: startFrames[index] }));
}
