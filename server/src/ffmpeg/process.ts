import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';

/** Playlist demuxers (concat, HLS, DASH) are absent: they would let an upload read other files. */
const ALLOWED_DEMUXERS =
  'mov,mxf,matroska,avi,mpegts,mpeg,asf,flv,dv,wav,w64,aiff,caf,flac,mp3,aac,ac3,eac3,ogg,amr';
const MAX_STDERR_LENGTH = 4000;

type FfmpegProgram = 'ffmpeg' | 'ffprobe';

interface ProcessOptions {
  signal?: AbortSignal;
  cwd?: string;
}

/** The program ran and exited with a non-zero code. */
export class FfmpegExitError extends Error {
  override readonly name = 'FfmpegExitError';
}

/** Returns the arguments that open `mediaPath`, an untrusted file, as an input. */
export function buildInputArguments(mediaPath: string): string[] {
  return [
    ...['-protocol_whitelist', 'file'],
    ...['-format_whitelist', ALLOWED_DEMUXERS],
    // MPEG-TS describes a stream only in its packets, and by default only 5 s are analysed.
    ...['-analyzeduration', '60M', '-probesize', '200M'],
    ...['-i', `file:${resolve(mediaPath)}`],
  ];
}

/** Yields the program's standard output. Ending the iteration early kills the process. */
export async function* streamProgramOutput(
  program: FfmpegProgram,
  programArguments: string[],
  options: ProcessOptions = {},
): AsyncGenerator<Buffer> {
  const child = spawn(program, ['-hide_banner', '-loglevel', 'error', ...programArguments], {
    ...options,
    killSignal: 'SIGKILL',
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let stderr = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    stderr = (stderr + text).slice(-MAX_STDERR_LENGTH);
  });
  const exitError = new Promise<Error | null>((resolveExit) => {
    child.on('error', resolveExit);
    child.on('close', (exitCode, signalName) => {
      if (exitCode === 0) resolveExit(null);
      else if (signalName) resolveExit(new Error(`${program} was terminated by ${signalName}`));
      else resolveExit(new FfmpegExitError(`${program} exited with code ${exitCode}: ${stderr}`));
    });
  });

  try {
    yield* child.stdout;
    const error = await exitError;
    if (error) throw error;
  } finally {
    child.kill('SIGKILL');
  }
}

/** Runs the program to completion and returns its standard output. */
export function runProgram(
  program: FfmpegProgram,
  programArguments: string[],
  options: ProcessOptions = {},
): Promise<Buffer> {
  return buffer(streamProgramOutput(program, programArguments, options));
}
