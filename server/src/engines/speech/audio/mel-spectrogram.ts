import FFT from 'fft.js';
import { SAMPLE_RATE } from '../../../ffmpeg/sample-rate.ts';

/** Every model analyses windows of 25 ms at steps of 10 ms. */
export const WINDOW_SIZE = 400;
export const STEP_SIZE = 160;
export const FFT_SIZE = 512;
const SPECTRUM_SIZE = FFT_SIZE / 2 + 1;
const NYQUIST_HZ = SAMPLE_RATE / 2;

const SLANEY_LINEAR_LIMIT_HZ = 1000;
const SLANEY_LINEAR_LIMIT_MEL = 15;
const SLANEY_LOG_STEP = Math.log(6.4) / 27;
const KALDI_MIN_FREQUENCY_HZ = 20;

/** The non-zero part of a triangular filter over the power spectrum. */
interface MelFilter {
  firstIndex: number;
  weights: Float64Array;
}

const fft = new FFT(FFT_SIZE);

function createFilter(getWeight: (frequencyHz: number) => number): MelFilter {
  const weights = Float64Array.from({ length: SPECTRUM_SIZE }, (_, index) =>
    getWeight((index * SAMPLE_RATE) / FFT_SIZE),
  );
  const isPositive = (weight: number): boolean => weight > 0;
  return { firstIndex: weights.findIndex(isPositive), weights: weights.filter(isPositive) };
}

function evaluateTriangle(value: number, [left, center, right]: number[]): number {
  return Math.min((value - left) / (center - left), (right - value) / (right - center));
}

/** librosa's default filterbank: Slaney's mel scale, with filters of equal area. */
export function createSlaneyFilters(binCount: number): MelFilter[] {
  const convertMelToHz = (mel: number): number =>
    mel < SLANEY_LINEAR_LIMIT_MEL
      ? (SLANEY_LINEAR_LIMIT_HZ * mel) / SLANEY_LINEAR_LIMIT_MEL
      : SLANEY_LINEAR_LIMIT_HZ * Math.exp(SLANEY_LOG_STEP * (mel - SLANEY_LINEAR_LIMIT_MEL));
  const maxMel =
    SLANEY_LINEAR_LIMIT_MEL + Math.log(NYQUIST_HZ / SLANEY_LINEAR_LIMIT_HZ) / SLANEY_LOG_STEP;
  const melStep = maxMel / (binCount + 1);
  return Array.from({ length: binCount }, (_, bin) => {
    const cornersHz = [bin, bin + 1, bin + 2].map((index) => convertMelToHz(index * melStep));
    const height = 2 / (cornersHz[2] - cornersHz[0]);
    return createFilter((frequencyHz) => height * evaluateTriangle(frequencyHz, cornersHz));
  });
}

/** Kaldi's filterbank: filters of equal height that are triangular on the HTK mel scale. */
export function createKaldiFilters(binCount: number): MelFilter[] {
  const convertHzToMel = (frequencyHz: number): number => 1127 * Math.log(1 + frequencyHz / 700);
  const minMel = convertHzToMel(KALDI_MIN_FREQUENCY_HZ);
  const melStep = (convertHzToMel(NYQUIST_HZ) - minMel) / (binCount + 1);
  return Array.from({ length: binCount }, (_, bin) => {
    const cornersMel = [bin, bin + 1, bin + 2].map((index) => minMel + index * melStep);
    return createFilter((frequencyHz) => evaluateTriangle(convertHzToMel(frequencyHz), cornersMel));
  });
}

function applyFilter({ firstIndex, weights }: MelFilter, spectrum: Float64Array): number {
  let energy = 0;
  for (let index = 0; index < weights.length; index++) {
    const real = spectrum[2 * (firstIndex + index)];
    const imaginary = spectrum[2 * (firstIndex + index) + 1];
    energy += weights[index] * (real * real + imaginary * imaginary);
  }
  return energy;
}

/** Returns a row of energies per filter. Column N is centred on sample `N * STEP_SIZE`. */
export function computeMelSpectrogram(
  samples: Float32Array,
  window: Float64Array,
  filters: readonly MelFilter[],
): Float32Array[] {
  const stepCount = Math.ceil(samples.length / STEP_SIZE);
  const paddedSamples = new Float32Array(samples.length + WINDOW_SIZE);
  paddedSamples.set(samples, WINDOW_SIZE / 2);

  const rows = filters.map(() => new Float32Array(stepCount));
  const windowedSamples = new Float64Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  for (let step = 0; step < stepCount; step++) {
    for (let index = 0; index < WINDOW_SIZE; index++) {
      windowedSamples[index] = paddedSamples[step * STEP_SIZE + index] * window[index];
    }
    fft.realTransform(spectrum, windowedSamples);
    for (let bin = 0; bin < filters.length; bin++) {
      rows[bin][step] = applyFilter(filters[bin], spectrum);
    }
  }
  return rows;
}
