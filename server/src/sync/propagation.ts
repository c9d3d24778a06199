import type { CollectionName, RowByCollection } from '../../../core/sync/collections.ts';
import type { EditedRows } from '../../../core/sync/edits.ts';
import type { Transaction } from '../database/database.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { updateCuesFromSegments } from '../subtitles/automatic-cues.ts';
import { markRestoredSentences } from '../translations/restored-sentences.ts';
import { updateTranslatedCues, updateTranslatedSentences } from '../translations/source-edits.ts';

/** The rows of one language that an edit touched. */
export interface RowTransition<Row> extends EditedRows<Row> {
  editId: string;
}

type Propagator<Row> = (
  transaction: Transaction,
  project: ProjectRecord,
  transition: RowTransition<Row>,
) => Promise<void>;

const PROPAGATORS: { [Name in CollectionName]?: Propagator<RowByCollection[Name]>[] } = {
  segments: [updateCuesFromSegments, updateTranslatedSentences, markRestoredSentences],
  cues: [updateTranslatedCues],
};

/** Updates the rows that are derived from rows that have just been written. */
export async function propagateChanges<Name extends CollectionName>(
  transaction: Transaction,
  project: ProjectRecord,
  collection: Name,
  transition: RowTransition<RowByCollection[Name]>,
): Promise<void> {
  for (const propagate of PROPAGATORS[collection] ?? []) {
    await propagate(transaction, project, transition);
  }
}
