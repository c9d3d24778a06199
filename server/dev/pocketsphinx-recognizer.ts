/** An English recogniser for machines without the speech models: no punctuation, one speaker. */
import { execFile, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ACTIVITY_STEP_SIZE } from '../src/engines/speech/audio/chunk-bounds.ts';
import type { SpeechChunk } from '../src/engines/speech/audio/chunking.ts';
import { amplifySamples } from '../src/engines/speech/audio/samples.ts';
import type { ChunkTranscript } from '../src/engines/speech/chunk-result.ts';
import { recognizeSpeech } from '../src/engines/speech/pipeline.ts';
import type { SpeechRecognizer } from '../src/engines/speech/recognizer.ts';
import { assembleSegments } from '../src/engines/speech/text/assembly.ts';
import { calculateNorm, splitRows } from '../src/engines/speech/vectors.ts';
import type { TimedWord } from '../src/engines/speech/words.ts';

const PROGRAM_NAME = 'pocketsphinx_batch';
const ENGLISH_MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
/** -40 dBFS. */
const MIN_SPEECH_RMS = 0.01;
const MAX_INT16 = 32_767;

/** Treats every loud step as speech. */
function detectLoudSteps(samples: Float32Array): Promise<Float32Array> {
  const steps = splitRows(amplifySamples(samples), ACTIVITY_STEP_SIZE);
  const minNorm = MIN_SPEECH_RMS * Math.sqrt(ACTIVITY_STEP_SIZE);
  return Promise.resolve(
    Float32Array.from(steps, (step) => (calculateNorm(step) >= minNorm ? 1 : 0)),
  );
}

/** Parses NIST CTM rows: file, channel, start, duration, word and confidence. */
function parseWordRows(ctmText: string): TimedWord[] {
  return ctmText
    .split('\n')
    .filter(Boolean)
    .map((row) => {
      const [start, duration, text, confidence] = row.trim().split(/\s+/).slice(-4);
      return {
        text,
        confidence: Math.min(1, Number(confidence)),
        startSec: Number(start),
        endSec: Number(start) + Number(duration),
      };
    });
}

async function transcribeChunk({ samples }: SpeechChunk): Promise<ChunkTranscript> {
  const directory = await mkdtemp(join(tmpdir(), 'cuefinch-pocketsphinx-'));
  try {
    const integerSamples = Int16Array.from(
      samples,
      (sample) => MAX_INT16 * Math.max(-1, Math.min(1, sample)),
    );
    await writeFile(join(directory, 'chunk.raw'), integerSamples);
    await writeFile(join(directory, 'inputs.txt'), 'chunk\n');
    await promisify(execFile)(
      PROGRAM_NAME,
      [
        ...['-adcin', 'yes', '-cepdir', '.', '-cepext', '.raw', '-ctl', 'inputs.txt'],
        ...['-ctm', 'words.ctm', '-remove_silence', 'no'],
      ],
      { cwd: directory },
    );
    const words = parseWordRows(await readFile(join(directory, 'words.ctm'), 'utf8'));
    return { words, voiceSamples: [] };
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Checks for Debian's `pocketsphinx` and `pocketsphinx-en-us` packages. */
export function isPocketSphinxInstalled(): boolean {
  return existsSync(ENGLISH_MODEL_DIRECTORY) && spawnSync(PROGRAM_NAME).error === undefined;
}

export function createPocketSphinxRecognizer(): SpeechRecognizer {
  return {
    languages: ['en'],
    recognize: (request) =>
      recognizeSpeech(request, {
        maxPendingCount: availableParallelism(),
        detectSpeech: detectLoudSteps,
        transcribeChunk,
        assembleSegments,
      }),
    close: () => Promise.resolve(),
  };
}
