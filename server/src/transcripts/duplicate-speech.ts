import type { Segment } from '../../../core/model.ts';
import { patchRows, type RowChange } from '../../../core/sync/edits.ts';
import type { Queryable } from '../database/database.ts';
import { listSegments } from './queries.ts';

/** Adjacent paragraphs may share frames, but none has a word between two words of another. */
function isInterleaved({ words }: Segment, other: Segment): boolean {
  const firstFrame = words[0].startFrame;
  const lastFrame = words[words.length - 1].startFrame;
  return other.words.some(({ startFrame }) => firstFrame < startFrame && startFrame < lastFrame);
}

/**
 * Returns true if `changes` only add paragraphs, and the transcript already has speech there. Such
 * changes have no base version that would reveal another user's addition or a new transcript.
 */
export async function addsDuplicateSpeech(
  database: Queryable,
  projectId: string,
  changes: readonly RowChange<Segment>[],
): Promise<boolean> {
  if (changes.some(({ base }) => base !== null)) return false;
  const addedSegments = patchRows(new Map<string, Segment>(), changes).savedRows;
  const segments = await listSegments(
    database,
    projectId,
    addedSegments[0].language,
    addedSegments,
  );
  return addedSegments.some((added) => segments.some((segment) => isInterleaved(added, segment)));
}
