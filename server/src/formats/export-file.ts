import { zipSync } from 'fflate';
import type { ExportFormat } from '../../../core/export-formats.ts';
import type { ExportDocument } from './export-document.ts';
import { buildFileName, type FileNaming } from './export-file-name.ts';
import { writeAvidMarkers } from './writers/avid-markers.ts';
import { writeAvidSubCap } from './writers/avid-subcap.ts';
import { writeDocx } from './writers/docx.ts';
import { writeEdl } from './writers/edl.ts';
import { writeFcpxml } from './writers/fcpxml.ts';
import { writePlainText } from './writers/plain-text.ts';
import { writeResolveMarkers } from './writers/resolve-markers.ts';
import { writeSrt } from './writers/srt.ts';
import { writeTtml } from './writers/ttml.ts';
import { writeWebVtt } from './writers/webvtt.ts';
import { writeXmeml } from './writers/xmeml.ts';

/** A burned-in MP4 needs the media, so `burnInSubtitles` writes it. */
export type WrittenFormat = Exclude<ExportFormat, 'burned-in-mp4'>;

interface ExportFile {
  fileName: string;
  mimeType: string;
  content: Buffer;
}

interface FormatWriter extends FileNaming {
  mimeType: string;
  /** An array holds the parts of an export that is too long for one file of the format. */
  write: (document: ExportDocument) => string | string[] | Promise<Buffer>;
}

const DOCX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const TEXT = { extension: 'txt', mimeType: 'text/plain' };
// An EDL does not state its frame rate, and editors ask for it on import.
const EDL = { extension: 'edl', mimeType: 'text/plain', includesFrameRate: true };

const FORMAT_WRITERS: Record<WrittenFormat, FormatWriter> = {
  docx: { extension: 'docx', mimeType: DOCX_MIME_TYPE, write: writeDocx },
  txt: { ...TEXT, write: writePlainText },
  srt: { extension: 'srt', mimeType: 'application/x-subrip', write: writeSrt },
  vtt: { extension: 'vtt', mimeType: 'text/vtt', write: writeWebVtt },
  ttml: { extension: 'ttml', mimeType: 'application/ttml+xml', write: writeTtml },
  fcpxml: { extension: 'fcpxml', mimeType: 'application/xml', write: writeFcpxml },
  'resolve-markers': { ...EDL, suffix: 'Resolve markers', write: writeResolveMarkers },
  xmeml: { extension: 'xml', mimeType: 'application/xml', write: writeXmeml },
  edl: { ...EDL, write: writeEdl },
  'avid-markers': { ...TEXT, suffix: 'Avid markers', write: writeAvidMarkers },
  'avid-subcap': { ...TEXT, suffix: 'SubCap', write: writeAvidSubCap },
};

function zipParts(parts: string[], document: ExportDocument, naming: FileNaming): ExportFile {
  const entries = parts.map((part, index): [string, Buffer] => [
    buildFileName(document, { ...naming, suffix: `part ${index + 1}` }),
    Buffer.from(part),
  ]);
  return {
    fileName: buildFileName(document, { ...naming, extension: 'zip' }),
    mimeType: 'application/zip',
    content: Buffer.from(zipSync(Object.fromEntries(entries))),
  };
}

export async function writeExportFile(
  format: WrittenFormat,
  document: ExportDocument,
): Promise<ExportFile> {
  const writer = FORMAT_WRITERS[format];
  const output = await writer.write(document);
  if (Array.isArray(output)) return zipParts(output, document, writer);
  return {
    fileName: buildFileName(document, writer),
    mimeType: writer.mimeType,
    content: Buffer.from(output),
  };
}

export function describeBurnedInFile(document: ExportDocument): Omit<ExportFile, 'content'> {
  return {
    fileName: buildFileName(document, { suffix: 'subtitled', extension: 'mp4' }),
    mimeType: 'video/mp4',
  };
}
