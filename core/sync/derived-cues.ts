import type { CueContext } from '../cues/style.ts';
import { applyTranscriptCorrection } from '../cues/transcript-correction.ts';
import type { Cue, RowChanges, Segment } from '../model.ts';
import type { EditedRows } from './edits.ts';

/**
 * Returns the cue changes that the transcript edit `editId` causes. The ids of new cues derive
 * from `editId`, so an offline client predicts the same rows that the server later writes.
 */
export function deriveCueChanges(
  editId: string,
  { previousRows, nextRows }: EditedRows<Segment>,
  cues: readonly Cue[],
  context: CueContext,
): RowChanges<Cue> {
  let createdCount = 0;
  return applyTranscriptCorrection({
    cues,
    previousSegments: previousRows,
    nextSegments: nextRows,
    context,
    createId: () => `${editId}.${createdCount++}`,
  });
}
