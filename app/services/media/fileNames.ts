import { MAX_TITLE_LENGTH } from '../../../core/limits.ts';

const EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns the lower-case extension with its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase() ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

/** Apple's file systems store accents decomposed, and cameras vary the case of extensions. */
export function normalizeFileName(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase();
}

export function getDraftTitle(fileName: string): string {
  const title = removeExtension(fileName).trim() || fileName;
  return title.normalize('NFC').slice(0, MAX_TITLE_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
}
