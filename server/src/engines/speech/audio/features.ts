/** The input features of each model, as it was trained on them. */
import { Tensor } from 'onnxruntime-node';
import {
  calculateNorm,
  concatenateVectors,
  findMaximumIndex,
  scaleVector,
  subtractMean,
} from '../vectors.ts';
import {
  computeMelSpectrogram,
  createKaldiFilters,
  createSlaneyFilters,
  FFT_SIZE,
  WINDOW_SIZE,
} from './mel-spectrogram.ts';

export const MEL_BIN_COUNT = 80;
const PRE_EMPHASIS = 0.97;
const WHISPER_ENERGY_OFFSET = 1e-10;
const WHISPER_DYNAMIC_RANGE_LOG10 = 8;
const CONFORMER_ENERGY_OFFSET = 2 ** -24;
const CONFORMER_DEVIATION_OFFSET = 1e-5;
const KALDI_ENERGY_OFFSET = 2 ** -23;

const HANN_WINDOW = Float64Array.from(
  { length: WINDOW_SIZE },
  (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / WINDOW_SIZE),
);
const POVEY_WINDOW = HANN_WINDOW.map((weight) => weight ** 0.85);
const CONFORMER_FILTERS = createSlaneyFilters(MEL_BIN_COUNT);
const KALDI_FILTERS = createKaldiFilters(MEL_BIN_COUNT);

function applyPreEmphasis(samples: Float32Array): Float32Array {
  const emphasized = new Float32Array(samples.length);
  for (let index = 1; index < samples.length; index++) {
    emphasized[index] = samples[index] - PRE_EMPHASIS * samples[index - 1];
  }
  return emphasized;
}

/** Returns `ln(energy + offset)` of each energy. */
function computeLogEnergies(energies: Float32Array, offset: number): Float32Array {
  const logEnergies = new Float32Array(energies.length);
  for (let index = 0; index < energies.length; index++) {
    logEnergies[index] = Math.log(energies[index] + offset);
  }
  return logEnergies;
}

/** Returns `[1, melBinCount, steps]`. */
export function computeWhisperFeatures(samples: Float32Array, melBinCount: number): Tensor {
  const rows = computeMelSpectrogram(samples, HANN_WINDOW, createSlaneyFilters(melBinCount));
  // Whisper was trained on a transform of WINDOW_SIZE points, whose filters sum fewer bins.
  const energies = scaleVector(concatenateVectors(rows), WINDOW_SIZE / FFT_SIZE);
  const features = scaleVector(computeLogEnergies(energies, WHISPER_ENERGY_OFFSET), Math.LOG10E);
  const floor = features[findMaximumIndex(features)] - WHISPER_DYNAMIC_RANGE_LOG10;
  for (let index = 0; index < features.length; index++) {
    features[index] = (Math.max(features[index], floor) + 4) / 4;
  }
  return new Tensor(features, [1, melBinCount, rows[0].length]);
}

/** Returns the 80 rows of mel energies from which the Conformer's features are derived. */
export function computeEmphasizedSpectrogram(samples: Float32Array): Float32Array[] {
  return computeMelSpectrogram(applyPreEmphasis(samples), HANN_WINDOW, CONFORMER_FILTERS);
}

/** Returns `[1, 80, steps]`, with zero mean and unit variance in each bin. */
export function computeConformerFeatures(rows: readonly Float32Array[]): Tensor {
  const normalizedRows = rows.map((row) => {
    const centered = subtractMean(computeLogEnergies(row, CONFORMER_ENERGY_OFFSET));
    const deviation = calculateNorm(centered) / Math.sqrt(centered.length);
    return scaleVector(centered, 1 / (deviation + CONFORMER_DEVIATION_OFFSET));
  });
  return new Tensor(concatenateVectors(normalizedRows), [1, MEL_BIN_COUNT, rows[0].length]);
}

/** Returns `[1, steps, 80]`, with zero mean in each bin. */
export function computeSpeakerFeatures(samples: Float32Array): Tensor {
  const rows = computeMelSpectrogram(applyPreEmphasis(samples), POVEY_WINDOW, KALDI_FILTERS);
  const stepCount = rows[0].length;
  const features = new Float32Array(stepCount * MEL_BIN_COUNT);
  rows.forEach((row, bin) => {
    const centered = subtractMean(computeLogEnergies(row, KALDI_ENERGY_OFFSET));
    for (let step = 0; step < stepCount; step++)
      features[step * MEL_BIN_COUNT + bin] = centered[step];
  });
  return new Tensor(features, [1, stepCount, MEL_BIN_COUNT]);
}
