import { appendFile, readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { calculateNorm, concatenateVectors } from '../../src/engines/speech/vectors.ts';
import { decodeAudio } from '../../src/ffmpeg/audio.ts';
import { probeMedia } from '../../src/ffmpeg/probe.ts';
import {
  generateInput,
  generateNoise,
  generatePicture,
  useMediaFixtures,
} from '../support/media-fixtures.ts';

const { createMedia } = useMediaFixtures();

async function decodeSamples(mediaPath: string, signal?: AbortSignal) {
  const media = await probeMedia(mediaPath);
  const blocks = [];
  for await (const block of decodeAudio(mediaPath, media, signal)) blocks.push(block);
  return concatenateVectors(blocks);
}

/** Returns the level of the decoded file relative to that of `generateNoise(2)` in mono. */
async function measureGain(mediaPath: string) {
  const monoSamples = await decodeSamples(await createMedia('mono.wav', generateNoise(2)));
  return calculateNorm(await decodeSamples(mediaPath)) / calculateNorm(monoSamples);
}

function findOnsetSec(samples: Float32Array) {
  return samples.findIndex((sample) => Math.abs(sample) > 0.05) / 16_000;
}

describe('decodeAudio', () => {
  it('returns 16,000 samples for each second', async () => {
    const samples = await decodeSamples(await createMedia('short.wav', generateNoise(2.5)));

    expect(samples).toHaveLength(40_000);
  });

  it.each([
    ['identical stereo channels', 'stereo|c0=c0|c1=c0'],
    ['an inverted right channel', 'stereo|c0=c0|c1=-1*c0'],
    ['a silent left channel', 'stereo|c1=c0'],
    ['sound on only the fourth of six channels', '6c|c3=c0'],
  ])('keeps the level of a file with %s', async (_description, channelMap) => {
    const mediaPath = await createMedia('pan.wav', generateNoise(2), ['-af', `pan=${channelMap}`]);

    expect(await measureGain(mediaPath)).toBeCloseTo(1, 2);
  });

  it.each([
    ['silent', 'anullsrc=sample_rate=48000:channel_layout=mono:duration=2'],
    ['a tone', 'sine=frequency=1000:sample_rate=48000:duration=2'],
  ])('omits the first track of an MXF when it is %s', async (_description, firstTrack) => {
    const mediaPath = await createMedia(
      'tracks.mxf',
      generatePicture(2),
      generateInput(firstTrack),
      generateNoise(2),
      ['-map', '0', '-map', '1', '-map', '2'],
    );

    expect(await measureGain(mediaPath)).toBeCloseTo(1, 2);
  });

  it.each(['mov', 'mkv', 'ts'])('keeps a 10 s audio offset in %s', async (extension) => {
    const mediaPath = await createMedia(
      `offset.${extension}`,
      generatePicture(12),
      ['-itsoffset', '10'],
      generateNoise(2),
    );

    expect(findOnsetSec(await decodeSamples(mediaPath))).toBeCloseTo(10, 1);
  });

  it('starts at the first frame when the audio starts earlier', async () => {
    const mediaPath = await createMedia(
      'early.mkv',
      ['-itsoffset', '2'],
      generatePicture(3),
      generateNoise(2),
      ['-af', 'adelay=3000', '-c:a', 'flac'],
    );

    expect(findOnsetSec(await decodeSamples(mediaPath))).toBeCloseTo(1, 2);
  });

  it.each([
    [4, '3.1'],
    [12, '0xfff'],
    [32, '0xffffffff'],
  ])('decodes the last of %i channels in layout %s', async (channelCount, layout) => {
    const source = `aevalsrc=${'0|'.repeat(channelCount - 1)}0.5:channel_layout=${layout}:duration=1`;

    const samples = await decodeSamples(await createMedia('poly.wav', generateInput(source)));

    expect(samples[8000]).toBeCloseTo(0.5, 2);
  });

  it.each([
    ['1', '2'],
    ['2', '1'],
  ])('rejects audio that changes from %s to %s channels', async (firstCount, secondCount) => {
    const mediaPath = await createMedia('first.aac', generateNoise(2), ['-ac', firstCount]);
    const secondPath = await createMedia('second.aac', generateNoise(2), ['-ac', secondCount]);
    await appendFile(mediaPath, await readFile(secondPath));

    await expect(decodeSamples(mediaPath)).rejects.toThrow('changes format partway');
  });

  it('stops when the signal is aborted', async () => {
    const mediaPath = await createMedia('aborted.wav', generateNoise(1));

    await expect(decodeSamples(mediaPath, AbortSignal.abort())).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
