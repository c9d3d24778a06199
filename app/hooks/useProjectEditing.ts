import { t } from 'i18next';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { RowChanges } from '../../core/model.ts';
import type {
  EditableCollectionName,
  RowByCollection,
  SyncedRow,
} from '../../core/sync/collections.ts';
import { showToast } from '../components/toasts.ts';
import type { ProjectContent } from '../services/sync/projectContent.ts';
import {
  getUndoScopeKey,
  type UndoDirection,
  type UndoScope,
} from '../services/sync/UndoHistory.ts';
import { useLocalProject } from './useOpenProject.ts';
import { useAccountScope, useAppScope } from './useScopes.ts';

export type SaveChanges = <Name extends EditableCollectionName>(
  collection: Name,
  buildChanges: (content: ProjectContent) => RowChanges<RowByCollection[Name]>,
  baseRow?: SyncedRow<Name>,
) => Promise<boolean>;

interface UndoControls {
  canUndo: boolean;
  canRedo: boolean;
  undoEdit(): void;
  redoEdit(): void;
}

function useSaveErrorHandler(): (error: unknown) => false {
  const { crashReporter } = useAppScope().device;
  return useCallback(
    (error) => {
      crashReporter.recordError(error);
      showToast('error', t('sync.saveFailed'));
      return false;
    },
    [crashReporter],
  );
}

/**
 * Returns `ProjectEditor.saveChanges`, except that a failure shows a toast and resolves to false.
 * Keep an input open, with its text, until the result is true.
 */
export function useSaveChanges(): SaveChanges {
  const { editor } = useLocalProject();
  const handleError = useSaveErrorHandler();
  return useCallback<SaveChanges>(
    (collection, buildChanges, baseRow) =>
      editor.saveChanges(collection, buildChanges, baseRow).then(() => true, handleError),
    [editor, handleError],
  );
}

export function useUndo(scope: UndoScope): UndoControls {
  const { editor } = useLocalProject();
  const handleError = useSaveErrorHandler();
  const { store } = editor.undoHistory;
  const scopeKey = getUndoScopeKey(scope);

  const revertEdit = async (direction: UndoDirection): Promise<void> => {
    if (!(await editor.revertEdit(scope, direction)))
      showToast('warning', t('sync.undoUnavailable'));
  };
  return {
    canUndo: useStore(store, (state) => Boolean(state[scopeKey]?.undo.length)),
    canRedo: useStore(store, (state) => Boolean(state[scopeKey]?.redo.length)),
    undoEdit: () => void revertEdit('undo').catch(handleError),
    redoEdit: () => void revertEdit('redo').catch(handleError),
  };
}

/** Counts the unsynced edits of one project or, without `projectId`, of all. */
export function usePendingEditCount(projectId?: string): number {
  const { queue } = useAccountScope().syncManager;
  return useStore(
    queue.store,
    ({ edits }) =>
      edits.filter((edit) => projectId === undefined || edit.projectId === projectId).length,
  );
}
