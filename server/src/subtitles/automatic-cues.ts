import { randomUUID } from 'node:crypto';
import { getSearchRanges } from '../../../core/cues/alignment.ts';
import { retimeCuesToShotChanges } from '../../../core/cues/retiming.ts';
import type { Cue, RowChanges, Segment } from '../../../core/model.ts';
import { deriveCueChanges } from '../../../core/sync/derived-cues.ts';
import type { Transaction } from '../database/database.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { propagateChanges, type RowTransition } from '../sync/propagation.ts';
import { writeRows } from '../sync/write-rows.ts';
import { loadCueContext } from './cue-context.ts';
import { listCues } from './queries.ts';

/** Writes `changes`, which the server derived from `cues`, and updates what depends on them. */
async function writeCueChanges(
  transaction: Transaction,
  project: ProjectRecord,
  cues: readonly Cue[],
  changes: RowChanges<Cue>,
  editId: string = randomUUID(),
): Promise<void> {
  const changedIds = new Set([...changes.savedRows.map((cue) => cue.id), ...changes.deletedIds]);
  if (changedIds.size === 0) return;
  await writeRows(transaction, project.id, 'cues', changes, editId);
  await propagateChanges(transaction, project, 'cues', {
    editId,
    previousRows: cues.filter((cue) => changedIds.has(cue.id)),
    nextRows: changes.savedRows,
  });
}

/** Carries a correction of the transcript, or of a translation, into that language's cues. */
export async function updateCuesFromSegments(
  transaction: Transaction,
  project: ProjectRecord,
  transition: RowTransition<Segment>,
): Promise<void> {
  const segments = [...transition.previousRows, ...transition.nextRows];
  const [{ language }] = segments;
  const searchRanges = getSearchRanges(segments, project.timebase.frameRate);
  const [context, cues] = await Promise.all([
    loadCueContext(transaction, project, language),
    listCues(transaction, project.id, language, searchRanges),
  ]);
  const changes = deriveCueChanges(transition.editId, transition, cues, context);
  await writeCueChanges(transaction, project, cues, changes, transition.editId);
}

/** Saves the detected cuts and snaps to them the cues that nobody has retimed. */
export async function saveShotChanges(
  transaction: Transaction,
  project: ProjectRecord,
  frames: number[],
): Promise<void> {
  await writeRows(transaction, project.id, 'shotChanges', {
    savedRows: [{ id: project.id, frames }],
    deletedIds: [],
  });
  const context = await loadCueContext(transaction, project, project.language);
  const cues = await listCues(transaction, project.id, project.language);
  await writeCueChanges(transaction, project, cues, retimeCuesToShotChanges(cues, context));
}
