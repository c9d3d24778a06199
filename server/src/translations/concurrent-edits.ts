/** A run translates a snapshot of the source. The edits made since then are replayed on its result. */
import type { Cue, Segment } from '../../../core/model.ts';
import type { RowByCollection } from '../../../core/sync/collections.ts';
import { getSpan } from '../../../core/transcript/word-timing.ts';
import type { Transaction } from '../database/database.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { ROW_STORES } from '../sync/row-stores.ts';
import type { TextCollectionName } from './passages.ts';
import type { TranslationPlan } from './plan.ts';
import { getTranslation } from './queries.ts';
import { listChangedRowIds } from './run-queries.ts';
import { propagateCueEdit, propagateParagraphEdit, type SourceEdit } from './source-edits.ts';

/** Returns, as one edit, the changes to `snapshotRows` between `plan` and `project`. */
async function findCombinedEdit<Name extends TextCollectionName>(
  transaction: Transaction,
  project: ProjectRecord,
  plan: TranslationPlan,
  {
    collection,
    snapshotRows,
  }: { collection: Name; snapshotRows: readonly RowByCollection[Name][] },
): Promise<SourceEdit<RowByCollection[Name]> | undefined> {
  const ids = await listChangedRowIds(transaction, project.id, collection, {
    since: plan.sequence,
    until: project.sequence,
  });
  const changedRows = await ROW_STORES[collection].findRows(transaction, project.id, [...ids]);
  const nextRows = changedRows.filter((row) => row.language === project.language);
  const previousRows = snapshotRows.filter((row) => ids.has(row.id));
  const rows: (Segment | Cue)[] = [...previousRows, ...nextRows];
  if (rows.length === 0) return undefined;
  const translation = await getTranslation(transaction, project.id, plan.language);
  return { project, translations: [translation], previousRows, nextRows, span: getSpan(rows) };
}

/** `project` must have been read before the result of `plan` was written. */
export async function replaySourceEdits(
  transaction: Transaction,
  project: ProjectRecord,
  plan: TranslationPlan,
): Promise<void> {
  const paragraphEdit = await findCombinedEdit(transaction, project, plan, {
    collection: 'segments',
    snapshotRows: plan.source.segments,
  });
  if (paragraphEdit) await propagateParagraphEdit(transaction, paragraphEdit);

  const cueEdit = await findCombinedEdit(transaction, project, plan, {
    collection: 'cues',
    snapshotRows: plan.source.cues,
  });
  if (cueEdit) await propagateCueEdit(transaction, cueEdit);
}
