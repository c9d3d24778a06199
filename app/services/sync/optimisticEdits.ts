import {
  EDITABLE_COLLECTION_NAMES,
  type EditableCollectionName,
  type ProjectRows,
} from '../../../core/sync/collections.ts';
import { getEditKind, indexById, patchRows, type RowChange } from '../../../core/sync/edits.ts';
import { getNextVersion, type EditKind, type RowVersion } from '../../../core/sync/versions.ts';
import type { PendingEdit } from './EditQueue.ts';
import { applyRowChanges, findRowsById, type SortableRow } from './sortedRows.ts';

type VersionedRow = SortableRow & RowVersion;

interface CollectionEdit {
  id: string;
  collection: EditableCollectionName;
  kind: EditKind;
  changes: readonly RowChange<SortableRow>[];
}

function applyEdits(
  rows: readonly VersionedRow[],
  edits: readonly CollectionEdit[],
): readonly VersionedRow[] {
  const ids = edits.flatMap((edit) => edit.changes.map((change) => change.id));
  if (ids.length === 0) return rows;

  const rowById = indexById(findRowsById(rows, ids));
  for (const edit of edits) {
    for (const change of edit.changes) {
      const version = getNextVersion(rowById.get(change.id), change.fields, edit);
      const row = patchRows<SortableRow>(rowById, [change]).savedRows.at(0);
      if (row) rowById.set(row.id, { ...row, ...version });
      else rowById.delete(change.id);
    }
  }
  const deletedIds = ids.filter((id) => !rowById.has(id));
  return applyRowChanges(rows, { savedRows: [...rowById.values()], deletedIds });
}

/**
 * Returns `rows` as they will be once the server has accepted `pendingEdits`. Each collection is
 * copied at most once, however many edits there are.
 */
export function applyPendingEdits(
  rows: ProjectRows,
  pendingEdits: readonly PendingEdit[],
): ProjectRows {
  const edits = pendingEdits.flatMap(
    ({ id, collection, changes, cueChanges }): CollectionEdit[] => [
      { id, collection, kind: getEditKind(changes), changes },
      { id, collection: 'cues', kind: 'automatic', changes: cueChanges },
    ],
  );
  const editedEntries = EDITABLE_COLLECTION_NAMES.map((collection) => {
    const collectionEdits = edits.filter((edit) => edit.collection === collection);
    return [collection, applyEdits(rows[collection], collectionEdits)];
  });
  return { ...rows, ...Object.fromEntries(editedEntries) };
}
