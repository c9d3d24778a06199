import type { FrameRate, RowChanges, Segment } from '../model.ts';
import { escapeRegExp } from '../regexp.ts';
import { joinWords, startsWithUnspacedCharacter } from '../word-joining.ts';
import { saveWords } from './paragraphs.ts';
import { correctWords } from './word-correction.ts';

export interface SearchQuery {
  text: string;
  /** When true, "Jon" does not match in "Jonathan". It has no effect in unspaced scripts. */
  isWholeWord: boolean;
}

export interface SearchMatch {
  segment: Segment;
  /** The matched characters of `joinWords(segment.words)`. The end is exclusive. */
  startOffset: number;
  endOffset: number;
  /** The words that contain the match. The end is exclusive. */
  startWordIndex: number;
  endWordIndex: number;
}

interface IndexedText {
  text: string;
  wordOffsets: number[];
}

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

/** Segments are immutable, so each keystroke of a query reuses their joined text. */
const indexedTextBySegment = new WeakMap<Segment, IndexedText>();

function getIndexedText(segment: Segment): IndexedText {
  const cachedText = indexedTextBySegment.get(segment);
  if (cachedText) return cachedText;
  const text = joinWords(segment.words, segment.language);
  let endOffset = 0;
  const wordOffsets = segment.words.map((word) => {
    const offset = text.indexOf(word.text, endOffset);
    endOffset = offset + word.text.length;
    return offset;
  });
  indexedTextBySegment.set(segment, { text, wordOffsets });
  return { text, wordOffsets };
}

/** Phone keyboards type a curly apostrophe where the recogniser writes a straight one. */
function buildPattern(queryText: string): RegExp {
  const source = escapeRegExp(queryText.trim()).replace(/\s+/g, ' ').replace(/['’]/g, "['’]");
  return new RegExp(source, 'giu');
}

function isInsideWord(text: string, offset: number): boolean {
  return [text.charAt(offset - 1), text.charAt(offset)].every(
    (character) => WORD_CHARACTER.test(character) && !startsWithUnspacedCharacter(character),
  );
}

function findSegmentMatches(
  segment: Segment,
  pattern: RegExp,
  isWholeWord: boolean,
): SearchMatch[] {
  const { text, wordOffsets } = getIndexedText(segment);
  const matches: SearchMatch[] = [];
  let startWordIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const startOffset = match.index;
    const endOffset = startOffset + match[0].length;
    if (isWholeWord && (isInsideWord(text, startOffset) || isInsideWord(text, endOffset))) continue;
    while (wordOffsets[startWordIndex + 1] <= startOffset) startWordIndex++;
    let endWordIndex = startWordIndex + 1;
    while (wordOffsets[endWordIndex] < endOffset) endWordIndex++;
    matches.push({ segment, startOffset, endOffset, startWordIndex, endWordIndex });
  }
  return matches;
}

/** Returns the case-insensitive occurrences of a word or phrase, in transcript order. */
export function findMatches(segments: readonly Segment[], query: SearchQuery): SearchMatch[] {
  if (query.text.trim() === '') return [];
  const pattern = buildPattern(query.text);
  return segments.flatMap((segment) => findSegmentMatches(segment, pattern, query.isWholeWord));
}

/** Replaces `matches`, which are one or all of the results of `findMatches`, in their order. */
export function replaceMatches(
  matches: readonly SearchMatch[],
  replacement: string,
  frameRate: FrameRate,
): RowChanges<Segment> {
  const textBySegment = new Map<Segment, string>();
  // Replacing the last match first keeps the offsets of the others valid.
  for (const { segment, startOffset, endOffset } of [...matches].reverse()) {
    const text = textBySegment.get(segment) ?? getIndexedText(segment).text;
    textBySegment.set(segment, text.slice(0, startOffset) + replacement + text.slice(endOffset));
  }
  const changes = [...textBySegment].reverse().map(([segment, text]) => {
    const context = { language: segment.language, frameRate, bounds: segment };
    return saveWords(segment, correctWords(segment.words, text, context));
  });
  return {
    savedRows: changes.flatMap((change) => change.savedRows),
    deletedIds: changes.flatMap((change) => change.deletedIds),
  };
}
