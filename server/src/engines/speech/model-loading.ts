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

/**
 * Sessions are single-threaded: one chunk per core scales better than one chunk on all cores. They
 * run in turn, so without arenas of their own they share their working memory.
 */
export function createSession(
  modelPath: string,
  options: InferenceSession.SessionOptions = {},
): Promise<InferenceSession> {
  return InferenceSession.create(modelPath, {
    ...options,
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    enableMemPattern: false,
    enableCpuMemArena: false,
  });
}

export async function loadWhisper(files: ModelFiles): Promise<WhisperModel> {
  const graphPaths = getGraphPaths(files.graphDirectory);
  return {
    metadata: JSON.parse(await readFile(graphPaths.metadata, 'utf8')) as WhisperMetadata,
    tokenizer: new WhisperTokenizer(await readFile(files.whisperTokens, 'utf8')),
    encoder: await createSession(graphPaths.encoder),
    // The optimiser would move the transposes of the cross-attention, which makes it slower.
    decoder: await createSession(graphPaths.decoder, { graphOptimizationLevel: 'disabled' }),
  };
}

async function loadConformer(files: ModelFiles): Promise<ConformerModel> {
  return {
    session: await createSession(getGraphPaths(files.graphDirectory).conformer),
    vocabulary: new CtcVocabulary(await readFile(files.conformerTokens, 'utf8')),
  };
}

function cacheResult<Result>(createResult: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= createResult());
}

/** Each model loads at its first use. */
export interface SpeechModels {
  getVoiceActivity(): Promise<InferenceSession>;
  getWhisper(): Promise<WhisperModel>;
  getConformer(): Promise<ConformerModel>;
  getSpeaker(): Promise<InferenceSession>;
}

export function createSpeechModels(files: ModelFiles): SpeechModels {
  const graphPaths = getGraphPaths(files.graphDirectory);
  return {
    getVoiceActivity: cacheResult(() => createSession(graphPaths.voiceActivity)),
    getWhisper: cacheResult(() => loadWhisper(files)),
    getConformer: cacheResult(() => loadConformer(files)),
    getSpeaker: cacheResult(() => createSession(files.speaker)),
  };
}
