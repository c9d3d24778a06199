import type { RowChanges } from '../../../core/model.ts';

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

  const changedIds = new Set([...savedRows.map((row) => row.id), ...deletedIds]);
  const keptRows = rows.filter((row) => !changedIds.has(row.id));
  const mergedRows: Row[] = [];
  let keptIndex = 0;
  for (const savedRow of [...savedRows].sort(compareRows)) {
    while (keptIndex < keptRows.length && compareRows(keptRows[keptIndex], savedRow) < 0) {
      mergedRows.push(keptRows[keptIndex++]);
    }
    mergedRows.push(savedRow);
  }
  return mergedRows.concat(keptRows.slice(keptIndex));
}

export function findRowsById<Row extends SortableRow>(
  rows: readonly Row[],
  ids: readonly string[],
): Row[] {
  const idSet = new Set(ids);
  return rows.filter((row) => idSet.has(row.id));
}
