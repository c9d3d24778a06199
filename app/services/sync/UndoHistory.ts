import { createStore } from 'zustand/vanilla';
import type { EditableCollectionName } from '../../../core/sync/collections.ts';
import type { UndoStep } from './undoSteps.ts';

export type UndoDirection = 'undo' | 'redo';
type UndoStacks = Record<UndoDirection, readonly UndoStep[]>;

/** Each collection has its own history, and segments and cues have one for each language. */
export interface UndoScope {
  collection: EditableCollectionName;
  language?: string;
}

const MAX_STEP_COUNT = 100;
const EMPTY_STACKS: UndoStacks = { undo: [], redo: [] };

export function getUndoScopeKey({ collection, language = '' }: UndoScope): string {
  return `${collection}/${language}`;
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
