import { selectNearby } from '../../../core/cues/alignment.ts';
import type { Cue, Segment } from '../../../core/model.ts';
import { deriveCueChanges } from '../../../core/sync/derived-cues.ts';
import { diffRows, indexById, type EditedRows, type RowChange } from '../../../core/sync/edits.ts';
import { getLanguageRows } from '../../../core/sync/language-rows.ts';
import { getCueContext, type ProjectContent } from './projectContent.ts';
import { applyRowChanges } from './sortedRows.ts';

/** All cues near the edited paragraphs, before and after the `changes` that follow from the edit. */
interface CuePrediction extends EditedRows<Cue> {
  changes: RowChange<Cue>[];
}

function selectSegments(rows: readonly object[]): Segment[] {
  return rows.filter((row): row is Segment => 'words' in row);
}

/** Predicts what the server derives from the edit `editId`: nothing unless it edits paragraphs. */
export function predictCueChanges(
  { project, rows }: ProjectContent,
  editId: string,
  { previousRows, nextRows }: EditedRows<object>,
): CuePrediction {
  const editedSegments = {
    previousRows: selectSegments(previousRows),
    nextRows: selectSegments(nextRows),
  };
  const segments = [...editedSegments.previousRows, ...editedSegments.nextRows];
  if (segments.length === 0) return { previousRows: [], nextRows: [], changes: [] };

  const [{ language }] = segments;
  const context = getCueContext(project, rows, language);
  const cues = selectNearby(getLanguageRows(rows.cues, language), segments, context.frameRate);
  const cueChanges = deriveCueChanges(editId, editedSegments, cues, context);
  return {
    previousRows: cues,
    nextRows: applyRowChanges<Cue>(cues, cueChanges),
    changes: diffRows(indexById(cues), cueChanges),
  };
}
