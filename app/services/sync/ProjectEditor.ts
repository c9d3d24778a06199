import type { RowChanges } from '../../../core/model.ts';
import type {
  EditableCollectionName,
  RowByCollection,
  SyncedRow,
} from '../../../core/sync/collections.ts';
import { diffRows, indexById, patchRows } from '../../../core/sync/edits.ts';
import { SerialExecutor } from '../SerialExecutor.ts';
import { predictCueChanges } from './cuePrediction.ts';
import type { ProjectContent } from './projectContent.ts';
import type { ProjectSync } from './ProjectSync.ts';
import { findRowsById } from './sortedRows.ts';
import type { SyncDependencies } from './syncDependencies.ts';
import { UndoHistory, type UndoDirection, type UndoScope } from './UndoHistory.ts';
import { restoreCues, revertStep, type UndoStep } from './undoSteps.ts';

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
      const step = await this.queueChanges(collection, buildChanges(this.getContent()), {
        baseRow,
      });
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
      const inverseStep = await this.queueChanges(scope.collection, changes).catch(
        (error: unknown) => {
          this.undoHistory.pushStep(scope, direction, step);
          throw error;
        },
      );
      if (!inverseStep) return true;

      const cueChanges = restoreCues(step, inverseStep);
      if (cueChanges) {
        await this.queueChanges('cues', cueChanges, { parentId: inverseStep.editId });
        inverseStep.cues = { ...inverseStep.cues, nextRows: step.cues.previousRows };
      }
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
    { baseRow, parentId }: { baseRow?: SyncedRow<Name>; parentId?: string } = {},
  ): Promise<UndoStep | null> {
    const content = this.getContent();
    const ids = [...rowChanges.savedRows.map((row) => row.id), ...rowChanges.deletedIds];
    const currentRows = findRowsById<SyncedRow<Name>>(content.rows[collection], ids);
    const changes = diffRows(
      indexById(baseRow ? [...currentRows, baseRow] : currentRows),
      rowChanges,
    );
    if (changes.length === 0) return null;

    const changedIds = changes.map((change) => change.id);
    const previousRows = findRowsById(currentRows, changedIds);
    const nextRows = patchRows<RowByCollection[Name]>(indexById(previousRows), changes).savedRows;
    const editId = this.dependencies.createId();
    const cues = predictCueChanges(content, editId, { previousRows, nextRows });

    await this.projectSync.addEdit({
      id: editId,
      savedAt: this.dependencies.clock.getTimestamp(),
      projectId: this.projectSync.projectId,
      collection,
      changes,
      cueChanges: cues.changes,
      parentId,
    });
    return previousRows.length + nextRows.length > 0
      ? { editId, previousRows, nextRows, cues }
      : null;
  }
}
