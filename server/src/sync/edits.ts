import type { Authorship } from '../../../core/model.ts';
import type { EditableCollectionName } from '../../../core/sync/collections.ts';
import { getEditKind, indexById, patchRows, type Edit } from '../../../core/sync/edits.ts';
import type { Database, Transaction } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { lockAuthorizedProject } from '../projects/access.ts';
import type { MemberProject } from '../projects/project-record.ts';
import { advanceSequence } from '../projects/queries.ts';
import { runProjectTransaction } from '../projects/transaction-queue.ts';
import { addsDuplicateSpeech } from '../transcripts/duplicate-speech.ts';
import { resolveConflicts, type EditOutcome, type Resolution } from './conflicts.ts';
import { validateEditedRows } from './edit-validation.ts';
import { findLastRecordedRows, insertHistoryEntries } from './history-queries.ts';
import { propagateChanges } from './propagation.ts';
import { findEditOutcome, insertConflictNotices, insertEditOutcome } from './queries.ts';
import { ROW_STORES } from './row-stores.ts';
import { loadStoredRows, writeEdit, type StoredRows } from './write-rows.ts';

interface EditRequest<Name extends EditableCollectionName> {
  project: MemberProject;
  userId: string;
  collection: Name;
  edit: Edit<Name>;
}

/** Makes the user the author of the rows that `edit` creates. */
function addAuthorship<Name extends EditableCollectionName>(
  edit: Edit<Name>,
  userId: string,
): Edit<Name> {
  const authorship: Partial<Authorship> = { userId, createdAt: edit.savedAt };
  const changes = edit.changes.map(({ id, base, fields }) => ({
    id,
    base,
    fields: fields && base === null ? { ...fields, ...authorship } : fields,
  }));
  return { ...edit, changes };
}

/** Keeps the texts of a rejected edit in the history, also those of rows that no longer exist. */
async function recordRejectedEdit<Name extends EditableCollectionName>(
  transaction: Transaction,
  { project, userId, collection, edit }: EditRequest<Name>,
  { rowById }: StoredRows<Name>,
): Promise<void> {
  const currentRows = [...rowById.values()];
  const store = ROW_STORES[collection];
  const ids = edit.changes.map((change) => change.id);
  const recordedRows = await findLastRecordedRows(transaction, project.id, collection, ids);
  const { savedRows } = patchRows(indexById([...recordedRows, ...currentRows]), edit.changes);
  const currentTexts = new Map(currentRows.map((row) => [row.id, store.summarizeRow?.(row).text]));

  const entries = savedRows.flatMap((value) => {
    const summary = store.summarizeRow?.(value);
    if (!summary || summary.text === currentTexts.get(value.id)) return [];
    return {
      ...summary,
      collection,
      value,
      isRejected: true,
      isDerived: false,
      savedBy: userId,
      savedAt: edit.savedAt,
    };
  });
  await insertHistoryEntries(transaction, project.id, entries);
}

async function applyEdit<Name extends EditableCollectionName>(
  transaction: Transaction,
  request: EditRequest<Name>,
  storedRows: StoredRows<Name>,
): Promise<void> {
  const { project, userId, collection, edit } = request;
  const previousRows = [...storedRows.rowById.values()];
  const nextRows = patchRows(storedRows.rowById, edit.changes).savedRows;
  await validateEditedRows(transaction, request, previousRows, nextRows);
  await writeEdit(transaction, storedRows, {
    ...edit,
    kind: getEditKind(edit.changes),
    savedBy: userId,
  });
  await propagateChanges(transaction, project, collection, {
    editId: edit.id,
    previousRows,
    nextRows,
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
  const storedRows = await loadStoredRows(transaction, project.id, collection, ids);
  const isDuplicate =
    collection === 'segments' && (await addsDuplicateSpeech(transaction, project.id, edit.changes));

  const { outcome, otherUserId }: Resolution = isDuplicate
    ? { outcome: 'rows_changed' }
    : resolveConflicts(edit, storedRows.stateById);
  if (outcome === 'applied') await applyEdit(transaction, request, storedRows);
  else await recordRejectedEdit(transaction, request, storedRows);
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
  const authoredEdit = addAuthorship({ ...edit, savedAt }, userId);
  const action = collection === 'bookmarks' ? 'bookmark' : 'edit';

  const outcome = await runProjectTransaction(database, projectId, async (transaction) => {
    const project = await lockAuthorizedProject(transaction, userId, projectId, action);
    return (
      (await findEditOutcome(transaction, projectId, edit.id)) ??
      processEdit(transaction, { project, userId, collection, edit: authoredEdit })
    );
  });
  if (outcome !== 'applied') {
    throw new ApiError(409, outcome, `Edit ${edit.id} conflicts with another change to its rows`);
  }
}
