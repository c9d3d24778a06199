import { SAMPLE_RATE } from '../../../ffmpeg/sample-rate.ts';
import { calculateMean, sumVectors } from '../vectors.ts';
import { STEP_SIZE } from './mel-spectrogram.ts';

export const LEVEL_STEP_SEC = STEP_SIZE / SAMPLE_RATE;

/** Indexes into 80 Slaney mel bins: about 1 kHz and 4 kHz. */
const VOICING_END_BIN = 28;
const HISS_START_BIN = 62;
/** Differences more than 40 dB below the mean are noise, and would dominate a logarithm. */
const RELATIVE_ENERGY_FLOOR = 1e-4;

/** Natural logarithms of energy, one per `LEVEL_STEP_SEC`. */
export interface SoundLevels {
  total: Float32Array;
  /** The low band, which is strongest in vowels. */
  voicing: Float32Array;
  /** The high band, which is strongest in sibilants. */
  hiss: Float32Array;
}

function measureBandLevels(melRows: readonly Float32Array[]): Float32Array {
  const energies = sumVectors(melRows);
  const floor = RELATIVE_ENERGY_FLOOR * calculateMean(energies) + Number.EPSILON;
  return energies.map((energy) => Math.log(energy + floor));
}

export function measureLevels(spectrogram: readonly Float32Array[]): SoundLevels {
  return {
    total: measureBandLevels(spectrogram),
    voicing: measureBandLevels(spectrogram.slice(0, VOICING_END_BIN)),
    hiss: measureBandLevels(spectrogram.slice(HISS_START_BIN)),
  };
}
