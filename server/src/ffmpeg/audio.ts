import { InvalidInputError } from '../../../core/errors.ts';
import { downmixBlock } from './audio-downmix.ts';
import { UNREADABLE_MEDIA_MESSAGE, type AudioStreamInfo, type MediaInfo } from './probe.ts';
import { buildInputArguments, FfmpegExitError, streamProgramOutput } from './process.ts';

export const SAMPLE_RATE = 16_000;

/**
 * Places the stream on the media's timeline, with silence before, between and after its packets.
 */
function buildStreamFilter(stream: AudioStreamInfo, media: MediaInfo): string {
  const channelMap = Array.from(
    { length: stream.channelCount },
    (_, index) => `c${index}=c${index}`,
  );
  return [
    `asetpts=PTS-(${media.startTimeSec})/TB`,
    `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.02:first_pts=0`,
    // `amerge` requires each input to have a fixed layout; this one changes no sample.
    `pan=${stream.channelCount}C|${channelMap.join('|')}`,
    'apad',
    `atrim=end_sample=${Math.round(media.durationSec * SAMPLE_RATE)}`,
  ].join(',');
}

/** Returns a filter graph whose output has every channel of every audio stream. */
function buildFilterGraph(media: MediaInfo): string {
  const { audioStreams } = media;
  const chains = audioStreams.map(
    (stream) => `[0:${stream.index}]${buildStreamFilter(stream, media)}[audio${stream.index}]`,
  );
  const labels = audioStreams.map((stream) => `[audio${stream.index}]`).join('');
  return [...chains, `${labels}amerge=inputs=${audioStreams.length}[merged]`].join(';');
}

async function* regroupSamples(
  byteChunks: AsyncIterable<Buffer>,
  samplesPerBlock: number,
): AsyncGenerator<Float32Array> {
  const block = new Float32Array(samplesPerBlock);
  const blockBytes = new Uint8Array(block.buffer);
  let filledByteCount = 0;
  for await (const bytes of byteChunks) {
    for (let offset = 0; offset < bytes.length;) {
      const copiedByteCount = bytes.copy(blockBytes, filledByteCount, offset);
      offset += copiedByteCount;
      filledByteCount = (filledByteCount + copiedByteCount) % blockBytes.length;
      if (filledByteCount === 0) yield block.slice();
    }
  }
  if (filledByteCount > 0) yield block.slice(0, filledByteCount / Float32Array.BYTES_PER_ELEMENT);
}

/**
 * Yields the mix of all audio streams as mono samples at `SAMPLE_RATE`, in blocks of one second.
 * Sample 0 is at the media's first frame, and the blocks cover `media.durationSec`.
 */
export async function* decodeAudio(
  mediaPath: string,
  media: MediaInfo,
  signal?: AbortSignal,
): AsyncGenerator<Float32Array> {
  const channelCount = media.audioStreams.reduce((sum, stream) => sum + stream.channelCount, 0);
  const output = streamProgramOutput(
    'ffmpeg',
    [
      ...['-nostdin', '-copyts', ...buildInputArguments(mediaPath)],
      ...['-filter_complex', buildFilterGraph(media), '-map', '[merged]'],
      ...['-f', 'f32le', 'pipe:1'],
    ],
    { signal },
  );
  try {
    for await (const block of regroupSamples(output, SAMPLE_RATE * channelCount)) {
      yield downmixBlock(block, channelCount);
    }
  } catch (error) {
    if (!(error instanceof FfmpegExitError)) throw error;
    throw new InvalidInputError(UNREADABLE_MEDIA_MESSAGE, { cause: error });
  }
}
