import { randomUUID } from 'node:crypto';
import type { RowChanges } from '../../../core/model.ts';
import type { CollectionName, RowByCollection } from '../../../core/sync/collections.ts';
import { indexById } from '../../../core/sync/edits.ts';
import type { Transaction } from '../database/database.ts';
import { advanceSequence } from '../projects/queries.ts';
import { insertHistoryEntries, type NewHistoryEntry } from './history-queries.ts';
import { findRowStates, saveRowStates, type RowState } from './queries.ts';
import type { RowStore } from './row-store.ts';
import { ROW_STORES } from './row-stores.ts';

interface WriteOrigin {
  revision: string;
  /** Absent when the server makes the change. */
  userEdit?: { savedBy: string; savedAt: string; isRestructuring: boolean };
}

type VersionFields = Omit<RowState, 'collection' | 'id' | 'sequence'>;

const NO_SAVES = {
  textSavedBy: null,
  textSavedAt: null,
  detailsSavedBy: null,
  detailsSavedAt: null,
};

function getNextVersion(
  state: VersionFields | undefined,
  isTextReplaced: boolean,
  { revision, userEdit }: WriteOrigin,
): VersionFields {
  const previous = state ?? { revision, structureRevision: revision, ...NO_SAVES };
  if (userEdit) {
    const { savedBy, savedAt, isRestructuring } = userEdit;
    const structureRevision = isRestructuring ? revision : previous.structureRevision;
    const save =
      isTextReplaced || !state
        ? { textSavedBy: savedBy, textSavedAt: savedAt }
        : { detailsSavedBy: savedBy, detailsSavedAt: savedAt };
    return { ...previous, ...save, revision, structureRevision };
  }
  // Flags and times that the server maintains must not make users' pending edits conflict.
  return isTextReplaced ? { ...previous, revision } : previous;
}

/** Returns the summaries of the `previousRows` that are deleted or saved with another text. */
function findReplacedTexts<Row extends { id: string }>(
  store: RowStore<Row>,
  previousRows: readonly Row[],
  savedRows: readonly Row[],
): Omit<NewHistoryEntry, 'collection' | 'isRejected' | 'savedBy' | 'savedAt'>[] {
  const savedRowById = indexById(savedRows);
  return previousRows.flatMap((value) => {
    const summary = store.summarizeRow?.(value);
    const savedRow = savedRowById.get(value.id);
    const savedText = savedRow && store.summarizeRow?.(savedRow).text;
    return summary && summary.text !== savedText ? [{ ...summary, value }] : [];
  });
}

/**
 * The only way to change replicated rows: it keeps replaced texts in the history and gives each
 * row a new sequence number, by which polling clients find it. Needs the project's lock.
 */
export async function writeRows<Name extends CollectionName>(
  transaction: Transaction,
  projectId: string,
  collection: Name,
  { savedRows, deletedIds }: RowChanges<RowByCollection[Name]>,
  origin: WriteOrigin = { revision: randomUUID() },
): Promise<void> {
  const ids = [...savedRows.map((row) => row.id), ...deletedIds];
  if (ids.length === 0) return;

  const store = ROW_STORES[collection];
  const [previousRows, stateById, lastSequence] = await Promise.all([
    store.findRows(transaction, projectId, ids),
    findRowStates(transaction, projectId, collection, ids).then(indexById),
    advanceSequence(transaction, projectId, ids.length),
  ]);

  const historyEntries = findReplacedTexts(store, previousRows, savedRows).map((entry) => {
    const { textSavedBy = null, textSavedAt = null } = stateById.get(entry.value.id) ?? {};
    return { ...entry, collection, isRejected: false, savedBy: textSavedBy, savedAt: textSavedAt };
  });
  const replacedIds = new Set(historyEntries.map((entry) => entry.value.id));
  const firstSequence = lastSequence - ids.length + 1;
  const states = ids.map((id, index) => ({
    ...getNextVersion(stateById.get(id), replacedIds.has(id), origin),
    collection,
    id,
    sequence: firstSequence + index,
  }));

  await Promise.all([
    insertHistoryEntries(transaction, projectId, historyEntries),
    deletedIds.length > 0 && store.deleteRows(transaction, projectId, deletedIds),
    savedRows.length > 0 && store.saveRows(transaction, projectId, savedRows),
    saveRowStates(transaction, projectId, states),
  ]);
}
