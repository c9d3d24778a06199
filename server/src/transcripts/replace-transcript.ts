import { randomUUID } from 'node:crypto';
import { createCue, generateCues } from '../../../core/cues/generation.ts';
import type { SegmentContent } from '../../../core/model.ts';
import type { Transaction } from '../database/database.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { loadCueContext } from '../subtitles/cue-context.ts';
import { listCues } from '../subtitles/queries.ts';
import { writeRows } from '../sync/write-rows.ts';
import { invalidateTranslations } from '../translations/new-transcript.ts';
import { listSegments } from './queries.ts';

/** Deletes the segments and cues of `language`. Their texts stay in the history. */
async function deleteLanguageContent(
  transaction: Transaction,
  projectId: string,
  language: string,
): Promise<void> {
  const segmentIds = (await listSegments(transaction, projectId, language)).map(({ id }) => id);
  await writeRows(transaction, projectId, 'segments', { savedRows: [], deletedIds: segmentIds });
  const cueIds = (await listCues(transaction, projectId, language)).map(({ id }) => id);
  await writeRows(transaction, projectId, 'cues', { savedRows: [], deletedIds: cueIds });
}

/** Saves recognised speech, and cues generated from it, in place of the project's transcript. */
export async function replaceTranscript(
  transaction: Transaction,
  project: ProjectRecord,
  language: string,
  contents: readonly SegmentContent[],
): Promise<void> {
  await deleteLanguageContent(transaction, project.id, project.language);
  // The new transcript also replaces a translation into its language.
  await deleteLanguageContent(transaction, project.id, language);

  const segments = contents.map((content) => ({
    ...content,
    id: randomUUID(),
    language,
    sourceText: null,
    isOutdated: false,
  }));
  await writeRows(transaction, project.id, 'segments', { savedRows: segments, deletedIds: [] });

  const context = await loadCueContext(transaction, project, language);
  const cues = generateCues(segments, context).map((cue) => createCue(cue, randomUUID(), language));
  await writeRows(transaction, project.id, 'cues', { savedRows: cues, deletedIds: [] });

  await invalidateTranslations(transaction, project.id, language, segments);
}
