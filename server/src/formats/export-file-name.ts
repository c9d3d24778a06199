import { formatFrameRate } from '../../../core/frames.ts';
import type { ExportDocument } from './export-document.ts';
import { toSingleLine } from './text.ts';

export interface FileNaming {
  extension: string;
  /** Distinguishes formats that share an extension. */
  suffix?: string;
  includesFrameRate?: boolean;
}

const DEFAULT_BASE_NAME = 'Transcript';
/** Leaves room for the suffix, language and extension in a 255-byte file name. */
const MAX_BASE_NAME_BYTES = 180;
/** Reserved by a file system or in a file URL, or able to disguise the extension. */
const UNSAFE_CHARACTERS = /[\s<>:"/\\|?*%#\p{Bidi_Control}]+/gu;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function buildBaseName(title: string): string {
  const safeTitle = toSingleLine(title)
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/^[ .-]+/, '')
    .replace(WINDOWS_DEVICE_NAME, '$&_');
  const { read: fittingLength } = new TextEncoder().encodeInto(
    safeTitle,
    new Uint8Array(MAX_BASE_NAME_BYTES),
  );
  return safeTitle.slice(0, fittingLength).replace(/[ .]+$/, '') || DEFAULT_BASE_NAME;
}

/** Returns a name that is safe on every file system, such as "Interview Avid markers.en.txt". */
export function buildFileName(document: ExportDocument, naming: FileNaming): string {
  const nameParts = [buildBaseName(document.title)];
  if (naming.suffix) nameParts.push(naming.suffix);
  if (naming.includesFrameRate)
    nameParts.push(`${formatFrameRate(document.timebase.frameRate)}fps`);
  return `${nameParts.join(' ')}.${document.language}.${naming.extension}`;
}
