import { countFrames } from '../frames.ts';
import type { FrameRange, FrameRate, Word } from '../model.ts';
import { isSentenceBoundary } from '../sentences.ts';
import { normalizeWord, splitText, splitWords } from '../text-splitting.ts';
import { getWordSeparator } from '../word-joining.ts';
import { diffTexts } from './word-diff.ts';
import { clampFrame, distributeFrames, getDurationFrames, getSpan } from './word-timing.ts';

export const CORRECTED_CONFIDENCE = 1;
const TYPICAL_WORD_DURATION_SEC = 0.3;
/** Inserted words take a gap only if it is at least this share of their typical duration. */
const MIN_GAP_RATIO = 1 / 3;

interface CorrectionContext {
  language: string;
  frameRate: FrameRate;
  /** The frames that words inserted at either end of the paragraph may occupy. */
  bounds: FrameRange;
}

/** A word, or one character of a word in an unspaced script. */
interface WordPart extends Word {
  /** Null for typed text. */
  sourceWord: Word | null;
}

type UntimedPart = Omit<WordPart, keyof FrameRange>;

function splitWord(word: Word, language: string): WordPart[] {
  const parts = splitText(word.text, language).map((text) => ({ ...word, text, sourceWord: word }));
  return distributeFrames(parts, word);
}

function joinParts(parts: readonly WordPart[], language: string): Word[] {
  const words: Word[] = [];
  parts.forEach(({ sourceWord, ...part }, index) => {
    const word = words.at(-1);
    const hasSameSource = sourceWord !== null && sourceWord === parts[index - 1]?.sourceWord;
    if (word && hasSameSource && getWordSeparator(word.text, part, language) === '') {
      word.text += part.text;
      word.endFrame = Math.max(word.endFrame, part.endFrame);
      word.confidence = Math.max(word.confidence, part.confidence);
    } else {
      words.push(part);
    }
  });
  return words;
}

/** Replaces `parts[start, end)`, in place, with `replacements` that share their range. */
function replaceParts(
  parts: WordPart[],
  start: number,
  end: number,
  replacements: UntimedPart[],
): void {
  const { startFrame, endFrame } = getSpan(parts.slice(start, end));
  const maxEndFrame = parts.at(end)?.startFrame ?? endFrame;
  const range = { startFrame, endFrame: clampFrame(endFrame, startFrame + 1, maxEndFrame) };
  parts.splice(start, end - start, ...distributeFrames(replacements, range));
}

/** Inserts in place, next to the neighbour in the same sentence: in the gap, or within its range. */
function insertParts(
  parts: WordPart[],
  index: number,
  insertions: UntimedPart[],
  { language, frameRate, bounds }: CorrectionContext,
): void {
  const gap = {
    startFrame: index > 0 ? parts[index - 1].endFrame : bounds.startFrame,
    endFrame: index < parts.length ? parts[index].startFrame : bounds.endFrame,
  };
  const leadsNextPart =
    index < parts.length &&
    (index === 0 || isSentenceBoundary(parts[index - 1].text, insertions[0].text, language));
  const typicalFrames = countFrames(insertions.length * TYPICAL_WORD_DURATION_SEC, frameRate);
  const durationFrames = Math.min(typicalFrames, getDurationFrames(gap));

  if (durationFrames >= typicalFrames * MIN_GAP_RATIO || parts.length === 0) {
    const startFrame = leadsNextPart ? gap.endFrame - durationFrames : gap.startFrame;
    const range = { startFrame, endFrame: startFrame + durationFrames };
    parts.splice(index, 0, ...distributeFrames(insertions, range));
  } else if (leadsNextPart) {
    replaceParts(parts, index, index + 1, [...insertions, parts[index]]);
  } else {
    replaceParts(parts, index - 1, index, [parts[index - 1], ...insertions]);
  }
}

/**
 * Returns the timed words of `text`, a correction of `words`. A word that is unchanged, or
 * replaced one for one, keeps its frames unless an insertion has to share them.
 */
export function correctWords(
  words: readonly Word[],
  text: string,
  context: CorrectionContext,
): Word[] {
  const typedWords = splitWords(text, context.language);
  const parts = words.flatMap((word) => splitWord(word, context.language));
  const hunks = diffTexts(
    parts.map((part) => normalizeWord(part.text)),
    typedWords.map((word) => normalizeWord(word.text)),
  );

  // Applying the last hunk first keeps the indexes of the others valid.
  for (const { previousStart, previousEnd, nextStart, nextEnd } of hunks.reverse()) {
    const isRespelling = previousEnd - previousStart === nextEnd - nextStart;
    if (isRespelling) continue;
    const typedParts = typedWords
      .slice(nextStart, nextEnd)
      .map((word) => ({ ...word, confidence: CORRECTED_CONFIDENCE, sourceWord: null }));
    if (previousStart === previousEnd) insertParts(parts, previousStart, typedParts, context);
    else replaceParts(parts, previousStart, previousEnd, typedParts);
  }
  const respelledParts = typedWords.map((word, index): WordPart => {
    const { startFrame, endFrame, sourceWord, ...part } = parts[index];
    const confidence = part.text === word.text ? part.confidence : CORRECTED_CONFIDENCE;
    return { ...word, startFrame, endFrame, confidence, sourceWord };
  });
  return joinParts(respelledParts, context.language);
}
