import { escapeText } from 'entities';
import { formatCueTime, listPrintableCues } from '../content/cues.ts';
import type { SubtitleDocument } from '../export-document.ts';
import { joinBlocks } from '../text.ts';

export function writeWebVtt(document: SubtitleDocument): string {
  const blocks = listPrintableCues(document.cues).map((cue) => [
    `${formatCueTime(cue.startFrame, document)} --> ${formatCueTime(cue.endFrame, document)}`,
    ...cue.lines.map(escapeText),
  ]);
  return joinBlocks([['WEBVTT'], ...blocks], '\n');
}
