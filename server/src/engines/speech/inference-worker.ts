/** The entry of an inference process. Every task of one process names the same `files`. */
import type { InferenceSession } from 'onnxruntime-node';
import type { SpeechChunk } from './audio/chunking.ts';
import { detectVoiceActivity } from './audio/voice-activity.ts';
import type { ChunkTranscript } from './chunk-result.ts';
import { createSpeechModels, type ModelFiles, type SpeechModels } from './model-loading.ts';
import { recognizeAllSpeech } from './speech-coverage.ts';
import { embedPhrases } from './speakers/embedding.ts';
import {
  recognizeWords,
  type WordRecognitionModels,
  type WordRecognitionOptions,
} from './word-recognition.ts';
import { getMidpointSec } from './words.ts';

export { assembleSegments } from './text/assembly.ts';

let models: SpeechModels | undefined;

async function loadTranscriptionModels(
  files: ModelFiles,
  language: string,
): Promise<WordRecognitionModels & { speaker: InferenceSession }> {
  models ??= createSpeechModels(files);
  return {
    whisper: await models.getWhisper(),
    conformer: language === 'en' ? await models.getConformer() : undefined,
    speaker: await models.getSpeaker(),
  };
}

export async function preloadModels(task: { files: ModelFiles; language: string }): Promise<void> {
  await loadTranscriptionModels(task.files, task.language);
}

export async function detectSpeech(task: {
  files: ModelFiles;
  samples: Float32Array;
}): Promise<Float32Array> {
  models ??= createSpeechModels(task.files);
  return detectVoiceActivity(await models.getVoiceActivity(), task.samples);
}

export async function transcribeSpeech(
  task: WordRecognitionOptions & { files: ModelFiles; chunk: SpeechChunk },
): Promise<ChunkTranscript> {
  const { files, chunk, ...options } = task;
  const { whisper, conformer, speaker } = await loadTranscriptionModels(files, options.language);
  const words = await recognizeAllSpeech(chunk, (audio) =>
    recognizeWords({ whisper, conformer }, audio, options),
  );

  const newWords = words.filter((word) => getMidpointSec(word) >= chunk.overlapSec);
  const voiceSamples = await embedPhrases(speaker, chunk.samples, newWords, options.language);
  return { words, voiceSamples };
}
