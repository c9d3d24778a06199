import { MODEL_CATALOG, type Model } from '../models/catalog.ts';
import { createBergamotTranslator } from './bergamot/bergamot-translator.ts';
import { createChatTranslator } from './chat-translator.ts';
import type { TranslationSettings } from './settings.ts';
import { hasLanguagePair, type LanguagePairs, type Translator } from './translator.ts';

function mergeLanguagePairs(first: LanguagePairs, second: LanguagePairs): LanguagePairs {
  const mergedPairs = { ...first };
  for (const [sourceLanguage, targetLanguages] of Object.entries(second)) {
    mergedPairs[sourceLanguage] = [
      ...new Set([...(first[sourceLanguage] ?? []), ...targetLanguages]),
    ];
  }
  return mergedPairs;
}

/** Returns a translator that uses `fallback` only for the pairs that `preferred` does not offer. */
export function combineTranslators(preferred: Translator, fallback: Translator): Translator {
  return {
    async translate(request) {
      const needsFallback =
        hasLanguagePair(await fallback.listLanguagePairs(), request) &&
        !hasLanguagePair(await preferred.listLanguagePairs(), request);
      return (needsFallback ? fallback : preferred).translate(request);
    },
    async listLanguagePairs() {
      return mergeLanguagePairs(
        await preferred.listLanguagePairs(),
        await fallback.listLanguagePairs(),
      );
    },
    async close() {
      await Promise.all([preferred.close(), fallback.close()]);
    },
  };
}

/** Starts no process and contacts no server until it is used. `catalog` has the model addresses. */
export function createTranslator(
  settings: TranslationSettings,
  catalog: readonly Model[] = MODEL_CATALOG,
): Translator {
  const bergamot = createBergamotTranslator(settings, catalog);
  return settings.chatServer
    ? combineTranslators(bergamot, createChatTranslator(settings.chatServer))
    : bergamot;
}
