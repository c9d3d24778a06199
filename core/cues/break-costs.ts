import { isSentenceBoundary } from '../sentences.ts';
import { normalizeWord } from '../text-splitting.ts';
import { getFunctionWords } from './function-words.ts';
import type { Token } from './tokens.ts';

/** The cost of ending a line or a cue at each kind of boundary. All other costs share this scale. */
export const BREAK_COSTS = {
  afterSentence: 0,
  afterClause: 2,
  beforeConjunction: 6,
  beforePhrase: 9,
  beforeDeterminer: 13,
  betweenWords: 17,
  afterModifier: 26,
  insideName: 45,
  afterFunctionWord: 70,
  insideWord: 500,
  besidePunctuation: 1000,
} as const;

const CLAUSE_END = /[,;:.!?…—–)、，；：،؛]["'”’»」』]*$/u;
const STARTS_WITH_CLOSING_MARK = /^(?:[、。，！？：；」』）ー]|[\p{Pe}\p{Pf},.!?:;%]+$)/u;
const OPENING_MARK = /^[\p{Ps}\p{Pi}¿¡-]+$/u;
const CAPITALIZED = /^\p{Lu}/u;
const NUMBER = /\d$/;
const HIRAGANA = /^[\u3041-\u309F]/;
const CHINESE_PARTICLE = /^[的了吗嗎呢吧]/;
const JAPANESE_PARTICLE = /^[はがをにでともへ]$/;

/** A Japanese phrase is a stem in kanji or katakana followed by endings and particles in hiragana. */
function getJapaneseBreakCost(text: string, nextText: string): number {
  if (text === 'を') return BREAK_COSTS.beforePhrase;
  if (HIRAGANA.test(nextText)) {
    return JAPANESE_PARTICLE.test(text) ? BREAK_COSTS.insideName : BREAK_COSTS.afterFunctionWord;
  }
  if (JAPANESE_PARTICLE.test(text)) return BREAK_COSTS.beforePhrase;
  return HIRAGANA.test(text) ? BREAK_COSTS.betweenWords : BREAK_COSTS.insideName;
}

function getUnpunctuatedBreakCost(text: string, nextText: string, language: string): number {
  if (language === 'ja') return getJapaneseBreakCost(text, nextText);
  if (CHINESE_PARTICLE.test(nextText)) return BREAK_COSTS.afterFunctionWord;
  if (CHINESE_PARTICLE.test(text)) return BREAK_COSTS.beforePhrase;
  const { determiners, prepositions, conjunctions, modifiers } = getFunctionWords(language);
  const word = normalizeWord(text);
  if (determiners.has(word) || prepositions.has(word) || conjunctions.has(word)) {
    return BREAK_COSTS.afterFunctionWord;
  }
  if (CAPITALIZED.test(text) && CAPITALIZED.test(nextText)) return BREAK_COSTS.insideName;
  if (modifiers.has(word)) return BREAK_COSTS.afterModifier;

  const nextWord = normalizeWord(nextText);
  if (conjunctions.has(nextWord)) return BREAK_COSTS.beforeConjunction;
  if (prepositions.has(nextWord)) return BREAK_COSTS.beforePhrase;
  if (determiners.has(nextWord)) return BREAK_COSTS.beforeDeterminer;
  return NUMBER.test(text) ? BREAK_COSTS.insideName : BREAK_COSTS.betweenWords;
}

/** Returns the cost of a break between the adjacent tokens `token` and `next`. */
export function getBreakCost({ text }: Token, next: Token, language: string): number {
  if (STARTS_WITH_CLOSING_MARK.test(next.text) || OPENING_MARK.test(text)) {
    return BREAK_COSTS.besidePunctuation;
  }
  if (isSentenceBoundary(text, next.text, language)) return BREAK_COSTS.afterSentence;
  if (CLAUSE_END.test(text)) {
    const isTitleOrInitial = text.endsWith('.') && CAPITALIZED.test(text);
    return isTitleOrInitial ? BREAK_COSTS.insideName : BREAK_COSTS.afterClause;
  }
  const wordCost = next.isWordStart ? 0 : BREAK_COSTS.insideWord;
  return wordCost + getUnpunctuatedBreakCost(text, next.text, language);
}
