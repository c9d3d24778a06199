/** A waveform has one byte per peak. Peak `index` starts at `index / PEAKS_PER_SECOND` seconds. */
export const PEAKS_PER_SECOND = 100;

/** A peak is the square root of the amplitude, so quiet speech stays visible, scaled to this. */
export const MAX_PEAK_VALUE = 255;
