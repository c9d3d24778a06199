import { createStore } from 'zustand/vanilla';
import type { RowChanges } from '../../../core/model.ts';
import type { EditableCollectionName, RowByCollection } from '../../../core/sync/collections.ts';
import { getChangedFields, indexById } from '../../../core/sync/edits.ts';
import { findRowsById } from './sortedRows.ts';

type EditableRow = RowByCollection[EditableCollectionName];

/** The rows that one edit touched, before and after it. */
export interface UndoStep {
  previousRows: readonly EditableRow[];
  nextRows: readonly EditableRow[];
}

export type UndoDirection = 'undo' | 'redo';
type UndoStacks = Record<UndoDirection, readonly UndoStep[]>;

/** Each collection has its own history, and segments and cues have one for each language. */
export interface UndoScope {
  collection: EditableCollectionName;
  language?: string;
}

const MAX_STEP_COUNT = 100;
const EMPTY_STACKS: UndoStacks = { undo: [], redo: [] };
const SERVER_MAINTAINED_KEYS = ['isOutdated', 'userId', 'authorName', 'createdAt'];

export function getUndoScopeKey({ collection, language = '' }: UndoScope): string {
  return `${collection}/${language}`;
}

/** Returns the changes that revert `step`, or null if someone has changed its rows since. */
export function revertStep(
  rows: readonly EditableRow[],
  step: UndoStep,
): RowChanges<EditableRow> | null {
  const ids = [...step.previousRows, ...step.nextRows].map((row) => row.id);
  const currentRows = indexById(findRowsById(rows, ids));
  const isUnchanged = (row: EditableRow): boolean =>
    Object.keys(getChangedFields(currentRows.get(row.id), row)).every((key) =>
      SERVER_MAINTAINED_KEYS.includes(key),
    );
  if (currentRows.size !== step.nextRows.length || !step.nextRows.every(isUnchanged)) return null;

  const previousRows = indexById(step.previousRows);
  const nextRows = indexById(step.nextRows);
  return {
    // Only the fields that the step changed go back, so a mark that the server set since is kept.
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

export class UndoHistory {
  readonly store = createStore<Record<string, UndoStacks | undefined>>(() => ({}));

  private getStacks(scope: UndoScope): UndoStacks {
    return this.store.getState()[getUndoScopeKey(scope)] ?? EMPTY_STACKS;
  }

  private setStack(scope: UndoScope, direction: UndoDirection, steps: readonly UndoStep[]): void {
    this.store.setState({
      [getUndoScopeKey(scope)]: { ...this.getStacks(scope), [direction]: steps },
    });
  }

  pushStep(scope: UndoScope, direction: UndoDirection, step: UndoStep): void {
    this.setStack(
      scope,
      direction,
      [...this.getStacks(scope)[direction], step].slice(-MAX_STEP_COUNT),
    );
  }

  popStep(scope: UndoScope, direction: UndoDirection): UndoStep | undefined {
    const steps = this.getStacks(scope)[direction];
    this.setStack(scope, direction, steps.slice(0, -1));
    return steps.at(-1);
  }

  /** Records a new edit, which discards the steps that could have been redone. */
  recordEdit(collection: EditableCollectionName, step: UndoStep): void {
    const row = step.nextRows.at(0) ?? step.previousRows[0];
    const scope = { collection, language: 'language' in row ? row.language : undefined };
    this.pushStep(scope, 'undo', step);
    this.setStack(scope, 'redo', []);
  }
}
