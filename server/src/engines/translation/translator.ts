/** The target language codes for each source language code, as in core/language-table.ts. */
export type LanguagePairs = Record<string, string[]>;

export interface LanguagePair {
  sourceLanguage: string;
  targetLanguage: string;
}

export interface TranslationRequest extends LanguagePair {
  /** Each sentence is one non-empty line. */
  sentences: string[];
  signal?: AbortSignal;
}

/**
 * The translation from `targetPosition` up to the next link renders the source word whose centre
 * is at `sourcePosition`. Positions are fractions of a text's length, from 0 to 1, so that they
 * remain usable after small changes to either text.
 */
interface AlignmentLink {
  sourcePosition: number;
  targetPosition: number;
}

export interface TranslatedText {
  text: string;
  /** Sorted by `targetPosition`. Empty when the engine reports no word alignment. */
  alignment: AlignmentLink[];
}

export interface Translator {
  /** Returns one translation for each of `request.sentences`, in the same order. */
  translate(request: TranslationRequest): Promise<TranslatedText[]>;
  /** Returns the pairs that `translate` can serve now. */
  listLanguagePairs(): Promise<LanguagePairs>;
  close(): Promise<void>;
}

export function hasLanguagePair(pairs: LanguagePairs, pair: LanguagePair): boolean {
  return (
    Object.hasOwn(pairs, pair.sourceLanguage) &&
    pairs[pair.sourceLanguage].includes(pair.targetLanguage)
  );
}

/** Pairs every source language with every target language other than itself. */
export function buildLanguagePairs(
  sourceLanguages: readonly string[],
  targetLanguages: readonly string[],
): LanguagePairs {
  const pairs: LanguagePairs = {};
  for (const sourceLanguage of sourceLanguages) {
    const otherLanguages = targetLanguages.filter((language) => language !== sourceLanguage);
    if (otherLanguages.length > 0) pairs[sourceLanguage] = otherLanguages;
  }
  return pairs;
}

export function assertLanguagePair(pairs: LanguagePairs, pair: LanguagePair): void {
  if (!hasLanguagePair(pairs, pair)) {
    throw new Error(
      `No model translates sourceLanguage "${pair.sourceLanguage}" to targetLanguage "${pair.targetLanguage}"`,
    );
  }
}
