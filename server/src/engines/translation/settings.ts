import { z } from 'zod';
import { findLanguage } from '../../../../core/languages.ts';
import { parseEnvironment } from '../../configuration.ts';
import { getModelDirectory } from '../models/model-directory.ts';

const DEFAULT_PROCESS_COUNT = 2;

export interface ChatServerSettings {
  /** The address that `/chat/completions` is appended to. */
  baseUrl: string;
  /** The server translates between any two of these languages. */
  languages: string[];
  model?: string;
  apiKey?: string;
}

export interface BergamotSettings {
  modelDirectory: string;
  isDownloadAllowed: boolean;
  processCount: number;
}

export interface TranslationSettings extends BergamotSettings {
  chatServer: ChatServerSettings | null;
}

const languageCodeSchema = z.string().refine((code) => findLanguage(code) !== undefined, {
  error: (issue) => `Unknown language code "${String(issue.input)}"`,
});

const bergamotSchema = z.object({
  TRANSLATION_ALLOW_DOWNLOADS: z.stringbool().default(true),
  TRANSLATION_PROCESS_COUNT: z.coerce.number().int().positive().default(DEFAULT_PROCESS_COUNT),
});

const chatServerSchema = z.object({
  TRANSLATION_SERVER_URL: z.url({ protocol: /^https?$/ }),
  TRANSLATION_SERVER_LANGUAGES: z
    .string()
    .transform((codes) => codes.split(',').map((code) => code.trim()))
    .pipe(z.array(languageCodeSchema).min(2)),
  TRANSLATION_SERVER_MODEL: z.string().optional(),
  TRANSLATION_SERVER_API_KEY: z.string().optional(),
});

function readChatServerSettings(environment: NodeJS.ProcessEnv): ChatServerSettings {
  const values = parseEnvironment(chatServerSchema, environment);
  return {
    baseUrl: values.TRANSLATION_SERVER_URL.replace(/\/$/, ''),
    languages: values.TRANSLATION_SERVER_LANGUAGES,
    model: values.TRANSLATION_SERVER_MODEL,
    apiKey: values.TRANSLATION_SERVER_API_KEY,
  };
}

export function readTranslationSettings(environment: NodeJS.ProcessEnv): TranslationSettings {
  const values = parseEnvironment(bergamotSchema, environment);
  return {
    modelDirectory: getModelDirectory(environment),
    isDownloadAllowed: values.TRANSLATION_ALLOW_DOWNLOADS && environment.EDITION !== 'on-premise',
    processCount: values.TRANSLATION_PROCESS_COUNT,
    chatServer: environment.TRANSLATION_SERVER_URL ? readChatServerSettings(environment) : null,
  };
}
