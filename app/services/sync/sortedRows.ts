import type { RowChanges } from '../../../core/model.ts';
import { indexById } from '../../../core/sync/edits.ts';

export interface SortableRow {
  id: string;
  position?: number;
  frame?: number;
  startFrame?: number;
  endFrame?: number;
}

/** Returns the frame at which `row` starts, or 0 if it has no time. */
export function getRowFrame(row: SortableRow): number {
  return row.startFrame ?? row.frame ?? 0;
}

/** Orders selects by position and other rows by time, as the server does. */
function compareRows(first: SortableRow, second: SortableRow): number {
  return (
    (first.position ?? getRowFrame(first)) - (second.position ?? getRowFrame(second)) ||
    (first.endFrame ?? 0) - (second.endFrame ?? 0) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Returns the sorted `rows` after `changes`. Rows that do not change keep their identity. */
export function applyRowChanges<Row extends SortableRow>(
  rows: readonly Row[],
  { savedRows, deletedIds }: RowChanges<Row>,
): readonly Row[] {
  if (savedRows.length === 0 && deletedIds.length === 0) return rows;

  const unplacedRows = indexById(savedRows);
  const deletedIdSet = new Set(deletedIds);
  const nextRows: Row[] = [];
  for (const row of rows) {
    if (!deletedIdSet.has(row.id)) nextRows.push(unplacedRows.get(row.id) ?? row);
    unplacedRows.delete(row.id);
  }
  for (const row of unplacedRows.values()) nextRows.push(row);

  const isSorted = nextRows.every(
    (row, index) => index === 0 || compareRows(nextRows[index - 1], row) < 0,
  );
  return isSorted ? nextRows : nextRows.sort(compareRows);
}

export function findRowsById<Row extends SortableRow>(
  rows: readonly Row[],
  ids: readonly string[],
): Row[] {
  const idSet = new Set(ids);
  return rows.filter((row) => idSet.has(row.id));
}
