import { convertFrameToSeconds, mergeRanges } from '../../../core/frames.ts';
import type { FrameRange } from '../../../core/model.ts';
import { sumDurationFrames } from '../../../core/transcript/word-timing.ts';
import { getFrameCount, type ProjectRecord } from '../projects/project-record.ts';

/** Returns the clip's ranges within the media, or undefined if the whole file is transcribed. */
export function getTranscribedRanges(project: ProjectRecord): FrameRange[] | undefined {
  if (project.transcribesWholeFile || !project.sourceClipRef) return undefined;
  const frameCount = getFrameCount(project);
  return mergeRanges(
    project.sourceClipRef.ranges
      .map(({ startFrame, endFrame }) => ({ startFrame, endFrame: Math.min(endFrame, frameCount) }))
      .filter(({ startFrame, endFrame }) => startFrame < endFrame),
  );
}

/** Returns the duration that is transcribed and billed. */
export function getTranscribedDurationSec(project: ProjectRecord): number {
  const ranges = getTranscribedRanges(project);
  if (!ranges) return project.durationSec;
  return convertFrameToSeconds(sumDurationFrames(ranges), project.timebase.frameRate);
}
