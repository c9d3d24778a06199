/** A mono downmix that keeps speech audible where a plain average would cancel or mask it. */
import { calculateDotProduct } from '../engines/speech/vectors.ts';

/** The mean square of a signal at -90 dBFS. */
const SILENCE_POWER = 1e-9;
/** A sinusoid leaves less of its energy unpredicted than this; speech and music leave far more. */
const MAX_TONE_RESIDUAL_RATIO = 1e-4;
const MAX_INVERTED_CORRELATION = -0.5;

function calculateCorrelation(first: Float32Array, second: Float32Array): number {
  const energyProduct = calculateDotProduct(first, first) * calculateDotProduct(second, second);
  return energyProduct === 0 ? 0 : calculateDotProduct(first, second) / Math.sqrt(energyProduct);
}

function isSilent(samples: Float32Array): boolean {
  return calculateDotProduct(samples, samples) <= SILENCE_POWER * samples.length;
}

/** In a sinusoid of any frequency, `x[n - 1] + x[n + 1]` is proportional to `x[n]`. */
function isPureTone(samples: Float32Array): boolean {
  const centerSamples = samples.subarray(1, -1);
  const neighborSums = new Float32Array(centerSamples.length);
  for (let index = 0; index < neighborSums.length; index++) {
    neighborSums[index] = samples[index] + samples[index + 2];
  }
  const energy = calculateDotProduct(centerSamples, centerSamples);
  const residualEnergy =
    calculateDotProduct(neighborSums, neighborSums) -
    calculateDotProduct(neighborSums, centerSamples) ** 2 / energy;
  return residualEnergy < MAX_TONE_RESIDUAL_RATIO * energy;
}

function deinterleaveChannels(samples: Float32Array, channelCount: number): Float32Array[] {
  return Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(samples.length / channelCount);
    for (let index = 0; index < channel.length; index++) {
      channel[index] = samples[index * channelCount + channelIndex];
    }
    return channel;
  });
}

/** Leaves out silent channels, and line-up tones unless there is nothing else. */
function selectProgramChannels(channels: Float32Array[]): Float32Array[] {
  const audibleChannels = channels.filter((channel) => !isSilent(channel));
  const programChannels = audibleChannels.filter((channel) => !isPureTone(channel));
  return programChannels.length > 0 ? programChannels : audibleChannels;
}

/** Averages the programme channels of one block, inverting any that would cancel the others. */
export function downmixBlock(interleavedSamples: Float32Array, channelCount: number): Float32Array {
  if (channelCount === 1) return interleavedSamples;

  const channels = selectProgramChannels(deinterleaveChannels(interleavedSamples, channelCount));
  const mix = new Float32Array(interleavedSamples.length / channelCount);
  for (const channel of channels) {
    const polarity = calculateCorrelation(mix, channel) < MAX_INVERTED_CORRELATION ? -1 : 1;
    const gain = polarity / channels.length;
    for (let index = 0; index < mix.length; index++) mix[index] += gain * channel[index];
  }
  return mix;
}
