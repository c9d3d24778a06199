/** Gives the user's spelling to words that are, or sound like, one of the user's terms. */
import {
  getDurationSec,
  getMeanConfidence,
  getOverallSpan,
  isCapitalized,
  capitalizeText,
  normalizeText,
  splitPunctuation,
  type TimedWord,
} from '../words.ts';

/** The recogniser may split a term into this many words more than it has, as in "git hub". */
const MAX_EXTRA_WORD_COUNT = 2;
/** A shorter key, such as that of "Will" or "IT", is shared by too many ordinary words. */
const MIN_DISTINCTIVE_LENGTH = 5;
const MAX_DOUBTFUL_CONFIDENCE = 0.7;
const POSSESSIVE_PATTERN = /['’]s$/;
const INNER_PUNCTUATION_PATTERN = /(?:[,.!?;:，。、]|['’]s) /;

/** Applied in order; they reduce Latin spellings that sound alike to one key. */
const SOUND_RULES: [RegExp, string][] = [
  [/[\u0300-\u036F]/g, ''],
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/(?<=[^st])h/g, ''],
  [/[eiouy]/g, 'a'],
  [/([a-z])\1+/g, '$1'],
];

interface TermIndex {
  termByLetters: Map<string, string>;
  termBySound: Map<string, string>;
  maxWordCount: number;
}

function getSoundKey(text: string): string {
  return SOUND_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalizeText(text).normalize('NFD'),
  );
}

function splitTerm(term: string): string[] {
  return term.trim().split(/\s+/);
}

function indexByKey(
  terms: readonly string[],
  getKey: (term: string) => string,
): Map<string, string> {
  const distinctiveTerms = terms.filter((term) => getKey(term).length >= MIN_DISTINCTIVE_LENGTH);
  return new Map(distinctiveTerms.map((term) => [getKey(term), term]));
}

function indexTerms(terms: readonly string[]): TermIndex {
  const bareTerms = terms.map((term) => term.replace(POSSESSIVE_PATTERN, ''));
  return {
    termByLetters: indexByKey(bareTerms, normalizeText),
    termBySound: indexByKey(bareTerms, getSoundKey),
    maxWordCount: Math.max(
      0,
      ...terms.map((term) => splitTerm(term).length + MAX_EXTRA_WORD_COUNT),
    ),
  };
}

/** Like `splitPunctuation` for several words, with a possessive ending as part of the suffix. */
function splitPhrase(words: readonly TimedWord[]): ReturnType<typeof splitPunctuation> {
  const { prefix, stem, suffix } = splitPunctuation(words.map(({ text }) => text).join(' '));
  const bareStem = stem.replace(POSSESSIVE_PATTERN, '');
  return { prefix, stem: bareStem, suffix: stem.slice(bareStem.length) + suffix };
}

function findTerm(words: readonly TimedWord[], index: TermIndex): string | undefined {
  const { stem } = splitPhrase(words);
  if (INNER_PUNCTUATION_PATTERN.test(stem)) return undefined;

  // Whisper capitalises what it takes for a name. "Andoni" must not change "and one".
  const mayBeMisspelledName =
    words.some(({ confidence }) => confidence <= MAX_DOUBTFUL_CONFIDENCE) &&
    (words.length === 1 || words.some(({ text }) => isCapitalized(text)));
  const term = index.termByLetters.get(normalizeText(stem));
  if (mayBeMisspelledName) return term ?? index.termBySound.get(getSoundKey(stem));

  // "Frank" must not change "to be frank", nor "Avery" change "a very".
  return term === capitalizeText(normalizeText(stem)) ? undefined : term;
}

/** Returns the words of `term`, with the punctuation and the time span of `words`. */
function replaceWords(words: readonly TimedWord[], term: string): TimedWord[] {
  const { prefix, stem, suffix } = splitPhrase(words);
  const spelling = isCapitalized(stem) ? capitalizeText(term) : term;
  const termParts = splitPunctuation(spelling);
  const texts = splitTerm(
    prefix.replace(termParts.prefix, '') + spelling + suffix.replace(termParts.suffix, ''),
  );
  if (texts.length === words.length) {
    return words.map((word, index) => ({ ...word, text: texts[index] }));
  }

  const span = getOverallSpan(words);
  const durationSec = getDurationSec(span) / texts.length;
  return texts.map((text, index) => ({
    text,
    hasSpaceBefore: index === 0 && words[0].hasSpaceBefore,
    confidence: getMeanConfidence(words),
    startSec: span.startSec + index * durationSec,
    endSec: span.startSec + (index + 1) * durationSec,
  }));
}

/** Returns the longest term that `words` start with, and the number of words that it replaces. */
function matchLeadingTerm(
  words: readonly TimedWord[],
  index: TermIndex,
): { term: string; wordCount: number } | null {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const term = findTerm(words.slice(0, wordCount), index);
    if (term === undefined) continue;
    // A sound key can absorb an adjacent vowel, but "Cuefinch a" must keep its second word.
    const isMinimal = [words.slice(0, wordCount - 1), words.slice(1, wordCount)].every(
      (part) => findTerm(part, index) !== term,
    );
    if (isMinimal) return { term, wordCount };
  }
  return null;
}

export function respellTerms(words: readonly TimedWord[], terms: readonly string[]): TimedWord[] {
  const index = indexTerms(terms);
  const respelledWords: TimedWord[] = [];
  for (let wordIndex = 0; wordIndex < words.length;) {
    const nextWords = words.slice(wordIndex, wordIndex + index.maxWordCount);
    const match = matchLeadingTerm(nextWords, index);
    if (match) {
      respelledWords.push(...replaceWords(nextWords.slice(0, match.wordCount), match.term));
    } else {
      respelledWords.push(words[wordIndex]);
    }
    wordIndex += match?.wordCount ?? 1;
  }
  return respelledWords;
}
