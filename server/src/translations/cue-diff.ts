import { joinLines } from '../../../core/cues/tokens.ts';
import { hasOverlap } from '../../../core/frames.ts';
import type { Cue } from '../../../core/model.ts';
import { indexById } from '../../../core/sync/edits.ts';
import type { RowEdit } from './rows.ts';

/** One cue before and after an edit. */
interface CuePair {
  previous: Cue;
  next: Cue;
}

function pairCues({ previousRows, nextRows }: RowEdit<Cue>): CuePair[] {
  const previousById = indexById(previousRows);
  return nextRows.flatMap((next) => {
    const previous = previousById.get(next.id);
    return previous ? { previous, next } : [];
  });
}

/** Ignores line breaks. */
function hasSameText({ previous, next }: CuePair): boolean {
  return joinLines(previous.text, previous.language) === joinLines(next.text, next.language);
}

function hasSameRange({ previous, next }: CuePair): boolean {
  return previous.startFrame === next.startFrame && previous.endFrame === next.endFrame;
}

export function changesCueText(edit: RowEdit<Cue>): boolean {
  const editedCount = Math.max(edit.previousRows.length, edit.nextRows.length);
  return pairCues(edit).filter(hasSameText).length < editedCount;
}

/** Returns the cues whose times `edit` changes, other than by a split or a merge. */
export function listCueRetimings(edit: RowEdit<Cue>): CuePair[] {
  const pairs = pairCues(edit);
  const pairedIds = new Set(pairs.map(({ next }) => next.id));
  const createdCues = edit.nextRows.filter(({ id }) => !pairedIds.has(id));
  const deletedCues = edit.previousRows.filter(({ id }) => !pairedIds.has(id));
  const isSplitOrMerged = (pair: CuePair): boolean =>
    !hasSameText(pair) &&
    (createdCues.some((cue) => hasOverlap(cue, pair.previous)) ||
      deletedCues.some((cue) => hasOverlap(cue, pair.next)));
  return pairs.filter((pair) => !hasSameRange(pair) && !isSplitOrMerged(pair));
}
