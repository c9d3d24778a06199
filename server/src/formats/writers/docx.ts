import { Document, Footer, Packer, PageNumber, Paragraph, TextRun } from 'docx';
import { formatFrameRate } from '../../../../core/frames.ts';
import { getLanguageName, isRightToLeft, RIGHT_TO_LEFT_MARK } from '../../../../core/languages.ts';
import { formatNoteName } from '../../../../core/markers.ts';
import { formatTimecode } from '../../../../core/timecode.ts';
import { formatClockTime } from '../content/cues.ts';
import { listAnnotatedParagraphs, type AnnotatedParagraph } from '../content/paragraphs.ts';
import type { ExportDocument, ExportNote } from '../export-document.ts';
import { toPrintableLines, toSingleLine } from '../text.ts';
import { buildStyles } from './docx-styles.ts';

const DETAIL_SEPARATOR = '  ·  ';
const RIGHT_TO_LEFT_LETTER = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const LATIN_PHRASE = /(\p{Script=Latin}(?:[\p{Script=Latin}\d .'&-]*[\p{Script=Latin}\d])?)/u;

/** Titles and notes can be in another language than the transcript; their first letter decides. */
function startsRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '');
}

/** Word takes direction from each run, so Latin phrases in right-to-left text need their own. */
function buildRuns(text: string, isRtlParagraph: boolean, style?: string): TextRun[] {
  if (!isRtlParagraph) return [new TextRun({ text, style })];
  return text
    .split(LATIN_PHRASE)
    .filter((part) => part !== '')
    .map((part) => new TextRun({ text: part, style, rightToLeft: !LATIN_PHRASE.test(part) }));
}

function buildHeadingRuns(name: string, timecode: string, isRtlParagraph: boolean): TextRun[] {
  // Without the mark, a Latin name and the timecode would form one left-to-right phrase.
  const separator = isRtlParagraph ? `${RIGHT_TO_LEFT_MARK}  ` : '  ';
  return [
    ...buildRuns(toSingleLine(name) + separator, isRtlParagraph, 'Name'),
    new TextRun({ text: timecode, style: 'Timecode' }),
  ];
}

function buildNote(note: ExportNote, { timebase }: ExportDocument): Paragraph {
  const bidirectional = startsRightToLeft(note.body);
  const timecode = formatTimecode(note.startFrame, timebase);
  const headingRuns = buildHeadingRuns(formatNoteName(note.authorName), timecode, bidirectional);
  const bodyRuns = toPrintableLines(note.body).flatMap((line) => [
    new TextRun({ break: 1 }),
    ...buildRuns(line, bidirectional),
  ]);
  return new Paragraph({ style: 'Note', bidirectional, children: [...headingRuns, ...bodyRuns] });
}

function buildSpeech(paragraph: AnnotatedParagraph, document: ExportDocument): Paragraph[] {
  const bidirectional = isRightToLeft(document.language);
  const timecode = formatTimecode(paragraph.startFrame, document.timebase);
  const headingRuns = buildHeadingRuns(paragraph.speaker, timecode, bidirectional);
  const speechRuns = buildRuns(paragraph.text, bidirectional);
  return [
    new Paragraph({ style: 'Speaker', bidirectional, children: headingRuns }),
    new Paragraph({ style: 'Speech', bidirectional, children: speechRuns }),
    ...paragraph.notes.map((note) => buildNote(note, document)),
  ];
}

function buildTitleBlock(
  title: string,
  { media, language, timebase }: ExportDocument,
): Paragraph[] {
  const bidirectional = startsRightToLeft(title);
  const [duration] = formatClockTime(Math.round(media.durationSec) * 1000).split('.');
  const frameRate = `${formatFrameRate(timebase.frameRate)} fps${timebase.isDropFrame ? ' drop-frame' : ''}`;
  const details = [
    getLanguageName(language),
    `Length ${duration}`,
    frameRate,
    toSingleLine(media.fileName),
  ];
  return [
    new Paragraph({ style: 'Title', bidirectional, children: buildRuns(title, bidirectional) }),
    new Paragraph({
      style: 'Details',
      alignment: bidirectional ? 'right' : 'left',
      text: details.join(DETAIL_SEPARATOR),
    }),
  ];
}

function buildFooter(): Footer {
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES] });
  return new Footer({ children: [new Paragraph({ style: 'Footer', children: [pageNumber] })] });
}

export function writeDocx(document: ExportDocument): Promise<Buffer> {
  const title = toSingleLine(document.title);
  const children = [
    ...buildTitleBlock(title, document),
    ...listAnnotatedParagraphs(document).flatMap((paragraph) => buildSpeech(paragraph, document)),
  ];
  return Packer.toBuffer(
    new Document({
      title,
      creator: 'Cuefinch',
      lastModifiedBy: 'Cuefinch',
      styles: buildStyles(document.language),
      sections: [{ footers: { default: buildFooter() }, children }],
    }),
  );
}
