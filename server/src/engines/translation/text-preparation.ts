import {
  capitalizeFirstLetter,
  DECORATION_PATTERN,
  lowerCaseExceptPlaceholders,
  removePlaceholders,
  unmaskTranslation,
  type MaskedText,
} from './placeholders.ts';
import { correctPunctuation } from './punctuation.ts';

/** Dialogue dashes, speaker chevrons and decorations around a sentence. A minus sign is not one. */
const AFFIX = `(?:${DECORATION_PATTERN.source}|[-–—](?!\\d)|>>| )*`;
const AFFIXES_PATTERN = new RegExp(`^(${AFFIX})(.*?)(${AFFIX})$`, 'u');
const BRACKETED_PATTERN = /^(\[ ?)([^\]]*?)( ?\])$/;

/** Three capitals, because "I" and "OK" alone are ordinary spelling. */
const CAPITALS_PATTERN = /(?:\p{Lu}\P{L}*){3}/u;

const SINGLE_PHRASE_PATTERN = /^[\p{L}\p{M}' ]+\p{P}?$/u;
const REPEATED_PHRASE_PATTERN = /^([\p{L}\p{M} ]+)(?:[,.] (?:- )?\1)+(?=\p{P}?$)/iu;

const SOFT_HYPHEN = '\u00AD';

/** A longer chunk is a single word, such as encoded data, and would make the patterns slow. */
const MAX_TRANSLATABLE_LENGTH = 1000;

interface PreparedText {
  /** Null when the text has no word to translate. */
  modelInput: string | null;
  prefix: string;
  body: MaskedText;
  suffix: string;
  isUpperCase: boolean;
}

/** Replaces each run of whitespace and control characters with one space. */
function normalizeWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function splitAffixes(text: string): { prefix: string; bodyText: string; suffix: string } {
  const [, prefix, bodyText, suffix] = AFFIXES_PATTERN.exec(text)!;
  const bracketed = BRACKETED_PATTERN.exec(bodyText);
  if (!bracketed) return { prefix, bodyText, suffix };
  const [, openingBracket, innerText, closingBracket] = bracketed;
  return { prefix: prefix + openingBracket, bodyText: innerText, suffix: closingBracket + suffix };
}

/** The models add a dialogue dash to short phrases, or double them: "Gracias. Gracias." */
function removeAdditions(translation: string, sourceText: string): string {
  const text = sourceText.startsWith('-') ? translation : translation.replace(/^- /, '');
  return SINGLE_PHRASE_PATTERN.test(sourceText)
    ? text.replace(REPEATED_PHRASE_PATTERN, '$1')
    : text;
}

/** Extracts or masks the parts of `text` that a model would drop or corrupt. */
export function prepareText(
  text: string,
  language: string,
  maskText: (text: string) => MaskedText,
): PreparedText {
  const { prefix, bodyText, suffix } =
    text.length > MAX_TRANSLATABLE_LENGTH
      ? { prefix: text, bodyText: '', suffix: '' }
      : splitAffixes(normalizeWhitespace(text).replaceAll(SOFT_HYPHEN, '').normalize());
  const body = maskText(bodyText);
  const unmaskedText = removePlaceholders(body.text);
  const isUpperCase = CAPITALS_PATTERN.test(bodyText) && !/[\p{Ll}\p{Lo}]/u.test(unmaskedText);
  const casedText = isUpperCase
    ? capitalizeFirstLetter(lowerCaseExceptPlaceholders(body.text, language))
    : body.text;
  return {
    modelInput: /\p{L}/u.test(unmaskedText) ? casedText : null,
    prefix,
    body,
    suffix,
    isUpperCase,
  };
}

/** Reverses `prepareText` on a translation. An empty `modelOutput` yields the source text. */
export function restoreText(modelOutput: string, source: PreparedText, language: string): string {
  const { prefix, body, suffix, isUpperCase } = source;
  const output = removeAdditions(normalizeWhitespace(modelOutput), body.text);
  const text = output || body.text;
  const translation = /\p{L}/u.test(text) ? correctPunctuation(text, body.text, language) : text;
  const casedTranslation = isUpperCase ? translation.toLocaleUpperCase(language) : translation;
  return prefix + unmaskTranslation(casedTranslation, body) + suffix;
}
