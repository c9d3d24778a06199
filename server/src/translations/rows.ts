import type { Translation } from '../../../core/model.ts';
import type { RowByCollection } from '../../../core/sync/collections.ts';
import type { Queryable, Transaction } from '../database/database.ts';
import type { TimedRowFilter } from '../database/timed-rows.ts';
import { listFilteredCues } from '../subtitles/queries.ts';
import type { RowTransition } from '../sync/propagation.ts';
import { writeRows } from '../sync/write-rows.ts';
import { listFilteredSegments } from '../transcripts/queries.ts';
import type { TextCollectionName } from './passages.ts';
import { getTranslation } from './queries.ts';

export type RowEdit<Row> = Pick<RowTransition<Row>, 'previousRows' | 'nextRows'>;

type RowLister<Row> = (database: Queryable, filter: TimedRowFilter) => Promise<Row[]>;

export const ROW_LISTERS: {
  [Name in TextCollectionName]: RowLister<RowByCollection[Name]>;
} = {
  segments: listFilteredSegments,
  cues: listFilteredCues,
};

export async function updateTranslation(
  transaction: Transaction,
  projectId: string,
  language: string,
  fields: Partial<Translation>,
): Promise<void> {
  const savedRows = [{ ...(await getTranslation(transaction, projectId, language)), ...fields }];
  await writeRows(transaction, projectId, 'translations', { savedRows, deletedIds: [] });
}
