import { concatenateVectors } from '../vectors.ts';
import {
  ACTIVITY_STEP_SEC,
  ACTIVITY_STEP_SIZE,
  findChunkBounds,
  MAX_CHUNK_STEPS,
  MAX_OVERLAP_STEPS,
} from './chunk-bounds.ts';

/** Audio with one probability of speech per `ACTIVITY_STEP_SIZE` samples. */
export interface AnalyzedAudio {
  samples: Float32Array;
  speechProbabilities: Float32Array;
}

export interface SpeechChunk extends AnalyzedAudio {
  /** The media time of the first sample. */
  startSec: number;
  /** The duration at the start of the chunk that the previous chunk also covers. */
  overlapSec: number;
}

export function sliceAudio(
  audio: AnalyzedAudio,
  startStep: number,
  endStep: number,
): AnalyzedAudio {
  return {
    samples: audio.samples.slice(startStep * ACTIVITY_STEP_SIZE, endStep * ACTIVITY_STEP_SIZE),
    speechProbabilities: audio.speechProbabilities.slice(startStep, endStep),
  };
}

/** Holds only the audio that a future chunk can still include. */
class ChunkBuffer {
  private audio: AnalyzedAudio = {
    samples: new Float32Array(),
    speechProbabilities: new Float32Array(),
  };
  private discardedStepCount = 0;
  private consumedStepCount = 0;

  appendAudio(block: AnalyzedAudio): void {
    const stepCount = this.audio.speechProbabilities.length;
    const obsoleteStepCount = Math.max(0, stepCount - MAX_CHUNK_STEPS - MAX_OVERLAP_STEPS);
    const kept = sliceAudio(this.audio, obsoleteStepCount, stepCount);
    this.audio = {
      samples: concatenateVectors([kept.samples, block.samples]),
      speechProbabilities: concatenateVectors([
        kept.speechProbabilities,
        block.speechProbabilities,
      ]),
    };
    this.discardedStepCount += obsoleteStepCount;
    this.consumedStepCount = Math.max(0, this.consumedStepCount - obsoleteStepCount);
  }

  /** Yields each chunk whose start is followed by more than `lookaheadSteps` of buffered audio. */
  *takeChunks(lookaheadSteps: number): Generator<SpeechChunk> {
    const { speechProbabilities } = this.audio;
    let bounds = findChunkBounds(speechProbabilities, this.consumedStepCount);
    while (bounds && bounds.startStep + lookaheadSteps < speechProbabilities.length) {
      const { overlapStartStep, startStep, endStep } = bounds;
      yield {
        ...sliceAudio(this.audio, overlapStartStep, endStep),
        startSec: (this.discardedStepCount + overlapStartStep) * ACTIVITY_STEP_SEC,
        overlapSec: (startStep - overlapStartStep) * ACTIVITY_STEP_SEC,
      };
      this.consumedStepCount = endStep;
      bounds = findChunkBounds(speechProbabilities, endStep);
    }
  }
}

/** Every block except the last must be a whole number of steps. */
export async function* splitIntoChunks(
  blocks: AsyncIterable<AnalyzedAudio>,
): AsyncGenerator<SpeechChunk> {
  const buffer = new ChunkBuffer();
  for await (const block of blocks) {
    buffer.appendAudio(block);
    yield* buffer.takeChunks(MAX_CHUNK_STEPS);
  }
  yield* buffer.takeChunks(0);
}
