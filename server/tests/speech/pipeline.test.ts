import { beforeAll, describe, expect, it, vi } from 'vitest';
import { DEFAULT_FRAME_RATE } from '../../../core/frames.ts';
import { recognizeSpeech } from '../../src/engines/speech/pipeline.ts';
import type { Checkpoint, RecognitionRequest } from '../../src/engines/speech/recognizer.ts';
import { assembleSegments } from '../../src/engines/speech/text/assembly.ts';
import { calculateNorm, splitRows } from '../../src/engines/speech/vectors.ts';
import { probeMedia } from '../../src/ffmpeg/probe.ts';
import { generateNoise, useMediaFixtures } from '../support/media-fixtures.ts';
import { createWords } from './fixtures.ts';

const { createMedia } = useMediaFixtures();
let request: RecognitionRequest;

beforeAll(async () => {
  // Two seconds of sound at 8 s, 48 s and 88 s.
  const filter = "aresample=16000,aeval='val(0)*between(mod(t,40),8.005,10)'";
  const mediaPath = await createMedia('bursts.wav', generateNoise(100), ['-af', filter]);
  request = {
    mediaPath,
    media: await probeMedia(mediaPath),
    language: 'en',
    frameRate: DEFAULT_FRAME_RATE,
  };
});

/** Takes any sound for speech, and recognises one word at the start of it. */
function createFakeEngine() {
  return {
    maxPendingCount: 2,
    assembleSegments,
    detectSpeech: async (samples: Float32Array) =>
      Float32Array.from(splitRows(samples, 512), (step) => Number(calculateNorm(step) > 0.1)),
    transcribeChunk: vi.fn(async () => ({
      words: createWords('Hello.', { startSec: 0.416 }),
      voiceSamples: [],
    })),
  };
}

async function listStartFrames(
  overrides: Partial<RecognitionRequest>,
  engine = createFakeEngine(),
) {
  const segments = await recognizeSpeech({ ...request, ...overrides }, engine);
  return segments.map(({ startFrame }) => startFrame);
}

async function collectCheckpoints() {
  const checkpoints: Checkpoint[] = [];
  await listStartFrames({
    async onCheckpoint(checkpoint) {
      checkpoints.push(JSON.parse(JSON.stringify(checkpoint)));
    },
  });
  return checkpoints;
}

describe('recognizeSpeech', () => {
  it("places each chunk's words on the media's timeline", async () => {
    expect(await listStartFrames({})).toEqual([200, 1200, 2200]);
  });

  it('transcribes only the union of the ranges', async () => {
    const ranges = [
      { startFrame: 1220, endFrame: 1500 },
      { startFrame: 1000, endFrame: 1230 },
    ];

    expect(await listStartFrames({ ranges })).toEqual([1200]);
  });

  it('returns no segment when there is no speech', async () => {
    expect(await listStartFrames({ ranges: [{ startFrame: 500, endFrame: 1000 }] })).toEqual([]);
  });

  it('reports the position of each chunk as progress', async () => {
    const percentages: number[] = [];

    await listStartFrames({
      onProgress: (fraction) => percentages.push(Math.round(100 * fraction)),
    });

    expect(percentages).toEqual([10, 50, 90, 100]);
  });

  it('saves a checkpoint for each chunk, in order', async () => {
    expect((await collectCheckpoints()).map(({ index }) => index)).toEqual([0, 1, 2]);
  });

  it('transcribes only the chunks that have no checkpoint', async () => {
    const checkpoints = (await collectCheckpoints()).slice(0, 2);
    const engine = createFakeEngine();

    const startFrames = await listStartFrames({ checkpoints }, engine);

    expect(startFrames).toEqual([200, 1200, 2200]);
    expect(engine.transcribeChunk).toHaveBeenCalledTimes(1);
  });

  it('ignores checkpoints of other audio or in another format', async () => {
    const [, second] = await collectCheckpoints();
    const checkpoints = [
      { index: 0, data: second.data },
      { index: 1, data: 'obsolete' },
    ];

    expect(await listStartFrames({ checkpoints })).toEqual([200, 1200, 2200]);
  });

  it('rejects when a chunk fails', async () => {
    const engine = createFakeEngine();
    engine.transcribeChunk.mockRejectedValue(new Error('Inference failed'));

    await expect(listStartFrames({}, engine)).rejects.toThrow('Inference failed');
  });

  it('rejects when the signal is aborted during recognition', async () => {
    const controller = new AbortController();

    const recognition = listStartFrames({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(recognition).rejects.toMatchObject({ name: 'AbortError' });
  });
});
