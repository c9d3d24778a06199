import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { SAMPLE_RATE } from '../../../ffmpeg/audio.ts';
import { concatenateVectors } from '../vectors.ts';
import { ACTIVITY_STEP_SIZE } from './chunk-bounds.ts';
import { amplifySamples } from './samples.ts';

const CONTEXT_SIZE = 64;
const INPUT_SIZE = CONTEXT_SIZE + ACTIVITY_STEP_SIZE;
const STATE_SIZE = 128;
const SECTION_STEP_COUNT = 256;
/** Each section starts this much early, so that the model's recurrent state has settled. */
const WARM_UP_STEP_COUNT = 32;

function splitIntoSections(samples: Float32Array, sectionCount: number): Float32Array[] {
  const leadingSize = WARM_UP_STEP_COUNT * ACTIVITY_STEP_SIZE + CONTEXT_SIZE;
  const sectionSize = SECTION_STEP_COUNT * ACTIVITY_STEP_SIZE;
  const paddedSamples = new Float32Array(leadingSize + sectionCount * sectionSize);
  paddedSamples.set(samples, leadingSize);
  return Array.from({ length: sectionCount }, (_, index) =>
    paddedSamples.subarray(index * sectionSize),
  );
}

/**
 * Returns Silero's probability of speech for each `ACTIVITY_STEP_SIZE` samples. Consecutive
 * sections of the audio run as one batch, because the overhead of a call exceeds its arithmetic.
 */
export async function detectVoiceActivity(
  session: InferenceSession,
  samples: Float32Array,
): Promise<Float32Array> {
  const stepCount = Math.ceil(samples.length / ACTIVITY_STEP_SIZE);
  const sectionCount = Math.ceil(stepCount / SECTION_STEP_COUNT);
  const sections = splitIntoSections(amplifySamples(samples), sectionCount);
  const probabilities = new Float32Array(sectionCount * SECTION_STEP_COUNT);

  let state: Tensor = new Tensor(new Float32Array(2 * sectionCount * STATE_SIZE), [
    2,
    sectionCount,
    STATE_SIZE,
  ]);
  for (let step = -WARM_UP_STEP_COUNT; step < Math.min(stepCount, SECTION_STEP_COUNT); step++) {
    const offset = (step + WARM_UP_STEP_COUNT) * ACTIVITY_STEP_SIZE;
    const windows = sections.map((section) => section.subarray(offset, offset + INPUT_SIZE));
    const { output, stateN } = await session.run({
      input: new Tensor(concatenateVectors(windows), [sectionCount, INPUT_SIZE]),
      sr: new Tensor('int64', [SAMPLE_RATE], []),
      state,
    });
    state = stateN;
    if (step < 0) continue;
    (output.data as Float32Array).forEach((probability, sectionIndex) => {
      probabilities[sectionIndex * SECTION_STEP_COUNT + step] = probability;
    });
  }
  return probabilities.slice(0, stepCount);
}
