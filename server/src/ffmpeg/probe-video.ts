import type { FrameRate } from '../../../core/model.ts';
import { determineFrameRate } from './probe-frame-rate.ts';
import { isInterlaced, type StreamHeader } from './probe-headers.ts';
import type { PacketSummary } from './probe-packets.ts';

/** FFmpeg's names for the HLG and PQ transfer functions. */
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'] as const;

/** What is needed to number the frames of a stream. */
export interface VideoTiming {
  /** The stream's index in the container, for `-map 0:INDEX`. */
  index: number;
  frameRate: FrameRate;
  startTimeSec: number;
}

export interface VideoStreamInfo extends VideoTiming {
  codecName: string;
  /** Null if FFmpeg cannot decode the stream, as with camera raw formats. */
  pixelFormat: string | null;
  /** `width` and `height` are those of the displayed picture: rotated, and in square pixels. */
  width: number;
  height: number;
  isInterlaced: boolean;
  hdrTransfer: (typeof HDR_TRANSFERS)[number] | null;
}

function getDisplayedSize(stream: StreamHeader): { width: number; height: number } {
  const [pixelWidth, pixelHeight] = stream.sample_aspect_ratio.split(':').map(Number);
  const width = Math.round((stream.width * pixelWidth) / pixelHeight);
  const isRotated = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return isRotated ? { width: stream.height, height: width } : { width, height: stream.height };
}

function describeVideoStream(
  stream: StreamHeader,
  { leadingTimesSec }: PacketSummary,
): VideoStreamInfo {
  return {
    index: stream.index,
    codecName: stream.codec_name,
    pixelFormat: stream.pix_fmt ?? null,
    ...getDisplayedSize(stream),
    isInterlaced: isInterlaced(stream),
    hdrTransfer: HDR_TRANSFERS.find((transfer) => transfer === stream.color_transfer) ?? null,
    frameRate: determineFrameRate(stream, leadingTimesSec),
    startTimeSec: stream.start_time ?? leadingTimesSec[0],
  };
}

export function findVideoStream(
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
