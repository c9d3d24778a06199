import { randomBytes } from 'node:crypto';
import type { RowChanges } from '../../../core/model.ts';
import type { CollectionName, RowByCollection } from '../../../core/sync/collections.ts';
import {
  getChangedFields,
  indexById,
  patchRows,
  type RowChange,
} from '../../../core/sync/edits.ts';
import { getChangedAspect, getNextVersion, type EditKind } from '../../../core/sync/versions.ts';
import type { Transaction } from '../database/database.ts';
import { advanceSequence } from '../projects/queries.ts';
import { insertHistoryEntries, type NewHistoryEntry } from './history-queries.ts';
import { findRowStates, saveRowStates, type RowState } from './queries.ts';
import { ROW_STORES } from './row-stores.ts';

/** Some existing rows of one collection, as they are before a write. */
export interface StoredRows<Name extends CollectionName> {
  projectId: string;
  collection: Name;
  rowById: ReadonlyMap<string, RowByCollection[Name]>;
  stateById: ReadonlyMap<string, RowState>;
}

interface WrittenEdit<Name extends CollectionName> {
  id: string;
  kind: EditKind;
  /** Null, like `savedAt`, for an automatic edit. */
  savedBy: string | null;
  savedAt: string | null;
  changes: readonly RowChange<RowByCollection[Name]>[];
}

/** Most rows carry an automatic revision three times, so it is shorter than a UUID. */
const AUTOMATIC_REVISION_SIZE_BYTES = 6;
const NO_SAVES = {
  textSavedBy: null,
  textSavedAt: null,
  detailsSavedBy: null,
  detailsSavedAt: null,
};

export async function loadStoredRows<Name extends CollectionName>(
  transaction: Transaction,
  projectId: string,
  collection: Name,
  ids: readonly string[],
): Promise<StoredRows<Name>> {
  const [rows, states] = await Promise.all([
    ROW_STORES[collection].findRows(transaction, projectId, ids),
    findRowStates(transaction, projectId, collection, ids),
  ]);
  const rowById = indexById(rows);
  // A deleted row still has a state.
  const stateById = indexById(states.filter(({ id }) => rowById.has(id)));
  return { projectId, collection, rowById, stateById };
}

function listReplacedTexts<Name extends CollectionName>(
  { collection, rowById, stateById }: StoredRows<Name>,
  { kind, changes }: WrittenEdit<Name>,
): NewHistoryEntry[] {
  return changes.flatMap(({ id, fields }) => {
    const value = rowById.get(id);
    if (!value || getChangedAspect(fields) !== 'text') return [];
    const summary = ROW_STORES[collection].summarizeRow?.(value);
    if (!summary) return [];
    const { textSavedBy: savedBy = null, textSavedAt: savedAt = null } = stateById.get(id) ?? {};
    const isDerived = collection === 'cues' && kind === 'automatic' && savedAt === null;
    return { ...summary, collection, value, isRejected: false, isDerived, savedBy, savedAt };
  });
}

function listNextStates<Name extends CollectionName>(
  { collection, stateById }: StoredRows<Name>,
  edit: WrittenEdit<Name>,
  firstSequence: number,
): RowState[] {
  const { savedBy, savedAt } = edit;
  return edit.changes.map(({ id, fields }, index) => {
    const state = stateById.get(id);
    const version = getNextVersion(state, fields, edit);
    return {
      ...(state ?? { collection, id, ...NO_SAVES }),
      ...version,
      ...(version.textRevision === edit.id && { textSavedBy: savedBy, textSavedAt: savedAt }),
      ...(version.detailsRevision === edit.id && {
        detailsSavedBy: savedBy,
        detailsSavedAt: savedAt,
      }),
      sequence: firstSequence + index,
    };
  });
}

/**
 * The only way to change replicated rows: it keeps replaced texts in the history and gives each
 * row a new sequence number, by which polling clients find it. Needs the project's lock.
 */
export async function writeEdit<Name extends CollectionName>(
  transaction: Transaction,
  storedRows: StoredRows<Name>,
  edit: WrittenEdit<Name>,
): Promise<void> {
  const { projectId, collection, rowById } = storedRows;
  const store = ROW_STORES[collection];
  const { savedRows, deletedIds } = patchRows(rowById, edit.changes);
  const lastSequence = await advanceSequence(transaction, projectId, edit.changes.length);
  const states = listNextStates(storedRows, edit, lastSequence - edit.changes.length + 1);
  await Promise.all([
    insertHistoryEntries(transaction, projectId, listReplacedTexts(storedRows, edit)),
    deletedIds.length > 0 && store.deleteRows(transaction, projectId, deletedIds),
    savedRows.length > 0 && store.saveRows(transaction, projectId, savedRows),
    saveRowStates(transaction, projectId, states),
  ]);
}

/** `writeEdit` for an automatic change. Pass `editId` if it derives from a user's edit. */
export async function writeRows<Name extends CollectionName>(
  transaction: Transaction,
  projectId: string,
  collection: Name,
  { savedRows, deletedIds }: RowChanges<RowByCollection[Name]>,
  editId: string = randomBytes(AUTOMATIC_REVISION_SIZE_BYTES).toString('base64url'),
): Promise<void> {
  const ids = [...savedRows.map((row) => row.id), ...deletedIds];
  if (ids.length === 0) return;

  const storedRows = await loadStoredRows(transaction, projectId, collection, ids);
  const changes = ids.map((id, index) => {
    const savedRow = savedRows.at(index);
    const fields = savedRow ? getChangedFields(storedRows.rowById.get(id), savedRow) : null;
    return { id, base: storedRows.stateById.get(id) ?? null, fields };
  });
  await writeEdit(transaction, storedRows, {
    id: editId,
    kind: 'automatic',
    savedBy: null,
    savedAt: null,
    changes,
  });
}
