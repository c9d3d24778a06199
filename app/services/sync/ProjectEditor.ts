import type { RowChanges } from '../../../core/model.ts';
import type {
  EditableCollectionName,
  RowByCollection,
  SyncedRow,
} from '../../../core/sync/collections.ts';
import { diffRows, indexById, patchRows } from '../../../core/sync/edits.ts';
import { SerialExecutor } from '../SerialExecutor.ts';
import type { ProjectContent } from './projectContent.ts';
import type { ProjectSync } from './ProjectSync.ts';
import { findRowsById } from './sortedRows.ts';
import type { SyncDependencies } from './syncDependencies.ts';
import {
  revertStep,
  UndoHistory,
  type UndoDirection,
  type UndoScope,
  type UndoStep,
} from './UndoHistory.ts';

/** Turns editing operations into queued edits that can be undone. */
export class ProjectEditor {
  readonly undoHistory = new UndoHistory();
  private readonly executor = new SerialExecutor();

  constructor(
    private readonly projectSync: ProjectSync,
    private readonly dependencies: SyncDependencies,
  ) {}

  /**
   * Resolves once the edit is durable on the device. `buildChanges` runs after every earlier save,
   * so operations in quick succession each see the result of the one before.
   *
   * Pass `baseRow`, the row as it was when the user began typing, so that a change which arrived
   * in the meantime counts as a conflict instead of being overwritten unnoticed.
   */
  saveChanges<Name extends EditableCollectionName>(
    collection: Name,
    buildChanges: (content: ProjectContent) => RowChanges<RowByCollection[Name]>,
    baseRow?: SyncedRow<Name>,
  ): Promise<void> {
    return this.executor.run(async () => {
      const step = await this.queueChanges(collection, buildChanges(this.getContent()), baseRow);
      if (step) this.undoHistory.recordEdit(collection, step);
    });
  }

  /** Undoes or redoes one edit. Returns false if someone has changed its rows since. */
  revertEdit(scope: UndoScope, direction: UndoDirection): Promise<boolean> {
    return this.executor.run(async () => {
      const step = this.undoHistory.popStep(scope, direction);
      if (!step) return true;
      const changes = revertStep(this.getContent().rows[scope.collection], step);
      if (!changes) return false;
      const inverseStep = await this.queueChanges(scope.collection, changes);
      if (inverseStep)
        this.undoHistory.pushStep(scope, direction === 'undo' ? 'redo' : 'undo', inverseStep);
      return true;
    });
  }

  private getContent(): ProjectContent {
    const { content } = this.projectSync.store.getState();
    if (!content) throw new Error(`Project ${this.projectSync.projectId} has no content to edit`);
    return content;
  }

  /** Returns the rows that the edit changes on this device, or null if there are none. */
  private async queueChanges<Name extends EditableCollectionName>(
    collection: Name,
    rowChanges: RowChanges<RowByCollection[Name]>,
    baseRow?: SyncedRow<Name>,
  ): Promise<UndoStep | null> {
    const ids = [...rowChanges.savedRows.map((row) => row.id), ...rowChanges.deletedIds];
    const currentRows = findRowsById<SyncedRow<Name>>(this.getContent().rows[collection], ids);
    const changes = diffRows(
      indexById(baseRow ? [...currentRows, baseRow] : currentRows),
      rowChanges,
    );
    if (changes.length === 0) return null;

    const { createId, clock } = this.dependencies;
    const { projectId } = this.projectSync;
    await this.projectSync.addEdit({
      id: createId(),
      savedAt: clock.getTimestamp(),
      projectId,
      collection,
      changes,
    });

    const previousRows = findRowsById(
      currentRows,
      changes.map((change) => change.id),
    );
    const nextRows = patchRows<RowByCollection[Name]>(indexById(previousRows), changes).savedRows;
    return previousRows.length + nextRows.length > 0 ? { previousRows, nextRows } : null;
  }
}
