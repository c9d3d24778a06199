import { runProgram } from '../ffmpeg/process.ts';

export async function assertFfmpegInstalled(): Promise<void> {
  try {
    await Promise.all([runProgram('ffmpeg', ['-version']), runProgram('ffprobe', ['-version'])]);
  } catch (cause) {
    throw new Error('FFmpeg is required; ffmpeg and ffprobe must be on the PATH', { cause });
  }
}
