import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { concatenateVectors } from '../vectors.ts';
import { ACTIVITY_STEP_SIZE } from './chunk-bounds.ts';
import { amplifySamples } from './samples.ts';

export const ACTIVITY_CONTEXT_SIZE = 64;
export const ACTIVITY_WINDOW_SIZE = ACTIVITY_CONTEXT_SIZE + ACTIVITY_STEP_SIZE;

/** Returns `[steps, ACTIVITY_WINDOW_SIZE]`: each step's samples, after those that precede it. */
export function createActivityWindows(samples: Float32Array): Tensor {
  const stepCount = Math.ceil(samples.length / ACTIVITY_STEP_SIZE);
  const paddedSamples = new Float32Array(ACTIVITY_CONTEXT_SIZE + stepCount * ACTIVITY_STEP_SIZE);
  paddedSamples.set(samples, ACTIVITY_CONTEXT_SIZE);
  const windows = Array.from({ length: stepCount }, (_, step) =>
    paddedSamples.subarray(step * ACTIVITY_STEP_SIZE).subarray(0, ACTIVITY_WINDOW_SIZE),
  );
  return new Tensor(concatenateVectors(windows), [stepCount, ACTIVITY_WINDOW_SIZE]);
}

/** Returns Silero's probability of speech for each `ACTIVITY_STEP_SIZE` samples. */
export async function detectVoiceActivity(
  session: InferenceSession,
  samples: Float32Array,
): Promise<Float32Array> {
  const windows = createActivityWindows(amplifySamples(samples));
  const { probabilities } = await session.run({ windows });
  return probabilities.data as Float32Array;
}
