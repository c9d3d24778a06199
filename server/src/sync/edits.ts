import type { Authorship, RowChanges } from '../../../core/model.ts';
import type { EditableCollectionName, RowByCollection } from '../../../core/sync/collections.ts';
import { indexById, isRestructuring, patchRows, type Edit } from '../../../core/sync/edits.ts';
import type { Database, Transaction } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { lockAuthorizedProject } from '../projects/access.ts';
import type { MemberProject } from '../projects/project-record.ts';
import { advanceSequence } from '../projects/queries.ts';
import { runProjectTransaction } from '../projects/transaction-queue.ts';
import { resolveConflicts, type EditOutcome } from './conflicts.ts';
import { validateEditedRows } from './edit-validation.ts';
import { findLastRecordedRows, insertHistoryEntries } from './history-queries.ts';
import { propagateChanges } from './propagation.ts';
import {
  findEditOutcome,
  findRowStates,
  insertConflictNotices,
  insertEditOutcome,
} from './queries.ts';
import { ROW_STORES } from './row-stores.ts';
import { writeRows } from './write-rows.ts';

interface EditRequest<Name extends EditableCollectionName> {
  project: MemberProject;
  userId: string;
  collection: Name;
  edit: Edit<Name>;
}

/** Returns the edit's rows as the user saved them, with the user as the author of new ones. */
function buildEditedRows<Name extends EditableCollectionName>(
  { userId, edit }: EditRequest<Name>,
  baseRows: readonly RowByCollection[Name][],
): RowChanges<RowByCollection[Name]> {
  const { savedRows, deletedIds } = patchRows(indexById(baseRows), edit.changes);
  const authorship: Partial<Authorship> = { userId, createdAt: edit.savedAt };
  return { savedRows: savedRows.map((row) => ({ ...authorship, ...row })), deletedIds };
}

/** Keeps the texts of a rejected edit in the history, also those of rows that no longer exist. */
async function recordRejectedEdit<Name extends EditableCollectionName>(
  transaction: Transaction,
  request: EditRequest<Name>,
  currentRows: readonly RowByCollection[Name][],
): Promise<void> {
  const { project, userId, collection, edit } = request;
  const store = ROW_STORES[collection];
  const ids = edit.changes.map((change) => change.id);
  const recordedRows = await findLastRecordedRows(transaction, project.id, collection, ids);
  const { savedRows } = buildEditedRows(request, [...recordedRows, ...currentRows]);
  const currentTexts = new Map(currentRows.map((row) => [row.id, store.summarizeRow?.(row).text]));

  const entries = savedRows.flatMap((value) => {
    const summary = store.summarizeRow?.(value);
    if (!summary || summary.text === currentTexts.get(value.id)) return [];
    return {
      ...summary,
      collection,
      value,
      isRejected: true,
      savedBy: userId,
      savedAt: edit.savedAt,
    };
  });
  await insertHistoryEntries(transaction, project.id, entries);
}

async function applyEdit<Name extends EditableCollectionName>(
  transaction: Transaction,
  request: EditRequest<Name>,
  currentRows: RowByCollection[Name][],
): Promise<void> {
  const { project, userId, collection, edit } = request;
  const changes = buildEditedRows(request, currentRows);
  await validateEditedRows(transaction, request, currentRows, changes.savedRows);
  await writeRows(transaction, project.id, collection, changes, {
    revision: edit.id,
    userEdit: {
      savedBy: userId,
      savedAt: edit.savedAt,
      isRestructuring: isRestructuring(edit.changes),
    },
  });
  await propagateChanges(transaction, project, collection, {
    revision: edit.id,
    previousRows: currentRows,
    nextRows: changes.savedRows,
  });
}

async function notifyBothUsers(
  transaction: Transaction,
  { project, userId, collection, edit }: EditRequest<EditableCollectionName>,
  otherUserId: string,
  outcome: EditOutcome,
): Promise<void> {
  const [{ id }] = edit.changes;
  const [winnerId, loserId] = outcome === 'applied' ? [userId, otherUserId] : [otherUserId, userId];
  const sequence = await advanceSequence(transaction, project.id, 1);
  await insertConflictNotices(
    transaction,
    project.id,
    { sequence, collection, id },
    { winnerId, loserId },
  );
}

async function processEdit<Name extends EditableCollectionName>(
  transaction: Transaction,
  request: EditRequest<Name>,
): Promise<EditOutcome> {
  const { project, collection, edit } = request;
  const ids = edit.changes.map((change) => change.id);
  const [currentRows, stateById] = await Promise.all([
    ROW_STORES[collection].findRows(transaction, project.id, ids),
    findRowStates(transaction, project.id, collection, ids).then(indexById),
  ]);
  // A deleted row still has a state.
  const currentStates = currentRows.flatMap(({ id }) => stateById.get(id) ?? []);

  const { outcome, otherUserId } = resolveConflicts(edit, indexById(currentStates));
  if (outcome === 'applied') await applyEdit(transaction, request, currentRows);
  else await recordRejectedEdit(transaction, request, currentRows);
  if (otherUserId && otherUserId !== request.userId) {
    await notifyBothUsers(transaction, request, otherUserId, outcome);
  }

  await insertEditOutcome(transaction, project.id, edit.id, outcome);
  return outcome;
}

/** Applies `edit` at most once. Throws 409 if it loses a conflict; its text is then in the history. */
export async function submitEdit<Name extends EditableCollectionName>(
  database: Database,
  { userId, projectId, collection }: { userId: string; projectId: string; collection: Name },
  edit: Edit<Name>,
): Promise<void> {
  // A save time in the future would win every later conflict.
  const savedAt = new Date(Math.min(Date.parse(edit.savedAt), Date.now())).toISOString();
  const action = collection === 'bookmarks' ? 'bookmark' : 'edit';

  const outcome = await runProjectTransaction(database, projectId, async (transaction) => {
    const project = await lockAuthorizedProject(transaction, userId, projectId, action);
    return (
      (await findEditOutcome(transaction, projectId, edit.id)) ??
      processEdit(transaction, { project, userId, collection, edit: { ...edit, savedAt } })
    );
  });
  if (outcome !== 'applied') {
    throw new ApiError(409, outcome, `Edit ${edit.id} conflicts with another change to its rows`);
  }
}
