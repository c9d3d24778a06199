import type { AudioStreamInfo, MediaInfo } from './probe.ts';

const MIX_SAMPLE_RATE = 48_000;

/** Keeps a stereo pair, and centres every channel of any other layout. */
function buildStereoFilter({ channelCount }: AudioStreamInfo): string {
  if (channelCount === 2) return 'pan=stereo|c0=c0|c1=c1';
  const channelSum = Array.from({ length: channelCount }, (_, index) => `c${index}`).join('+');
  return `pan=stereo|c0=${channelSum}|c1=${channelSum}`;
}

/** Returns arguments that mix every audio stream into one AAC stream. They need `-copyts`. */
export function buildStereoMixArguments({ audioStreams, startTimeSec }: MediaInfo): string[] {
  const chains = audioStreams.map((stream) => {
    const filters = [
      `asetpts=PTS-(${startTimeSec})/TB`,
      `aresample=${MIX_SAMPLE_RATE}:async=1:min_hard_comp=0.02:first_pts=0:out_sample_fmt=fltp`,
      buildStereoFilter(stream),
    ];
    return `[0:${stream.index}]${filters.join(',')}[stereo${stream.index}]`;
  });
  const labels = audioStreams.map((stream) => `[stereo${stream.index}]`).join('');
  const mix = `${labels}amix=inputs=${audioStreams.length}:normalize=0[mix]`;
  return ['-filter_complex', [...chains, mix].join(';'), '-map', '[mix]', '-c:a', 'aac'];
}
