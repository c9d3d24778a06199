/** Moves start frames slightly, so that a short cue gets the frames that a neighbour does not need. */
import { convertSecondsToFrame } from '../frames.ts';
import type { CueContent, FrameRange } from '../model.ts';
import { clampFrame, getMiddleFrame } from '../transcript/word-timing.ts';
import { findNearestShotChange } from './shot-changes.ts';
import { getSyncToleranceFrames, MIN_GAP_FRAMES, type CueContext } from './style.ts';
import { getRequiredFrames } from './timing.ts';

/** How far a cue's start may move from its speech. */
const MAX_START_SHIFT_SEC = 1 / 3;
/** The share of its reading time that a cue keeps when it cannot have all of it. */
const MIN_READING_TIME_RATIO = 2 / 3;

/** The inclusive bounds of a cue's start frame, and the frame that it has if it does not move. */
export interface StartWindow {
  minFrame: number;
  preferredFrame: number;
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

export function createFixedWindow(frame: number): StartWindow {
  return { minFrame: frame, preferredFrame: frame, maxFrame: frame };
}

/** A start near a shot change belongs on it, so it cannot move. */
export function getStartWindow(frame: number, minFrame: number, context: CueContext): StartWindow {
  const { shotChangeFrames, frameRate } = context;
  if (findNearestShotChange(shotChangeFrames, frame, getSyncToleranceFrames(frameRate)) !== null) {
    return createFixedWindow(frame);
  }
  const shiftFrames = convertSecondsToFrame(MAX_START_SHIFT_SEC, frameRate);
  return {
    minFrame: Math.max(minFrame, frame - shiftFrames),
    preferredFrame: frame,
    maxFrame: frame + shiftFrames,
  };
}

/**
 * Returns the earliest frame in `nextWindow` that leaves a cue at `startFrame` its
 * `requiredFrames`, or else most of them. If no frame does, the next cue stays with its speech.
 */
export function findNextStartFrame(
  startFrame: number,
  requiredFrames: number,
  nextWindow: StartWindow,
  { style }: CueContext,
): number {
  const { minFrame, preferredFrame, maxFrame } = nextWindow;
  const baseFrame = startFrame + MIN_GAP_FRAMES;
  let frame = baseFrame + requiredFrames;
  if (frame > maxFrame) frame = baseFrame + Math.ceil(requiredFrames * MIN_READING_TIME_RATIO);
  if (frame > maxFrame) frame = preferredFrame;
  return clampFrame(Math.max(frame, baseFrame + style.minDurationFrames), minFrame, maxFrame);
}

/** Returns the frames from each cue's start to the next one's when each starts as early as it may. */
function reserveFrames(
  cues: readonly CueContent[],
  windows: readonly StartWindow[],
  context: CueContext,
): number[] {
  let nextStartFrame = windows[0].minFrame;
  return cues.map(({ text }, index) => {
    const startFrame = nextStartFrame;
    const requiredFrames = getRequiredFrames(text, context);
    nextStartFrame = findNextStartFrame(startFrame, requiredFrames, windows[index + 1], context);
    return Math.min(requiredFrames + MIN_GAP_FRAMES, nextStartFrame - startFrame);
  });
}

/** Moves starts, no further than needed, so that as many cues as possible can be read in time. */
export function redistributeReadingTime(
  cues: readonly CueContent[],
  bounds: FrameRange,
  context: CueContext,
): CueContent[] {
  const followingFrame = bounds.endFrame + MIN_GAP_FRAMES;
  const windows = cues.map((cue) => getStartWindow(cue.startFrame, bounds.startFrame, context));
  windows.push(createFixedWindow(followingFrame));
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
