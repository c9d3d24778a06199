import type { VideoStreamInfo } from './probe.ts';

/** Returns filters after which a frame's timestamp is its frame number. They need `-copyts`. */
export function buildFrameGridFilter({ startTimeSec, frameRate }: VideoStreamInfo): string {
  const rate = `${frameRate.numerator}/${frameRate.denominator}`;
  return `setpts=PTS-(${startTimeSec})/TB,fps=${rate}:start_time=0`;
}

/** Returns filters for square pixels and even dimensions of at most `maxSidePixels`. */
export function buildDownscaleFilter(maxSidePixels: number): string {
  const factor = `min(1,${maxSidePixels}/max(iw*sar,ih))`;
  return `scale=w='2*round(iw*sar*${factor}/2)':h='2*round(ih*${factor}/2)',setsar=1`;
}
