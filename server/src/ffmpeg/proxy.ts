import { resolve } from 'node:path';
import { countFrames } from '../../../core/frames.ts';
import type { VideoStreamInfo, VideoTiming } from './probe-video.ts';
import { getDecodableVideo, type MediaInfo } from './probe.ts';
import { buildInputArguments, runProgram } from './process.ts';
import { buildStereoMixArguments } from './stereo-mix.ts';
import { buildDisplayFilter, buildFrameGridFilter } from './video-filters.ts';

const MAX_PLAYABLE_SIDE_PIXELS = 3840;
const PLAYABLE_PIXEL_FORMATS = new Set(['yuv420p', 'yuvj420p']);
/** A player's clock starts at the container's zero, so a later first frame shifts every seek. */
const MAX_START_OFFSET_SEC = 0.002;

const PROXY_SIDE_PIXELS = 960;
const KEYFRAME_INTERVAL_SEC = 0.5;

/** HEVC is excluded: Android support varies by device, and iOS rejects its `hev1` form. */
function isPlayableVideo(video: VideoStreamInfo): boolean {
  return (
    video.codecName === 'h264' &&
    PLAYABLE_PIXEL_FORMATS.has(video.pixelFormat ?? '') &&
    !video.isInterlaced &&
    Math.max(video.width, video.height) <= MAX_PLAYABLE_SIDE_PIXELS
  );
}

/**
 * Returns false only if both iOS and Android play all of the file and seek in it exactly.
 * Players output a single audio track, and estimate positions in MP3 from its bit rate.
 */
export function needsProxy({ formatName, video, audioStreams, startTimeSec }: MediaInfo): boolean {
  const [audio] = audioStreams;
  if (audioStreams.length > 1 || audio.channelCount > 2) return true;
  if (Math.abs(startTimeSec) > MAX_START_OFFSET_SEC) return true;
  if (formatName === 'wav') return audio.codecName !== 'pcm_s16le';
  const isMp4WithAac = formatName.split(',').includes('mp4') && audio.codecName === 'aac';
  return !isMp4WithAac || (video !== null && !isPlayableVideo(video));
}

export function getProxyVideoTiming({ frameRate }: VideoTiming): VideoTiming {
  return { index: 0, frameRate, startTimeSec: 0 };
}

function buildVideoArguments(video: VideoStreamInfo): string[] {
  const filters = [
    'yadif=deint=interlaced',
    buildFrameGridFilter(video),
    buildDisplayFilter(video, PROXY_SIDE_PIXELS),
  ];
  const keyframeInterval = countFrames(KEYFRAME_INTERVAL_SEC, video.frameRate);
  return [
    ...['-map', `0:${video.index}`, '-vf', filters.join(',')],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '26'],
    // Frequent keyframes and no B-frames make seeking and frame stepping quick.
    ...['-g', String(keyframeInterval), '-bf', '0'],
  ];
}

/** Writes an MP4 of the sound and any decodable picture, whose frame N is the media's frame N. */
export async function createProxy(
  mediaPath: string,
  media: MediaInfo,
  outputPath: string,
  signal?: AbortSignal,
): Promise<void> {
  const video = getDecodableVideo(media);
  await runProgram(
    'ffmpeg',
    [
      ...['-nostdin', '-y', '-copyts', ...buildInputArguments(mediaPath)],
      ...(video ? buildVideoArguments(video) : []),
      ...buildStereoMixArguments(media),
      ...['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart'],
      ...['-f', 'mp4', `file:${resolve(outputPath)}`],
    ],
    { signal },
  );
}
