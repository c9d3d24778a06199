import { describe, expect, it } from 'vitest';
import { detectShotChanges } from '../../src/ffmpeg/shot-changes.ts';
import { generateMedia, THREE_SHOTS } from './media-files.ts';

async function detectGeneratedShotChanges(fileName: string, filterGraph: string) {
  const { path, media } = await generateMedia(fileName, filterGraph);
  return media.video && detectShotChanges(path, media.video);
}

describe('detectShotChanges', () => {
  it.each(['shots.mp4', 'shots.ts'])(
    'returns the first frame of each new shot in %s',
    async (fileName) => {
      expect(await detectGeneratedShotChanges(fileName, THREE_SHOTS)).toEqual([30, 47]);
    },
  );

  it('ignores motion and fades', async () => {
    const filterGraph = 'testsrc2=s=160x90:d=2,fade=in:0:25;sine=d=2';

    expect(await detectGeneratedShotChanges('fade.mp4', filterGraph)).toEqual([]);
  });
});
