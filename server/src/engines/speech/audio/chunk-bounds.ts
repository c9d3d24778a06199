/** Chooses where to cut the audio, from one probability of speech per step. */
import { SAMPLE_RATE } from '../../../ffmpeg/sample-rate.ts';
import { calculateMean, findMaximumIndex } from '../vectors.ts';

export const ACTIVITY_STEP_SIZE = 512;
export const ACTIVITY_STEP_SEC = ACTIVITY_STEP_SIZE / SAMPLE_RATE;

export function countActivitySteps(durationSec: number): number {
  return Math.round(durationSec / ACTIVITY_STEP_SEC);
}

const SPEECH_THRESHOLD = 0.35;
const PADDING_STEPS = countActivitySteps(0.4);
/** A longer pause ends the chunk, because Whisper invents text in silence. */
const MAX_PAUSE_STEPS = countActivitySteps(3);
/** With the overlap, a chunk stays within the 30 s that Whisper accepts. */
export const MAX_CHUNK_SEC = 25;
export const MAX_CHUNK_STEPS = countActivitySteps(MAX_CHUNK_SEC);
const MIN_SPLIT_STEPS = countActivitySteps(17);
const MIN_OVERLAP_STEPS = countActivitySteps(1.2);
export const MAX_OVERLAP_STEPS = countActivitySteps(3);
/** Averaging over this radius prefers a long pause to a brief dip. */
const SMOOTHING_RADIUS_STEPS = countActivitySteps(0.4);

interface ChunkBounds {
  /** Before `startStep` when the chunk repeats the end of the previous one as context. */
  overlapStartStep: number;
  startStep: number;
  endStep: number;
}

export function isSpeech(probability: number): boolean {
  return probability >= SPEECH_THRESHOLD;
}

export function findQuietestStep(
  probabilities: Float32Array,
  fromStep: number,
  toStep: number,
): number {
  const scores = probabilities.slice(fromStep, toStep).map((probability, index) => {
    const step = fromStep + index;
    const windowStart = Math.max(0, step - SMOOTHING_RADIUS_STEPS);
    return (
      -probability -
      calculateMean(probabilities.subarray(windowStart, step + SMOOTHING_RADIUS_STEPS))
    );
  });
  return fromStep + findMaximumIndex(scores);
}

/** Returns the step after the last speech that precedes a long pause or `limitStep`. */
function findSpeechEnd(probabilities: Float32Array, speechStep: number, limitStep: number): number {
  let endStep = speechStep + 1;
  for (let step = endStep; step < limitStep && step - endStep < MAX_PAUSE_STEPS; step++) {
    if (isSpeech(probabilities[step])) endStep = step + 1;
  }
  return endStep;
}

function findChunkEnd(probabilities: Float32Array, startStep: number, speechStep: number): number {
  const findPaddedEnd = (limitStep: number): number =>
    Math.min(limitStep, findSpeechEnd(probabilities, speechStep, limitStep) + PADDING_STEPS);
  const maxEndStep = startStep + MAX_CHUNK_STEPS;
  const unsplitEndStep = findPaddedEnd(probabilities.length);
  if (unsplitEndStep <= maxEndStep) return unsplitEndStep;
  return findPaddedEnd(findQuietestStep(probabilities, startStep + MIN_SPLIT_STEPS, maxEndStep));
}

/** Speech shortly before `startStep` may belong to the same sentence, so it is decoded again. */
function findOverlapStart(probabilities: Float32Array, startStep: number): number {
  const continuesSpeech =
    startStep >= MAX_OVERLAP_STEPS &&
    probabilities.subarray(startStep - PADDING_STEPS, startStep).some(isSpeech);
  if (!continuesSpeech) return startStep;
  return findQuietestStep(
    probabilities,
    startStep - MAX_OVERLAP_STEPS,
    startStep - MIN_OVERLAP_STEPS,
  );
}

/** Returns the first chunk at or after `fromStep`, or null if no speech follows. */
export function findChunkBounds(probabilities: Float32Array, fromStep: number): ChunkBounds | null {
  const speechStep = probabilities.findIndex((value, step) => step >= fromStep && isSpeech(value));
  if (speechStep === -1) return null;

  const startStep = Math.max(fromStep, speechStep - PADDING_STEPS);
  return {
    overlapStartStep: findOverlapStart(probabilities, startStep),
    startStep,
    endStep: findChunkEnd(probabilities, startStep, speechStep),
  };
}
