import { countFrames } from '../frames.ts';
import type { CueContent, FrameRange, FrameRate } from '../model.ts';
import { clampFrame } from '../transcript/word-timing.ts';
import { findNearestShotChange } from './shot-changes.ts';
import {
  getMaxDurationFrames,
  getMinOpenGapFrames,
  getMinReadableFrames,
  getSyncToleranceFrames,
  MIN_GAP_FRAMES,
  type CueContext,
} from './style.ts';
import { countCharacters } from './text-width.ts';
import { joinLines } from './tokens.ts';

const MAX_EXTENSION_SEC = 2;

/** Returns how long a cue may outlast its speech to meet the reading speed. */
export function getMaxExtensionFrames(frameRate: FrameRate): number {
  return countFrames(MAX_EXTENSION_SEC, frameRate);
}

/** Returns the shot change within half a second of `frame`, or else `frame`. */
export function snapStartFrame(frame: number, context: CueContext): number {
  const toleranceFrames = getSyncToleranceFrames(context.frameRate);
  return findNearestShotChange(context.shotChangeFrames, frame, toleranceFrames) ?? frame;
}

/** Returns the end frame for the shot change within half a second of `frame`, or else `frame`. */
export function snapEndFrame(frame: number, { shotChangeFrames, frameRate }: CueContext): number {
  const shotChangeFrame =
    findNearestShotChange(shotChangeFrames, frame + MIN_GAP_FRAMES, 0) ??
    findNearestShotChange(shotChangeFrames, frame, getSyncToleranceFrames(frameRate));
  return shotChangeFrame === null ? frame : shotChangeFrame - MIN_GAP_FRAMES;
}

/** `getMinReadableFrames` of `text`, in which a line break counts as the space that it replaces. */
export function getRequiredFrames(text: string, context: CueContext): number {
  return getMinReadableFrames(countCharacters(joinLines(text, context.language)), context);
}

/** Returns strictly ascending start frames, on shot changes where that leaves the cues readable. */
function chooseStartFrames(
  cues: readonly CueContent[],
  bounds: FrameRange,
  context: CueContext,
): number[] {
  const minIntervalFrames = context.style.minDurationFrames + MIN_GAP_FRAMES;
  let previousFrame = -Infinity;
  return cues.map(({ startFrame, endFrame }, index) => {
    const nextFrame = cues.at(index + 1)?.startFrame ?? bounds.endFrame;
    const snappedFrame = snapStartFrame(startFrame, context);
    const canSnap =
      snappedFrame < startFrame
        ? snappedFrame - previousFrame >= minIntervalFrames
        : nextFrame - snappedFrame >= minIntervalFrames && snappedFrame < endFrame;
    const remainingCueCount = cues.length - index;
    previousFrame = clampFrame(
      canSnap ? snappedFrame : startFrame,
      Math.max(bounds.startFrame, previousFrame + 1),
      bounds.endFrame - remainingCueCount,
    );
    return previousFrame;
  });
}

/** Returns the end frame of `cue`, whose start is final. `nextStartFrame` may be Infinity. */
type EndFrameRule = (cue: CueContent, nextStartFrame: number, context: CueContext) => number;

/** Ends `cue` just before a nearby shot change or, if it needs the time, well after it. */
function avoidShotChange(cue: CueContent, maxFrame: number, context: CueContext): number {
  const snappedFrame = snapEndFrame(cue.endFrame, context);
  if (snappedFrame === cue.endFrame) return cue.endFrame;
  const minFrame = Math.min(cue.endFrame, cue.startFrame + getRequiredFrames(cue.text, context));
  const clearFrame = snappedFrame + MIN_GAP_FRAMES + getSyncToleranceFrames(context.frameRate) + 1;
  const isAllowed = (frame: number): boolean => minFrame <= frame && frame <= maxFrame;
  return [snappedFrame, clearFrame].find(isAllowed) ?? cue.endFrame;
}

/** Returns the frame nearest to `cue.endFrame` that obeys the shot-change and gap rules. */
export function getConformingEndFrame(
  cue: CueContent,
  nextStartFrame: number,
  context: CueContext,
): number {
  const { frameRate, frameCount } = context;
  const closedGapFrame = nextStartFrame - MIN_GAP_FRAMES;
  const openGapFrame = nextStartFrame - getMinOpenGapFrames(frameRate);
  const maxDurationFrame = Math.max(cue.endFrame, cue.startFrame + getMaxDurationFrames(frameRate));
  const maxFrame = Math.min(closedGapFrame, maxDurationFrame, frameCount);

  const trimmedCue = { ...cue, endFrame: Math.min(cue.endFrame, maxFrame) };
  let endFrame = avoidShotChange(trimmedCue, maxFrame, context);
  if (endFrame > openGapFrame) {
    endFrame = closedGapFrame <= maxFrame ? closedGapFrame : openGapFrame;
  }
  return Math.max(cue.startFrame + 1, endFrame);
}

/** Like `getConformingEndFrame`, after extending `cue` to its minimum duration and reading time. */
export function getReadableEndFrame(
  cue: CueContent,
  nextStartFrame: number,
  context: CueContext,
): number {
  const readableFrame = Math.min(
    cue.startFrame + getRequiredFrames(cue.text, context),
    cue.startFrame + getMaxDurationFrames(context.frameRate),
    cue.endFrame + getMaxExtensionFrames(context.frameRate),
  );
  const endFrame = Math.max(cue.endFrame, readableFrame);
  return getConformingEndFrame({ ...cue, endFrame }, nextStartFrame, context);
}

/** Like `getReadableEndFrame`, after adding a lead-out to a cue that ends with its speech. */
export function getLeadOutEndFrame(
  cue: CueContent,
  nextStartFrame: number,
  context: CueContext,
): number {
  const { frameRate } = context;
  const leadOutFrame = clampFrame(
    cue.endFrame + getSyncToleranceFrames(frameRate),
    cue.endFrame,
    nextStartFrame - getMinOpenGapFrames(frameRate),
  );
  const endFrame = Math.min(leadOutFrame, cue.startFrame + getMaxDurationFrames(frameRate));
  return getReadableEndFrame({ ...cue, endFrame }, nextStartFrame, context);
}

/** Retimes the sorted `cues` so that they lie within `bounds` without overlapping. */
export function timeCues<Item extends CueContent>(
  cues: readonly Item[],
  bounds: FrameRange,
  getEndFrame: EndFrameRule,
  context: CueContext,
): Item[] {
  const startFrames = chooseStartFrames(cues, bounds, context);
  const followingStartFrame =
    bounds.endFrame < context.frameCount ? bounds.endFrame + MIN_GAP_FRAMES : Infinity;
  return cues.map((cue, index) => {
    const startedCue = { ...cue, startFrame: startFrames[index] };
    const nextStartFrame = startFrames.at(index + 1) ?? followingStartFrame;
    return { ...startedCue, endFrame: getEndFrame(startedCue, nextStartFrame, context) };
  });
}
