import { MAX_PEAK_VALUE, PEAKS_PER_SECOND } from '../../../core/waveform.ts';
import { decodeAudio } from './audio.ts';
import type { MediaInfo } from './probe.ts';
import { SAMPLE_RATE } from './sample-rate.ts';

const SAMPLES_PER_PEAK = SAMPLE_RATE / PEAKS_PER_SECOND;

function computePeak(samples: Float32Array): number {
  let amplitude = 0;
  for (let index = 0; index < samples.length; index++) {
    amplitude = Math.max(amplitude, Math.abs(samples[index]));
  }
  return Math.round(Math.sqrt(Math.min(1, amplitude)) * MAX_PEAK_VALUE);
}

/** Returns the peaks that core/waveform.ts describes, holding one second of audio at a time. */
export async function computeWaveform(
  mediaPath: string,
  media: MediaInfo,
  signal?: AbortSignal,
): Promise<Buffer> {
  const peakBlocks: Uint8Array[] = [];
  for await (const samples of decodeAudio(mediaPath, media, signal)) {
    const peakCount = Math.ceil(samples.length / SAMPLES_PER_PEAK);
    peakBlocks.push(
      Uint8Array.from({ length: peakCount }, (_, index) =>
        computePeak(samples.subarray(index * SAMPLES_PER_PEAK, (index + 1) * SAMPLES_PER_PEAK)),
      ),
    );
  }
  return Buffer.concat(peakBlocks);
}
