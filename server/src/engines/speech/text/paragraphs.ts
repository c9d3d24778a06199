import { isSentenceBoundary } from '../../../../../core/sentences.ts';
import type { AttributedWord } from '../speakers/assignment.ts';
import { findMaximumIndex } from '../vectors.ts';
import { capitalizeFirstWord, splitIntoGroups, splitPunctuation } from '../words.ts';

const MIN_PARAGRAPH_WORD_COUNT = 20;
const MAX_PARAGRAPH_WORD_COUNT = 80;
const PARAGRAPH_PAUSE_SEC = 3;
/** When a long turn is divided, punctuation counts as a pause of this length. */
const SENTENCE_END_BONUS_SEC = PARAGRAPH_PAUSE_SEC;
const CLAUSE_END_BONUS_SEC = 0.5;

function scoreBreak(previous: AttributedWord, next: AttributedWord, language: string): number {
  const pauseSec = next.startSec - previous.endSec;
  if (isSentenceBoundary(previous.text, next.text, language))
    return pauseSec + SENTENCE_END_BONUS_SEC;
  return splitPunctuation(previous.text).suffix ? pauseSec + CLAUSE_END_BONUS_SEC : pauseSec;
}

function divideTurn(words: readonly AttributedWord[], language: string): AttributedWord[][] {
  const paragraphs: AttributedWord[][] = [];
  let startIndex = 0;
  while (words.length - startIndex > MAX_PARAGRAPH_WORD_COUNT) {
    const minEndIndex = startIndex + MIN_PARAGRAPH_WORD_COUNT;
    const maxEndIndex = Math.min(
      startIndex + MAX_PARAGRAPH_WORD_COUNT,
      words.length - MIN_PARAGRAPH_WORD_COUNT,
    );
    const scores = words
      .slice(minEndIndex, maxEndIndex + 1)
      .map((word, offset) => scoreBreak(words[minEndIndex + offset - 1], word, language));
    const endIndex = minEndIndex + findMaximumIndex(scores);
    paragraphs.push(words.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return [...paragraphs, words.slice(startIndex)];
}

/**
 * Starts a paragraph at each change of speaker and long pause, and between sentences of a long
 * turn.
 */
export function splitIntoParagraphs(
  words: readonly AttributedWord[],
  language: string,
): AttributedWord[][] {
  const turns = splitIntoGroups(
    words,
    (word, previous) =>
      word.speakerIndex !== previous.speakerIndex ||
      word.startSec - previous.endSec >= PARAGRAPH_PAUSE_SEC,
  );
  return turns.flatMap((turn) => divideTurn(capitalizeFirstWord(turn), language));
}
