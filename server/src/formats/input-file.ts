import { getBOMEncoding } from 'whatwg-encoding';
import { InvalidInputError } from '../../../core/errors.ts';
import { LINE_BREAK, toSingleLine, truncateText } from './text.ts';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_EXCERPT_LENGTH = 50;

export function assertFileSize(sizeBytes: number, maxSizeBytes: number, subject: string): void {
  if (sizeBytes > maxSizeBytes) {
    throw new InvalidInputError(
      `${subject} is larger than ${maxSizeBytes / BYTES_PER_MEGABYTE} MB.`,
    );
  }
}

function createEncodingError(text: string, invalidCharacter: string): InvalidInputError {
  const lineNumber = text.slice(0, text.indexOf(invalidCharacter)).split(LINE_BREAK).length;
  return new InvalidInputError(
    `Line ${lineNumber} isn't valid Unicode text. Check that this is the right file, and save it as UTF-8.`,
  );
}

/** Decodes UTF-8, or UTF-16 with a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  const encoding = getBOMEncoding(bytes) ?? 'UTF-8';
  let text: string;
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError(new TextDecoder(encoding).decode(bytes), '\uFFFD');
  }
  if (text.includes('\0')) throw createEncodingError(text, '\0');
  if (text.trim() === '') throw new InvalidInputError('This file is empty.');
  return text;
}

/** Quotes the start of a file's `text` for an error message. */
export function quoteExcerpt(text: string): string {
  return `"${toSingleLine(truncateText(text, MAX_EXCERPT_LENGTH))}"`;
}
