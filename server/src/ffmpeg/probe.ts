import { stat } from 'node:fs/promises';
import { InvalidInputError } from '../../../core/errors.ts';
import { convertMillisecondsToFrame } from '../../../core/frames.ts';
import type { FrameRate, Timebase } from '../../../core/model.ts';
import {
  getNominalFrameRate,
  HOURS_PER_DAY,
  parseTimecode,
  supportsDropFrame,
} from '../../../core/timecode.ts';
import type { MediaHeaders, StreamHeader } from './probe-headers.ts';
import type { PacketSummary } from './probe-packets.ts';
import { readProbeReport } from './probe-report.ts';
import { findVideoStream, type VideoStreamInfo } from './probe-video.ts';
import { FfmpegExitError } from './process.ts';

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
const JOINED_MEDIA_MESSAGE =
  'This file is several recordings joined together, and its timing restarts partway. Export it again as one continuous file.';

/** FFmpeg may estimate the duration of these formats, so a shortfall does not imply truncation. */
const ESTIMATED_DURATION_FORMATS = new Set([
  'aac',
  'ac3',
  'amr',
  'eac3',
  'mp3',
  'mpeg',
  'mpegts',
  'ogg',
]);
const TRUNCATION_TOLERANCE_SEC = 1;
const OVERLAP_TOLERANCE_SEC = 1;
const SECONDS_PER_DAY = HOURS_PER_DAY * 3600;

/** Omits streams that FFmpeg cannot decode, such as a phone's additional spatial audio track. */
function listAudioStreams(streams: readonly StreamHeader[]): AudioStreamInfo[] {
  return streams
    .filter((stream) => stream.codec_type === 'audio')
    .filter((stream) => stream.sample_fmt !== undefined && stream.channels > 0)
    .map((stream) => ({
      index: stream.index,
      codecName: stream.codec_name,
      channelCount: stream.channels,
      sampleRate: stream.sample_rate,
    }));
}

function getEndTimeSec(
  streams: readonly { index: number }[],
  packetsByStream: Map<number, PacketSummary>,
): number {
  return Math.max(...streams.map(({ index }) => packetsByStream.get(index)?.endTimeSec ?? 0));
}

function isTruncated(
  { format, streams }: MediaHeaders,
  packetsByStream: Map<number, PacketSummary>,
): boolean {
  if (ESTIMATED_DURATION_FORMATS.has(format.format_name)) return false;
  // A timecode track is one packet, which keeps its length when a file is truncated or trimmed.
  const contentStreams = streams.filter(
    (stream) => stream.codec_type !== 'data' && !stream.disposition.attached_pic,
  );
  const longestStreamSec = Math.max(...contentStreams.map(({ duration }) => duration ?? Infinity));
  const declaredSec = Math.min(longestStreamSec, format.duration);
  return getEndTimeSec(contentStreams, packetsByStream) < declaredSec - TRUNCATION_TOLERANCE_SEC;
}

function getTimeReferenceSec({ format }: MediaHeaders, sampleRate: number): number | null {
  const sampleCount = Number(format.tags.time_reference);
  return sampleCount > 0 ? sampleCount / sampleRate : null;
}

function describeMedia(
  headers: MediaHeaders,
  packetsByStream: Map<number, PacketSummary>,
): MediaInfo {
  const { format, streams } = headers;
  if (packetsByStream.size === 0) throw new InvalidInputError(UNREADABLE_MEDIA_MESSAGE);
  const audioStreams = listAudioStreams(streams).filter(({ index }) => packetsByStream.has(index));
  if (audioStreams.length === 0) throw new InvalidInputError(NO_AUDIO_MESSAGE);
  if (isTruncated(headers, packetsByStream)) throw new InvalidInputError(TRUNCATED_MEDIA_MESSAGE);
  const [{ index, sampleRate }] = audioStreams;
  const overlapSec = packetsByStream.get(index)?.overlapSec ?? 0;
  if (overlapSec > OVERLAP_TOLERANCE_SEC) throw new InvalidInputError(JOINED_MEDIA_MESSAGE);

  const video = findVideoStream(streams, packetsByStream);
  const startTimeSec = video?.startTimeSec ?? format.start_time;
  const endTimeSec = getEndTimeSec(
    video ? [video, ...audioStreams] : audioStreams,
    packetsByStream,
  );
  return {
    durationSec: Number((endTimeSec - startTimeSec).toFixed(6)),
    startTimeSec,
    formatName: format.format_name,
    video,
    audioStreams,
    startTimecode: [format, ...streams].find(({ tags }) => tags.timecode)?.tags.timecode ?? null,
    timeReferenceSec: getTimeReferenceSec(headers, sampleRate),
  };
}

/** Throws InvalidInputError if the file is unreadable, truncated, discontinuous or without audio. */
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

export function getDecodableVideo({ video }: MediaInfo): VideoStreamInfo | null {
  return video?.pixelFormat ? video : null;
}

/** `fallbackFrameRate` applies to media without a picture. */
export function getMediaTimebase(media: MediaInfo, fallbackFrameRate: FrameRate): Timebase {
  const frameRate = media.video?.frameRate ?? fallbackFrameRate;
  if (media.startTimecode === null) {
    const startMs = (media.timeReferenceSec ?? 0) * 1000;
    const framesPerDay = getNominalFrameRate(frameRate) * SECONDS_PER_DAY;
    const startTimecodeFrame = convertMillisecondsToFrame(startMs, frameRate) % framesPerDay;
    return { frameRate, isDropFrame: false, startTimecodeFrame };
  }

  const isDropFrame = media.startTimecode.includes(';') && supportsDropFrame(frameRate);
  const startTimecodeFrame = parseTimecode(media.startTimecode, { frameRate, isDropFrame }) ?? 0;
  return { frameRate, isDropFrame, startTimecodeFrame };
}
