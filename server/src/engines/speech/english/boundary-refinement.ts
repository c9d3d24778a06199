/**
 * CTC places a word only to within about 50 ms. Spelling predicts how the sound changes at the
 * boundary ("the sea": voicing falls, hiss rises), so the start moves to where that change occurs.
 */
import { LEVEL_STEP_SEC, type SoundLevels } from '../audio/levels.ts';
import { calculateMean } from '../vectors.ts';
import { normalizeText } from '../words.ts';

/** Standard deviations of the CTC estimate. */
const DEVIATION_IN_SPEECH_SEC = 0.03;
const DEVIATION_AFTER_PAUSE_SEC = 0.06;
const SEARCH_RADIUS_STEPS = 14;
const CHANGE_RADIUS_STEPS = 2;
/** 13 dB. A larger change is no better evidence of a boundary. */
const SATURATING_LEVEL_CHANGE = 3;
/** A boundary is likelier where the level is low. */
const LEVEL_WEIGHT = -0.25;

interface SoundClass {
  /** The expected strength of voicing, from 0 to 1, after the sonority hierarchy. */
  sonority: number;
  /** 1 for a sibilant, otherwise 0. */
  hiss: number;
}

const VOWEL: SoundClass = { sonority: 1, hiss: 0 };
const APPROXIMANT: SoundClass = { sonority: 0.7, hiss: 0 };
const NASAL: SoundClass = { sonority: 0.4, hiss: 0 };
const SIBILANT: SoundClass = { sonority: 0, hiss: 1 };
const OTHER_CONSONANT: SoundClass = { sonority: 0, hiss: 0 };

function classifyFirstSound(text: string): SoundClass {
  const letters = normalizeText(text);
  if (/^(?:[szj]|c[eiyh])/.test(letters)) return SIBILANT;
  if (/^[aeiou]/.test(letters)) return VOWEL;
  if (/^[wyrl]/.test(letters)) return APPROXIMANT;
  return /^(?:m|k?n)/.test(letters) ? NASAL : OTHER_CONSONANT;
}

function classifyLastSound(text: string): SoundClass {
  const letters = normalizeText(text);
  if (/(?:[szx]|[sc]h|[sczg]e)$/.test(letters)) return SIBILANT;
  // A final "e" is silent unless it follows a vowel or is the word's only vowel.
  if (/(?:[aiouyw]e?|ee|[gao]h|^[^aeiou]+e)$/.test(letters)) return VOWEL;
  if (/[lr]e?$/.test(letters)) return APPROXIMANT;
  return /(?:[mn]e?|ng)$/.test(letters) ? NASAL : OTHER_CONSONANT;
}

export function startsWithVowel(text: string): boolean {
  return classifyFirstSound(text) === VOWEL;
}

/** Returns the change in level between the steps before `step` and those from it on. */
function measureChange(levels: Float32Array, step: number): number {
  if (step < CHANGE_RADIUS_STEPS || step + CHANGE_RADIUS_STEPS > levels.length) return 0;
  const levelBefore = calculateMean(levels.subarray(step - CHANGE_RADIUS_STEPS, step));
  return calculateMean(levels.subarray(step, step + CHANGE_RADIUS_STEPS)) - levelBefore;
}

function saturateChange(change: number): number {
  return SATURATING_LEVEL_CHANGE * Math.tanh(change / SATURATING_LEVEL_CHANGE);
}

/** Returns the posterior mean, given a Gaussian prior and a log-likelihood for each step. */
function estimateBoundarySec(
  priorSec: number,
  deviationSec: number,
  { total }: SoundLevels,
  scoreStep: (step: number) => number,
): number {
  const centerStep = Math.round(priorSec / LEVEL_STEP_SEC);
  let weightedSumSec = 0;
  let totalWeight = 0;
  for (
    let step = centerStep - SEARCH_RADIUS_STEPS;
    step <= centerStep + SEARCH_RADIUS_STEPS;
    step++
  ) {
    const timeSec = (step - 0.5) * LEVEL_STEP_SEC;
    const level = total[Math.min(total.length - 1, Math.max(0, step))];
    const logLikelihood = scoreStep(step) + LEVEL_WEIGHT * level;
    const weight = Math.exp(logLikelihood - ((timeSec - priorSec) / deviationSec) ** 2 / 2);
    weightedSumSec += weight * timeSec;
    totalWeight += weight;
  }
  return weightedSumSec / totalWeight;
}

export function refineStartAfterPause(priorSec: number, levels: SoundLevels): number {
  return estimateBoundarySec(priorSec, DEVIATION_AFTER_PAUSE_SEC, levels, (step) =>
    saturateChange(measureChange(levels.total, step)),
  );
}

export function refineWordBoundary(
  priorSec: number,
  previousText: string,
  text: string,
  levels: SoundLevels,
): number {
  const before = classifyLastSound(previousText);
  const after = classifyFirstSound(text);
  return estimateBoundarySec(priorSec, DEVIATION_IN_SPEECH_SEC, levels, (step) => {
    const voicingChange = measureChange(levels.voicing, step);
    const hissChange = measureChange(levels.hiss, step) - voicingChange;
    return (
      (after.sonority - before.sonority) * saturateChange(voicingChange) +
      (after.hiss - before.hiss) * saturateChange(hissChange)
    );
  });
}
