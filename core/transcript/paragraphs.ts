import { findLastStartedIndex } from '../frames.ts';
import { NO_CHANGES, type FrameRate, type RowChanges, type Segment, type Word } from '../model.ts';
import { joinWords } from '../word-joining.ts';
import { correctWords } from './word-correction.ts';
import { clampFrame, getSpan, sortByStartFrame } from './word-timing.ts';

/** One language of a project. */
export interface Transcript {
  /** Sorted by `startFrame`. */
  segments: readonly Segment[];
  language: string;
  frameRate: FrameRate;
  frameCount: number;
}

/** Returns `segment` with the non-empty `words` and the range that they span. */
export function replaceWords(segment: Segment, words: Word[]): Segment {
  return { ...segment, ...getSpan(words), words };
}

export function deleteSegment(segment: Segment): RowChanges<Segment> {
  return { savedRows: [], deletedIds: [segment.id] };
}

/** Deletes `segment` if `words` is empty, and changes nothing if their text is the same. */
export function saveWords(segment: Segment, words: Word[]): RowChanges<Segment> {
  if (words.length === 0) return deleteSegment(segment);
  const isChanged =
    joinWords(words, segment.language) !== joinWords(segment.words, segment.language);
  return { savedRows: isChanged ? [replaceWords(segment, words)] : [], deletedIds: [] };
}

/** Replaces the text of `transcript.segments[index]`, keeping the timing of unchanged words. */
export function correctSegmentText(
  transcript: Transcript,
  index: number,
  text: string,
): RowChanges<Segment> {
  const { segments, language, frameRate, frameCount } = transcript;
  const bounds = {
    startFrame: index > 0 ? segments[index - 1].endFrame : 0,
    endFrame: segments.at(index + 1)?.startFrame ?? frameCount,
  };
  const words = correctWords(segments[index].words, text, { language, frameRate, bounds });
  return saveWords(segments[index], words);
}

/** Starts a new paragraph at `wordIndex`. Changes nothing if either half would be empty. */
export function splitSegment(
  segment: Segment,
  wordIndex: number,
  createId: () => string,
): RowChanges<Segment> {
  if (wordIndex <= 0 || wordIndex >= segment.words.length) return NO_CHANGES;
  const first = replaceWords(segment, segment.words.slice(0, wordIndex));
  const second = replaceWords({ ...segment, id: createId() }, segment.words.slice(wordIndex));
  return { savedRows: [first, second], deletedIds: [] };
}

/** Appends `second` to `first`, which keeps its id and speaker. */
export function joinSegments(first: Segment, second: Segment): RowChanges<Segment> {
  const words = sortByStartFrame([...first.words, ...second.words]);
  const isOutdated = first.isOutdated || second.isOutdated;
  return { savedRows: [replaceWords({ ...first, isOutdated }, words)], deletedIds: [second.id] };
}

/** Adds missed speech at `frame`. A paragraph that continues after `frame` is split around it. */
export function addSegment(
  transcript: Transcript,
  { frame, speaker, text }: { frame: number; speaker: string; text: string },
  createId: () => string,
): RowChanges<Segment> {
  const { segments, language, frameRate, frameCount } = transcript;
  const startFrame = clampFrame(frame, 0, frameCount - 1);
  const index = findLastStartedIndex(segments, startFrame);
  const halves =
    index < 0
      ? []
      : splitSegment(
          segments[index],
          findLastStartedIndex(segments[index].words, startFrame) + 1,
          createId,
        ).savedRows;
  const following = halves.at(-1) ?? segments.at(index + 1);
  const bounds = { startFrame, endFrame: following?.startFrame ?? frameCount };
  const words = correctWords([], text, { language, frameRate, bounds });
  if (words.length === 0) return NO_CHANGES;

  const segment: Segment = {
    id: createId(),
    language,
    speaker,
    ...getSpan(words),
    words,
    sourceText: null,
    isOutdated: false,
  };
  return { savedRows: sortByStartFrame([...halves, segment]), deletedIds: [] };
}
