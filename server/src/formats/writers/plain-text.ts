import { formatNoteName } from '../../../../core/markers.ts';
import { formatTimecode } from '../../../../core/timecode.ts';
import { listAnnotatedParagraphs } from '../content/paragraphs.ts';
import type { ExportDocument } from '../export-document.ts';
import { joinBlocks, toPrintableLines, toSingleLine } from '../text.ts';

const NOTE_INDENTATION = '    ';

export function writePlainText(document: ExportDocument): string {
  const formatHeading = (frame: number, name: string): string =>
    toSingleLine(`[${formatTimecode(frame, document.timebase)}] ${name}`);

  const blocks = listAnnotatedParagraphs(document).flatMap((paragraph) => [
    [formatHeading(paragraph.startFrame, paragraph.speaker), paragraph.text],
    ...paragraph.notes.map((note) => {
      const heading = formatHeading(note.startFrame, formatNoteName(note.authorName));
      return [heading, ...toPrintableLines(note.body)].map((line) => NOTE_INDENTATION + line);
    }),
  ]);
  return joinBlocks([[toSingleLine(document.title)], ...blocks], '\n');
}
