import { LANGUAGES } from '../../../../../core/language-table.ts';
import type { WhisperSize } from '../../models/catalog.ts';

const WHISPER_CODE_BY_LANGUAGE: Partial<Record<string, string>> = {
  fil: 'tl',
  jv: 'jw',
  nb: 'no',
  'zh-Hans': 'zh',
  'zh-Hant': 'zh',
};

type PromptByLanguage = Partial<Record<string, string>>;

/** Whisper continues in the script of its prompt, and punctuates Chinese with ASCII commas. */
export const SCRIPT_PROMPTS: PromptByLanguage = {
  'zh-Hans': '大家好,欢迎收听。这个问题,我们来说说吧,',
  'zh-Hant': '大家好,歡迎收聽。這個問題,我們來說說吧,',
};

/** Without an example, Whisper often omits punctuation, repeated words and "you know". */
export const STYLE_PROMPTS: PromptByLanguage = {
  en: " Is it? Well, you know, I, I think that's right.",
};

const SIZES_WITH_CANTONESE: readonly WhisperSize[] = ['large-v3', 'turbo'];

export function getWhisperLanguageCode(language: string): string {
  return WHISPER_CODE_BY_LANGUAGE[language] ?? language;
}

/** Uyghur is in the language table only for translation. */
export function listWhisperLanguages(size: WhisperSize): string[] {
  const unsupportedCodes = SIZES_WITH_CANTONESE.includes(size) ? ['ug'] : ['ug', 'yue'];
  return LANGUAGES.map(({ code }) => code).filter((code) => !unsupportedCodes.includes(code));
}
