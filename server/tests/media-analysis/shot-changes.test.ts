import { describe, expect, it } from 'vitest';
import { detectShotChanges } from '../../src/ffmpeg/shot-changes.ts';
import { generateMedia } from './media-files.ts';

const THREE_SHOTS = [
  'testsrc2=s=160x90:r=24000/1001,trim=end_frame=30[first]',
  'smptebars=s=160x90:r=24000/1001,trim=end_frame=17[second]',
  'testsrc=s=160x90:r=24000/1001,trim=end_frame=25[third]',
  '[first][second][third]concat=n=3',
  'sine=d=3',
].join(';');

describe('detectShotChanges', () => {
  it.each(['shots.mp4', 'shots.ts'])(
    'returns the first frame of each new shot in %s',
    async (fileName) => {
      const { path, media } = await generateMedia(fileName, THREE_SHOTS);

      expect(await detectShotChanges(path, media)).toEqual([30, 47]);
    },
  );

  it('ignores motion and fades', async () => {
    const { path, media } = await generateMedia(
      'fade.mp4',
      'testsrc2=s=160x90:d=2,fade=in:0:25;sine=d=2',
    );

    expect(await detectShotChanges(path, media)).toEqual([]);
  });

  it('returns none for audio', async () => {
    const { path, media } = await generateMedia('tone.wav', 'sine=d=1');

    expect(await detectShotChanges(path, media)).toEqual([]);
  });
});
