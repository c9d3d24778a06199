import { splitIntoBatches } from './partition.ts';
import { createMasker, type GlossaryEntry } from './placeholders.ts';
import { prepareText, restoreText } from './text-preparation.ts';
import type { LanguagePair, TranslatedText, Translator } from './translator.ts';

/** Progress is reported, and cancellation checked, once for each batch. */
const BATCH_SIZE = 128;

const EMPTY_TRANSLATION: TranslatedText = { text: '', alignment: [] };

export interface TranslationOptions extends LanguagePair {
  translator: Translator;
  glossary?: readonly GlossaryEntry[];
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

async function translateInBatches(
  modelInputs: readonly string[],
  options: TranslationOptions,
): Promise<Map<string, TranslatedText>> {
  const { translator, sourceLanguage, targetLanguage, signal, onProgress } = options;
  const uniqueInputs = [...new Set(modelInputs)];
  const outputByInput = new Map<string, TranslatedText>();
  for (const sentences of splitIntoBatches(uniqueInputs, BATCH_SIZE)) {
    signal?.throwIfAborted();
    const outputs = await translator.translate({
      sourceLanguage,
      targetLanguage,
      sentences,
      signal,
    });
    sentences.forEach((sentence, index) => outputByInput.set(sentence, outputs[index]));
    onProgress?.(outputByInput.size / uniqueInputs.length);
  }
  return outputByInput;
}

/** Translates each distinct one of `chunkTexts` once, and returns a lookup of the translations. */
export async function translateChunks(
  chunkTexts: readonly string[],
  options: TranslationOptions,
): Promise<(chunkText: string) => TranslatedText> {
  const { sourceLanguage, targetLanguage, glossary = [] } = options;
  const maskText = createMasker(glossary, sourceLanguage);
  const modelInputs = chunkTexts.flatMap(
    (chunkText) => prepareText(chunkText, sourceLanguage, maskText).modelInput ?? [],
  );
  const outputByInput = await translateInBatches(modelInputs, options);

  return (chunkText) => {
    const source = prepareText(chunkText, sourceLanguage, maskText);
    const { text, alignment } = outputByInput.get(source.modelInput ?? '') ?? EMPTY_TRANSLATION;
    return { text: restoreText(text, source, targetLanguage).trim() || chunkText, alignment };
  };
}
