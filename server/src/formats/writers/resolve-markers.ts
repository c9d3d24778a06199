import type { Marker } from '../../../../core/markers.ts';
import { listMarkers } from '../content/markers.ts';
import type { ExportDocument } from '../export-document.ts';
import { formatEdl, formatEventLine, formatTimecodePair } from './cmx3600.ts';

/** A line that starts like this would be read as an event or another EDL statement. */
const STATEMENT_START = /^(?:[\d*]|TITLE:|FCM:|SPLIT:|M2 )/;

function replaceFieldSeparators(text: string): string {
  return text.replaceAll('|', '¦');
}

function formatMarkerLine({ startFrame, endFrame, color, name, comment }: Marker): string {
  return [
    replaceFieldSeparators(comment).replace(STATEMENT_START, '- $&'),
    `C:ResolveColor${color}`,
    `M:${replaceFieldSeparators(name)}`,
    `D:${endFrame - startFrame}`,
  ].join(' |');
}

export function writeResolveMarkers(document: ExportDocument): string {
  const eventBlocks = listMarkers(document).map((marker, index) => {
    const firstFrame = { startFrame: marker.startFrame, endFrame: marker.startFrame + 1 };
    const timecodes = formatTimecodePair(firstFrame, document.timebase);
    const eventLine = formatEventLine({
      eventNumber: index + 1,
      reel: '001',
      channels: 'V',
      sourceTimecodes: timecodes,
      recordTimecodes: timecodes,
    });
    return [eventLine, formatMarkerLine(marker)];
  });
  return formatEdl(document.title, document.timebase, eventBlocks);
}
