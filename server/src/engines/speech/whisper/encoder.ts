import type { InferenceSession } from 'onnxruntime-node';
import { SAMPLE_RATE } from '../../../ffmpeg/audio.ts';
import { computeWhisperFeatures } from '../audio/features.ts';

/** Whisper was trained on 30 s. Less is faster, and as accurate if it ends in silence. */
const MIN_INPUT_SEC = 15;
const MAX_INPUT_SEC = 30;
const TRAILING_SILENCE_SEC = 2;

/** Returns the cross-attention keys and values that the decoder reads. */
export function encodeAudio(
  session: InferenceSession,
  samples: Float32Array,
  melBinCount: number,
): Promise<InferenceSession.ReturnType> {
  const paddedSec = Math.round(samples.length / SAMPLE_RATE) + TRAILING_SILENCE_SEC;
  const inputSec = Math.min(MAX_INPUT_SEC, Math.max(MIN_INPUT_SEC, paddedSec));
  const paddedSamples = new Float32Array(inputSec * SAMPLE_RATE);
  paddedSamples.set(samples);
  return session.run({ mel: computeWhisperFeatures(paddedSamples, melBinCount) });
}
