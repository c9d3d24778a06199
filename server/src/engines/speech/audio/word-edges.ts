import {
  splitIntoGroups,
  getDurationSec,
  type RecognizedWord,
  type TimedWord,
  type TimeSpan,
} from '../words.ts';
import { LEVEL_STEP_SEC } from './levels.ts';

/** Longer than the silence inside a stop consonant. */
const MIN_PAUSE_SEC = 0.14;
const NOISE_PERCENTILE = 0.05;
const SPEECH_PERCENTILE = 0.9;
/** A step is quiet below this fraction of the way from the noise level to the speech level. */
const QUIET_LEVEL_FRACTION = 0.25;
/** The longest that a word continues after `lastSoundSec`. */
const MAX_TAIL_SEC = 0.36;

/** An aligner finds where a word starts and roughly where its last sound is, but not its end. */
export interface AnchoredWord extends RecognizedWord {
  startSec: number;
  lastSoundSec: number;
}

function findPauses(levels: Float32Array): TimeSpan[] {
  const sortedLevels = levels.toSorted();
  const noiseLevel = sortedLevels[Math.floor(NOISE_PERCENTILE * levels.length)];
  const speechLevel = sortedLevels[Math.floor(SPEECH_PERCENTILE * levels.length)];
  const threshold = noiseLevel + QUIET_LEVEL_FRACTION * (speechLevel - noiseLevel);

  const quietSteps = [...levels.keys()].filter((step) => levels[step] < threshold);
  return splitIntoGroups(quietSteps, (step, previousStep) => step > previousStep + 1)
    .map((steps) => ({
      startSec: steps[0] * LEVEL_STEP_SEC,
      endSec: (steps[0] + steps.length) * LEVEL_STEP_SEC,
    }))
    .filter((pause) => getDurationSec(pause) >= MIN_PAUSE_SEC);
}

/** Moves a start that lies well inside a pause to the end of that pause. */
function findStartSec(
  { startSec, lastSoundSec }: AnchoredWord,
  pauses: readonly TimeSpan[],
): number {
  const pause = pauses.find(
    (span) => span.startSec <= startSec && startSec + MIN_PAUSE_SEC < span.endSec,
  );
  return pause ? Math.max(startSec, Math.min(pause.endSec, lastSoundSec)) : startSec;
}

/** Ends each word at the next word or pause. `levels` has one value per `LEVEL_STEP_SEC`. */
export function findWordEdges(words: readonly AnchoredWord[], levels: Float32Array): TimedWord[] {
  const pauses = findPauses(levels);
  const startsSec: number[] = [];
  for (const word of words)
    startsSec.push(Math.max(startsSec.at(-1) ?? 0, findStartSec(word, pauses)));

  return words.map(({ lastSoundSec, ...word }, index) => {
    const startSec = startsSec[index];
    const nextStartSec = startsSec.at(index + 1) ?? levels.length * LEVEL_STEP_SEC;
    const pause = pauses.find((span) => span.startSec > startSec && span.endSec > lastSoundSec);
    const endSec = Math.min(nextStartSec, pause?.startSec ?? Infinity, lastSoundSec + MAX_TAIL_SEC);
    return { ...word, startSec, endSec: Math.max(startSec, endSec) };
  });
}
