import { mkdtempSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { runProgram } from '../../src/ffmpeg/process.ts';

/** Returns the arguments for an input that FFmpeg generates, such as "sine=duration=2". */
export function generateInput(sourceFilter: string): string[] {
  return ['-f', 'lavfi', '-i', sourceFilter];
}

export function generatePicture(durationSec: number, frameRate = '25'): string[] {
  return generateInput(`testsrc=size=64x48:rate=${frameRate}:duration=${durationSec}`);
}

/** The same samples on every call. */
export function generateNoise(durationSec: number): string[] {
  return generateInput(`anoisesrc=color=pink:seed=1:duration=${durationSec}`);
}

/** Call this at the top level of a test file; the files are deleted after its last test. */
export function useMediaFixtures() {
  const directory = mkdtempSync(join(tmpdir(), 'cuefinch-media-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));

  /** Runs FFmpeg with the inputs and options in `argumentGroups`, and returns the output's path. */
  async function createMedia(fileName: string, ...argumentGroups: string[][]): Promise<string> {
    const mediaPath = join(directory, fileName);
    await runProgram('ffmpeg', ['-y', ...argumentGroups.flat(), mediaPath]);
    return mediaPath;
  }
  return { directory, createMedia };
}

/** Relabels a stream of a MOV file, to imitate a codec that FFmpeg cannot encode. */
export async function replaceCodecTag(mediaPath: string, tag: string, newTag: string) {
  const content = await readFile(mediaPath, 'latin1');
  await writeFile(mediaPath, content.replaceAll(tag, newTag), 'latin1');
}
