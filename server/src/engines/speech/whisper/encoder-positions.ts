/**
 * Whisper was trained on 30 s of audio, and the encoder's cost grows with its positions. Adjacent
 * positions in silence are almost equal, so one stands for a group, and attention weights it by the
 * group's size. This stays closer to the output for the full 30 s than a shorter input does.
 */
import { countActivitySteps } from '../audio/chunk-bounds.ts';
import { splitIntoGroups } from '../words.ts';

export const POSITION_SEC = 0.02;
export const POSITION_COUNT = 1500;

/** Lower than the threshold for chunking, so that faint speech keeps all of its positions. */
const MAX_PAUSE_PROBABILITY = 0.15;
const SPEECH_MARGIN_SEC = 0.2;
const PAUSE_GROUP_SIZE = 4;
const PADDING_GROUP_SIZE = 24;
/** The model detects the end of the audio at the positions on both edges of the padding. */
const PADDING_EDGE_COUNT = 16;

export interface WeightedPosition {
  position: number;
  /** The number of adjacent positions that `position` stands for. */
  weight: number;
}

function isPause(speechProbabilities: Float32Array, timeSec: number): boolean {
  const startStep = countActivitySteps(Math.max(0, timeSec - SPEECH_MARGIN_SEC));
  return speechProbabilities
    .subarray(startStep, countActivitySteps(timeSec + SPEECH_MARGIN_SEC))
    .every((probability) => probability <= MAX_PAUSE_PROBABILITY);
}

/** The audio fills the first `audioPositionCount` positions, and the others are padding. */
export function selectPositions(
  speechProbabilities: Float32Array,
  audioPositionCount: number,
): WeightedPosition[] {
  const maxGroupSizes = Array.from({ length: POSITION_COUNT }, (_, position) => {
    if (position < audioPositionCount) {
      return isPause(speechProbabilities, position * POSITION_SEC) ? PAUSE_GROUP_SIZE : 1;
    }
    const edgeDistance = Math.min(position - audioPositionCount, POSITION_COUNT - 1 - position);
    return edgeDistance < PADDING_EDGE_COUNT ? 1 : PADDING_GROUP_SIZE;
  });
  return splitIntoGroups(
    [...maxGroupSizes.keys()],
    (position, previous, group) =>
      group.length >= Math.min(maxGroupSizes[position], maxGroupSizes[previous]),
  ).map((group) => ({ position: group[Math.floor(group.length / 2)], weight: group.length }));
}

/**
 * Groups the indexes of `positions` for the encoder's upper layers, where adjacent positions of the
 * audio are similar enough to be averaged in pairs. The first position and the padding stay single.
 */
export function pairPositions(
  positions: readonly WeightedPosition[],
  audioPositionCount: number,
): number[][] {
  return splitIntoGroups(
    [...positions.keys()],
    (index, previous, group) =>
      group.length === 2 ||
      previous === 0 ||
      positions[index].position >= audioPositionCount ||
      positions[index].weight !== positions[previous].weight,
  );
}
