import { readFile } from 'node:fs/promises';
import { InferenceSession } from 'onnxruntime-node';
import { CtcVocabulary } from './english/ctc-vocabulary.ts';
import { getGraphPaths } from './graphs/cache.ts';
import type { ModelPaths } from './settings.ts';
import type { WhisperMetadata } from './whisper/metadata.ts';
import type { WhisperVocabulary } from './whisper/text-decoding.ts';
import { WhisperTokenizer } from './whisper/tokenizer.ts';

export interface ModelFiles extends ModelPaths {
  graphDirectory: string;
}

export interface WhisperModel extends WhisperVocabulary {
  encoder: InferenceSession;
  decoder: InferenceSession;
}

export interface ConformerModel {
  session: InferenceSession;
  vocabulary: CtcVocabulary;
}

export interface SpeechModels {
  voiceActivity: InferenceSession;
  whisper: WhisperModel;
  speaker: InferenceSession;
}

/** Sessions are single-threaded: one chunk per core scales better than one chunk on all cores. */
export function createSession(
  modelPath: string,
  options: InferenceSession.SessionOptions = {},
): Promise<InferenceSession> {
  return InferenceSession.create(modelPath, {
    ...options,
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
  });
}

export async function loadWhisper(files: ModelFiles): Promise<WhisperModel> {
  const graphPaths = getGraphPaths(files.graphDirectory);
  return {
    metadata: JSON.parse(await readFile(graphPaths.metadata, 'utf8')) as WhisperMetadata,
    tokenizer: new WhisperTokenizer(await readFile(files.whisperTokens, 'utf8')),
    encoder: await createSession(graphPaths.encoder),
    decoder: await createSession(graphPaths.decoder),
  };
}

export async function loadConformer(files: ModelFiles): Promise<ConformerModel> {
  return {
    session: await createSession(getGraphPaths(files.graphDirectory).conformer),
    vocabulary: new CtcVocabulary(await readFile(files.conformerTokens, 'utf8')),
  };
}

/** Loads the models that every language needs. */
export async function loadSpeechModels(files: ModelFiles): Promise<SpeechModels> {
  return {
    voiceActivity: await createSession(getGraphPaths(files.graphDirectory).voiceActivity),
    whisper: await loadWhisper(files),
    speaker: await createSession(files.speaker),
  };
}
