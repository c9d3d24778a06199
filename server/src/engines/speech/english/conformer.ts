import { ACTIVITY_STEP_SEC, countActivitySteps, findQuietestStep } from '../audio/chunk-bounds.ts';
import { computeConformerFeatures } from '../audio/features.ts';
import type { ConformerModel } from '../model-loading.ts';
import { findMaximumIndex, splitRows } from '../vectors.ts';
import { splitIntoGroups, type RecognizedWord } from '../words.ts';
import type { CtcVocabulary } from './ctc-vocabulary.ts';
import { SpellingLattice, type StepRange } from './spelling-lattice.ts';

export const CTC_STEP_SEC = 0.04;
const SPECTROGRAM_COLUMNS_PER_STEP = 4;
const MAX_UNDIVIDED_STEPS = countActivitySteps(15);

const WORD_PATTERN = /^[a-z]+(?:'[a-z]+)*$/i;
/** Other strings of one or two letters are fragments of a word that was cut off or misheard. */
const SHORT_WORDS = new Set(
  'a I am an as at be by do go he hi if in is it me my no of oh on or so to up us we'.split(' '),
);
const FILLER_PATTERN = /^(?:u[hm]+|[ae]h|erm?|h?m+|huh)$/;

interface CtcWord extends RecognizedWord, StepRange {}

export interface CtcHypothesis {
  /** Without fillers. */
  words: CtcWord[];
  /** The log-probability of each token, in one row per `CTC_STEP_SEC`. */
  emissions: Float32Array[];
  vocabulary: CtcVocabulary;
  lattice: SpellingLattice;
}

function isWord(text: string): boolean {
  const isFragment = text.length <= 2 && !SHORT_WORDS.has(text);
  return WORD_PATTERN.test(text) && !FILLER_PATTERN.test(text) && !isFragment;
}

/** Greedy CTC decoding. There is no punctuation, and no capital except in "I". */
function decodeEmissions(emissions: readonly Float32Array[], vocabulary: CtcVocabulary): CtcWord[] {
  const steps = emissions.map((row, step) => {
    const token = findMaximumIndex(row);
    return { step, token, probability: Math.exp(row[token]) };
  });
  const tokenRuns = splitIntoGroups(
    steps,
    (step, previous) => step.token !== previous.token,
  ).filter(([{ token }]) => token !== vocabulary.blankToken);
  return splitIntoGroups(tokenRuns, ([{ token }]) => vocabulary.startsWord(token)).map((runs) => {
    const wordSteps = runs.flat();
    const runProbabilities = runs.map((run) => Math.max(...run.map((step) => step.probability)));
    return {
      text: vocabulary.decodeTokens(runs.map(([{ token }]) => token)).replace(/^i\b/, 'I'),
      confidence: Math.min(...runProbabilities),
      firstStep: wordSteps[0].step,
      lastStep: wordSteps[wordSteps.length - 1].step,
    };
  });
}

export function createCtcHypothesis(
  emissions: Float32Array[],
  vocabulary: CtcVocabulary,
): CtcHypothesis {
  const words = decodeEmissions(emissions, vocabulary);
  const fillers = words.filter(({ text }) => !isWord(text));
  return {
    words: words.filter(({ text }) => isWord(text)),
    emissions,
    vocabulary,
    lattice: new SpellingLattice(emissions, vocabulary, fillers),
  };
}

/** Attention's cost is quadratic, so long audio is divided at a pause in its middle third. */
function divideSpectrogram(
  rows: Float32Array[],
  speechProbabilities: Float32Array,
): Float32Array[][] {
  if (speechProbabilities.length <= MAX_UNDIVIDED_STEPS) return [rows];

  const thirdStepCount = Math.floor(speechProbabilities.length / 3);
  const pauseStep = findQuietestStep(speechProbabilities, thirdStepCount, 2 * thirdStepCount);
  const ctcStep = Math.round((pauseStep * ACTIVITY_STEP_SEC) / CTC_STEP_SEC);
  const column = ctcStep * SPECTROGRAM_COLUMNS_PER_STEP;
  return [rows.map((row) => row.subarray(0, column)), rows.map((row) => row.subarray(column))];
}

export async function runConformer(
  { session, vocabulary }: ConformerModel,
  spectrogram: Float32Array[],
  speechProbabilities: Float32Array,
): Promise<CtcHypothesis> {
  const emissions: Float32Array[] = [];
  for (const rows of divideSpectrogram(spectrogram, speechProbabilities)) {
    const { logProbabilities } = await session.run({ features: computeConformerFeatures(rows) });
    emissions.push(...splitRows(logProbabilities.data as Float32Array, vocabulary.blankToken + 1));
  }
  return createCtcHypothesis(emissions, vocabulary);
}
