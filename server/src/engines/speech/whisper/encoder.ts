import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { SAMPLE_RATE } from '../../../ffmpeg/sample-rate.ts';
import type { AnalyzedAudio } from '../audio/chunking.ts';
import { computeWhisperFeatures } from '../audio/features.ts';
import { calculateSum } from '../vectors.ts';
import {
  pairPositions,
  POSITION_COUNT,
  POSITION_SEC,
  selectPositions,
  type WeightedPosition,
} from './encoder-positions.ts';

const POSITION_SIZE = POSITION_SEC * SAMPLE_RATE;
/** Beyond this many positions from its edges, all padding has the same features. */
const RECEPTIVE_RADIUS = 4;

interface EncodedAudio {
  /** The decoder's inputs: cross-attention keys, values and weights for each of `positions`. */
  tensors: InferenceSession.ReturnType;
  positions: WeightedPosition[];
}

interface EncoderInput {
  mel: Tensor;
  positions: WeightedPosition[];
  /** The index into the convolved `mel` of each of `positions`. */
  featureIndexes: number[];
  /** Each group of one or two indexes into `positions` is one position of the output. */
  groups: number[][];
}

function createLogWeights(positions: readonly WeightedPosition[]): Tensor {
  return new Tensor(Float32Array.from(positions, ({ weight }) => Math.log(weight)));
}

export async function runEncoder(
  session: InferenceSession,
  { mel, positions, featureIndexes, groups }: EncoderInput,
): Promise<EncodedAudio> {
  const mergedPositions = groups.map((group) => ({
    position: positions[group[0]].position,
    weight: calculateSum(group.map((index) => positions[index].weight)),
  }));
  const pairs = groups.flatMap(([first, second = first]) => [first, second]);
  const mergedLogWeights = createLogWeights(mergedPositions);
  const outputs = await session.run({
    mel,
    featureIndexes: new Tensor(Int32Array.from(featureIndexes)),
    positions: new Tensor(Int32Array.from(positions, ({ position }) => position)),
    logWeights: createLogWeights(positions),
    pairs: new Tensor(Int32Array.from(pairs), [groups.length, 2]),
    mergedLogWeights,
  });
  return { tensors: { ...outputs, logWeights: mergedLogWeights }, positions: mergedPositions };
}

/** Encodes `audio` as if it were padded to 30 s, from the features of only the padding's edges. */
export function encodeAudio(
  session: InferenceSession,
  { samples, speechProbabilities }: AnalyzedAudio,
  { melBinCount, mergesPairs }: { melBinCount: number; mergesPairs: boolean },
): Promise<EncodedAudio> {
  const audioPositionCount = Math.ceil(samples.length / POSITION_SIZE);
  const silenceIndex = audioPositionCount + RECEPTIVE_RADIUS;
  const featureCount = silenceIndex + RECEPTIVE_RADIUS;
  const paddedSamples = new Float32Array(featureCount * POSITION_SIZE);
  paddedSamples.set(samples);

  const positions = selectPositions(speechProbabilities, audioPositionCount);
  const omittedCount = POSITION_COUNT - featureCount;
  const featureIndexes = positions.map(({ position }) =>
    position < silenceIndex ? position : Math.max(silenceIndex, position - omittedCount),
  );
  const mel = computeWhisperFeatures(paddedSamples, melBinCount);
  const groups = pairPositions(positions, mergesPairs ? audioPositionCount : 0);
  return runEncoder(session, { mel, positions, featureIndexes, groups });
}
