import type {
  Authorship,
  FrameRange,
  RowChanges,
  TranscriptRange,
} from '../../../../core/model.ts';
import type { RowByCollection, SyncedRow } from '../../../../core/sync/collections.ts';

export type AnnotationCollection = 'bookmarks' | 'notes' | 'ranges';
type AnnotationRow = RowByCollection[AnnotationCollection];

/** A bookmark, a note or a select in the one shape that lists and dialogs show. */
export interface Annotation extends FrameRange {
  collection: AnnotationCollection;
  row: SyncedRow<AnnotationCollection>;
  text: string;
}

export function describeAnnotation(
  collection: AnnotationCollection,
  row: SyncedRow<AnnotationCollection>,
): Annotation {
  const { startFrame, endFrame } =
    'frame' in row ? { startFrame: row.frame, endFrame: row.frame + 1 } : row;
  return { collection, row, startFrame, endFrame, text: 'body' in row ? row.body : row.label };
}

export function setAnnotationText(row: AnnotationRow, text: string): RowChanges<AnnotationRow> {
  const savedRow = 'body' in row ? { ...row, body: text } : { ...row, label: text };
  return { savedRows: [savedRow], deletedIds: [] };
}

/** A new select goes after the last of `ranges`, which are sorted by position. */
export function createAnnotationRow(
  { collection, startFrame, endFrame, text }: Omit<Annotation, 'row'>,
  identity: Authorship & { id: string },
  ranges: readonly TranscriptRange[],
): AnnotationRow {
  switch (collection) {
    case 'bookmarks':
      return { ...identity, frame: startFrame, label: text };
    case 'notes':
      return { ...identity, startFrame, endFrame, body: text };
    case 'ranges': {
      const position = (ranges.at(-1)?.position ?? 0) + 1;
      return { ...identity, startFrame, endFrame, label: text, position };
    }
  }
}

/** Moves the select `id` past its neighbour in the edit list. */
export function moveRange(
  ranges: readonly TranscriptRange[],
  id: string,
  direction: 1 | -1,
): RowChanges<TranscriptRange> {
  const orderedRanges = direction === 1 ? ranges : [...ranges].reverse();
  const index = orderedRanges.findIndex((range) => range.id === id);
  const neighbor = orderedRanges.at(index + 1);
  if (index < 0 || !neighbor) return { savedRows: [], deletedIds: [] };

  // Selects that two users added concurrently can share a position; the move passes all of those.
  const boundary = orderedRanges
    .slice(index + 2)
    .find((range) => range.position !== neighbor.position);
  const position = boundary
    ? (neighbor.position + boundary.position) / 2
    : neighbor.position + direction;
  return { savedRows: [{ ...orderedRanges[index], position }], deletedIds: [] };
}
