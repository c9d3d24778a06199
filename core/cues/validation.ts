import { convertFrameToSeconds } from '../frames.ts';
import type { CueContent } from '../model.ts';
import { getDurationFrames } from '../transcript/word-timing.ts';
import {
  getMaxCharsPerSecond,
  getMaxDurationFrames,
  getMinOpenGapFrames,
  getReadingFrames,
  MIN_GAP_FRAMES,
  type CueContext,
} from './style.ts';
import { countCharacters, getTextWidth } from './text-width.ts';
import { snapEndFrame, snapStartFrame } from './timing.ts';

/** A violation that blocks export. */
export type CueError =
  | { kind: 'invalidRange'; durationFrames: number }
  | { kind: 'overlap'; neighbor: 'previous' | 'next'; overlapFrames: number }
  | { kind: 'lineTooLong'; lineIndex: number; width: number; maxWidth: number }
  | { kind: 'tooManyLines'; lineCount: number; maxLines: number };

/** A violation of a style rule, which blocks nothing. */
export type CueWarning =
  | { kind: 'emptyText' }
  | { kind: 'tooShort'; durationFrames: number; minDurationFrames: number }
  | { kind: 'tooLong'; durationFrames: number; maxDurationFrames: number }
  | { kind: 'tooFast'; charsPerSecond: number; maxCharsPerSecond: number }
  | { kind: 'gapTooShort' | 'gapNotClosed'; gapFrames: number; expectedGapFrames: number }
  | { kind: 'startNearShotChange' | 'endNearShotChange'; expectedFrame: number };

export interface CueProblems {
  errors: CueError[];
  warnings: CueWarning[];
}

export function findTextErrors(text: string, { style }: CueContext): CueError[] {
  const { maxCharsPerLine: maxWidth, maxLines } = style;
  const errors: CueError[] = [];
  const widths = text.split('\n').map(getTextWidth);
  widths.forEach((width, lineIndex) => {
    if (width > maxWidth) errors.push({ kind: 'lineTooLong', lineIndex, width, maxWidth });
  });
  if (widths.length > maxLines)
    errors.push({ kind: 'tooManyLines', lineCount: widths.length, maxLines });
  return errors;
}

/** Returns the frames between `cues[index]` and the next cue, or Infinity if either is absent. */
function getGapFrames(cues: readonly CueContent[], index: number): number {
  if (index < 0 || index + 1 >= cues.length) return Infinity;
  return cues[index + 1].startFrame - cues[index].endFrame;
}

function findTimingErrors(cues: readonly CueContent[], index: number): CueError[] {
  const errors: CueError[] = [];
  const durationFrames = getDurationFrames(cues[index]);
  if (durationFrames <= 0) errors.push({ kind: 'invalidRange', durationFrames });
  for (const neighbor of ['previous', 'next'] as const) {
    const gapFrames = getGapFrames(cues, neighbor === 'previous' ? index - 1 : index);
    if (gapFrames < 0) errors.push({ kind: 'overlap', neighbor, overlapFrames: -gapFrames });
  }
  return errors;
}

/** Returns the reading speed of a cue whose duration is positive. */
export function getCharsPerSecond(cue: CueContent, { frameRate }: CueContext): number {
  return countCharacters(cue.text) / convertFrameToSeconds(getDurationFrames(cue), frameRate);
}

function findReadingWarnings(cue: CueContent, context: CueContext): CueWarning[] {
  const durationFrames = getDurationFrames(cue);
  if (cue.text.trim() === '') return [{ kind: 'emptyText' }];
  if (durationFrames <= 0) return [];

  const warnings: CueWarning[] = [];
  const { minDurationFrames } = context.style;
  const maxDurationFrames = getMaxDurationFrames(context.frameRate);
  if (durationFrames < minDurationFrames) {
    warnings.push({ kind: 'tooShort', durationFrames, minDurationFrames });
  }
  if (durationFrames > maxDurationFrames) {
    warnings.push({ kind: 'tooLong', durationFrames, maxDurationFrames });
  }
  if (durationFrames < getReadingFrames(countCharacters(cue.text), context)) {
    warnings.push({
      kind: 'tooFast',
      charsPerSecond: getCharsPerSecond(cue, context),
      maxCharsPerSecond: getMaxCharsPerSecond(context.language),
    });
  }
  return warnings;
}

function findGapWarnings(gapFrames: number, { frameRate }: CueContext): CueWarning[] {
  const isAllowed = gapFrames === MIN_GAP_FRAMES || gapFrames >= getMinOpenGapFrames(frameRate);
  if (isAllowed || gapFrames < 0) return [];
  const kind = gapFrames < MIN_GAP_FRAMES ? 'gapTooShort' : 'gapNotClosed';
  return [{ kind, gapFrames, expectedGapFrames: MIN_GAP_FRAMES }];
}

function findShotChangeWarnings(cue: CueContent, context: CueContext): CueWarning[] {
  const warnings: CueWarning[] = [];
  const startFrame = snapStartFrame(cue.startFrame, context);
  const endFrame = snapEndFrame(cue.endFrame, context);
  if (startFrame !== cue.startFrame) {
    warnings.push({ kind: 'startNearShotChange', expectedFrame: startFrame });
  }
  if (endFrame !== cue.endFrame) {
    warnings.push({ kind: 'endNearShotChange', expectedFrame: endFrame });
  }
  return warnings;
}

function findCueErrors(
  cues: readonly CueContent[],
  index: number,
  context: CueContext,
): CueError[] {
  return [...findTimingErrors(cues, index), ...findTextErrors(cues[index].text, context)];
}

/** Validates `cues[index]`, reading only it and its two neighbours. `cues` must be sorted. */
export function validateCue(
  cues: readonly CueContent[],
  index: number,
  context: CueContext,
): CueProblems {
  const cue = cues[index];
  return {
    errors: findCueErrors(cues, index, context),
    warnings: [
      ...findReadingWarnings(cue, context),
      ...findGapWarnings(getGapFrames(cues, index), context),
      ...findShotChangeWarnings(cue, context),
    ],
  };
}

/** Returns the cues that have an error. `cues` must be sorted by `startFrame`. */
export function listInvalidCues<Item extends CueContent>(
  cues: readonly Item[],
  context: CueContext,
): Item[] {
  return cues.filter((_, index) => findCueErrors(cues, index, context).length > 0);
}
