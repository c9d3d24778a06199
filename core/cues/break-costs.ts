import { usesWordSpaces } from '../languages.ts';
import { isSentenceBoundary } from '../sentences.ts';
import { normalizeWord } from '../text-splitting.ts';
import { startsWithUnspacedCharacter } from '../word-joining.ts';
import { getFunctionWords } from './function-words.ts';
import type { Token } from './tokens.ts';

/** The cost of ending a line or a cue at each kind of boundary. All other costs share this scale. */
export const BREAK_COSTS = {
  afterSentence: 0,
  afterClause: 2,
  beforeConjunction: 6,
  beforePhrase: 9,
  beforeModifier: 14,
  betweenWords: 22,
  afterModifier: 30,
  insideName: 45,
  afterFunctionWord: 70,
  beforeParticle: 120,
  insideWord: 500,
  besidePunctuation: 1000,
} as const;

/** A break between cues interrupts reading more than one between lines. */
export const CUE_BREAK_WEIGHT = 2.2;

const CLAUSE_END = /[,;:.!?…—–)、，；：،؛]["'”’»」』]*$/u;
const STARTS_WITH_CLOSING_MARK = /^(?:[、。，！？：；」』）ー·]|[\p{Pe}\p{Pf},.!?:;%]+$)/u;
const OPENING_MARK = /^[\p{Ps}\p{Pi}¿¡-]+$/u;
const CAPITALIZED = /^\p{Lu}/u;
const STARTS_WITH_CAPITAL_OR_DIGIT = /^[\p{Lu}\d]/u;
/** Separates the parts of a foreign name in Chinese and Japanese. */
const ENDS_WITH_MIDDLE_DOT = /[·・•]$/;
const NUMBER = /\d$/;
const HIRAGANA = /^[\u3041-\u309F]/;
const SINGLE_IDEOGRAPH = /^[\u4E00-\u9FFF]$/;
/** Includes the postpositions, such as 上 for "on". */
const CHINESE_PARTICLE = /^[的地得了着著过過们們吗嗎呢吧上中里裡时時]\p{P}*$/u;
const ENDS_WITH_CHINESE_PARTICLE = /[的了]$/;
const JAPANESE_PARTICLE = /^[はがをにでともへのや]\p{P}*$/u;

/** A Japanese phrase is a stem in kanji or katakana followed by endings and particles in hiragana. */
function getJapaneseBreakCost(text: string, nextText: string): number {
  if (JAPANESE_PARTICLE.test(nextText)) return BREAK_COSTS.beforeParticle;
  if (text === 'を') return BREAK_COSTS.beforePhrase;
  if (HIRAGANA.test(nextText)) {
    return JAPANESE_PARTICLE.test(text) ? BREAK_COSTS.insideName : BREAK_COSTS.afterFunctionWord;
  }
  if (text === 'の') return BREAK_COSTS.beforeModifier;
  if (JAPANESE_PARTICLE.test(text)) return BREAK_COSTS.beforePhrase;
  return HIRAGANA.test(text.slice(-1)) ? BREAK_COSTS.betweenWords : BREAK_COSTS.insideName;
}

/** Returns the cost of a break beside a word of the language's lists, or else null. */
function findFunctionWordCost(text: string, nextText: string, language: string): number | null {
  const { determiners, prepositions, conjunctions, modifiers, ambiguousPronouns, genitives } =
    getFunctionWords(language);
  const word = normalizeWord(text);
  const nextWord = normalizeWord(nextText);
  if (determiners.has(word) || prepositions.has(word) || conjunctions.has(word)) {
    return BREAK_COSTS.afterFunctionWord;
  }
  if (conjunctions.has(nextWord)) return BREAK_COSTS.beforeConjunction;
  if (modifiers.has(word) || (ambiguousPronouns.has(word) && modifiers.has(nextWord))) {
    return BREAK_COSTS.afterModifier;
  }
  if (prepositions.has(nextWord) && !genitives.has(nextWord)) return BREAK_COSTS.beforePhrase;
  return determiners.has(nextWord) || modifiers.has(nextWord) ? BREAK_COSTS.beforeModifier : null;
}

function getContentWordCost(text: string, nextText: string): number {
  if (ENDS_WITH_CHINESE_PARTICLE.test(text)) return BREAK_COSTS.beforeModifier;
  const isInsideName =
    (CAPITALIZED.test(text) && STARTS_WITH_CAPITAL_OR_DIGIT.test(nextText)) ||
    // A word segmenter divides a name that its dictionary lacks into single ideographs.
    (SINGLE_IDEOGRAPH.test(text) && SINGLE_IDEOGRAPH.test(nextText));
  return isInsideName || NUMBER.test(text) ? BREAK_COSTS.insideName : BREAK_COSTS.betweenWords;
}

function getUnpunctuatedBreakCost(text: string, nextText: string, language: string): number {
  if (ENDS_WITH_MIDDLE_DOT.test(text)) return BREAK_COSTS.insideName;
  if (language === 'ja') return getJapaneseBreakCost(text, nextText);
  if (CHINESE_PARTICLE.test(nextText)) return BREAK_COSTS.beforeParticle;
  return findFunctionWordCost(text, nextText, language) ?? getContentWordCost(text, nextText);
}

/** Returns the cost of a break between the adjacent words `text` and `nextText`. */
export function getBreakCost(text: string, nextText: string, language: string): number {
  if (STARTS_WITH_CLOSING_MARK.test(nextText) || OPENING_MARK.test(text)) {
    return BREAK_COSTS.besidePunctuation;
  }
  if (isSentenceBoundary(text, nextText, language)) return BREAK_COSTS.afterSentence;
  if (CLAUSE_END.test(text)) {
    const isTitleOrInitial = text.endsWith('.') && CAPITALIZED.test(text);
    return isTitleOrInitial ? BREAK_COSTS.insideName : BREAK_COSTS.afterClause;
  }
  return getUnpunctuatedBreakCost(text, nextText, language);
}

/** Returns, for each of `tokens`, the text of the whole word that it is a part of. */
function listWordTexts(tokens: readonly Token[]): string[] {
  const wordTexts: string[] = [];
  const wordIndexes = tokens.map(({ text, isWordStart }, index) => {
    if (isWordStart || index === 0) wordTexts.push(text);
    else wordTexts[wordTexts.length - 1] += text;
    return wordTexts.length - 1;
  });
  return wordIndexes.map((wordIndex) => wordTexts[wordIndex]);
}

/** A space between two words of an unspaced script, such as Thai, ends a phrase or a sentence. */
function isPhraseSpace(token: Token, next: Token, language: string): boolean {
  return (
    !usesWordSpaces(language) &&
    next.separator === ' ' &&
    [token, next].every(({ text }) => startsWithUnspacedCharacter(text))
  );
}

/** Returns the cost of a break after each of `tokens`. */
export function listBreakCosts(tokens: readonly Token[], language: string): number[] {
  const wordTexts = listWordTexts(tokens);
  return tokens.map((token, index) => {
    const next = tokens.at(index + 1);
    if (!next) return BREAK_COSTS.afterSentence;
    if (isPhraseSpace(token, next, language)) return BREAK_COSTS.afterClause;
    if (next.isWordStart) return getBreakCost(wordTexts[index], wordTexts[index + 1], language);
    const cost = getBreakCost(token.text, next.text, language);
    return cost <= BREAK_COSTS.afterClause ? cost : cost + BREAK_COSTS.insideWord;
  });
}
