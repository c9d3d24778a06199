import type { VideoStreamInfo, VideoTiming } from './probe-video.ts';

/** The luminance of diffuse white in HDR, by ITU-R BT.2408. */
const REFERENCE_WHITE_NITS = 203;

/** Returns filters after which a frame's timestamp is its frame number. They need `-copyts`. */
export function buildFrameGridFilter({ startTimeSec, frameRate }: VideoTiming): string {
  const rate = `${frameRate.numerator}/${frameRate.denominator}`;
  return `setpts=PTS-(${startTimeSec})/TB,fps=${rate}:start_time=0`;
}

/** Returns filters for square pixels and even dimensions of at most `maxSidePixels`. */
function buildDownscaleFilter(maxSidePixels: number): string {
  const factor = `min(1,${maxSidePixels}/max(iw*sar,ih))`;
  return `scale=w='2*round(iw*sar*${factor}/2)':h='2*round(ih*${factor}/2)',setsar=1`;
}

/** Converts BT.2100 to BT.709. The Möbius curve keeps mid-tones and compresses highlights. */
function buildToneMappingFilter(hdrTransfer: string): string {
  return [
    `setparams=color_trc=${hdrTransfer}:color_primaries=bt2020:colorspace=bt2020nc`,
    `zscale=transfer=linear:npl=${REFERENCE_WHITE_NITS}:primaries=bt709`,
    'format=gbrpf32le',
    'tonemap=mobius:desat=0',
    'zscale=transfer=bt709:matrix=bt709:range=limited',
  ].join(',');
}

/** Returns filters for an 8-bit picture of standard dynamic range within `maxSidePixels`. */
export function buildDisplayFilter(
  { hdrTransfer }: VideoStreamInfo,
  maxSidePixels: number,
): string {
  return [
    buildDownscaleFilter(maxSidePixels),
    ...(hdrTransfer ? [buildToneMappingFilter(hdrTransfer)] : []),
    'format=yuv420p',
  ].join(',');
}
