/** Translated rows are matched to their source by time, because users split and merge both. */
import { containsFrame, findLastStartedIndex, isSimultaneous } from '../../../core/frames.ts';
import type { FrameRange, Segment } from '../../../core/model.ts';
import { getMiddleFrame, sortByStartFrame } from '../../../core/transcript/word-timing.ts';

/** Translated rows and the parts of the source that they render. Either list can be empty. */
export interface TimeGroup<Row, SourcePart> {
  rows: Row[];
  sources: SourcePart[];
}

export function groupByTime<Row extends FrameRange, SourcePart extends FrameRange>(
  rows: readonly Row[],
  sources: readonly SourcePart[],
): TimeGroup<Row, SourcePart>[] {
  const groups: (Row | SourcePart)[][] = [];
  for (const item of sortByStartFrame([...rows, ...sources])) {
    const group = groups.at(-1);
    if (group?.findLast((member) => isSimultaneous(member, item))) group.push(item);
    else groups.push([item]);
  }
  const rowSet = new Set<FrameRange>(rows);
  return groups.map((group) => ({
    rows: group.filter((item): item is Row => rowSet.has(item)),
    sources: group.filter((item): item is SourcePart => !rowSet.has(item)),
  }));
}

/** Returns who speaks in the middle of `range`. `paragraphs` must be sorted by `startFrame`. */
export function findSpeaker(paragraphs: readonly Segment[], range: FrameRange): string | undefined {
  const frame = getMiddleFrame(range);
  const index = findLastStartedIndex(paragraphs, frame);
  return index >= 0 && containsFrame(paragraphs[index], frame)
    ? paragraphs[index].speaker
    : undefined;
}
