import type { VideoStreamInfo } from './probe-video.ts';
import type { MediaInfo } from './probe.ts';
import { buildInputArguments, runProgram } from './process.ts';
import { buildDisplayFilter } from './video-filters.ts';

const THUMBNAIL_SIDE_PIXELS = 480;
/** Positions to try, as shares of the duration. Films open on black, bars or a slate. */
const CANDIDATE_POSITIONS = [0.1, 0.3, 0.5, 0.8];
/** Passes a frame only if less than 95% of its pixels are black. */
const NON_BLACK_FILTERS = [
  'blackframe=amount=0',
  'metadata=mode=select:key=lavfi.blackframe.pblack:value=95:function=less',
];

/** Returns the frame at `timeSec` as a JPEG, or no bytes if `selectionFilters` reject it. */
function extractFrame(
  mediaPath: string,
  video: VideoStreamInfo,
  timeSec: number,
  selectionFilters: string[],
  signal?: AbortSignal,
): Promise<Buffer> {
  const filters = [
    'trim=end_frame=1',
    buildDisplayFilter(video, THUMBNAIL_SIDE_PIXELS),
    ...selectionFilters,
  ];
  return runProgram(
    'ffmpeg',
    [
      ...['-nostdin', '-ss', timeSec.toFixed(3), ...buildInputArguments(mediaPath)],
      ...['-map', `0:${video.index}`, '-vf', filters.join(','), '-frames:v', '1'],
      ...['-c:v', 'mjpeg', '-pix_fmt', 'yuvj420p', '-q:v', '4', '-f', 'image2pipe', 'pipe:1'],
    ],
    { signal },
  );
}

/** Returns a JPEG of the first candidate frame that is not black, or null for audio. */
export async function createThumbnail(
  mediaPath: string,
  { video, durationSec }: MediaInfo,
  signal?: AbortSignal,
): Promise<Buffer | null> {
  if (!video) return null;
  for (const position of CANDIDATE_POSITIONS) {
    const timeSec = position * durationSec;
    const image = await extractFrame(mediaPath, video, timeSec, NON_BLACK_FILTERS, signal);
    if (image.length > 0) return image;
  }
  return extractFrame(mediaPath, video, 0, [], signal);
}
