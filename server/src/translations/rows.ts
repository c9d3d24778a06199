import type { FrameRange, Translation } from '../../../core/model.ts';
import type { RowByCollection } from '../../../core/sync/collections.ts';
import type { Queryable, Transaction } from '../database/database.ts';
import type { TimedRowFilter } from '../database/timed-rows.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { listCues, listFilteredCues } from '../subtitles/queries.ts';
import { writeRows } from '../sync/write-rows.ts';
import { listFilteredSegments, listSegments } from '../transcripts/queries.ts';
import type { Source, TextCollectionName } from './passages.ts';
import { getTranslation } from './queries.ts';

type RowLister<Row> = (database: Queryable, filter: TimedRowFilter) => Promise<Row[]>;

export const ROW_LISTERS: {
  [Name in TextCollectionName]: RowLister<RowByCollection[Name]>;
} = {
  segments: listFilteredSegments,
  cues: listFilteredCues,
};

export async function loadSource(
  transaction: Transaction,
  { id, language, timebase }: ProjectRecord,
  ranges?: readonly FrameRange[],
): Promise<Source> {
  return {
    sourceLanguage: language,
    frameRate: timebase.frameRate,
    segments: await listSegments(transaction, id, language, ranges),
    cues: await listCues(transaction, id, language, ranges),
  };
}

export async function updateTranslation(
  transaction: Transaction,
  projectId: string,
  language: string,
  fields: Partial<Translation>,
): Promise<void> {
  const savedRows = [{ ...(await getTranslation(transaction, projectId, language)), ...fields }];
  await writeRows(transaction, projectId, 'translations', { savedRows, deletedIds: [] });
}
