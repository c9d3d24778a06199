/** The entry of an inference process. Every task of one process names the same `files`. */
import type { SpeechChunk } from './audio/chunking.ts';
import { detectVoiceActivity } from './audio/voice-activity.ts';
import type { ChunkTranscript } from './chunk-result.ts';
import {
  loadConformer,
  loadSpeechModels,
  type ConformerModel,
  type ModelFiles,
  type SpeechModels,
} from './model-loading.ts';
import { recognizeAllSpeech } from './speech-coverage.ts';
import { embedPhrases } from './speakers/embedding.ts';
import { recognizeWords, type WordRecognitionOptions } from './word-recognition.ts';
import { getMidpointSec } from './words.ts';

export { assembleSegments } from './text/assembly.ts';

let loadedModels: Promise<SpeechModels> | undefined;
let loadedConformer: Promise<ConformerModel> | undefined;

function getModels(files: ModelFiles): Promise<SpeechModels> {
  loadedModels ??= loadSpeechModels(files);
  return loadedModels;
}

function getConformer(files: ModelFiles, language: string): Promise<ConformerModel> | undefined {
  if (language !== 'en') return undefined;
  loadedConformer ??= loadConformer(files);
  return loadedConformer;
}

export async function preloadModels(task: { files: ModelFiles; language: string }): Promise<void> {
  await getModels(task.files);
  await getConformer(task.files, task.language);
}

export async function detectSpeech(task: {
  files: ModelFiles;
  samples: Float32Array;
}): Promise<Float32Array> {
  const models = await getModels(task.files);
  return detectVoiceActivity(models.voiceActivity, task.samples);
}

export async function transcribeSpeech(
  task: WordRecognitionOptions & { files: ModelFiles; chunk: SpeechChunk },
): Promise<ChunkTranscript> {
  const { files, chunk, ...options } = task;
  const { whisper, speaker } = await getModels(files);
  const conformer = await getConformer(files, options.language);
  const words = await recognizeAllSpeech(chunk, (audio) =>
    recognizeWords({ whisper, conformer }, audio, options),
  );

  const newWords = words.filter((word) => getMidpointSec(word) >= chunk.overlapSec);
  const voiceSamples = await embedPhrases(speaker, chunk.samples, newWords, options.language);
  return { words, voiceSamples };
}
