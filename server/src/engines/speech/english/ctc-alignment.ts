import type { SoundLevels } from '../audio/levels.ts';
import type { AnchoredWord } from '../audio/word-edges.ts';
import type { RecognizedWord } from '../words.ts';
import {
  refineStartAfterPause,
  refineWordBoundary,
  startsWithVowel,
} from './boundary-refinement.ts';
import type { CtcHypothesis } from './conformer.ts';
import { WILDCARD_TOKEN } from './ctc-vocabulary.ts';
import { alignTokens } from './viterbi.ts';

const CTC_STEP_SEC = 0.04;
/** In continuous speech, the Conformer emits a token at least this often. */
const MAX_TOKEN_INTERVAL_STEPS = 9;

/** The Conformer emits a token this long after its sound starts, and a long token later still. */
const VOWEL_DELAY_SEC = 0.03;
const BRIEF_CONSONANT_DELAY_SEC = 0.04;
const CONSONANT_DELAY_SEC = 0.05;
/** Voiced stops, voiced fricatives and glides. */
const BRIEF_CONSONANT_PATTERN = /^(?:[bdgvwyr]|th)/;
const SHORT_TOKEN_LENGTH = 4;
const DELAY_PER_EXTRA_LETTER_SEC = 0.01;
/** The difference in log-probability at which a peak lies almost half a step off centre. */
const PEAK_SKEW_SCALE = 6;

function getEmissionDelaySec(letters: string): number {
  if (startsWithVowel(letters)) return VOWEL_DELAY_SEC;
  return BRIEF_CONSONANT_PATTERN.test(letters) ? BRIEF_CONSONANT_DELAY_SEC : CONSONANT_DELAY_SEC;
}

/** Estimates when the sound of `token`, which the Conformer emitted at `step`, starts. */
function estimateOnsetSec(
  { emissions, vocabulary }: CtcHypothesis,
  token: number,
  step: number,
): number {
  if (token === WILDCARD_TOKEN) return step * CTC_STEP_SEC - CONSONANT_DELAY_SEC;

  const hasBothNeighbors = step > 0 && step < emissions.length - 1;
  const skew = hasBothNeighbors ? emissions[step + 1][token] - emissions[step - 1][token] : 0;
  const peakSec = (step + Math.tanh(skew / PEAK_SKEW_SCALE) / 2) * CTC_STEP_SEC;

  const letters = vocabulary.decodeTokens([token]);
  const extraLetterCount = Math.max(0, letters.length - SHORT_TOKEN_LENGTH);
  return peakSec - getEmissionDelaySec(letters) - extraLetterCount * DELAY_PER_EXTRA_LETTER_SEC;
}

/** Times English words by forced alignment. Returns null if the audio is too short for them. */
export function alignWordsByCtc(
  words: readonly RecognizedWord[],
  ctc: CtcHypothesis,
  levels: SoundLevels,
): AnchoredWord[] | null {
  const wordTokens = words.map(({ text }) => ctc.vocabulary.encodeWord(text));
  const alignment = alignTokens(ctc.emissions, wordTokens.flat(), ctc.vocabulary.blankToken);
  if (!alignment) return null;

  const { tokenRanges } = alignment;
  let tokenIndex = 0;
  return words.map((word, index) => {
    const { firstStep } = tokenRanges[tokenIndex];
    const followsPause =
      index === 0 || firstStep - tokenRanges[tokenIndex - 1].lastStep > MAX_TOKEN_INTERVAL_STEPS;
    const onsetSec = estimateOnsetSec(ctc, wordTokens[index][0], firstStep);
    const startSec = followsPause
      ? refineStartAfterPause(onsetSec, levels)
      : refineWordBoundary(onsetSec, words[index - 1].text, word.text, levels);

    tokenIndex += wordTokens[index].length;
    return { ...word, startSec, lastSoundSec: tokenRanges[tokenIndex - 1].lastStep * CTC_STEP_SEC };
  });
}
