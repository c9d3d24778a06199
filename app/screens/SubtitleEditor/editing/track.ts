import { containsFrame, findLastStartedIndex, hasOverlap } from '../../../../core/frames.ts';
import type { Cue, FrameRange, Segment } from '../../../../core/model.ts';
import type { ProjectRows } from '../../../../core/sync/collections.ts';
import { getLanguageRows } from '../../../../core/sync/language-rows.ts';

/** The cues and paragraphs of one language, each sorted by time. */
export interface Track {
  cues: readonly Cue[];
  segments: readonly Segment[];
}

export function selectTrack({ cues, segments }: ProjectRows, language: string): Track {
  return { cues: getLanguageRows(cues, language), segments: getLanguageRows(segments, language) };
}

export function findCueAtFrame(cues: readonly Cue[], frame: number): Cue | undefined {
  const index = findLastStartedIndex(cues, frame);
  return index >= 0 && containsFrame(cues[index], frame) ? cues[index] : undefined;
}

/** Returns the indexes of the cues that overlap `range`, by binary search. */
export function findCueIndexesInRange(cues: readonly Cue[], range: FrameRange): number[] {
  const firstIndex = Math.max(0, findLastStartedIndex(cues, range.startFrame));
  const lastIndex = findLastStartedIndex(cues, range.endFrame);
  const indexes: number[] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    if (hasOverlap(cues[index], range)) indexes.push(index);
  }
  return indexes;
}
