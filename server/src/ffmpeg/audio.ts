import { InvalidInputError } from '../../../core/errors.ts';
import { downmixBlock } from './audio-downmix.ts';
import { UNREADABLE_MEDIA_MESSAGE, type AudioStreamInfo, type MediaInfo } from './probe.ts';
import { buildInputArguments, FfmpegExitError, streamProgramOutput } from './process.ts';
import { SAMPLE_RATE } from './sample-rate.ts';

const FORMAT_CHANGE_MESSAGE =
  'The sound in this file changes format partway, such as from mono to stereo. Export it again as one continuous file.';
const MAX_EXCESS_DURATION_SEC = 0.1;
/** With gains of exactly 1, `pan` remixes one layout into another and drops an LFE channel. */
const CHANNEL_GAIN = 0.999999;

/** Keeps every channel and assigns a layout, which `amerge` requires of each input. */
function buildLayoutFilter({ channelCount }: AudioStreamInfo): string {
  const channelMask = 2n ** BigInt(channelCount) - 1n;
  const channelMap = Array.from(
    { length: channelCount },
    (_, index) => `c${index}=${CHANNEL_GAIN}*c${index}`,
  );
  return `pan=0x${channelMask.toString(16)}|${channelMap.join('|')}`;
}

/**
 * Places the stream on the media's timeline, with silence before, between and after its packets.
 */
function buildStreamFilter(stream: AudioStreamInfo, media: MediaInfo): string {
  return [
    `asetpts=PTS-(${media.startTimeSec})/TB`,
    `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.02:first_pts=0`,
    buildLayoutFilter(stream),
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
      // By default, each packet of about 20 ms is a separate write to the pipe.
      ...['-flush_packets', '0', '-f', 'f32le', 'pipe:1'],
    ],
    { signal },
  );
  let decodedSec = 0;
  try {
    for await (const block of regroupSamples(output, SAMPLE_RATE * channelCount)) {
      decodedSec += block.length / channelCount / SAMPLE_RATE;
      // At a change of format, FFmpeg restarts its filters at time 0, which delays what follows.
      if (decodedSec > media.durationSec + MAX_EXCESS_DURATION_SEC) {
        throw new InvalidInputError(FORMAT_CHANGE_MESSAGE);
      }
      yield downmixBlock(block, channelCount);
    }
  } catch (error) {
    if (!(error instanceof FfmpegExitError)) throw error;
    throw new InvalidInputError(UNREADABLE_MEDIA_MESSAGE, { cause: error });
  }
}
