import { resolve } from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import { countFrames, DEFAULT_FRAME_RATE } from '../../../core/frames.ts';
import { MAX_SPEAKER_COUNT } from '../../../core/limits.ts';
import type { SpeechRecognizer } from '../engines/speech/recognizer.ts';
import type { SpeechSettings } from '../engines/speech/settings.ts';

/** Probing and decoding the next files overlaps with inference. */
const PENDING_FILES_PER_THREAD = 2;

interface TranscribeOptions {
  language: string;
  speakers?: number;
  terms?: string[];
}

async function readSettings(): Promise<SpeechSettings> {
  const { readSpeechSettings } = await import('../engines/speech/settings.ts');
  return readSpeechSettings(process.env, 'base');
}

async function downloadModels(names: string[]): Promise<void> {
  const { getModel } = await import('../engines/models/catalog.ts');
  const { downloadModel } = await import('../engines/models/download.ts');
  const { createProgressLogger } = await import('../engines/models/progress-log.ts');
  const { listSpeechModelNames } = await import('../engines/speech/settings.ts');

  const settings = await readSettings();
  const models = (names.length > 0 ? names : listSpeechModelNames(settings)).map(getModel);
  for (const model of models) {
    await downloadModel(settings.modelDirectory, model, createProgressLogger(console.error));
    console.log(`${model.name} is installed in ${settings.modelDirectory}`);
  }
}

function printProgress(file: string, fraction: number): void {
  if (process.stderr.isTTY) console.error(`${file}: ${Math.floor(100 * fraction)}%`);
}

async function transcribeFile(
  recognizer: SpeechRecognizer,
  file: string,
  { language, speakers, terms }: TranscribeOptions,
): Promise<string> {
  const { generateCues } = await import('../../../core/cues/generation.ts');
  const { getDefaultStyle } = await import('../../../core/cues/style.ts');
  const { getMediaTimebase, probeMedia } = await import('../ffmpeg/probe.ts');

  // npm runs a script in its package's directory, and passes the caller's as INIT_CWD.
  const mediaPath = resolve(process.env.INIT_CWD ?? '', file);
  const media = await probeMedia(mediaPath);
  const { frameRate } = getMediaTimebase(media, DEFAULT_FRAME_RATE);
  const segments = await recognizer.recognize({
    mediaPath,
    media,
    language,
    frameRate,
    speakerCount: speakers,
    terms,
    onProgress: (fraction) => printProgress(file, fraction),
  });
  const cues = generateCues(segments, {
    language,
    frameRate,
    style: getDefaultStyle(language, frameRate),
    shotChangeFrames: [],
    frameCount: countFrames(media.durationSec, frameRate),
  });
  return JSON.stringify({ file, frameRate, segments, cues });
}

/** Reports a file that fails and continues with the others. */
async function transcribeFiles(files: string[], options: TranscribeOptions): Promise<void> {
  const { mapConcurrently } = await import('../engines/speech/concurrency.ts');
  const { createWhisperRecognizer } = await import('../engines/speech/whisper-recognizer.ts');

  const settings = await readSettings();
  const recognizer = createWhisperRecognizer(settings);
  const results = mapConcurrently(files, PENDING_FILES_PER_THREAD * settings.threadCount, (file) =>
    transcribeFile(recognizer, file, options).catch(
      (error: Error) => new Error(`${file}: ${error.message}`),
    ),
  );
  for await (const result of results) {
    if (result instanceof Error) {
      console.error(result.message);
      process.exitCode = 1;
    } else {
      console.log(result);
    }
  }
  await recognizer.close();
}

function parseSpeakerCount(text: string): number {
  const speakerCount = Number(text);
  if (!Number.isInteger(speakerCount) || speakerCount < 1 || speakerCount > MAX_SPEAKER_COUNT) {
    throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_SPEAKER_COUNT}.`);
  }
  return speakerCount;
}

/** The language table lists Chinese only by script. */
function parseLanguage(code: string): string {
  return code === 'zh' ? 'zh-Hans' : code;
}

function parseTerms(text: string): string[] {
  return text
    .split(',')
    .map((term) => term.trim())
    .filter(Boolean);
}

export const speechCommands: Command[] = [
  new Command('download-models')
    .description('download and verify models into MODEL_DIRECTORY')
    .argument('[names...]', 'catalogue names, such as bergamot-en-es (default: the speech models)')
    .action(downloadModels),
  new Command('transcribe')
    .description('print one line of JSON, with segments and cues, for each media file')
    .argument('<files...>')
    .requiredOption('--language <code>', 'spoken language, such as en or zh-Hant', parseLanguage)
    .option('--speakers <count>', 'number of speakers (default: detected)', parseSpeakerCount)
    .option('--terms <list>', 'comma-separated names and terms to spell as given', parseTerms)
    .action(transcribeFiles),
];
