import {
  assertLanguagePair,
  buildLanguagePairs,
  type TranslationRequest,
  type Translator,
} from '../../src/engines/translation/translator.ts';

interface FakeTranslatorOptions {
  /** Any two of these form a pair. */
  languages?: string[];
  /** Throw from this function to make a translation fail. */
  translateSentence?: (sentence: string, targetLanguage: string) => string | Promise<string>;
}

interface FakeTranslator extends Translator {
  requests: TranslationRequest[];
}

/** Leaves words with a digit unchanged, as a model leaves the glossary's placeholders. */
function appendLanguageToWords(sentence: string, targetLanguage: string): string {
  return sentence.replace(/[\p{L}\p{M}\p{N}']+/gu, (word) =>
    /\d/.test(word) ? word : `${word}-${targetLanguage}`,
  );
}

/** By default, translates "Hello world." into Spanish as "Hello-es world-es." */
export function createFakeTranslator({
  languages = ['en', 'es', 'fr', 'de', 'he', 'ja', 'zh-Hans'],
  translateSentence = appendLanguageToWords,
}: FakeTranslatorOptions = {}): FakeTranslator {
  const pairs = buildLanguagePairs(languages, languages);
  const requests: TranslationRequest[] = [];
  return {
    requests,
    async translate(request) {
      assertLanguagePair(pairs, request);
      requests.push(request);
      const texts = await Promise.all(
        request.sentences.map((sentence) => translateSentence(sentence, request.targetLanguage)),
      );
      return texts.map((text) => ({ text, alignment: [] }));
    },
    listLanguagePairs: () => Promise.resolve(pairs),
    close: () => Promise.resolve(),
  };
}
