import { NO_CHANGES, type RowChanges, type Segment } from '../model.ts';
import { replaceWords } from './paragraphs.ts';

/** Returns the distinct speakers in order of first appearance. */
export function listSpeakers(segments: readonly Segment[]): string[] {
  return [...new Set(segments.map((segment) => segment.speaker))];
}

/** Renames `speaker` everywhere. Renaming to another speaker's name merges the two. */
export function renameSpeaker(
  segments: readonly Segment[],
  speaker: string,
  newSpeaker: string,
): RowChanges<Segment> {
  const savedRows = segments
    .filter((segment) => segment.speaker === speaker)
    .flatMap((segment) => reassignSegment(segment, newSpeaker).savedRows);
  return { savedRows, deletedIds: [] };
}

export function reassignSegment(segment: Segment, speaker: string): RowChanges<Segment> {
  return {
    savedRows: speaker === segment.speaker ? [] : [{ ...segment, speaker }],
    deletedIds: [],
  };
}

/** Gives words `[startWordIndex, endWordIndex)` to `speaker`, splitting the paragraph around them. */
export function reassignWords(
  segment: Segment,
  { startWordIndex, endWordIndex }: { startWordIndex: number; endWordIndex: number },
  speaker: string,
  createId: () => string,
): RowChanges<Segment> {
  if (speaker === segment.speaker || startWordIndex >= endWordIndex) return NO_CHANGES;
  const runs = [
    { speaker: segment.speaker, words: segment.words.slice(0, startWordIndex) },
    { speaker, words: segment.words.slice(startWordIndex, endWordIndex) },
    { speaker: segment.speaker, words: segment.words.slice(endWordIndex) },
  ].filter((run) => run.words.length > 0);
  const savedRows = runs.map((run, index) => {
    const id = index === 0 ? segment.id : createId();
    return replaceWords({ ...segment, id, speaker: run.speaker }, run.words);
  });
  return { savedRows, deletedIds: [] };
}
