import { CHARS_PER_LINE_RANGE } from '../limits.ts';
import type { FrameRange, SegmentContent, Word } from '../model.ts';
import { splitText } from '../text-splitting.ts';
import { distributeFrames, sortByStartFrame } from '../transcript/word-timing.ts';
import { getWordSeparator, joinWords } from '../word-joining.ts';
import { removeDisfluencies } from './disfluencies.ts';
import type { CueContext } from './style.ts';
import { getTextWidth } from './text-width.ts';

/** The unit that no break divides: a word, an unspaced character or a part of a long word. */
export interface Token {
  text: string;
  /** The text between the previous token and this one when they share a line. */
  separator: string;
  isWordStart: boolean;
}

export interface TimedToken extends Token, FrameRange {
  isParagraphStart: boolean;
}

const COMPOUND_PARTS = /[^-/—]+[-/—]*|[-/—]+/g;
/** Latin to Arabic letters without a hyphen or slash: most words, which need no splitting. */
const SINGLE_TOKEN_WORD = /^[a-zA-Z\u00C0-\u06FF'.,?!]+$/u;
const MAX_TOKEN_WIDTH = CHARS_PER_LINE_RANGE.min;
const MIN_LAST_PART_WIDTH = 4;

function splitOverlongText(text: string): string[] {
  const width = getTextWidth(text);
  if (width <= MAX_TOKEN_WIDTH) return [text];
  const partWidth = Math.min(MAX_TOKEN_WIDTH, width - MIN_LAST_PART_WIDTH);
  let part = '';
  for (const character of text) {
    if (getTextWidth(part + character) > partWidth) break;
    part += character;
  }
  return [part, ...splitOverlongText(text.slice(part.length))];
}

/**
 * Splits a word after its hyphens and slashes, and into parts that fit the narrowest line. The
 * parts do not depend on the style, so cues of any style can be matched with the transcript.
 */
function splitWord(text: string): string[] {
  return (text.match(COMPOUND_PARTS) ?? []).flatMap(splitOverlongText);
}

/** Returns the trimmed, non-empty lines of `text`. */
export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** Returns `text` on one line. A line break in an unspaced script leaves no space. */
export function joinLines(text: string, language: string): string {
  const lines = splitLines(text).map((line) => ({ text: line }));
  return joinWords(lines, language);
}

export function tokenizeText(text: string, language: string): Token[] {
  const spacedTexts = joinLines(text, language).match(/\S+/g) ?? [];
  return spacedTexts.flatMap((spacedText, index) => {
    const separator = index === 0 ? getWordSeparator('', { text: spacedText }, language) : ' ';
    return splitText(spacedText, language).flatMap((wordText, wordIndex) =>
      splitWord(wordText).map((part, partIndex) => ({
        text: part,
        separator: wordIndex === 0 && partIndex === 0 ? separator : '',
        isWordStart: partIndex === 0,
      })),
    );
  });
}

function splitTimedWord(word: Word, language: string): Word[] {
  if (SINGLE_TOKEN_WORD.test(word.text) && word.text.length <= MAX_TOKEN_WIDTH) return [word];
  const texts = splitText(word.text, language).flatMap(splitWord);
  return distributeFrames(
    texts.map((text) => ({ ...word, text })),
    word,
  );
}

function tokenizeSegment(segment: SegmentContent, { language }: CueContext): TimedToken[] {
  const tokens: TimedToken[] = [];
  for (const word of removeDisfluencies(segment.words, language)) {
    const separator = getWordSeparator(tokens.at(-1)?.text ?? '', word, language);
    splitTimedWord(word, language).forEach(({ text, startFrame, endFrame }, partIndex) => {
      tokens.push({
        text,
        separator: partIndex === 0 ? separator : '',
        isWordStart: partIndex === 0,
        isParagraphStart: tokens.length === 0,
        startFrame,
        endFrame,
      });
    });
  }
  return tokens;
}

/** Returns the tokens that cues show for `segments`: every word except fillers and stutters. */
export function tokenizeSegments(
  segments: readonly SegmentContent[],
  context: CueContext,
): TimedToken[] {
  return sortByStartFrame(segments).flatMap((segment) => tokenizeSegment(segment, context));
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map(({ text, separator }, index) => (index === 0 ? text : separator + text))
    .join('');
}
