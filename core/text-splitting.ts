import { usesWordSpaces } from './languages.ts';
import { getWordSeparator, type WordText } from './word-joining.ts';

/** Combining marks, closing punctuation, small kana, and Thai and Lao following vowels. */
const ATTACHES_TO_PREVIOUS =
  /[\p{M}\p{Pe}\p{Pf}.,!?:;%…、。，．！？：；％・ー〜々ぁぃぅぇぉっゃゅょァィゥェォッャュョะาำๅๆฯະາຳໆ་།။၊។]/u;
/** Opening punctuation, Thai and Lao leading vowels, and Khmer and Myanmar stacking signs. */
const ATTACHES_TO_NEXT = /[\p{Ps}\p{Pi}เ-ไເ-ໄ]|\u17D2|\u1039/u;
const SURROUNDING_PUNCTUATION = /^\p{P}+|\p{P}+$/gu;

function splitUnspacedText(text: string, language: string): string[] {
  const wordTexts: string[] = [];
  let previousCharacter = '';
  for (const character of text) {
    const isBoundary =
      getWordSeparator(previousCharacter, { text: character }, language) === '' &&
      !ATTACHES_TO_PREVIOUS.test(character) &&
      !ATTACHES_TO_NEXT.test(previousCharacter);
    if (isBoundary || wordTexts.length === 0) wordTexts.push(character);
    else wordTexts[wordTexts.length - 1] += character;
    previousCharacter = character;
  }
  return wordTexts;
}

/**
 * Splits typed text into word texts. An unspaced script is split into characters with their marks
 * and punctuation, because Hermes has no word segmenter.
 */
export function splitText(text: string, language: string): string[] {
  const spacedTexts = text.match(/\S+/g) ?? [];
  if (usesWordSpaces(language)) return spacedTexts;
  return spacedTexts.flatMap((spacedText) => splitUnspacedText(spacedText, language));
}

/** The inverse of `joinWords`: like `splitText`, but it marks the spaces in an unspaced script. */
export function splitWords(text: string, language: string): WordText[] {
  const spacedTexts = text.match(/\S+/g) ?? [];
  return spacedTexts.flatMap((spacedText, index) => {
    const words = splitText(spacedText, language).map((wordText): WordText => ({ text: wordText }));
    if (index > 0 && getWordSeparator(spacedTexts[index - 1], words[0], language) === '') {
      words[0].hasSpaceBefore = true;
    }
    return words;
  });
}

/** Returns a comparison key: `text` in lowercase without leading and trailing punctuation. */
export function normalizeWord(text: string): string {
  return text.replace(SURROUNDING_PUNCTUATION, '').toLowerCase();
}
