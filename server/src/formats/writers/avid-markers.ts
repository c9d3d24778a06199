import { formatTimecode } from '../../../../core/timecode.ts';
import { getDurationFrames } from '../../../../core/transcript/word-timing.ts';
import { listMarkers } from '../content/markers.ts';
import type { ExportDocument } from '../export-document.ts';

const DEFAULT_AUTHOR_NAME = 'Cuefinch';

export function writeAvidMarkers(document: ExportDocument): string {
  const track = document.media.pictureSize ? 'V1' : 'TC1';
  const rows = listMarkers(document).map((marker) => [
    marker.authorName || DEFAULT_AUTHOR_NAME,
    formatTimecode(marker.startFrame, document.timebase),
    track,
    marker.color.toLowerCase(),
    marker.comment ? `${marker.name}: ${marker.comment}` : marker.name,
    getDurationFrames(marker),
  ]);
  return rows.map((fields) => `${fields.join('\t')}\n`).join('');
}
