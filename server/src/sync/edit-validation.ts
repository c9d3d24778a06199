import type { Authorship, FrameRange, Word } from '../../../core/model.ts';
import type { EditableCollectionName } from '../../../core/sync/collections.ts';
import type { Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { assertActionAllowed } from '../projects/access.ts';
import { assertProjectLanguage } from '../projects/languages.ts';
import { getFrameCount, type MemberProject } from '../projects/project-record.ts';

/** The fields that these checks read. Each collection has only some of them. */
interface CheckedRow extends Partial<FrameRange>, Partial<Authorship> {
  id: string;
  frame?: number;
  language?: string;
  words?: Word[];
}

function createEditError(message: string): ApiError {
  return new ApiError(422, 'invalid_edit', message);
}

function assertPositiveDuration({ startFrame, endFrame }: Partial<FrameRange>): void {
  if (startFrame !== undefined && endFrame !== undefined && endFrame <= startFrame) {
    throw createEditError(`endFrame (${endFrame}) must be greater than startFrame (${startFrame})`);
  }
}

function assertChronological(words: readonly Word[]): void {
  words.forEach((word, index) => {
    assertPositiveDuration(word);
    if (index > 0 && word.startFrame < words[index - 1].startFrame) {
      throw createEditError(`words[${index}] starts before words[${index - 1}]`);
    }
  });
}

function assertValidFrames(row: CheckedRow, frameCount: number): void {
  const firstFrame = row.frame ?? row.startFrame ?? 0;
  if (firstFrame >= frameCount) {
    throw createEditError(`Frame ${firstFrame} is beyond the media's ${frameCount} frames`);
  }
  assertPositiveDuration(row);
  assertChronological(row.words ?? []);
}

/** Throws unless the user may turn `currentRows` into `savedRows` and those are valid. */
export async function validateEditedRows(
  database: Queryable,
  {
    project,
    userId,
    collection,
  }: { project: MemberProject; userId: string; collection: EditableCollectionName },
  currentRows: readonly CheckedRow[],
  savedRows: readonly CheckedRow[],
): Promise<void> {
  if (currentRows.some((row) => row.userId !== userId)) assertActionAllowed(project, 'edit');

  // A cue may break the cue rules while it is being edited; exports check those.
  if (collection !== 'cues') {
    for (const row of savedRows) assertValidFrames(row, getFrameCount(project));
  }

  const languages = new Set([...currentRows, ...savedRows].flatMap((row) => row.language ?? []));
  if (languages.size > 1) {
    throw createEditError(`An edit must have one language, not ${[...languages].join(' and ')}`);
  }
  for (const language of languages) await assertProjectLanguage(database, project, language);
}
