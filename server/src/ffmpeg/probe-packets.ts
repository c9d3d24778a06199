/** Enough packets to find the typical frame interval, at a constant memory cost. */
const MAX_LEADING_PACKET_COUNT = 5000;
/** A smaller step back in time is reordering or jitter. */
const MAX_REORDERING_SEC = 1;

export interface PacketSummary {
  /** The presentation time at which the stream's last packet ends. */
  endTimeSec: number;
  /** The total duration of the packets whose timestamps repeat an earlier part of the stream. */
  overlapSec: number;
  /** Presentation times of the first packets, in decoding order. */
  leadingTimesSec: number[];
}

export interface Packet {
  stream_index: number;
  pts_time?: string;
  dts_time?: string;
  duration_time?: string;
  flags: string;
}

export const PACKET_ENTRIES = 'packet=stream_index,pts_time,dts_time,duration_time,flags';

/** Updates the summary of the packet's stream. A stream without packets has none. */
export function addPacket(summaries: Map<number, PacketSummary>, packet: Packet): void {
  const timeSec = Number(packet.pts_time ?? packet.dts_time);
  const isDiscardedByEditList = packet.flags.includes('D');
  if (Number.isNaN(timeSec) || isDiscardedByEditList) return;

  const summary = summaries.get(packet.stream_index) ?? {
    endTimeSec: timeSec,
    overlapSec: 0,
    leadingTimesSec: [],
  };
  const durationSec = Number(packet.duration_time ?? 0);
  if (timeSec < summary.endTimeSec - MAX_REORDERING_SEC) summary.overlapSec += durationSec;
  summary.endTimeSec = Math.max(summary.endTimeSec, timeSec + durationSec);
  if (summary.leadingTimesSec.length < MAX_LEADING_PACKET_COUNT) {
    summary.leadingTimesSec.push(timeSec);
  }
  summaries.set(packet.stream_index, summary);
}
