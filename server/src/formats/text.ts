/** U+2060. Invisible; breaks up text that a format without escapes would read as syntax. */
export const WORD_JOINER = '\u2060';
export const LINE_BREAK = /\r\n|\r|\n/;

/** Includes every character that XML 1.0 forbids. */
const NON_PRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\uFFFE\uFFFF]+/gu;

/** Replaces each run of tabs, line breaks and other non-printable characters with one space. */
export function toSingleLine(text: string): string {
  return text.replace(NON_PRINTABLE_CHARACTERS, ' ').trim();
}

/** Returns the non-blank lines of `text`, with printable characters only. */
export function toPrintableLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map(toSingleLine)
    .filter((line) => line !== '');
}

/** Returns at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/\p{Cs}$/u, '');
}

/** Joins blocks of lines, with one blank line between blocks and a final line end. */
export function joinBlocks(blocks: readonly string[][], lineEnd: '\n' | '\r\n'): string {
  return blocks.map((lines) => lines.join(lineEnd) + lineEnd).join(lineEnd);
}
