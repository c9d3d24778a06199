import { SAMPLE_RATE } from '../../../ffmpeg/sample-rate.ts';
import { concatenateVectors } from '../vectors.ts';
import type { TimeSpan } from '../words.ts';

/** A whole number of voice activity steps, as chunking requires. */
const BLOCK_DURATION_SEC = 64;

/** Returns `samples`, which start at `startSec`, with silence everywhere outside `spans`. */
function muteOutsideSpans(
  samples: Float32Array,
  startSec: number,
  spans: readonly TimeSpan[],
): Float32Array {
  const getIndex = (timeSec: number): number =>
    Math.min(samples.length, Math.max(0, Math.round((timeSec - startSec) * SAMPLE_RATE)));
  const result = new Float32Array(samples.length);
  for (const span of spans) {
    const startIndex = getIndex(span.startSec);
    result.set(samples.subarray(startIndex, getIndex(span.endSec)), startIndex);
  }
  return result;
}

/** Joins seconds of audio into blocks in which only the sorted `spans` are audible. */
export async function* selectBlocks(
  seconds: AsyncIterable<Float32Array>,
  spans: readonly TimeSpan[],
): AsyncGenerator<Float32Array> {
  let pendingSeconds: Float32Array[] = [];
  let startSec = 0;
  for await (const samples of seconds) {
    if (startSec >= spans[spans.length - 1].endSec) break;
    pendingSeconds.push(muteOutsideSpans(samples, startSec++, spans));
    if (pendingSeconds.length === BLOCK_DURATION_SEC) {
      yield concatenateVectors(pendingSeconds);
      pendingSeconds = [];
    }
  }
  if (pendingSeconds.length > 0) yield concatenateVectors(pendingSeconds);
}
