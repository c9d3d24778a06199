/** Checks the recognised words against voice activity, for speech without words and the reverse. */
import {
  ACTIVITY_STEP_SEC,
  countActivitySteps,
  findQuietestStep,
  isSpeech,
} from './audio/chunk-bounds.ts';
import { sliceAudio, type AnalyzedAudio } from './audio/chunking.ts';
import { calculateSum } from './vectors.ts';
import {
  getDurationSec,
  getMeanConfidence,
  shiftSpan,
  type TimedWord,
  type TimeSpan,
} from './words.ts';

/** Longer than a filler or a stutter, which Whisper omits on purpose. */
const MIN_SKIPPED_STEPS = countActivitySteps(1.5);
/** Too few words can also be spread over the audio, and leave many short gaps. */
const MAX_SKIPPED_FRACTION = 0.3;
/** A longer word has been stretched over speech that is missing from the text. */
const MAX_WORD_SEC = 2;
const MIN_DIVISIBLE_STEPS = countActivitySteps(4);
/** Halves lose context, so they must hold this many more correct words than the whole. */
const MIN_RECOVERED_WORD_COUNT = 2;

const CLEAR_SPEECH_PROBABILITY = 0.8;
const MIN_CLEAR_SPEECH_STEPS = countActivitySteps(0.25);
const MIN_UNSUPPORTED_CONFIDENCE = 0.5;

export interface Recognition {
  words: TimedWord[];
  /** The words of a second model that cannot skip speech, if the language has one. */
  referenceWords?: TimedWord[];
}

type AudioRecognizer = (audio: AnalyzedAudio) => Promise<Recognition>;

/**
 * Whisper writes something for any sound, so one of the two models must be sure that it is speech.
 */
function isNoise(words: readonly TimedWord[], probabilities: Float32Array): boolean {
  const clearSteps = probabilities.filter((probability) => probability >= CLEAR_SPEECH_PROBABILITY);
  return (
    clearSteps.length < MIN_CLEAR_SPEECH_STEPS &&
    getMeanConfidence(words) < MIN_UNSUPPORTED_CONFIDENCE
  );
}

function estimateCorrectWordCount(words: readonly TimedWord[]): number {
  return calculateSum(words.map(({ confidence }) => confidence));
}

/** Returns the gaps between `words`, except those in which the reference has too few to recover. */
function listGaps({ words, referenceWords }: Recognition): TimeSpan[] {
  const gapStartsSec = [
    0,
    ...words.map((word) => (getDurationSec(word) > MAX_WORD_SEC ? word.startSec : word.endSec)),
  ];
  const gaps = gapStartsSec.map((startSec, index) => ({
    startSec,
    endSec: words.at(index)?.startSec ?? Infinity,
  }));
  if (!referenceWords) return gaps;
  return gaps.filter(({ startSec, endSec }) => {
    const gapWords = referenceWords.filter(
      (word) => startSec <= word.startSec && word.endSec <= endSec,
    );
    return estimateCorrectWordCount(gapWords) >= MIN_RECOVERED_WORD_COUNT;
  });
}

function hasSkippedSpeech(recognition: Recognition, probabilities: Float32Array): boolean {
  const skippedStepCounts = listGaps(recognition).map(
    ({ startSec, endSec }) =>
      probabilities
        .subarray(countActivitySteps(startSec), countActivitySteps(endSec))
        .filter(isSpeech).length,
  );
  const toleratedStepCount = MAX_SKIPPED_FRACTION * probabilities.filter(isSpeech).length;
  return (
    Math.max(...skippedStepCounts) >= MIN_SKIPPED_STEPS ||
    calculateSum(skippedStepCounts) >= Math.max(MIN_SKIPPED_STEPS, toleratedStepCount)
  );
}

/**
 * Whisper can skip a sentence, merge repeated takes of a line, or loop. Each leaves speech without
 * words. The audio is then divided at a pause near its middle and decoded again, for as long as
 * that recovers words.
 */
async function recoverSkippedSpeech(
  audio: AnalyzedAudio,
  recognition: Recognition,
  recognizeAudio: AudioRecognizer,
): Promise<TimedWord[]> {
  const { words } = recognition;
  const { speechProbabilities } = audio;
  const stepCount = speechProbabilities.length;
  if (isNoise(words, speechProbabilities)) return [];
  if (stepCount < MIN_DIVISIBLE_STEPS || !hasSkippedSpeech(recognition, speechProbabilities)) {
    return words;
  }

  const marginSteps = Math.floor(stepCount / 4);
  const splitStep = findQuietestStep(speechProbabilities, marginSteps, stepCount - marginSteps);
  const firstHalf = sliceAudio(audio, 0, splitStep);
  const secondHalf = sliceAudio(audio, splitStep, stepCount);
  const first = await recognizeAudio(firstHalf);
  const second = await recognizeAudio(secondHalf);
  const recoveredCount =
    estimateCorrectWordCount([...first.words, ...second.words]) - estimateCorrectWordCount(words);
  if (recoveredCount < MIN_RECOVERED_WORD_COUNT) return words;

  const firstWords = await recoverSkippedSpeech(firstHalf, first, recognizeAudio);
  const secondWords = await recoverSkippedSpeech(secondHalf, second, recognizeAudio);
  return [
    ...firstWords,
    ...secondWords.map((word) => shiftSpan(word, splitStep * ACTIVITY_STEP_SEC)),
  ];
}

export async function recognizeAllSpeech(
  audio: AnalyzedAudio,
  recognizeAudio: AudioRecognizer,
): Promise<TimedWord[]> {
  return recoverSkippedSpeech(audio, await recognizeAudio(audio), recognizeAudio);
}
