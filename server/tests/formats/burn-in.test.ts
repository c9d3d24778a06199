import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { burnInSubtitles, type BurnInRequest } from '../../src/ffmpeg/burn-in.ts';
import { probeMedia } from '../../src/ffmpeg/probe.ts';
import { runProgram } from '../../src/ffmpeg/process.ts';
import { FPS_23_976, FPS_25, FPS_29_97 } from './support/documents.ts';

const PIXELS_PER_FRAME = 320 * 180;
const MAX_BLACK_LUMA = 100;
const BLACK_VIDEO = '-f lavfi -i color=black:320x180';
const TONE = '-f lavfi -i sine';

// The name holds characters that are special in a filter graph.
const testDirectory = mkdtempSync(join(tmpdir(), "burn-in 'a,b;[c]-"));
const outputPath = join(testDirectory, 'output.mp4');
afterAll(() => rmSync(testDirectory, { recursive: true }));

async function generateMedia(fileName: string, ffmpegArguments: string) {
  const mediaPath = join(testDirectory, fileName);
  await runProgram('ffmpeg', [...ffmpegArguments.split(' '), '-t', '7', '-y', mediaPath]);
  return mediaPath;
}

/** Burns in one cue on frames 100 to 150. */
async function burnInCue(
  mediaPath: string,
  { text = 'HELLO', onProgress }: { text?: string } & Pick<BurnInRequest, 'onProgress'> = {},
) {
  const media = await probeMedia(mediaPath);
  const cues = [{ startFrame: 100, endFrame: 150, text }];
  await burnInSubtitles({ mediaPath, media, outputPath, cues, language: 'en', onProgress });
}

async function findNonBlackFrames() {
  const pixels = await runProgram('ffmpeg', [
    '-i',
    outputPath,
    '-f',
    'rawvideo',
    '-pix_fmt',
    'gray',
    '-',
  ]);
  const isNonBlackByFrame = Array.from({ length: pixels.length / PIXELS_PER_FRAME }, (_, frame) =>
    pixels
      .subarray(frame * PIXELS_PER_FRAME, (frame + 1) * PIXELS_PER_FRAME)
      .some((luma) => luma > MAX_BLACK_LUMA),
  );
  return {
    firstFrame: isNonBlackByFrame.indexOf(true),
    lastFrame: isNonBlackByFrame.lastIndexOf(true),
  };
}

describe('burnInSubtitles', () => {
  it.each([FPS_23_976, FPS_25, FPS_29_97, { numerator: 120000, denominator: 1001 }])(
    'shows a cue on frames 100 to 149 at $numerator/$denominator fps',
    async (frameRate) => {
      const rate = `${frameRate.numerator}/${frameRate.denominator}`;
      const mediaPath = await generateMedia('rate.mov', `${BLACK_VIDEO}:rate=${rate} ${TONE}`);

      await burnInCue(mediaPath);

      expect(await findNonBlackFrames()).toEqual({ firstFrame: 100, lastFrame: 149 });
    },
  );

  it.each(['{\\alpha&HFF&}', '{hidden}', '\\N\\h'])(
    'draws %j instead of interpreting it',
    async (text) => {
      const mediaPath = await generateMedia('text.mov', `${BLACK_VIDEO} ${TONE}`);

      await burnInCue(mediaPath, { text });

      expect(await findNonBlackFrames()).toEqual({ firstFrame: 100, lastFrame: 149 });
    },
  );

  it('keeps the frame numbers of a stream whose timestamps do not start at zero', async () => {
    const flashOnFrame50 = "-vf drawbox=color=white:enable='eq(n,50)'";
    const mediaPath = await generateMedia('offset.ts', `${BLACK_VIDEO} ${TONE} ${flashOnFrame50}`);

    await burnInCue(mediaPath);

    expect(await findNonBlackFrames()).toEqual({ firstFrame: 50, lastFrame: 149 });
  });

  it('keeps the sound of a second audio stream when the first is silent', async () => {
    const mediaPath = await generateMedia(
      'tracks.mov',
      `${BLACK_VIDEO} -f lavfi -i anullsrc ${TONE} -map 0 -map 1 -map 2`,
    );

    await burnInCue(mediaPath);

    const samples = await runProgram('ffmpeg', ['-i', outputPath, '-t', '0.5', '-f', 's8', '-']);
    expect(Math.max(...new Int8Array(samples))).toBeGreaterThan(10);
  });

  it('reports progress up to completion', async () => {
    const mediaPath = await generateMedia('progress.mov', `${BLACK_VIDEO} ${TONE}`);
    const fractions: number[] = [];

    await burnInCue(mediaPath, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.at(-1)).toBeCloseTo(1, 1);
  });

  it('rejects media without a picture', async () => {
    const mediaPath = await generateMedia('sound.wav', TONE);

    await expect(burnInCue(mediaPath)).rejects.toThrow('no picture');
  });
});
