import { expect, it } from 'vitest';
import { computeWaveform } from '../../src/ffmpeg/waveform.ts';
import { generateMedia } from './media-files.ts';

it('returns 100 square-root peaks for each second', async () => {
  const { path, media } = await generateMedia('level.wav', 'aevalsrc=-0.36:s=16000:d=1.5');

  const peaks = await computeWaveform(path, media);

  expect(peaks).toEqual(Buffer.alloc(150, 153));
});

it('includes the offset of audio that starts 10 seconds after the video', async () => {
  const { path, media } = await generateMedia(
    'delayed.mkv',
    'color=s=32x32:d=11;sine=d=1,asetpts=PTS+10/TB',
    ...['-c:a', 'pcm_s16le'],
  );

  const peaks = await computeWaveform(path, media);

  expect(peaks.findIndex((peak) => peak > 50)).toBe(1000);
});
