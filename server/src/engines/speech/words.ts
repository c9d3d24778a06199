import { isSentenceBoundary } from '../../../../core/sentences.ts';
import { calculateMean } from './vectors.ts';

/** `text` includes adjacent punctuation. `confidence` is from 0 to 1. */
export interface RecognizedWord {
  text: string;
  /** As in `Word`: only for a script without word spaces. */
  hasSpaceBefore?: boolean;
  confidence: number;
}

export interface TimeSpan {
  startSec: number;
  endSec: number;
}

export interface TimedWord extends RecognizedWord, TimeSpan {}

const WORD_PARTS_PATTERN = /^([^\p{L}\p{M}\p{N}]*)(.*?)([^\p{L}\p{M}\p{N}]*)$/su;

/** Returns the letters and digits of `text` in lower case, for comparing words. */
export function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function splitPunctuation(text: string): { prefix: string; stem: string; suffix: string } {
  const [, prefix, stem, suffix] = WORD_PARTS_PATTERN.exec(text) as RegExpExecArray;
  return { prefix, stem, suffix };
}

/** Returns true if a capitalised word after `words` would start a sentence. */
export function endsSentence(words: readonly RecognizedWord[], language: string): boolean {
  const lastWord = words.at(-1);
  return !lastWord || isSentenceBoundary(lastWord.text, '', language);
}

export function getMeanConfidence(words: readonly RecognizedWord[]): number {
  return calculateMean(words.map(({ confidence }) => confidence));
}

export function isCapitalized(text: string): boolean {
  return /^\p{Lu}/u.test(splitPunctuation(text).stem);
}

export function capitalizeText(text: string): string {
  const { prefix, stem, suffix } = splitPunctuation(text);
  const hasOwnCapitals = /\p{Lu}/u.test(stem);
  return hasOwnCapitals
    ? text
    : prefix +
        stem.replace(/^\p{Changes_When_Titlecased}/u, (letter) => letter.toUpperCase()) +
        suffix;
}

export function capitalizeFirstWord<Word extends RecognizedWord>(words: readonly Word[]): Word[] {
  return words.map((word, index) =>
    index === 0 ? { ...word, text: capitalizeText(word.text) } : word,
  );
}

export function getDurationSec(span: TimeSpan): number {
  return span.endSec - span.startSec;
}

export function getMidpointSec(span: TimeSpan): number {
  return (span.startSec + span.endSec) / 2;
}

/** Returns the span from the start of the first of `spans` to the end of the last. */
export function getOverallSpan(spans: readonly TimeSpan[]): TimeSpan {
  return { startSec: spans[0].startSec, endSec: spans[spans.length - 1].endSec };
}

export function shiftSpan<Span extends TimeSpan>(span: Span, offsetSec: number): Span {
  return { ...span, startSec: span.startSec + offsetSec, endSec: span.endSec + offsetSec };
}

/** Splits `items` into consecutive groups, starting one wherever `startsGroup` returns true. */
export function splitIntoGroups<Item>(
  items: readonly Item[],
  startsGroup: (item: Item, previous: Item, group: readonly Item[]) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const group = groups.at(-1);
    if (group && !startsGroup(item, items[index - 1], group)) group.push(item);
    else groups.push([item]);
  });
  return groups;
}
