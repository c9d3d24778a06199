import { joinTokens, tokenizeText, type Token } from '../../../../core/cues/tokens.ts';
import { usesWordSpaces } from '../../../../core/languages.ts';
import type { TranslatedText } from './translator.ts';

/** ICU chooses its dictionary by script, so one segmenter serves every unspaced language. */
const WORD_SEGMENTER = new Intl.Segmenter('und', { granularity: 'word' });

export interface TargetToken extends Token {
  /** Where the source chunk says what this token says, as a fraction of the chunk's length. */
  sourcePosition: number;
}

/** Without an alignment, a token has the same position in the source as in the translation. */
export function tokenizeTranslation(
  translation: TranslatedText,
  targetLanguage: string,
): TargetToken[] {
  const tokens = tokenizeText(translation.text, targetLanguage);
  const text = joinTokens(tokens);
  const dictionaryWords = usesWordSpaces(targetLanguage) ? null : WORD_SEGMENTER.segment(text);

  let endOffset = 0;
  return tokens.map((token) => {
    const startOffset = text.indexOf(token.text, endOffset);
    endOffset = startOffset + token.text.length;
    const position = (startOffset + endOffset) / 2 / text.length;
    const link = translation.alignment.findLast(({ targetPosition }) => targetPosition <= position);
    return {
      ...token,
      isWordStart: dictionaryWords
        ? dictionaryWords.containing(startOffset)?.index === startOffset
        : token.isWordStart,
      sourcePosition: link?.sourcePosition ?? position,
    };
  });
}
