import type { Cue, RowChanges } from '../../../core/model.ts';
import type { EditableCollectionName, RowByCollection } from '../../../core/sync/collections.ts';
import { getChangedFields, indexById, type EditedRows } from '../../../core/sync/edits.ts';
import { findRowsById } from './sortedRows.ts';

type EditableRow = RowByCollection[EditableCollectionName];

export interface UndoStep extends EditedRows<EditableRow> {
  editId: string;
  /** The cues near the paragraphs of a transcript edit. Empty for any other edit. */
  cues: EditedRows<Cue>;
}

const SERVER_MAINTAINED_KEYS = ['isOutdated', 'userId', 'authorName', 'createdAt'];

function listChangedKeys(previousRow: object | undefined, nextRow: object): string[] {
  return previousRow === nextRow ? [] : Object.keys(getChangedFields(previousRow, nextRow));
}

/**
 * Returns the changes that revert the fields that `step` changed, and no others. Returns null if
 * someone has changed one of those fields since.
 */
export function revertStep(
  rows: readonly EditableRow[],
  step: UndoStep,
): RowChanges<EditableRow> | null {
  const previousRows = indexById(step.previousRows);
  const nextRows = indexById(step.nextRows);
  const currentRows = indexById(findRowsById(rows, [...previousRows.keys(), ...nextRows.keys()]));
  const isRevertible = (row: EditableRow): boolean =>
    currentRows.has(row.id) &&
    listChangedKeys(currentRows.get(row.id), getChangedFields(previousRows.get(row.id), row)).every(
      (key) => SERVER_MAINTAINED_KEYS.includes(key),
    );
  if (currentRows.size !== nextRows.size || !step.nextRows.every(isRevertible)) return null;

  return {
    savedRows: step.previousRows.map(
      (row) =>
        ({
          ...row,
          ...currentRows.get(row.id),
          ...getChangedFields(nextRows.get(row.id), row),
        }) as EditableRow,
    ),
    deletedIds: [...currentRows.keys()].filter((id) => !previousRows.has(id)),
  };
}

/**
 * Cues follow the reverted words of `inverseStep`, but cannot recover their former division, times
 * and flags from them. Returns the changes that do, or null if the cues have changed since `step`.
 */
export function restoreCues(step: UndoStep, inverseStep: UndoStep): RowChanges<Cue> | null {
  const expectedCues = indexById(step.cues.nextRows);
  const actualCues = inverseStep.cues.previousRows;
  const isUnchanged =
    actualCues.length === expectedCues.size &&
    actualCues.every((cue) => listChangedKeys(expectedCues.get(cue.id), cue).length === 0);
  if (!isUnchanged) return null;

  const restoredCues = indexById(step.cues.previousRows);
  return {
    savedRows: [...restoredCues.values()],
    deletedIds: inverseStep.cues.nextRows
      .map((cue) => cue.id)
      .filter((id) => !restoredCues.has(id)),
  };
}
