import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { getChangedAspect } from '../../core/sync/versions.ts';
import { showToast } from '../components/toasts.ts';
import { getErrorMessage } from '../locales/errorMessages.ts';
import type { ApiError } from '../services/api/ApiError.ts';
import type { PendingEdit } from '../services/sync/EditQueue.ts';
import type { SyncEvent } from '../services/sync/syncDependencies.ts';
import { useAccountScope, useAppScope } from './useScopes.ts';

type OpenHistory = (segmentId?: string) => void;

function getRejectionTitle({ collection, changes }: PendingEdit, error: ApiError): string {
  if (error.code === 'later_save_wins') return t('sync.laterSaveWins');
  if (collection !== 'segments' && collection !== 'cues') return t('sync.editRejected');
  return t(`sync.${collection}Rejected`, { count: changes.length });
}

function showRejectionToast(edit: PendingEdit, error: ApiError, openHistory: OpenHistory): void {
  const title = getRejectionTitle(edit, error);
  const description = getErrorMessage(error);
  const hasText = edit.changes.some(({ fields }) => fields && getChangedAspect(fields) === 'text');
  if (error.status !== 409) showToast('warning', title, { description });
  else if (hasText) showToast('warning', title, { description, onPress: () => openHistory() });
  else showToast('warning', title, { description: t('sync.repeatEdit') });
}

function showSyncToast(event: SyncEvent, openHistory: OpenHistory): void {
  switch (event.kind) {
    case 'projectRemoved':
      return showToast('info', t('sync.projectRemoved', { title: event.projectTitle }));
    case 'storageFailed':
      return showToast('error', t('sync.storageFailed'));
    case 'editRejected':
      return showRejectionToast(event.edit, event.error, openHistory);
    case 'conflict': {
      const { collection, rowId, isOwnSaveKept, otherUserName: name } = event.notice;
      return showToast('warning', t('sync.laterSaveWins'), {
        description: t(isOwnSaveKept ? 'sync.ownSaveKept' : 'sync.ownSaveReplaced', { name }),
        onPress: () => openHistory(collection === 'segments' ? rowId : undefined),
      });
    }
  }
}

/** Announces conflicts, rejected edits, storage failures and removed projects on any screen. */
export function useSyncToasts(): void {
  const { syncManager } = useAccountScope();
  const { crashReporter } = useAppScope().device;
  const navigation = useNavigation();
  useEffect(
    () =>
      syncManager.addListener((event) => {
        if (event.kind === 'storageFailed') crashReporter.recordError(event.error);
        showSyncToast(event, (segmentId) =>
          navigation.navigate('History', { projectId: event.projectId, segmentId }),
        );
      }),
    [syncManager, crashReporter, navigation],
  );
}
