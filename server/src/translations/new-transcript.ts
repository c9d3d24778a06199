import type { Segment, Translation } from '../../../core/model.ts';
import type { Transaction } from '../database/database.ts';
import { listCues } from '../subtitles/queries.ts';
import { writeRows } from '../sync/write-rows.ts';
import { listSegments } from '../transcripts/queries.ts';
import { deleteTranslatedPassages, listTranslatedFingerprints } from './fingerprint-queries.ts';
import { cancelRun } from './outcomes.ts';
import { listTranslations } from './queries.ts';
import { listRuns } from './run-queries.ts';
import { findSpeaker } from './time-matching.ts';

async function deleteTranslation(
  transaction: Transaction,
  projectId: string,
  { id, language }: Translation,
): Promise<void> {
  for (const run of await listRuns(transaction, projectId)) {
    if (run.language === language) await cancelRun(transaction, run);
  }
  await writeRows(transaction, projectId, 'translations', { savedRows: [], deletedIds: [id] });
}

async function markAllOutdated(
  transaction: Transaction,
  projectId: string,
  { language }: Translation,
  paragraphs: readonly Segment[],
): Promise<void> {
  const key = { projectId, language };
  await deleteTranslatedPassages(
    transaction,
    key,
    await listTranslatedFingerprints(transaction, key),
  );
  const sentences = await listSegments(transaction, projectId, language);
  await writeRows(transaction, projectId, 'segments', {
    savedRows: sentences.map((sentence) => ({
      ...sentence,
      speaker: findSpeaker(paragraphs, sentence) ?? sentence.speaker,
      isOutdated: true,
    })),
    deletedIds: [],
  });
  const cues = await listCues(transaction, projectId, language);
  await writeRows(transaction, projectId, 'cues', {
    savedRows: cues.map((cue) => ({ ...cue, isOutdated: true })),
    deletedIds: [],
  });
}

/** Deletes the translation into the new transcript's `language`, and marks the others outdated. */
export async function invalidateTranslations(
  transaction: Transaction,
  projectId: string,
  language: string,
  paragraphs: readonly Segment[],
): Promise<void> {
  for (const translation of await listTranslations(transaction, projectId)) {
    if (translation.language === language) {
      await deleteTranslation(transaction, projectId, translation);
    } else {
      await markAllOutdated(transaction, projectId, translation, paragraphs);
    }
  }
}
