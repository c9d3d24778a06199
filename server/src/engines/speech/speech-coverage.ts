/** Checks the recognised words against voice activity, for speech without words and the reverse. */
import {
  ACTIVITY_STEP_SEC,
  countActivitySteps,
  findQuietestStep,
  isSpeech,
} from './audio/chunk-bounds.ts';
import { sliceAudio, type AnalyzedAudio } from './audio/chunking.ts';
import { calculateSum } from './vectors.ts';
import { getDurationSec, getMeanConfidence, shiftSpan, type TimedWord } from './words.ts';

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

type AudioRecognizer = (audio: AnalyzedAudio) => Promise<TimedWord[]>;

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

function hasSkippedSpeech(words: readonly TimedWord[], probabilities: Float32Array): boolean {
  const gapStartsSec = [
    0,
    ...words.map((word) => (getDurationSec(word) > MAX_WORD_SEC ? word.startSec : word.endSec)),
  ];
  const skippedStepCounts = gapStartsSec.map((startSec, index) => {
    const endStep = index < words.length ? countActivitySteps(words[index].startSec) : undefined;
    return probabilities.subarray(countActivitySteps(startSec), endStep).filter(isSpeech).length;
  });
  const toleratedStepCount = MAX_SKIPPED_FRACTION * probabilities.filter(isSpeech).length;
  return (
    Math.max(...skippedStepCounts) >= MIN_SKIPPED_STEPS ||
    calculateSum(skippedStepCounts) >= Math.max(MIN_SKIPPED_STEPS, toleratedStepCount)
  );
}

function estimateCorrectWordCount(words: readonly TimedWord[]): number {
  return calculateSum(words.map(({ confidence }) => confidence));
}

/**
 * Whisper can skip a sentence, merge repeated takes of a line, or loop. Each leaves speech without
 * words. The audio is then divided at a pause near its middle and decoded again, for as long as
 * that recovers words.
 */
async function recoverSkippedSpeech(
  audio: AnalyzedAudio,
  words: TimedWord[],
  recognizeAudio: AudioRecognizer,
): Promise<TimedWord[]> {
  const { speechProbabilities } = audio;
  const stepCount = speechProbabilities.length;
  if (isNoise(words, speechProbabilities)) return [];
  if (stepCount < MIN_DIVISIBLE_STEPS || !hasSkippedSpeech(words, speechProbabilities)) {
    return words;
  }

  const marginSteps = Math.floor(stepCount / 4);
  const splitStep = findQuietestStep(speechProbabilities, marginSteps, stepCount - marginSteps);
  const joinHalves = (first: TimedWord[], second: TimedWord[]): TimedWord[] => [
    ...first,
    ...second.map((word) => shiftSpan(word, splitStep * ACTIVITY_STEP_SEC)),
  ];

  const firstHalf = sliceAudio(audio, 0, splitStep);
  const secondHalf = sliceAudio(audio, splitStep, stepCount);
  const firstWords = await recognizeAudio(firstHalf);
  const secondWords = await recognizeAudio(secondHalf);
  const recoveredCount =
    estimateCorrectWordCount([...firstWords, ...secondWords]) - estimateCorrectWordCount(words);
  if (recoveredCount < MIN_RECOVERED_WORD_COUNT) return words;

  return joinHalves(
    await recoverSkippedSpeech(firstHalf, firstWords, recognizeAudio),
    await recoverSkippedSpeech(secondHalf, secondWords, recognizeAudio),
  );
}

export async function recognizeAllSpeech(
  audio: AnalyzedAudio,
  recognizeAudio: AudioRecognizer,
): Promise<TimedWord[]> {
  return recoverSkippedSpeech(audio, await recognizeAudio(audio), recognizeAudio);
}
