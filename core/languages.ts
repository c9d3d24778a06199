import { LANGUAGES, type Language } from './language-table.ts';
import type { Translation } from './model.ts';

const LANGUAGE_BY_CODE = new Map(LANGUAGES.map((language) => [language.code, language]));
const RIGHT_TO_LEFT_CODES = new Set(['ar', 'fa', 'he', 'ps', 'sd', 'ug', 'ur', 'yi']);
const UNSPACED_CODES = new Set(['bo', 'ja', 'km', 'lo', 'my', 'th', 'yue', 'zh-Hans', 'zh-Hant']);

export const LEFT_TO_RIGHT_MARK = '\u200E';
export const RIGHT_TO_LEFT_MARK = '\u200F';

export function findLanguage(code: string): Language | undefined {
  return LANGUAGE_BY_CODE.get(code);
}

/** Returns the English name of the language, or `code` itself if the table lacks it. */
export function getLanguageName(code: string): string {
  return findLanguage(code)?.name ?? code;
}

export function isRightToLeft(code: string): boolean {
  return RIGHT_TO_LEFT_CODES.has(code);
}

/** Returns false for languages that are written without spaces between words. */
export function usesWordSpaces(code: string): boolean {
  return !UNSPACED_CODES.has(code);
}

/** Returns the transcript's language, followed by those of the finished translations. */
export function listReadyLanguages(
  project: { language: string },
  translations: readonly Translation[],
): string[] {
  const readyTranslations = translations.filter(({ status }) => status === 'ready');
  return [project.language, ...readyTranslations.map(({ language }) => language)];
}
