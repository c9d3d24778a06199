import { writeFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createThumbnail } from '../../src/ffmpeg/thumbnail.ts';
import { createTemporaryPath, generateMedia, readFrameBrightness } from './media-files.ts';

async function readJpegBrightness(image: Buffer | null) {
  const path = createTemporaryPath('thumbnail.jpg');
  await writeFile(path, image ?? '');
  return readFrameBrightness(path);
}

it('skips a black opening', async () => {
  const { path, media } = await generateMedia(
    'opening.mp4',
    "color=s=64x48:d=5,negate=enable='gte(t,2)';sine=d=5",
  );

  const image = await createThumbnail(path, media);

  expect(await readJpegBrightness(image)).toEqual([255]);
});

it('returns a black frame when the video has no other', async () => {
  const { path, media } = await generateMedia('black.mp4', 'color=s=64x48:d=1;sine=d=1');

  const image = await createThumbnail(path, media);

  expect(await readJpegBrightness(image)).toEqual([0]);
});

it('returns null for audio', async () => {
  const { path, media } = await generateMedia('tone.wav', 'sine=d=1');

  expect(await createThumbnail(path, media)).toBeNull();
});
