import type { Segment } from '../../../core/model.ts';
import { getSpan } from '../../../core/transcript/word-timing.ts';
import { joinWords } from '../../../core/word-joining.ts';
import type { Transaction } from '../database/database.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import type { RowTransition } from '../sync/propagation.ts';
import { writeRows } from '../sync/write-rows.ts';
import { listSegments } from '../transcripts/queries.ts';
import { listSentencePassages, listUnits } from './passages.ts';
import { groupByTime } from './time-matching.ts';

/** Marks a translated sentence outdated if an undo or the history restores it for an older source. */
export async function markRestoredSentences(
  transaction: Transaction,
  project: ProjectRecord,
  { nextRows }: RowTransition<Segment>,
): Promise<void> {
  const sentences = nextRows.filter(
    (row) => row.language !== project.language && row.sourceText !== null && !row.isOutdated,
  );
  if (sentences.length === 0) return;

  const paragraphs = await listSegments(transaction, project.id, project.language, [
    getSpan(sentences),
  ]);
  const groups = groupByTime(sentences, listUnits(listSentencePassages(paragraphs)));
  const savedRows = groups.flatMap(({ rows, sources }) => {
    const currentTexts = [joinWords(sources, project.language), ...sources.map(({ text }) => text)];
    return rows
      .filter(({ sourceText }) => currentTexts.every((text) => text !== sourceText))
      .map((row) => ({ ...row, isOutdated: true }));
  });
  await writeRows(transaction, project.id, 'segments', { savedRows, deletedIds: [] });
}
