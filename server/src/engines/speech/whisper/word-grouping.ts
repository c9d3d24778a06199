import { usesWordSpaces } from '../../../../../core/languages.ts';
import { getWordSeparator } from '../../../../../core/word-joining.ts';
import { normalizeText, type RecognizedWord } from '../words.ts';

const OPENING_PUNCTUATION_PATTERN = /^[\p{Ps}\p{Pi}¿¡]+$/u;
/** Control characters, and the replacement character that an incomplete UTF-8 sequence leaves. */
const UNPRINTABLE_PATTERN = /(?!\s)[\p{Cc}\uFFFD]/gu;
/** Symbols that are spoken, as in "5 €" and "Marks & Spencer". */
const SPOKEN_SYMBOL_PATTERN = /[\p{Sc}&]/u;
const NARROW_PUNCTUATION_PATTERN = /(?<=[\p{sc=Han}\p{scx=Hira}\p{scx=Kana}])[,?!:;]/gu;
const FULL_WIDTH_OFFSET = 0xfee0;

interface DecodedToken {
  bytes: Uint8Array;
  probability: number;
}

/** Returns the text, and for each of its UTF-16 code units the probability of its token. */
function decodeTokens(tokens: readonly DecodedToken[]): { text: string; probabilities: number[] } {
  const decoder = new TextDecoder();
  const parts = tokens.map(({ bytes }) =>
    decoder.decode(bytes, { stream: true }).replace(UNPRINTABLE_PATTERN, ''),
  );
  return {
    text: parts.join(''),
    probabilities: parts.flatMap((part, index) =>
      Array<number>(part.length).fill(tokens[index].probability),
    ),
  };
}

/** Gives the punctuation after Chinese and Japanese characters its full-width form. */
function widenPunctuation(text: string): string {
  return text.replace(NARROW_PUNCTUATION_PATTERN, (mark) =>
    String.fromCharCode(mark.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}

function segmentText(text: string, language: string): { segment: string; index: number }[] {
  if (usesWordSpaces(language)) {
    return [...text.matchAll(/\S+/g)].map((match) => ({ segment: match[0], index: match.index }));
  }
  const segmenter = new Intl.Segmenter(language, { granularity: 'word' });
  return [...segmenter.segment(text)].filter(({ segment }) => segment.trim());
}

/**
 * Joins tokens into words with their punctuation. A word's confidence is its lowest probability.
 */
export function groupTokensIntoWords(
  tokens: readonly DecodedToken[],
  language: string,
): RecognizedWord[] {
  const { text, probabilities } = decodeTokens(tokens);
  const words: RecognizedWord[] = [];
  let prefix = '';
  for (const { segment, index } of segmentText(widenPunctuation(text), language)) {
    if (normalizeText(segment) || SPOKEN_SYMBOL_PATTERN.test(segment)) {
      // Doubt about the punctuation that follows a word is not doubt about the word.
      const spokenLength = Math.max(1, segment.replace(/\p{P}+$/u, '').length);
      const confidence = Math.min(...probabilities.slice(index, index + spokenLength));
      const word = { text: prefix + segment, confidence };
      const hasSpaceBefore =
        words.length > 0 &&
        text[index - prefix.length - 1] === ' ' &&
        getWordSeparator(words[words.length - 1].text, word, language) === '';
      words.push(hasSpaceBefore ? { ...word, hasSpaceBefore } : word);
      prefix = '';
    } else if (OPENING_PUNCTUATION_PATTERN.test(segment)) {
      prefix += segment;
    } else if (words.length > 0) {
      words[words.length - 1].text += segment;
    }
  }
  return words;
}
