/** Gives the Conformer's bare words the capitals and punctuation of Whisper's text. */
import {
  capitalizeFirstWord,
  endsSentence,
  isCapitalized,
  joinLetters,
  splitPunctuation,
  type RecognizedWord,
} from '../words.ts';

/** This many words between two of Whisper's sentences are a sentence that it skipped. */
const MIN_SENTENCE_WORD_COUNT = 5;
const PRONOUN_I_PATTERN = /^\P{L}*I\b/u;
/** Parenthetical phrases that Whisper tends to omit, as `joinLetters` returns them. */
const DISCOURSE_MARKERS = new Set(['youknow', 'imean', 'yeah', 'okay']);

interface MergeDecision {
  whisperWords: RecognizedWord[];
  /** Replace `whisperWords`, or are inserted if there are none. Empty if Whisper's words stand. */
  replacementWords: RecognizedWord[];
}

function addPunctuation(
  words: readonly RecognizedWord[],
  prefix: string,
  suffix: string,
): RecognizedWord[] {
  return words.map(({ text, confidence }, index) => ({
    text: (index === 0 ? prefix : '') + text + (index === words.length - 1 ? suffix : ''),
    confidence,
  }));
}

/** Keeps a capital only on a word that may be a name. */
function formatReplacement(
  originalWords: RecognizedWord[],
  newWords: RecognizedWord[],
  isCommonWord: (text: string) => boolean,
): RecognizedWord[] {
  if (newWords.length > 1 && newWords.length === originalWords.length) {
    return newWords.flatMap((word, index) =>
      formatReplacement([originalWords[index]], [word], isCommonWord),
    );
  }
  const { prefix } = splitPunctuation(originalWords[0].text);
  const { suffix } = splitPunctuation(originalWords[originalWords.length - 1].text);
  const words = addPunctuation(newWords, prefix, suffix);
  const isName = isCapitalized(originalWords[0].text) && !isCommonWord(newWords[0].text);
  return isName ? capitalizeFirstWord(words) : words;
}

/** Removes the capital of a word that no longer starts its sentence, unless it may be a name. */
function removeSentenceCapital(
  words: RecognizedWord[],
  isCommonWord: (text: string) => boolean,
): RecognizedWord[] {
  const { text } = words[0];
  const lowercaseText = text.replace(/\p{Lu}/u, (letter) => letter.toLowerCase());
  const keepsCapital =
    PRONOUN_I_PATTERN.test(text) || !isCommonWord(splitPunctuation(lowercaseText).stem);
  return keepsCapital ? words : words.with(0, { ...words[0], text: lowercaseText });
}

function appendComma(words: RecognizedWord[]): RecognizedWord[] {
  const hasPunctuation = splitPunctuation(words.at(-1)?.text ?? '').suffix !== '';
  return hasPunctuation ? words : addPunctuation(words, '', ',');
}

/** Returns all three lists as one, with commas around a parenthesis and between repetitions. */
function insertWords(
  wordsBefore: RecognizedWord[],
  newWords: RecognizedWord[],
  wordsAfter: RecognizedWord[],
  isCommonWord: (text: string) => boolean,
): RecognizedWord[] {
  const letters = joinLetters(newWords);
  const needsComma = (adjacentWords: RecognizedWord[]): boolean =>
    DISCOURSE_MARKERS.has(letters) || joinLetters(adjacentWords) === letters;
  const leadingWords = needsComma(wordsBefore.slice(-newWords.length))
    ? appendComma(wordsBefore)
    : wordsBefore;
  const words = addPunctuation(
    newWords,
    '',
    wordsAfter.length > 0 && needsComma(wordsAfter.slice(0, newWords.length)) ? ',' : '',
  );

  if (!endsSentence(wordsBefore, 'en')) return [...leadingWords, ...words, ...wordsAfter];
  if (newWords.length >= MIN_SENTENCE_WORD_COUNT || wordsAfter.length === 0) {
    return [
      ...wordsBefore,
      ...capitalizeFirstWord(addPunctuation(newWords, '', '.')),
      ...wordsAfter,
    ];
  }
  return [
    ...wordsBefore,
    ...capitalizeFirstWord(words),
    ...removeSentenceCapital(wordsAfter, isCommonWord),
  ];
}

export function applyMergeDecisions(
  decisions: readonly MergeDecision[],
  isCommonWord: (text: string) => boolean,
): RecognizedWord[] {
  let mergedWords: RecognizedWord[] = [];
  let pendingInsertion: RecognizedWord[] = [];
  const appendWords = (words: RecognizedWord[]): RecognizedWord[] =>
    pendingInsertion.length > 0
      ? insertWords(mergedWords, pendingInsertion, words, isCommonWord)
      : [...mergedWords, ...words];

  for (const { whisperWords, replacementWords } of decisions) {
    if (whisperWords.length === 0) {
      pendingInsertion = replacementWords;
      continue;
    }
    const words =
      replacementWords.length > 0
        ? formatReplacement(whisperWords, replacementWords, isCommonWord)
        : whisperWords;
    const startsSentence = endsSentence(mergedWords, 'en') && isCapitalized(whisperWords[0].text);
    mergedWords = appendWords(startsSentence ? capitalizeFirstWord(words) : words);
    pendingInsertion = [];
  }
  return appendWords([]);
}
