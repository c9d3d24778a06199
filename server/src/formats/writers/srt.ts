import { formatCueTime, listPrintableCues } from '../content/cues.ts';
import type { SubtitleDocument } from '../export-document.ts';
import { isTimingLine } from '../subtitle-file/timing-line.ts';
import { joinBlocks, WORD_JOINER } from '../text.ts';

/** The first character of what players read as a tag, an override such as {\an8}, or \N. */
const MARKUP_START = /<(?= *[\w/][^<>]*>)|\{(?=\\|[A-Za-z]:|\/?[biu]\})|\\(?=[Nnh])/g;

/** SRT has no escapes, so an invisible character keeps text from being read as syntax. */
function escapeLine(line: string): string {
  const escapedLine = line.replace(MARKUP_START, `$&${WORD_JOINER}`);
  return isTimingLine(line) ? escapedLine.replaceAll(':', `${WORD_JOINER}:`) : escapedLine;
}

export function writeSrt(document: SubtitleDocument): string {
  const formatTime = (frame: number): string => formatCueTime(frame, document).replace('.', ',');
  const blocks = listPrintableCues(document.cues).map((cue, index) => [
    String(index + 1),
    `${formatTime(cue.startFrame)} --> ${formatTime(cue.endFrame)}`,
    ...cue.lines.map(escapeLine),
  ]);
  return joinBlocks(blocks, '\n');
}
