import { stat } from 'node:fs/promises';
import { InvalidInputError } from '../../../core/errors.ts';
import { convertMillisecondsToFrame } from '../../../core/frames.ts';
import type { FrameRate, Timebase } from '../../../core/model.ts';
import { parseTimecode, supportsDropFrame } from '../../../core/timecode.ts';
import { determineFrameRate } from './probe-frame-rate.ts';
import type { MediaHeaders, StreamHeader } from './probe-headers.ts';
import type { PacketSummary } from './probe-packets.ts';
import { readProbeReport } from './probe-report.ts';
import { FfmpegExitError } from './process.ts';

export interface VideoStreamInfo {
  /** The stream's index in the container, for `-map 0:INDEX`. */
  index: number;
  codecName: string;
  pixelFormat: string;
  /** `width` and `height` are those of the displayed picture, after rotation. */
  width: number;
  height: number;
  frameRate: FrameRate;
  startTimeSec: number;
}

export interface AudioStreamInfo {
  /** The stream's index in the container, for `-map 0:INDEX`. */
  index: number;
  codecName: string;
  channelCount: number;
  sampleRate: number;
}

/** Serialisable as JSON. */
export interface MediaInfo {
  /** From the first frame to the end of the longest stream, measured from the packets. */
  durationSec: number;
  /** The container timestamp of frame 0: the start of the picture, or else of the sound. */
  startTimeSec: number;
  formatName: string;
  video: VideoStreamInfo | null;
  /** Never empty. */
  audioStreams: AudioStreamInfo[];
  /** The embedded start timecode. A semicolon in it means drop-frame. */
  startTimecode: string | null;
  /** The start of a Broadcast Wave recording, in seconds after midnight. */
  timeReferenceSec: number | null;
}

export const UNREADABLE_MEDIA_MESSAGE =
  'This file could not be read as video or audio. It may be damaged or incomplete, or a playlist instead of the recording itself.';
const NO_AUDIO_MESSAGE = 'This file has no audio track, so there is nothing to transcribe.';
const TRUNCATED_MEDIA_MESSAGE =
  'This file is incomplete: it stops before the end of the recording. Copy or export it again.';

/** FFmpeg may estimate the duration of these formats, so a shortfall does not imply truncation. */
const ESTIMATED_DURATION_FORMATS = new Set(['aac', 'amr', 'mp3', 'mpeg', 'mpegts', 'ogg']);
const TRUNCATION_TOLERANCE_SEC = 1;

function describeVideoStream(stream: StreamHeader, packets: PacketSummary): VideoStreamInfo {
  const isRotated = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  const { leadingTimesSec } = packets;
  return {
    index: stream.index,
    codecName: stream.codec_name,
    pixelFormat: stream.pix_fmt,
    width: isRotated ? stream.height : stream.width,
    height: isRotated ? stream.width : stream.height,
    frameRate: determineFrameRate(stream.r_frame_rate, stream.avg_frame_rate, leadingTimesSec),
    startTimeSec: stream.start_time ?? leadingTimesSec[0],
  };
}

function findVideoStream(
  streams: readonly StreamHeader[],
  packetsByStream: Map<number, PacketSummary>,
): VideoStreamInfo | null {
  for (const stream of streams) {
    const packets = packetsByStream.get(stream.index);
    const isCoverArt = stream.disposition.attached_pic === 1;
    if (stream.codec_type === 'video' && !isCoverArt && packets) {
      return describeVideoStream(stream, packets);
    }
  }
  return null;
}

/** Omits streams that FFmpeg cannot identify, such as a phone's additional spatial audio track. */
function listAudioStreams(streams: readonly StreamHeader[]): AudioStreamInfo[] {
  return streams
    .filter((stream) => stream.codec_type === 'audio')
    .filter((stream) => stream.codec_name !== 'unknown' && stream.channels > 0)
    .map((stream) => ({
      index: stream.index,
      codecName: stream.codec_name,
      channelCount: stream.channels,
      sampleRate: stream.sample_rate,
    }));
}

function describeMedia(
  { format, streams }: MediaHeaders,
  packetsByStream: Map<number, PacketSummary>,
): MediaInfo {
  if (packetsByStream.size === 0) throw new InvalidInputError(UNREADABLE_MEDIA_MESSAGE);
  const audioStreams = listAudioStreams(streams).filter(({ index }) => packetsByStream.has(index));
  if (audioStreams.length === 0) throw new InvalidInputError(NO_AUDIO_MESSAGE);

  const getEndTimeSec = (selectedStreams: readonly { index: number }[]): number =>
    Math.max(...selectedStreams.map(({ index }) => packetsByStream.get(index)?.endTimeSec ?? 0));
  const video = findVideoStream(streams, packetsByStream);
  const startTimeSec = video?.startTimeSec ?? format.start_time;
  const endTimeSec = getEndTimeSec(video ? [video, ...audioStreams] : audioStreams);

  // A timecode track is one packet that spans the declared duration, even in a truncated file.
  const contentEndTimeSec = getEndTimeSec(
    streams.filter((stream) => stream.codec_type !== 'data' && !stream.disposition.attached_pic),
  );
  const isTruncated =
    !ESTIMATED_DURATION_FORMATS.has(format.format_name) &&
    contentEndTimeSec < format.duration - TRUNCATION_TOLERANCE_SEC;
  if (isTruncated) throw new InvalidInputError(TRUNCATED_MEDIA_MESSAGE);

  const timeReferenceSamples = Number(format.tags.time_reference);
  return {
    durationSec: Number((endTimeSec - startTimeSec).toFixed(6)),
    startTimeSec,
    formatName: format.format_name,
    video,
    audioStreams,
    startTimecode: [format, ...streams].find(({ tags }) => tags.timecode)?.tags.timecode ?? null,
    timeReferenceSec:
      timeReferenceSamples > 0 ? timeReferenceSamples / audioStreams[0].sampleRate : null,
  };
}

/** Throws InvalidInputError if the file is unreadable or truncated, or has no audio stream. */
export async function probeMedia(mediaPath: string, signal?: AbortSignal): Promise<MediaInfo> {
  // A missing file is the server's fault, so it must not be reported as invalid input.
  await stat(mediaPath);
  try {
    const { headers, packetsByStream } = await readProbeReport(mediaPath, signal);
    return describeMedia(headers, packetsByStream);
  } catch (error) {
    if (!(error instanceof FfmpegExitError)) throw error;
    throw new InvalidInputError(UNREADABLE_MEDIA_MESSAGE, { cause: error });
  }
}

/** `fallbackFrameRate` applies to media without a picture. */
export function getMediaTimebase(media: MediaInfo, fallbackFrameRate: FrameRate): Timebase {
  const frameRate = media.video?.frameRate ?? fallbackFrameRate;
  if (media.startTimecode === null) {
    const startMs = (media.timeReferenceSec ?? 0) * 1000;
    const startTimecodeFrame = convertMillisecondsToFrame(startMs, frameRate);
    return { frameRate, isDropFrame: false, startTimecodeFrame };
  }

  const isDropFrame = media.startTimecode.includes(';') && supportsDropFrame(frameRate);
  const startTimecodeFrame = parseTimecode(media.startTimecode, { frameRate, isDropFrame }) ?? 0;
  return { frameRate, isDropFrame, startTimecodeFrame };
}
