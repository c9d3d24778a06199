/** The entry of an inference process. Every task of one process names the same `files`. */
import type { SpeechChunk } from './audio/chunking.ts';
import { detectVoiceActivity } from './audio/voice-activity.ts';
import type { ChunkTranscript } from './chunk-result.ts';
import { loadSpeechModels, type ModelFiles, type SpeechModels } from './model-loading.ts';
import { recognizeAllSpeech } from './speech-coverage.ts';
import { embedPhrases } from './speakers/embedding.ts';
import { recognizeWords, type WordRecognitionOptions } from './word-recognition.ts';
import { getMidpointSec } from './words.ts';

export { assembleSegments } from './text/assembly.ts';

let loadedModels: Promise<SpeechModels> | undefined;

function getModels(files: ModelFiles): Promise<SpeechModels> {
  loadedModels ??= loadSpeechModels(files);
  return loadedModels;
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
  const models = await getModels(files);
  const words = await recognizeAllSpeech(chunk, (samples) =>
    recognizeWords(models, samples, options),
  );

  const newWords = words.filter((word) => getMidpointSec(word) >= chunk.overlapSec);
  const voiceSamples = await embedPhrases(
    models.speaker,
    chunk.samples,
    newWords,
    options.language,
  );
  return { words, voiceSamples };
}
