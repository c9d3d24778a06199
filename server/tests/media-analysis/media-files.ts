import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { probeMedia } from '../../src/ffmpeg/probe.ts';
import { runProgram } from '../../src/ffmpeg/process.ts';

/** Three seconds at 23.976 fps, with cuts at frames 30 and 47. */
export const THREE_SHOTS = [
  'testsrc2=s=160x90:r=24000/1001,trim=end_frame=30[first]',
  'smptebars=s=160x90:r=24000/1001,trim=end_frame=17[second]',
  'testsrc=s=160x90:r=24000/1001,trim=end_frame=25[third]',
  '[first][second][third]concat=n=3',
  'sine=d=3',
].join(';');

/** Returns a path in a directory that is removed when the current test finishes. */
export function createTemporaryPath(fileName: string) {
  const directory = mkdtempSync(join(tmpdir(), 'cuefinch-analysis-'));
  onTestFinished(() => {
    rmSync(directory, { recursive: true });
  });
  return join(directory, fileName);
}

/** Encodes the outputs of `filterGraph` and probes the result. */
export async function generateMedia(
  fileName: string,
  filterGraph: string,
  ...outputArguments: string[]
) {
  const path = createTemporaryPath(fileName);
  await runProgram('ffmpeg', ['-filter_complex', filterGraph, ...outputArguments, path]);
  return { path, media: await probeMedia(path) };
}

/** Returns the mean brightness, from 0 to 255, of each stored frame. */
export async function readFrameBrightness(path: string) {
  const output = await runProgram('ffmpeg', [
    ...['-i', path, '-vsync', 'passthrough', '-vf', 'format=gray,scale=1:1:flags=area'],
    ...['-f', 'rawvideo', 'pipe:1'],
  ]);
  return [...output];
}

export async function readFirstFrameColor(path: string) {
  const [red, green, blue] = await runProgram('ffmpeg', [
    ...['-i', path, '-frames:v', '1', '-pix_fmt', 'rgb24'],
    ...['-f', 'rawvideo', 'pipe:1'],
  ]);
  return { red, green, blue };
}
