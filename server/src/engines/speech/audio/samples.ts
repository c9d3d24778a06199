import { SAMPLE_RATE } from '../../../ffmpeg/sample-rate.ts';
import { scaleVector } from '../vectors.ts';
import type { TimeSpan } from '../words.ts';

const TARGET_PEAK = 0.5;
/** 40 dB. */
const MAX_GAIN = 100;

export function sliceSamples(samples: Float32Array, span: TimeSpan): Float32Array {
  const startIndex = Math.max(0, Math.round(span.startSec * SAMPLE_RATE));
  return samples.subarray(startIndex, Math.round(span.endSec * SAMPLE_RATE));
}

/** Raises a quiet recording to the level at which the models were trained. Never attenuates. */
export function amplifySamples(samples: Float32Array): Float32Array {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return peak >= TARGET_PEAK
    ? samples
    : scaleVector(samples, Math.min(MAX_GAIN, TARGET_PEAK / peak));
}
