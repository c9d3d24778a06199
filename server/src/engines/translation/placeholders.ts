import { usesWordSpaces } from '../../../../core/languages.ts';
import { escapeRegExp } from '../../../../core/regexp.ts';

export interface GlossaryEntry {
  term: string;
  /** Null keeps `term` untranslated. */
  translation: string | null;
}

export interface MaskedText {
  text: string;
  /** The text that replaces placeholder ZX1 is at index 0. */
  replacements: string[];
}

/** Models copy a token that resembles a product code. */
const PLACEHOLDER_PATTERN = /ZX ?(\d+)/gi;

/** One formatting tag, emoji or sign such as the music note. */
export const DECORATION_PATTERN =
  /<\/?[a-z][^<>]{0,40}>|\{\\[^{}]*\}|[\d#*]\uFE0F?\u20E3|(?!°)[\p{So}\p{Extended_Pictographic}]\p{Emoji_Modifier}?\uFE0F?\u200D?/u;

/** Text that a model would drop, because its vocabulary lacks the characters, or would rewrite. */
const VERBATIM_PATTERNS = [
  new RegExp(`(?:${DECORATION_PATTERN.source})+`, 'u'),
  /(?:https?:\/\/|www\.)[!-~]*[\w/]/u,
  // Markup characters, such as <"x"> and -->.
  /<[!-~]{1,20}>|-*[<>{}]+/u,
  // A token around a symbol, such as an email address, "#tag", "C++" or "20°C".
  /(?:\w[\w.,-]{0,64})?(?:(?![$£€<>])[@#^\\`°§•′″\p{No}\p{Sc}\p{Sm}]\w*(?:[.,-]\w+)*)+/u,
  // A file name, a domain name or an identifier.
  /\b\w[\w-]*(?:\.[a-z][a-z\d]{1,3})+\b|\w*_\w*/u,
  // Models repeat or skip digits in a long number.
  /\b\d{7,}\b/u,
  // Text that would be mistaken for a placeholder.
  /[Zz][Xx] ?\d+/u,
];

/** In English text, a word with a letter outside ASCII is foreign. Common loanwords have "é". */
const NON_ENGLISH_WORD_PATTERN = /[A-Za-zé]*(?![A-Za-zé])[\p{L}\p{M}]+/u;

function formatPlaceholder(replacementIndex: number): string {
  return `ZX${replacementIndex + 1}`;
}

export function capitalizeFirstLetter(text: string): string {
  return text.replace(/\p{L}/u, (letter) => letter.toUpperCase());
}

/** Maps each spelling of a term to its replacement. "Will" has no lower-case spelling. */
export function listTermReplacements(glossary: readonly GlossaryEntry[]): Map<string, string> {
  const replacementBySpelling = new Map<string, string>();
  const caseConversions = [
    (text: string): string => text.toUpperCase(),
    capitalizeFirstLetter,
    (text: string): string => text,
  ];
  for (const convertCase of caseConversions) {
    for (const { term, translation } of glossary) {
      const spelling = convertCase(term.trim().normalize());
      const replacement = convertCase(translation?.trim() || term.trim());
      // A phone's keyboard types ’ where the recogniser writes '.
      for (const apostrophe of ["'", '’']) {
        replacementBySpelling.set(spelling.replace(/['’]/g, apostrophe), replacement);
      }
    }
  }
  replacementBySpelling.delete('');
  return replacementBySpelling;
}

function buildTermPattern(spellings: readonly string[], language: string): RegExp {
  // Korean attaches particles to a name, and unspaced languages mark no word boundary.
  const wordCharacter =
    usesWordSpaces(language) && language !== 'ko' ? '[\\p{L}\\p{M}\\p{N}]' : '[A-Za-z]';
  const alternatives = spellings
    .toSorted((first, second) => second.length - first.length)
    .map(escapeRegExp);
  return new RegExp(`(?<!${wordCharacter})(?:${alternatives.join('|')})(?!${wordCharacter})`, 'u');
}

/** Returns a function that replaces glossary terms and verbatim text with numbered placeholders. */
export function createMasker(
  glossary: readonly GlossaryEntry[],
  sourceLanguage: string,
): (text: string) => MaskedText {
  const replacementBySpelling = listTermReplacements(glossary);
  const spellings = [...replacementBySpelling.keys()];
  const patterns = [
    ...(spellings.length > 0 ? [buildTermPattern(spellings, sourceLanguage)] : []),
    ...VERBATIM_PATTERNS,
    ...(sourceLanguage === 'en' ? [NON_ENGLISH_WORD_PATTERN] : []),
  ];
  const maskPattern = new RegExp(patterns.map((pattern) => pattern.source).join('|'), 'gu');

  return (text) => {
    const replacements: string[] = [];
    const getPadding = (offset: number): string =>
      /[\p{L}\p{N}]/u.test(text.charAt(offset)) ? ' ' : '';
    const maskedText = text.replace(maskPattern, (match, offset: number) => {
      const placeholder = formatPlaceholder(replacements.length);
      replacements.push(replacementBySpelling.get(match) ?? match);
      return getPadding(offset - 1) + placeholder + getPadding(offset + match.length);
    });
    return { text: maskedText, replacements };
  };
}

export function removePlaceholders(text: string): string {
  return text.replace(PLACEHOLDER_PATTERN, '');
}

export function lowerCaseExceptPlaceholders(text: string, language: string): string {
  return text
    .toLocaleLowerCase(language)
    .replace(PLACEHOLDER_PATTERN, (placeholder) => placeholder.toUpperCase());
}

/** Inserts each placeholder that the model dropped, at about its position in the source text. */
function insertMissingPlaceholders(translation: string, source: MaskedText): string {
  const presentNumbers = Array.from(translation.matchAll(PLACEHOLDER_PATTERN), (match) => match[1]);
  const words = translation.split(' ');
  for (const match of source.text.matchAll(PLACEHOLDER_PATTERN)) {
    const [placeholder, number] = match;
    if (presentNumbers.includes(number)) continue;
    words.splice(Math.round((match.index / source.text.length) * words.length), 0, placeholder);
  }
  return words.join(' ');
}

/** Returns `translation` with every one of `source.replacements` in it. */
export function unmaskTranslation(translation: string, source: MaskedText): string {
  return insertMissingPlaceholders(translation, source).replace(
    PLACEHOLDER_PATTERN,
    (placeholder, number: string) => source.replacements[Number(number) - 1] ?? placeholder,
  );
}
