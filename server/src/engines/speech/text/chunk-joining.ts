import type { ChunkResult } from '../chunk-result.ts';
import {
  capitalizeFirstWord,
  getMidpointSec,
  isCapitalized,
  endsSentence,
  normalizeText,
  splitPunctuation,
  type TimedWord,
} from '../words.ts';

/** Two chunks' copies of one word start within this time of each other. */
const MAX_START_DIFFERENCE_SEC = 0.2;

type ChunkWords = Pick<ChunkResult, 'words' | 'startSec' | 'overlapSec'>;

/** Returns the indexes of the last word that both chunks recognised, or null. */
function findSharedWord(
  earlierWords: readonly TimedWord[],
  laterWords: readonly TimedWord[],
): [number, number] | null {
  for (let earlierIndex = earlierWords.length - 1; earlierIndex >= 0; earlierIndex--) {
    const { text, startSec } = earlierWords[earlierIndex];
    const laterIndex = laterWords.findIndex(
      (word) =>
        Math.abs(word.startSec - startSec) < MAX_START_DIFFERENCE_SEC &&
        normalizeText(word.text) === normalizeText(text),
    );
    if (laterIndex !== -1) return [earlierIndex, laterIndex];
  }
  return null;
}

/**
 * Returns both chunks' words without the duplicates. The shared word keeps its capital from the
 * chunk that heard what precedes it, and takes its punctuation from the one that heard what
 * follows.
 */
function removeOverlap(
  earlierWords: TimedWord[],
  laterWords: TimedWord[],
  overlapEndSec: number,
): [TimedWord[], TimedWord[]] {
  const sharedIndexes = findSharedWord(earlierWords, laterWords);
  if (!sharedIndexes) {
    return [earlierWords, laterWords.filter((word) => getMidpointSec(word) >= overlapEndSec)];
  }
  const [earlierIndex, laterIndex] = sharedIndexes;
  const { prefix, stem } = splitPunctuation(earlierWords[earlierIndex].text);
  const { suffix } = splitPunctuation(laterWords[laterIndex].text);
  const sharedWord = { ...earlierWords[earlierIndex], text: prefix + stem + suffix };
  return [earlierWords.slice(0, earlierIndex), [sharedWord, ...laterWords.slice(laterIndex + 1)]];
}

/**
 * Adds the full stop that Whisper can omit at the end of a chunk, in scripts that have capitals.
 */
function closeSentence(words: TimedWord[]): TimedWord[] {
  const lastWord = words.at(-1);
  if (!lastWord || !/\p{Cased}$/u.test(lastWord.text)) return words;
  return words.with(-1, { ...lastWord, text: `${lastWord.text}.` });
}

function resolveBoundary(
  earlierWords: TimedWord[],
  { words, startSec, overlapSec }: ChunkWords,
): [TimedWord[], TimedWord[]] {
  if (overlapSec > 0) return removeOverlap(earlierWords, words, startSec + overlapSec);
  return [isCapitalized(words[0].text) ? closeSentence(earlierWords) : earlierWords, words];
}

export function joinChunks(chunks: readonly ChunkWords[], language: string): TimedWord[] {
  const joinedWords: TimedWord[] = [];
  let pendingWords: TimedWord[] = [];
  for (const chunk of chunks.filter(({ words }) => words.length > 0)) {
    const [earlierWords, laterWords] = resolveBoundary(pendingWords, chunk);
    joinedWords.push(...earlierWords);
    const startsSentence = endsSentence(joinedWords, language);
    pendingWords = startsSentence ? capitalizeFirstWord(laterWords) : laterWords;
  }
  return [...joinedWords, ...closeSentence(pendingWords)];
}
