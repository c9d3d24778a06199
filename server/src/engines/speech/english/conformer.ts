import type { Tensor } from 'onnxruntime-node';
import type { ConformerModel } from '../model-loading.ts';
import { findMaximumIndex, splitRows } from '../vectors.ts';
import { splitIntoGroups, type RecognizedWord } from '../words.ts';
import type { CtcVocabulary } from './ctc-vocabulary.ts';
import { SpellingLattice, type StepRange } from './spelling-lattice.ts';

export const CTC_STEP_SEC = 0.04;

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

export async function runConformer(
  { session, vocabulary }: ConformerModel,
  features: Tensor,
): Promise<CtcHypothesis> {
  const { logProbabilities } = await session.run({ features });
  const emissions = splitRows(logProbabilities.data as Float32Array, vocabulary.blankToken + 1);
  return createCtcHypothesis(emissions, vocabulary);
}
