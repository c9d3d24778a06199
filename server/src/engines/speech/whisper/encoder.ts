import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { SAMPLE_RATE } from '../../../ffmpeg/sample-rate.ts';
import type { AnalyzedAudio } from '../audio/chunking.ts';
import { computeWhisperFeatures } from '../audio/features.ts';
import {
  POSITION_COUNT,
  POSITION_SEC,
  selectPositions,
  type WeightedPosition,
} from './encoder-positions.ts';

const POSITION_SIZE = POSITION_SEC * SAMPLE_RATE;
/** Beyond this many positions from its edges, all padding has the same features. */
const RECEPTIVE_RADIUS = 4;

export interface EncodedAudio {
  /** The decoder's inputs: cross-attention keys, values and weights for each of `positions`. */
  tensors: InferenceSession.ReturnType;
  positions: WeightedPosition[];
}

/** `featureIndexes` has the index into the convolved `mel` for each of `positions`. */
export async function runEncoder(
  session: InferenceSession,
  mel: Tensor,
  positions: WeightedPosition[],
  featureIndexes: readonly number[],
): Promise<EncodedAudio> {
  const logWeights = new Tensor(Float32Array.from(positions, ({ weight }) => Math.log(weight)));
  const outputs = await session.run({
    mel,
    featureIndexes: new Tensor(Int32Array.from(featureIndexes)),
    positions: new Tensor(Int32Array.from(positions, ({ position }) => position)),
    logWeights,
  });
  return { tensors: { ...outputs, logWeights }, positions };
}

/** Encodes `audio` as if it were padded to 30 s, from the features of only the padding's edges. */
export function encodeAudio(
  session: InferenceSession,
  { samples, speechProbabilities }: AnalyzedAudio,
  melBinCount: number,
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
  return runEncoder(session, mel, positions, featureIndexes);
}
