import { containsFrame } from '../frames.ts';
import type { RowChanges, Segment, Word } from '../model.ts';
import { replaceWords } from './paragraphs.ts';
import { CORRECTED_CONFIDENCE } from './word-correction.ts';
import { getMiddleFrame, sortByStartFrame } from './word-timing.ts';

function isTyped(word: Word): boolean {
  return word.confidence === CORRECTED_CONFIDENCE;
}

/**
 * Restores `version`, an earlier value of a paragraph, in place of the words that are now centred
 * in its frame range. The other words of the affected paragraphs remain as paragraphs around it,
 * except words typed at either end of the same paragraph, which belong to the reverted correction.
 */
export function restoreSegmentVersion(
  segments: readonly Segment[],
  version: Segment,
  createId: () => string,
): RowChanges<Segment> {
  const isReplaced = (word: Word): boolean => containsFrame(version, getMiddleFrame(word));
  const remainders: Segment[] = [];
  const deletedIds: string[] = [];
  let restoredId = version.id;

  for (const segment of segments) {
    const hasVersionId = segment.id === version.id;
    if (!segment.words.some(isReplaced)) {
      if (hasVersionId) restoredId = createId();
      continue;
    }
    const wordRuns = [
      segment.words.filter((word) => getMiddleFrame(word) < version.startFrame),
      segment.words.filter((word) => getMiddleFrame(word) >= version.endFrame),
    ].filter((words) => words.length > 0 && !(hasVersionId && words.every(isTyped)));
    wordRuns.forEach((words, index) => {
      const id = index === 0 && !hasVersionId ? segment.id : createId();
      remainders.push(replaceWords({ ...segment, id }, words));
    });
    if (wordRuns.length === 0 && !hasVersionId) deletedIds.push(segment.id);
  }
  return {
    savedRows: sortByStartFrame([{ ...version, id: restoredId }, ...remainders]),
    deletedIds,
  };
}
