import { usesWordSpaces } from './languages.ts';
import type { Word } from './model.ts';

export type WordText = Pick<Word, 'text' | 'hasSpaceBefore'>;

// Thai, Lao, Tibetan, Myanmar, Khmer, CJK punctuation, kana, ideographs and full-width forms.
const UNSPACED_CHARACTER =
  '[\\u0E00-\\u109F\\u1780-\\u17FF\\u2E80-\\u9FFF\\uF900-\\uFAFF\\uFF00-\\uFFEF\\u{20000}-\\u{3FFFF}]';
const STARTS_UNSPACED = new RegExp(`^${UNSPACED_CHARACTER}`, 'u');
const ENDS_UNSPACED = new RegExp(`${UNSPACED_CHARACTER}$`, 'u');

export function startsWithUnspacedCharacter(text: string): boolean {
  return STARTS_UNSPACED.test(text);
}

/**
 * Returns the text between `previousText` and the following `word`. A language without word spaces
 * has one only where `word` is marked, and between words of a spaced script, as in "Final Cut".
 */
export function getWordSeparator(previousText: string, word: WordText, language: string): string {
  if (word.hasSpaceBefore || usesWordSpaces(language)) return ' ';
  return ENDS_UNSPACED.test(previousText) || startsWithUnspacedCharacter(word.text) ? '' : ' ';
}

export function joinWords(words: readonly WordText[], language: string): string {
  return words
    .map((word, index) =>
      index === 0 ? word.text : getWordSeparator(words[index - 1].text, word, language) + word.text,
    )
    .join('');
}
