/** The CMX3600 syntax that edit lists and Resolve marker lists share. */
import type { FrameRange, Timebase } from '../../../../core/model.ts';
import { formatTimecode } from '../../../../core/timecode.ts';
import { joinBlocks, toSingleLine, truncateText } from '../text.ts';

interface EventFields {
  eventNumber: number;
  reel: string;
  channels: string;
  sourceTimecodes: string;
  recordTimecodes: string;
}

const MAX_EDL_TITLE_LENGTH = 69;

export function formatTimecodePair(range: FrameRange, timebase: Timebase): string {
  return `${formatTimecode(range.startFrame, timebase)} ${formatTimecode(range.endFrame, timebase)}`;
}

export function formatEventLine(fields: EventFields): string {
  const eventNumber = String(fields.eventNumber).padStart(3, '0');
  const cut = `${fields.reel.padEnd(8)} ${fields.channels.padEnd(5)} C       `;
  return `${eventNumber}  ${cut} ${fields.sourceTimecodes} ${fields.recordTimecodes}`;
}

export function formatEdl(
  title: string,
  { isDropFrame }: Timebase,
  eventBlocks: string[][],
): string {
  const header = [
    `TITLE: ${toSingleLine(truncateText(title, MAX_EDL_TITLE_LENGTH))}`,
    `FCM: ${isDropFrame ? 'DROP FRAME' : 'NON-DROP FRAME'}`,
  ];
  return joinBlocks([header, ...eventBlocks], '\r\n');
}
