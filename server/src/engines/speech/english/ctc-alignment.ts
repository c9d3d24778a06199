import type { SoundLevels } from '../audio/levels.ts';
import type { AnchoredWord } from '../audio/word-edges.ts';
import { splitIntoGroups, type RecognizedWord } from '../words.ts';
import {
  refineStartAfterPause,
  refineWordBoundary,
  startsWithVowel,
} from './boundary-refinement.ts';
import { CTC_STEP_SEC, type CtcHypothesis } from './conformer.ts';
import { spellText, WILDCARD } from './ctc-vocabulary.ts';
import type { AlignedPiece } from './spelling-lattice.ts';

/** In continuous speech, the Conformer emits a token at least this often. */
const MAX_TOKEN_INTERVAL_STEPS = 9;

/** The Conformer emits a token this long after its sound starts, and a long token later still. */
const VOWEL_DELAY_SEC = 0.02;
const BRIEF_CONSONANT_DELAY_SEC = 0.03;
const CONSONANT_DELAY_SEC = 0.04;
/** Voiced stops, voiced fricatives and glides. */
const BRIEF_CONSONANT_PATTERN = /^(?:[bdgvwyr]|th)/;
const SHORT_TOKEN_LENGTH = 4;
const DELAY_PER_EXTRA_LETTER_SEC = 0.01;
/** The delay also grows in slow speech, which the interval to the next token measures. */
const DELAY_PER_INTERVAL_STEP_SEC = 0.0025;
/** The difference in log-probability at which a peak lies almost half a step off centre. */
const PEAK_SKEW_SCALE = 6;

function getEmissionDelaySec(letters: string): number {
  if (startsWithVowel(letters)) return VOWEL_DELAY_SEC;
  return BRIEF_CONSONANT_PATTERN.test(letters) ? BRIEF_CONSONANT_DELAY_SEC : CONSONANT_DELAY_SEC;
}

/** Estimates when the sound of `piece`, which the Conformer emitted at `step`, starts. */
function estimateOnsetSec(
  { emissions, vocabulary }: CtcHypothesis,
  { piece, step }: AlignedPiece,
): number {
  const token = vocabulary.findToken(piece);
  if (token === undefined) return step * CTC_STEP_SEC - CONSONANT_DELAY_SEC;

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
  const spellings = words.map(({ text }) => spellText(text) || WILDCARD);
  const pieces = ctc.lattice.alignPieces(spellings.join(''));
  if (!pieces) return null;

  const wordIndexes = spellings.flatMap((spelling, index) => Array.from(spelling, () => index));
  const piecesByWord = splitIntoGroups(
    pieces,
    (piece, previous) => wordIndexes[piece.lastIndex] !== wordIndexes[previous.lastIndex],
  );
  const lastSteps = piecesByWord.map((wordPieces) => wordPieces[wordPieces.length - 1].step);
  return words.map((word, index) => {
    const [firstPiece] = piecesByWord[index];
    const followsPause =
      index === 0 || firstPiece.step - lastSteps[index - 1] > MAX_TOKEN_INTERVAL_STEPS;
    const nextStep = pieces.find(({ step }) => step > firstPiece.step)?.step ?? Infinity;
    const intervalSteps = Math.min(MAX_TOKEN_INTERVAL_STEPS, nextStep - firstPiece.step);
    const onsetSec =
      estimateOnsetSec(ctc, firstPiece) - intervalSteps * DELAY_PER_INTERVAL_STEP_SEC;
    const startSec = followsPause
      ? refineStartAfterPause(onsetSec, levels)
      : refineWordBoundary(onsetSec, words[index - 1].text, word.text, levels);
    return { ...word, startSec, lastSoundSec: lastSteps[index] * CTC_STEP_SEC };
  });
}
