import { t } from 'i18next';
import type { CueContext } from '../../../../core/cues/style.ts';
import {
  validateCue,
  type CueError,
  type CueProblems,
  type CueWarning,
} from '../../../../core/cues/validation.ts';
import type { Cue, Timebase } from '../../../../core/model.ts';
import { formatTimecode } from '../../../../core/timecode.ts';

export type Severity = 'error' | 'warning';

export interface CueWithNeighbors {
  cue: Cue;
  previousCue: Cue | undefined;
  nextCue: Cue | undefined;
}

export interface ProblemMessage {
  severity: Severity;
  text: string;
}

function formatFrameCount(count: number): string {
  return t('subtitles.frames', { count });
}

function describeCueError(error: CueError): string {
  switch (error.kind) {
    case 'invalidRange':
      return t('subtitles.problems.invalidRange');
    case 'overlap':
      return t(`subtitles.problems.overlap.${error.neighbor}`, {
        frames: formatFrameCount(error.overlapFrames),
      });
    case 'lineTooLong':
      return t('subtitles.problems.lineTooLong', { ...error, lineNumber: error.lineIndex + 1 });
    case 'tooManyLines':
      return t('subtitles.problems.tooManyLines', error);
  }
}

function describeCueWarning(warning: CueWarning, timebase: Timebase): string {
  switch (warning.kind) {
    case 'emptyText':
      return t('subtitles.problems.emptyText');
    case 'tooShort':
      return t('subtitles.problems.tooShort', {
        frames: formatFrameCount(warning.minDurationFrames - warning.durationFrames),
      });
    case 'tooLong':
      return t('subtitles.problems.tooLong', {
        frames: formatFrameCount(warning.durationFrames - warning.maxDurationFrames),
      });
    case 'tooFast':
      return t('subtitles.problems.tooFast', {
        speed: Math.ceil(warning.charsPerSecond),
        maxSpeed: warning.maxCharsPerSecond,
      });
    case 'gapTooShort':
    case 'gapNotClosed':
      return t(`subtitles.problems.${warning.kind}`, {
        gap: formatFrameCount(warning.gapFrames),
        frames: formatFrameCount(warning.expectedGapFrames),
      });
    case 'startNearShotChange':
    case 'endNearShotChange':
      return t(`subtitles.problems.${warning.kind}`, {
        timecode: formatTimecode(warning.expectedFrame, timebase),
      });
  }
}

function findProblems(
  { previousCue, cue, nextCue }: CueWithNeighbors,
  context: CueContext,
): CueProblems {
  const cues = [previousCue, cue, nextCue].filter((candidate) => candidate !== undefined);
  return validateCue(cues, cues.indexOf(cue), context);
}

/** Returns the severity of the cue's worst problem, or null if it has none. */
export function getSeverity(
  cueWithNeighbors: CueWithNeighbors,
  context: CueContext,
): Severity | null {
  const { errors, warnings } = findProblems(cueWithNeighbors, context);
  if (errors.length > 0) return 'error';
  return warnings.length > 0 ? 'warning' : null;
}

/** Returns the cue's problems in the user's words, errors first. */
export function describeProblems(
  cueWithNeighbors: CueWithNeighbors,
  context: CueContext,
  timebase: Timebase,
): ProblemMessage[] {
  const { errors, warnings } = findProblems(cueWithNeighbors, context);
  return [
    ...errors.map((error): ProblemMessage => ({
      severity: 'error',
      text: describeCueError(error),
    })),
    ...warnings.map((warning): ProblemMessage => ({
      severity: 'warning',
      text: describeCueWarning(warning, timebase),
    })),
  ];
}
