import { findMaximumIndex } from '../vectors.ts';
import {
  getDurationSec,
  getMidpointSec,
  getOverallSpan,
  endsSentence,
  splitIntoGroups,
  splitPunctuation,
  type TimedWord,
  type TimeSpan,
} from '../words.ts';

const MIN_PAUSE_SEC = 0.5;
const MAX_PHRASE_SEC = 5;
/** A comma counts as a pause of this length when a long phrase is split. */
const PUNCTUATION_BONUS_SEC = 0.15;
/** Per second from the middle of the phrase; it favours halves of similar length. */
const OFF_CENTER_PENALTY = 0.1;

function splitLongPhrase(words: TimedWord[]): TimedWord[][] {
  const span = getOverallSpan(words);
  if (words.length === 1 || getDurationSec(span) <= MAX_PHRASE_SEC) return [words];

  const gapScores = words.slice(1).map((word, index) => {
    const previous = words[index];
    const bonusSec = splitPunctuation(previous.text).suffix ? PUNCTUATION_BONUS_SEC : 0;
    const penaltySec = OFF_CENTER_PENALTY * Math.abs(word.startSec - getMidpointSec(span));
    return word.startSec - previous.endSec + bonusSec - penaltySec;
  });
  const splitIndex = findMaximumIndex(gapScores) + 1;
  return [words.slice(0, splitIndex), words.slice(splitIndex)].flatMap(splitLongPhrase);
}

/**
 * Splits `words` wherever the speaker could change: at sentence ends, pauses and long phrases'
 * gaps.
 */
export function listPhraseSpans(words: readonly TimedWord[], language: string): TimeSpan[] {
  return splitIntoGroups(
    words,
    (word, previous, phrase) =>
      endsSentence(phrase, language) || word.startSec - previous.endSec >= MIN_PAUSE_SEC,
  )
    .flatMap(splitLongPhrase)
    .map(getOverallSpan);
}
