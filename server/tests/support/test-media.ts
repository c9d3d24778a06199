import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runProgram } from '../../src/ffmpeg/process.ts';

interface TestMediaOptions {
  durationSec?: number;
  hasVideo?: boolean;
  audio?: 'tone' | 'silent' | 'none';
}

const AUDIO_SOURCES = { tone: 'sine=r=8000,tremolo=f=2:d=0.9', silent: 'anullsrc=r=8000:cl=mono' };

/** Returns the path of a generated MP4 at 25 fps. Tests share the file, so they must not change it. */
export async function getTestMediaPath({
  durationSec = 20,
  hasVideo = false,
  audio = 'tone',
}: TestMediaOptions = {}): Promise<string> {
  const directory = join(tmpdir(), 'cuefinch-test-media', `${durationSec}-${hasVideo}-${audio}`);
  const mediaPath = join(directory, hasVideo ? 'Interview.mp4' : 'Interview.m4a');
  if (existsSync(mediaPath)) return mediaPath;

  await mkdir(directory, { recursive: true });
  const temporaryPath = join(directory, `${randomUUID()}.mp4`);
  await runProgram('ffmpeg', [
    ...(hasVideo ? ['-f', 'lavfi', '-i', 'testsrc2=s=320x180:r=25'] : []),
    ...(audio === 'none' ? [] : ['-f', 'lavfi', '-i', AUDIO_SOURCES[audio]]),
    ...['-t', String(durationSec), '-preset', 'ultrafast', '-b:a', '16k', temporaryPath],
  ]);
  await rename(temporaryPath, mediaPath);
  return mediaPath;
}
