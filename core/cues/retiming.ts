import { NO_CHANGES, type Cue, type FrameRange, type RowChanges } from '../model.ts';
import { clampFrame, getSpan } from '../transcript/word-timing.ts';
import { diffCues } from './cue-changes.ts';
import { getFreeRange } from './generation.ts';
import { findNearestShotChange } from './shot-changes.ts';
import { MIN_GAP_FRAMES, type CueContext } from './style.ts';
import { getConformingEndFrame, timeCues } from './timing.ts';

export type CueEdge = keyof FrameRange;

/** Snaps a dragged edge within `maxDistanceFrames`: a start onto a cut, an end to just before it. */
export function snapCueEdge(
  edge: CueEdge,
  frame: number,
  maxDistanceFrames: number,
  { shotChangeFrames }: CueContext,
): number {
  const offsetFrames = edge === 'endFrame' ? MIN_GAP_FRAMES : 0;
  const shotChangeFrame = findNearestShotChange(
    shotChangeFrames,
    frame + offsetFrames,
    maxDistanceFrames,
  );
  return shotChangeFrame === null ? frame : shotChangeFrame - offsetFrames;
}

/**
 * Moves one edge to `frame`, within the media and keeping at least one frame. An overlap with a
 * neighbour is allowed, and is reported by validation.
 */
export function moveCueEdge(
  cue: Cue,
  edge: CueEdge,
  frame: number,
  context: CueContext,
): RowChanges<Cue> {
  const edgeFrame =
    edge === 'startFrame'
      ? clampFrame(frame, 0, cue.endFrame - 1)
      : clampFrame(frame, cue.startFrame + 1, Math.max(context.frameCount, cue.endFrame));
  return diffCues([cue], [{ ...cue, [edge]: edgeFrame, isTimingEdited: true }]);
}

/** Shifts all cues, trimming them to the media. The offset is limited so that none disappears. */
export function shiftCues(
  cues: readonly Cue[],
  offsetFrames: number,
  { frameCount }: CueContext,
): RowChanges<Cue> {
  if (cues.length === 0) return NO_CHANGES;
  const earliestEndFrame = cues.reduce((frame, cue) => Math.min(frame, cue.endFrame), Infinity);
  const maxOffsetFrames = Math.max(0, frameCount - 1 - cues[cues.length - 1].startFrame);
  const shiftFrames = clampFrame(offsetFrames, 1 - earliestEndFrame, maxOffsetFrames);
  const shiftedCues = cues.map((cue) => ({
    ...cue,
    startFrame: Math.max(0, cue.startFrame + shiftFrames),
    endFrame: Math.min(cue.endFrame + shiftFrames, Math.max(frameCount, cue.endFrame)),
    isTimingEdited: true,
  }));
  return diffCues(cues, shiftedCues);
}

/** Applies the shot-change rule to the cues without `isTimingEdited`. No text changes. */
export function retimeCuesToShotChanges(
  cues: readonly Cue[],
  context: CueContext,
): RowChanges<Cue> {
  const fixedIndexes = cues.flatMap((cue, index) => (cue.isTimingEdited ? index : []));
  const savedRows = [-1, ...fixedIndexes].flatMap((previousIndex, runIndex) => {
    const nextIndex = fixedIndexes.at(runIndex) ?? cues.length;
    const run = cues.slice(previousIndex + 1, nextIndex);
    const bounds = getFreeRange(cues[previousIndex], cues[nextIndex], context);
    // A hand-timed cue may intrude on its neighbours; that is no reason to shorten them.
    const widenedBounds = getSpan([bounds, ...run]);
    return diffCues(run, timeCues(run, widenedBounds, getConformingEndFrame, context)).savedRows;
  });
  return { savedRows, deletedIds: [] };
}
