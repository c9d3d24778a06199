const SINGLE_WIDTH_TEXT = /^[\u0020-\u007E\u00C0-\u02FF]*$/;
const ZERO_WIDTH_CHARACTER = /[\p{M}\p{Cf}]/u;
/** The Wide and Fullwidth blocks of Unicode Standard Annex 11. */
const FULL_WIDTH_CHARACTER =
  /[\u1100-\u115F\u2E80-\uA4CF\uAC00-\uD7A3\uF900-\uFAFF\uFE30-\uFE6F\uFF01-\uFF60\uFFE0-\uFFE6\u{1F300}-\u{1FAFF}\u{20000}-\u{3FFFF}]/u;

/** Returns the length of one line: a full-width character counts 2 and a combining mark 0. */
export function getTextWidth(line: string): number {
  if (SINGLE_WIDTH_TEXT.test(line)) return line.length;
  let width = 0;
  for (const character of line) {
    if (!ZERO_WIDTH_CHARACTER.test(character))
      width += FULL_WIDTH_CHARACTER.test(character) ? 2 : 1;
  }
  return width;
}

/** Returns the number of code points that count towards reading speed: all but line feeds. */
export function countCharacters(text: string): number {
  let characterCount = 0;
  for (const character of text) {
    if (character !== '\n') characterCount++;
  }
  return characterCount;
}
