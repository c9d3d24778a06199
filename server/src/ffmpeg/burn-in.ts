import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { InvalidInputError } from '../../../core/errors.ts';
import { countFrames } from '../../../core/frames.ts';
import type { CueContent } from '../../../core/model.ts';
import { SCRIPT_MS_PER_FRAME, writeBurnInScript } from '../formats/writers/burn-in-script.ts';
import { useTemporaryDirectory } from '../storage/temporary-directory.ts';
import type { VideoStreamInfo } from './probe-video.ts';
import type { MediaInfo } from './probe.ts';
import { buildInputArguments, streamProgramOutput } from './process.ts';
import { buildStereoMixArguments } from './stereo-mix.ts';
import { buildDisplayFilter, buildFrameGridFilter } from './video-filters.ts';

export interface BurnInRequest {
  mediaPath: string;
  /** Its video's `frameRate` is that of the cues, and becomes the output's constant rate. */
  media: MediaInfo;
  outputPath: string;
  cues: readonly CueContent[];
  language: string;
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export const VIDEO_ENCODER_ARGUMENTS = ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '20'];

/** Relative to FFmpeg's working directory, so that no path needs filter-graph escaping. */
const SCRIPT_FILE_NAME = 'subtitles.ass';
/** The largest picture that common H.264 decoders accept. */
const MAX_SIDE_PIXELS = 4096;
const PROGRESS_FRAME_PATTERN = /^frame=(\d+)\n/m;

function buildVideoFilter(video: VideoStreamInfo): string {
  const { frameRate } = video;
  return [
    'yadif=deint=interlaced',
    buildFrameGridFilter(video),
    buildDisplayFilter(video, MAX_SIDE_PIXELS),
    // Moves each frame to the middle of its script time, draws, and restores its real time.
    `settb=1/1000,setpts=(N+0.5)*${SCRIPT_MS_PER_FRAME}`,
    `ass=${SCRIPT_FILE_NAME}`,
    `settb=${frameRate.denominator}/${frameRate.numerator},setpts=N`,
  ].join(',');
}

/** Writes an H.264 MP4 that shows each cue from its `startFrame` up to, not on, its `endFrame`. */
export async function burnInSubtitles(request: BurnInRequest): Promise<void> {
  const { mediaPath, media, outputPath, cues, language, signal, onProgress } = request;
  const { video } = media;
  if (!video) throw new InvalidInputError('This recording has no picture to put subtitles on.');

  const { frameRate } = video;
  const ffmpegArguments = [
    ...['-nostdin', '-copyts', ...buildInputArguments(mediaPath)],
    ...['-map', `0:${video.index}`, '-vf', buildVideoFilter(video)],
    ...['-r', `${frameRate.numerator}/${frameRate.denominator}`],
    ...VIDEO_ENCODER_ARGUMENTS,
    ...[...buildStereoMixArguments(media), '-b:a', '192k'],
    // A camera's metadata can include its location, and this file is made to be shared.
    ...['-map_metadata', '-1', '-movflags', '+faststart'],
    ...['-progress', 'pipe:1', '-f', 'mp4', '-y', `file:${resolve(outputPath)}`],
  ];
  const frameCount = countFrames(media.durationSec, frameRate);

  await useTemporaryDirectory(async (scriptDirectory) => {
    await writeFile(
      join(scriptDirectory, SCRIPT_FILE_NAME),
      writeBurnInScript(cues, language, video),
    );
    const reports = streamProgramOutput('ffmpeg', ffmpegArguments, {
      signal,
      cwd: scriptDirectory,
    });
    for await (const report of reports) {
      const match = PROGRESS_FRAME_PATTERN.exec(report.toString());
      if (match) onProgress?.(Math.min(1, Number(match[1]) / frameCount));
    }
  });
}
