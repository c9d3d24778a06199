import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { parseEnvironment } from '../../configuration.ts';
import {
  getWhisperFileNames,
  getWhisperModelName,
  WHISPER_SIZES,
  type WhisperSize,
} from '../models/catalog.ts';
import { CACHE_DIRECTORY, getModelDirectory } from '../models/model-directory.ts';

const CONFORMER_MODEL_NAME = 'sherpa-onnx-nemo-ctc-en-conformer-small';
const SPEAKER_MODEL_NAME = '3dspeaker_speech_campplus_sv_en_voxceleb_16k';
const VOICE_ACTIVITY_MODEL_NAME = 'silero_vad';

export interface SpeechSettings {
  whisperSize: WhisperSize;
  modelDirectory: string;
  /** Holds the rebuilt graphs. It is separate because `modelDirectory` may be read-only. */
  graphCacheDirectory: string;
  threadCount: number;
}

export type ModelPaths = Record<
  | 'whisperEncoder'
  | 'whisperDecoder'
  | 'whisperTokens'
  | 'conformer'
  | 'conformerTokens'
  | 'speaker'
  | 'voiceActivity',
  string
>;

const environmentSchema = z.object({
  WHISPER_MODEL: z.enum(WHISPER_SIZES),
  SPEECH_THREAD_COUNT: z.coerce.number().int().positive().default(availableParallelism),
});

/** WHISPER_MODEL is required unless the caller passes `defaultWhisperSize`. */
export function readSpeechSettings(
  environment: NodeJS.ProcessEnv,
  defaultWhisperSize?: WhisperSize,
): SpeechSettings {
  const values = parseEnvironment(environmentSchema, {
    ...environment,
    WHISPER_MODEL: environment.WHISPER_MODEL || defaultWhisperSize,
  });
  return {
    whisperSize: values.WHISPER_MODEL,
    modelDirectory: getModelDirectory(environment),
    graphCacheDirectory: join(CACHE_DIRECTORY, 'graphs'),
    threadCount: values.SPEECH_THREAD_COUNT,
  };
}

export function listSpeechModelNames({ whisperSize }: SpeechSettings): string[] {
  return [
    getWhisperModelName(whisperSize),
    CONFORMER_MODEL_NAME,
    SPEAKER_MODEL_NAME,
    VOICE_ACTIVITY_MODEL_NAME,
  ];
}

export function getModelPaths({ modelDirectory, whisperSize }: SpeechSettings): ModelPaths {
  const whisperDirectory = join(modelDirectory, getWhisperModelName(whisperSize));
  const whisperFileNames = getWhisperFileNames(whisperSize);
  return {
    whisperEncoder: join(whisperDirectory, whisperFileNames.encoder),
    whisperDecoder: join(whisperDirectory, whisperFileNames.decoder),
    whisperTokens: join(whisperDirectory, whisperFileNames.tokens),
    conformer: join(modelDirectory, CONFORMER_MODEL_NAME, 'model.int8.onnx'),
    conformerTokens: join(modelDirectory, CONFORMER_MODEL_NAME, 'tokens.txt'),
    speaker: join(modelDirectory, SPEAKER_MODEL_NAME, `${SPEAKER_MODEL_NAME}.onnx`),
    voiceActivity: join(modelDirectory, VOICE_ACTIVITY_MODEL_NAME, 'silero_vad.onnx'),
  };
}
