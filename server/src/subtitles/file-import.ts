import { InvalidInputError } from '../../../core/errors.ts';
import { convertFrameToMilliseconds, convertMillisecondsToFrame } from '../../../core/frames.ts';
import { MAX_CUE_TEXT_LENGTH } from '../../../core/limits.ts';
import type { CueContent, FrameRate } from '../../../core/model.ts';
import { quoteExcerpt } from '../formats/input-file.ts';
import { readSubtitleFile } from '../formats/subtitle-file/read-subtitle-file.ts';
import { getFrameCount, type ProjectRecord } from '../projects/project-record.ts';
import type { ParsedSubtitleFile } from './schemas.ts';

/** Keeps the edit that saves an import below the size limit of an edit. */
const MAX_IMPORTED_CUE_COUNT = 20_000;
const HOUR_MS = 60 * 60 * 1000;

function assertCuesFitEdit(cues: readonly CueContent[]): void {
  if (cues.length > MAX_IMPORTED_CUE_COUNT) {
    throw new InvalidInputError(
      `This file has ${cues.length} subtitles. The limit is ${MAX_IMPORTED_CUE_COUNT}.`,
    );
  }
  const longCue = cues.find((cue) => cue.text.length > MAX_CUE_TEXT_LENGTH);
  if (longCue) {
    throw new InvalidInputError(
      `The subtitle that starts ${quoteExcerpt(longCue.text)} has more than ${MAX_CUE_TEXT_LENGTH} characters.`,
    );
  }
}

/** Returns the frame of the last whole hour of clock time at or before `frame`. */
function floorToWholeHour(frame: number, frameRate: FrameRate): number {
  // The reader rounds to the nearest frame, which can be half a frame before the hour.
  const hourCount = Math.floor(convertFrameToMilliseconds(frame + 0.5, frameRate) / HOUR_MS);
  return Math.min(frame, convertMillisecondsToFrame(hourCount * HOUR_MS, frameRate));
}

/**
 * Video editors count subtitle times from the media's start timecode, or from their timeline's,
 * which is a whole hour. Returns the first such offset that puts the most cues within the media.
 */
function detectOffsetFrames(cues: readonly CueContent[], project: ProjectRecord): number {
  const { startTimecodeFrame, frameRate } = project.timebase;
  const frameCount = getFrameCount(project);
  const firstFrame = cues[0].startFrame;
  const countCuesInMedia = (offsetFrames: number): number =>
    cues.filter((cue) => cue.startFrame - offsetFrames < frameCount).length;

  const candidates = [0];
  if (firstFrame >= startTimecodeFrame) candidates.push(startTimecodeFrame);
  if (firstFrame >= frameCount) candidates.push(floorToWholeHour(firstFrame, frameRate));
  return candidates.reduce((best, candidate) =>
    countCuesInMedia(candidate) > countCuesInMedia(best) ? candidate : best,
  );
}

/** Returns every cue of an SRT or WebVTT file at the project's frame rate. Nothing is saved. */
export function parseSubtitleFile(bytes: Uint8Array, project: ProjectRecord): ParsedSubtitleFile {
  const cues = readSubtitleFile(bytes, project.timebase.frameRate);
  assertCuesFitEdit(cues);
  return { cues, offsetFrames: detectOffsetFrames(cues, project) };
}
