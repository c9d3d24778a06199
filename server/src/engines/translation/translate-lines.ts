import { splitWords } from '../../../../core/text-splitting.ts';
import { joinWords } from '../../../../core/word-joining.ts';
import { splitChunks } from './sentence-chunks.ts';
import { translateChunks, type TranslationOptions } from './translate-chunks.ts';

/** Returns one translated line for each of `lines`, which may hold any number of sentences. */
export async function translateLines(
  lines: readonly string[],
  options: TranslationOptions,
): Promise<string[]> {
  const { sourceLanguage, targetLanguage } = options;
  const chunkTextsByLine = lines.map((line) => {
    const words = splitWords(line, sourceLanguage);
    return splitChunks(words, sourceLanguage).map((chunk) => joinWords(chunk, sourceLanguage));
  });
  const getTranslation = await translateChunks(chunkTextsByLine.flat(), options);
  return chunkTextsByLine.map((chunkTexts) =>
    joinWords(chunkTexts.map(getTranslation), targetLanguage),
  );
}
