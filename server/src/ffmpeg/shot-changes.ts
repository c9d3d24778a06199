import { countFrames } from '../../../core/frames.ts';
import type { VideoTiming } from './probe-video.ts';
import { buildInputArguments, runProgram } from './process.ts';
import { buildFrameGridFilter } from './video-filters.ts';

/** On the `scdet` filter's scale of 0 to 100. */
const SCENE_SCORE_THRESHOLD = 8;
/** Detections that follow each other more closely are flashes or fast motion. */
const MIN_SHOT_DURATION_SEC = 0.25;
const FRAME_NUMBER_PATTERN = /\bpts:(\d+)/g;

/** Returns the first frame of every shot but the first, in ascending order. */
export async function detectShotChanges(
  mediaPath: string,
  video: VideoTiming,
  signal?: AbortSignal,
): Promise<number[]> {
  const filters = [
    buildFrameGridFilter(video),
    'scale=160:90:flags=area',
    // In a YUV format, `scdet` compares only luma and misses cuts between equally bright shots.
    'format=rgb24',
    `scdet=threshold=${SCENE_SCORE_THRESHOLD}`,
    'metadata=mode=print:key=lavfi.scd.time:file=-',
  ];
  const output = await runProgram(
    'ffmpeg',
    [
      ...['-nostdin', '-copyts', ...buildInputArguments(mediaPath)],
      ...['-map', `0:${video.index}`, '-vf', filters.join(','), '-f', 'null', '-'],
    ],
    { signal },
  );
  const frames = [...output.toString().matchAll(FRAME_NUMBER_PATTERN)].map((match) =>
    Number(match[1]),
  );
  const minShotFrames = countFrames(MIN_SHOT_DURATION_SEC, video.frameRate);
  return frames.filter((frame, index) => index === 0 || frame - frames[index - 1] >= minShotFrames);
}
