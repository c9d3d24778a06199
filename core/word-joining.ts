import { usesWordSpaces } from './languages.ts';

// Thai, Lao, Tibetan, Myanmar, Khmer, CJK punctuation, kana, ideographs and full-width forms.
const UNSPACED_CHARACTER =
  '[\\u0E00-\\u109F\\u1780-\\u17FF\\u2E80-\\u9FFF\\uF900-\\uFAFF\\uFF00-\\uFFEF\\u{20000}-\\u{3FFFF}]';
const STARTS_UNSPACED = new RegExp(`^${UNSPACED_CHARACTER}`, 'u');
const ENDS_UNSPACED = new RegExp(`${UNSPACED_CHARACTER}$`, 'u');

export function startsWithUnspacedCharacter(text: string): boolean {
  return STARTS_UNSPACED.test(text);
}

/**
 * Returns the text between two adjacent words. In a language without word spaces, only two
 * neighbouring words of a spaced script, such as "Final Cut" in Japanese, keep their space.
 */
export function getWordSeparator(previousText: string, nextText: string, language: string): string {
  if (usesWordSpaces(language)) return ' ';
  return ENDS_UNSPACED.test(previousText) || startsWithUnspacedCharacter(nextText) ? '' : ' ';
}

export function joinWords(words: readonly { text: string }[], language: string): string {
  return words
    .map(({ text }, index) =>
      index === 0 ? text : getWordSeparator(words[index - 1].text, text, language) + text,
    )
    .join('');
}
