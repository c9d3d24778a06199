import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import {
  sliceAudio,
  splitIntoChunks,
  type AnalyzedAudio,
} from '../../src/engines/speech/audio/chunking.ts';
import { createAnalyzedAudio } from './fixtures.ts';

const BLOCK_STEP_COUNT = 2000;

async function listChunks(audio: AnalyzedAudio) {
  const blocks = [];
  for (let step = 0; step < audio.speechProbabilities.length; step += BLOCK_STEP_COUNT) {
    blocks.push(sliceAudio(audio, step, step + BLOCK_STEP_COUNT));
  }
  const chunks = [];
  for await (const { startSec, overlapSec, samples } of splitIntoChunks(Readable.from(blocks))) {
    chunks.push({
      startSec,
      overlapSec,
      endSec: startSec + samples.length / 16_000,
      firstSample: samples[0],
    });
  }
  return chunks;
}

describe('splitIntoChunks', () => {
  it('returns no chunk for silence', async () => {
    expect(await listChunks(createAnalyzedAudio(100))).toEqual([]);
  });

  it('pads speech that follows a long silence by 0.4 s', async () => {
    const chunks = await listChunks(createAnalyzedAudio(140, [130, 135]));

    expect(chunks).toEqual([
      {
        startSec: expect.closeTo(129.6, 1),
        firstSample: expect.closeTo(129.6, 1),
        endSec: expect.closeTo(135.4, 1),
        overlapSec: 0,
      },
    ]);
  });

  it('ends a chunk at a long pause', async () => {
    const chunks = await listChunks(createAnalyzedAudio(20, [1, 3], [10, 12]));

    expect(chunks.map(({ endSec }) => Math.round(endSec))).toEqual([3, 12]);
  });

  it('divides long speech at its pause and repeats the preceding audio', async () => {
    const [first, second] = await listChunks(createAnalyzedAudio(40, [0, 19.9], [20.1, 40]));

    expect(first.endSec).toBeCloseTo(20, 0);
    expect(second.overlapSec).toBeGreaterThan(1);
    expect(second.startSec + second.overlapSec).toBeCloseTo(first.endSec);
  });

  it('covers speech without pauses in chunks of less than 30 s', async () => {
    const chunks = await listChunks(createAnalyzedAudio(200, [0, 200]));

    const coveredSec = chunks.reduce(
      (sum, chunk) => sum + chunk.endSec - chunk.startSec - chunk.overlapSec,
      0,
    );
    expect(coveredSec).toBeCloseTo(200);
    expect(Math.max(...chunks.map((chunk) => chunk.endSec - chunk.startSec))).toBeLessThan(30);
  });
});
