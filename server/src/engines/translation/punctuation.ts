const FULL_WIDTH_LANGUAGES = new Set(['ja', 'yue', 'zh-Hans', 'zh-Hant']);
const FULL_WIDTH_BY_ASCII: Record<string, string> = {
  ',': '，',
  '.': '。',
  '?': '？',
  '!': '！',
  ':': '：',
  ';': '；',
};
const JAPANESE_COMMA = '、';

/** ASCII punctuation next to an ideograph or kana. A full stop counts only at the end. */
const ASCII_PUNCTUATION_PATTERN =
  /(?<=[\u3040-\u9FFF”)]) ?(?:[,?!:;] ?|\.$)|[,?!:;] ?(?=[\u3040-\u9FFF“]|$)/g;

const ASCII_ELLIPSIS_PATTERN = /\.{3,}/g;
const ASCII_PARENTHESES_PATTERN = /(?<=[\u3040-\u9FFF]) ?\(([^()]*)\) ?/g;

/** Matches the text before the point at which a Spanish question or exclamation opens. */
const SPANISH_LEAD_IN_PATTERNS = [
  // A question tag: "Vienes, ¿verdad?"
  /^.*, (?=(?:no|sí|verdad|cierto|vale|de acuerdo|sabes)\?)/iu,
  // Reported speech: 'Dijo: "¡Vete!"'
  /^.*: ["“«]?/u,
  // An introduction before the first interrogative: "Ana, ¿dónde estás?"
  /^(?:.*?, )??["“«]?(?=(?:\p{L}{1,5} )?(?:qué|quién|cómo|cuál|cuán|dónde|adónde))/iu,
  // Names and interjections before a question: "Oye, Ana, ¿vienes ya?", but "¿Vienes, Ana?"
  /^(?:\p{L}+, )+(?=\p{Ll}+ .*\?$)/u,
  /^[^\p{L}\p{N}]*/u,
];

/** Some vocabularies lack "!", so the model ends an exclamation with a full stop. */
function restoreExclamationMark(translation: string, sourceText: string): string {
  const isMarkMissing = /[!！]["”»]?$/u.test(sourceText) && !/[!！?？]/u.test(translation);
  return isMarkMissing ? translation.replace(/[.。]?(["”»]?)\.?$/u, '!$1') : translation;
}

/** The Chinese model drops a quotation mark that opens a sentence. */
function restoreOpeningQuotationMark(translation: string, sourceText: string): string {
  const isMarkMissing = /^["“]/u.test(sourceText) && /^[^"“„「]+”/u.test(translation);
  return isMarkMissing ? `“${translation}` : translation;
}

/** Lyrics, titles and the parts of a long sentence have no full stop, but the model may add one. */
function removeAddedFullStop(translation: string, sourceText: string): string {
  return /\p{LC}$/u.test(sourceText)
    ? translation.replace(/(?<=[\p{Ll}\p{Lo}])[.。]$/u, '')
    : translation;
}

/** The vocabulary of the Spanish model lacks "¿" and "¡". */
function addInvertedMark(text: string, closingMark: string, openingMark: string): string {
  if (!text.includes(closingMark) || text.includes(openingMark)) return text;
  const clause = text.slice(0, text.indexOf(closingMark) + 1);
  const [leadIn] = SPANISH_LEAD_IN_PATTERNS.flatMap((pattern) => pattern.exec(clause) ?? []);
  return leadIn + openingMark + text.slice(leadIn.length);
}

function convertToFullWidth(text: string, language: string): string {
  return text
    .replace(ASCII_ELLIPSIS_PATTERN, '……')
    .replace(ASCII_PUNCTUATION_PATTERN, (match) => {
      const mark = match.trim();
      return language === 'ja' && mark === ',' ? JAPANESE_COMMA : FULL_WIDTH_BY_ASCII[mark];
    })
    .replace(ASCII_PARENTHESES_PATTERN, '（$1）');
}

/** Applies the punctuation conventions of `targetLanguage` that the models omit. */
export function correctPunctuation(
  translation: string,
  sourceText: string,
  targetLanguage: string,
): string {
  const text = restoreExclamationMark(removeAddedFullStop(translation, sourceText), sourceText);
  if (targetLanguage === 'es') return addInvertedMark(addInvertedMark(text, '?', '¿'), '!', '¡');
  if (!FULL_WIDTH_LANGUAGES.has(targetLanguage)) return text;
  return convertToFullWidth(restoreOpeningQuotationMark(text, sourceText), targetLanguage);
}
