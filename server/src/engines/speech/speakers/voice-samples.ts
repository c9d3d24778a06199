import { normalizeVector } from '../vectors.ts';
import { getDurationSec, type TimeSpan } from '../words.ts';

/** More audio improves an embedding little, and costs time in proportion. */
export const MAX_EMBEDDED_SEC = 2;
/** The duration at which half of an embedding's variance is noise. */
const HALF_RELIABILITY_SEC = 1;

/** One phrase and its speaker embedding, which is float32 in base64 to keep checkpoints small. */
export interface VoiceSample extends TimeSpan {
  embedding: string;
}

export interface VoiceObservation {
  /** Of unit length. */
  direction: Float32Array;
  /** The expected cosine similarity between `direction` and the speaker's true direction. */
  reliability: number;
  durationSec: number;
}

export function createVoiceSample(
  { startSec, endSec }: TimeSpan,
  embedding: Float32Array,
): VoiceSample {
  return { startSec, endSec, embedding: Buffer.from(embedding.slice().buffer).toString('base64') };
}

export function readVoiceSample(sample: VoiceSample): VoiceObservation {
  const embedding = new Float32Array(
    new Uint8Array(Buffer.from(sample.embedding, 'base64')).buffer,
  );
  const durationSec = getDurationSec(sample);
  const embeddedSec = Math.min(durationSec, MAX_EMBEDDED_SEC);
  return {
    direction: normalizeVector(embedding),
    reliability: Math.sqrt(embeddedSec / (embeddedSec + HALF_RELIABILITY_SEC)),
    durationSec,
  };
}
