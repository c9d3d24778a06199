import { createCue, generateCues } from '../../../core/cues/generation.ts';
import { getDefaultStyle, type CueContext } from '../../../core/cues/style.ts';
import type {
  Cue,
  CueContent,
  FrameRange,
  RowChanges,
  Segment,
  Word,
} from '../../../core/model.ts';
import type { Transcript } from '../../../core/transcript/paragraphs.ts';
import { getSpan, sortByStartFrame } from '../../../core/transcript/word-timing.ts';

export const FRAME_RATE = { numerator: 24, denominator: 1 };
const FRAME_COUNT = 10_000;
const WORD_DURATION_FRAMES = 10;

export function buildContext(overrides: Partial<CueContext> = {}): CueContext {
  const language = overrides.language ?? 'en';
  const style = getDefaultStyle(language, FRAME_RATE);
  return {
    language,
    style,
    frameRate: FRAME_RATE,
    shotChangeFrames: [],
    frameCount: FRAME_COUNT,
    ...overrides,
  };
}

export function buildSegmentFromWords(words: Word[], overrides: Partial<Segment> = {}): Segment {
  const span = getSpan(words);
  return {
    id: `segment-${span.startFrame}`,
    language: 'en',
    speaker: 'Ana',
    sourceText: null,
    isOutdated: false,
    words,
    ...span,
    ...overrides,
  };
}

/** Each space-separated word of `text` lasts 10 frames, without gaps. */
export function buildSegment(text: string, startFrame = 0, overrides: Partial<Segment> = {}) {
  const words = text.split(' ').map((wordText, index) => ({
    text: wordText,
    startFrame: startFrame + index * WORD_DURATION_FRAMES,
    endFrame: startFrame + (index + 1) * WORD_DURATION_FRAMES,
    confidence: 0.8,
  }));
  return buildSegmentFromWords(words, overrides);
}

export function buildTranscript(...segments: Segment[]): Transcript {
  const language = segments.at(0)?.language ?? 'en';
  return { segments, language, frameRate: FRAME_RATE, frameCount: FRAME_COUNT };
}

export function buildCue(
  text: string,
  startFrame: number,
  endFrame: number,
  overrides: Partial<Cue> = {},
): Cue {
  return { ...createCue({ text, startFrame, endFrame }, `cue-${startFrame}`, 'en'), ...overrides };
}

export function generateCueRows(segments: Segment[], context: CueContext) {
  return generateCues(segments, context).map((content, index) =>
    createCue(content, `cue-${index}`, context.language),
  );
}

/** The returned function yields "new-1", "new-2" and so on. */
export function createIdGenerator() {
  let idCount = 0;
  return () => `new-${++idCount}`;
}

export function applyChanges<Row extends FrameRange & { id: string }>(
  rows: readonly Row[],
  { savedRows, deletedIds }: RowChanges<Row>,
) {
  const replacedIds = new Set([...deletedIds, ...savedRows.map((row) => row.id)]);
  return sortByStartFrame([...rows.filter((row) => !replacedIds.has(row.id)), ...savedRows]);
}

export function listTexts(items: readonly { text: string }[]) {
  return items.map((item) => item.text);
}

export function listTimedTexts(items: readonly CueContent[]) {
  return items.map(({ text, startFrame, endFrame }) => [text, startFrame, endFrame]);
}

export function listParagraphs(segments: readonly Segment[]) {
  return segments.map(({ id, speaker, words }) => [id, speaker, listTexts(words).join(' ')]);
}
