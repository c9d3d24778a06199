/** Compares each rebuilt graph's output with the published graph's, on a synthetic signal. */
import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { SAMPLE_RATE } from '../../../ffmpeg/sample-rate.ts';
import {
  computeConformerFeatures,
  computeEmphasizedSpectrogram,
  computeWhisperFeatures,
} from '../audio/features.ts';
import { ACTIVITY_WINDOW_SIZE, createActivityWindows } from '../audio/voice-activity.ts';
import { createSession, loadWhisper, type ModelFiles } from '../model-loading.ts';
import { calculateNorm, scaleVector, splitRows, subtractMean, sumVectors } from '../vectors.ts';
import { TokenDecoder } from '../whisper/decoder.ts';
import { POSITION_SEC } from '../whisper/encoder-positions.ts';
import { runEncoder } from '../whisper/encoder.ts';
import type { WhisperMetadata } from '../whisper/metadata.ts';
import { listTaskTokens } from '../whisper/text-decoding.ts';
import { getGraphPaths } from './cache.ts';
import { ACTIVITY_STATE_SIZE } from './voice-activity-graph.ts';

const TEST_SIGNAL_SEC = 3;
/** Almost the whole vocabulary. */
const CANDIDATE_COUNT = 50_000;
const TEST_TEXT = ' The quick brown fox jumps over';
/** The two graphs round their activations to 8 bits at different points. */
const MAX_RELATIVE_ERROR = 0.25;

/** Returns a rising sawtooth in bursts, which has harmonics and syllables as speech does. */
function createTestSignal(): Float32Array {
  return Float32Array.from({ length: TEST_SIGNAL_SEC * SAMPLE_RATE }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    const cycleCount = 100 * timeSec + 20 * timeSec ** 2;
    return ((cycleCount % 1) - 0.5) * Math.sin(10 * timeSec) ** 2;
  });
}

async function runOnce(
  modelPath: string,
  inputs: InferenceSession.FeedsType,
): Promise<InferenceSession.ReturnType> {
  const session = await createSession(modelPath);
  try {
    return await session.run(inputs);
  } finally {
    await session.release();
  }
}

/** Returns the logits that follow the last of `tokens`. */
async function runPublishedWhisper(
  files: ModelFiles,
  metadata: WhisperMetadata,
  mel: Tensor,
  tokens: number[],
): Promise<Float32Array> {
  const { decoderLayerCount, maxTokenCount, decoderHeadCount, decoderHeadSize } = metadata;
  const width = decoderHeadCount * decoderHeadSize;
  const emptyCache = new Tensor(new Float32Array(decoderLayerCount * maxTokenCount * width), [
    decoderLayerCount,
    1,
    maxTokenCount,
    width,
  ]);
  const encoderOutputs = await runOnce(files.whisperEncoder, { mel });
  const decoder = await createSession(files.whisperDecoder);

  let outputs: InferenceSession.ReturnType = {
    out_n_layer_self_k_cache: emptyCache,
    out_n_layer_self_v_cache: emptyCache,
  };
  for (const [offset, token] of tokens.entries()) {
    outputs = await decoder.run({
      ...encoderOutputs,
      tokens: new Tensor('int64', [token], [1, 1]),
      in_n_layer_self_k_cache: outputs.out_n_layer_self_k_cache,
      in_n_layer_self_v_cache: outputs.out_n_layer_self_v_cache,
      offset: new Tensor('int64', [offset]),
    });
  }
  return outputs.logits.data as Float32Array;
}

/** Ignores a constant offset, which does not change probabilities. */
function assertSimilarLogits(
  modelPath: string,
  actual: Float32Array,
  expected: Float32Array,
): void {
  const centered = subtractMean(expected);
  const errors = sumVectors([subtractMean(actual), scaleVector(centered, -1)]);
  const relativeError = calculateNorm(errors) / calculateNorm(centered);
  if (Number.isNaN(relativeError) || relativeError > MAX_RELATIVE_ERROR) {
    throw new Error(
      `The graph rebuilt from ${modelPath} failed its self-test: its output differs from the published graph's by ${relativeError.toFixed(3)}, and the limit is ${MAX_RELATIVE_ERROR}`,
    );
  }
}

async function verifyWhisper(files: ModelFiles): Promise<void> {
  const { metadata, tokenizer, encoder, decoder } = await loadWhisper(files);
  const mel = computeWhisperFeatures(createTestSignal(), metadata.melBinCount);
  const taskTokens = listTaskTokens(metadata, 'en');
  const tokens = [...taskTokens, ...tokenizer.encodeText(TEST_TEXT)];

  const indexes = Array.from({ length: TEST_SIGNAL_SEC / POSITION_SEC }, (_, index) => index);
  const { tensors } = await runEncoder(encoder, {
    mel,
    positions: indexes.map((position) => ({ position, weight: 1 })),
    featureIndexes: indexes,
    groups: indexes.map((index) => [index]),
  });

  // Two passes exercise both the cache and the attention mask.
  const tokenDecoder = new TokenDecoder(decoder, tensors, metadata, CANDIDATE_COUNT);
  await tokenDecoder.predictTokens([{ tokens: taskTokens }]);
  const [candidates] = await tokenDecoder.predictTokens([{ tokens }]);
  await Promise.all([encoder.release(), decoder.release()]);

  const expectedLogits = await runPublishedWhisper(files, metadata, mel, tokens);
  assertSimilarLogits(
    files.whisperDecoder,
    Float32Array.from(candidates, ({ logit }) => logit),
    Float32Array.from(candidates, ({ token }) => expectedLogits[token]),
  );
}

async function verifyConformer(files: ModelFiles): Promise<void> {
  const features = computeConformerFeatures(computeEmphasizedSpectrogram(createTestSignal()));
  const actual = await runOnce(getGraphPaths(files.graphDirectory).conformer, { features });
  const expected = await runOnce(files.conformer, {
    audio_signal: features,
    length: new Tensor('int64', [features.dims[2]]),
  });
  assertSimilarLogits(
    files.conformer,
    actual.logProbabilities.data as Float32Array,
    expected.logprobs.data as Float32Array,
  );
}

/** Compares logarithms, because most of the probabilities are close to 0. */
async function verifyVoiceActivity(files: ModelFiles): Promise<void> {
  const windows = createActivityWindows(createTestSignal());
  const actual = await runOnce(getGraphPaths(files.graphDirectory).voiceActivity, { windows });

  const session = await createSession(files.voiceActivity);
  const expectedProbabilities: number[] = [];
  let state: Tensor = new Tensor(new Float32Array(2 * ACTIVITY_STATE_SIZE), [
    2,
    1,
    ACTIVITY_STATE_SIZE,
  ]);
  for (const window of splitRows(windows.data as Float32Array, ACTIVITY_WINDOW_SIZE)) {
    const { output, stateN } = await session.run({
      input: new Tensor(window, [1, ACTIVITY_WINDOW_SIZE]),
      sr: new Tensor('int64', [SAMPLE_RATE], []),
      state,
    });
    state = stateN;
    expectedProbabilities.push(Number(output.data[0]));
  }
  assertSimilarLogits(
    files.voiceActivity,
    (actual.probabilities.data as Float32Array).map(Math.log),
    Float32Array.from(expectedProbabilities, Math.log),
  );
}

export async function verifyGraphs(files: ModelFiles): Promise<void> {
  await verifyWhisper(files);
  await verifyConformer(files);
  await verifyVoiceActivity(files);
}
