import type { Project } from '../../../app/services/api/schema.ts';
import { DURATION_TOLERANCE_SEC } from '../../../app/services/media/mediaMatching.ts';
import {
  DEFAULT_FRAME_RATE,
  findNearestStandardFrameRate,
  getFramesPerSecond,
} from '../../../core/frames.ts';
import type { FrameRate } from '../../../core/model.ts';
import type { Clip } from '../host/PremiereHost.ts';

export type ProjectTiming = Pick<Project, 'durationSec' | 'timebase'>;
type ClipLength = Pick<Clip, 'durationSec' | 'framesPerSecond'>;

/** Maps a project's frames to those of its clip in Premiere. */
export interface ClipTiming {
  framesPerSecond: number;
  /** Clip frames per project frame. */
  frameRatio: number;
}

/** A higher rate is the sample rate of a sound file. */
const MAX_VIDEO_FRAMES_PER_SECOND = 1000;
/** Treats 29.97 as 30000/1001. */
const FRAMES_PER_SECOND_TOLERANCE = 0.005;

function hasVideoRate({ framesPerSecond }: ClipLength): boolean {
  return framesPerSecond >= 1 && framesPerSecond <= MAX_VIDEO_FRAMES_PER_SECOND;
}

/** The server replaces this rate with the one that it measures, if the file has a picture. */
export function getDraftFrameRate(clip: ClipLength): FrameRate {
  return hasVideoRate(clip)
    ? findNearestStandardFrameRate(clip.framesPerSecond)
    : DEFAULT_FRAME_RATE;
}

/**
 * A clip with another rate than its project either has the same frames at another speed (Interpret
 * Footage), or the same duration in other frames (a converted copy). Its duration tells which.
 */
export function getClipTiming(project: ProjectTiming, clip: ClipLength): ClipTiming {
  const projectFramesPerSecond = getFramesPerSecond(project.timebase.frameRate);
  const { framesPerSecond } = clip;
  const hasSameRate =
    Math.abs(framesPerSecond - projectFramesPerSecond) < FRAMES_PER_SECOND_TOLERANCE;
  if (hasSameRate || !hasVideoRate(clip)) {
    return { framesPerSecond: projectFramesPerSecond, frameRatio: 1 };
  }

  const rateRatio = framesPerSecond / projectFramesPerSecond;
  const reinterpretedErrorSec = Math.abs(clip.durationSec - project.durationSec / rateRatio);
  const convertedErrorSec = Math.abs(clip.durationSec - project.durationSec);
  return { framesPerSecond, frameRatio: reinterpretedErrorSec < convertedErrorSec ? 1 : rateRatio };
}

export function convertToClipFrame(projectFrame: number, timing: ClipTiming): number {
  return Math.round(projectFrame * timing.frameRatio);
}

export function convertToClipSeconds(projectFrame: number, timing: ClipTiming): number {
  return (projectFrame * timing.frameRatio) / timing.framesPerSecond;
}

export function hasProjectDuration(project: ProjectTiming, clip: ClipLength): boolean {
  const frameCount = project.durationSec * getFramesPerSecond(project.timebase.frameRate);
  const expectedDurationSec = convertToClipSeconds(frameCount, getClipTiming(project, clip));
  return Math.abs(clip.durationSec - expectedDurationSec) <= DURATION_TOLERANCE_SEC;
}
