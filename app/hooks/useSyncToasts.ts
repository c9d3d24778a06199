import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { showToast } from '../components/toasts.ts';
import { getErrorMessage } from '../locales/errorMessages.ts';
import type { SyncEvent } from '../services/sync/syncDependencies.ts';
import { useAccountScope, useAppScope } from './useScopes.ts';

function showSyncToast(event: SyncEvent, openHistory: () => void): void {
  if (event.kind === 'projectRemoved') {
    showToast('info', t('sync.projectRemoved', { title: event.projectTitle }));
  } else if (event.kind === 'storageFailed') {
    showToast('error', t('transcript.storageFailed'));
  } else if (event.kind === 'conflict') {
    const { isOwnSaveKept, otherUserName: name } = event.notice;
    const description = t(isOwnSaveKept ? 'sync.ownSaveKept' : 'sync.ownSaveReplaced', { name });
    showToast('warning', t('sync.laterSaveWins'), { description, onPress: openHistory });
  } else {
    const { error } = event;
    const title = t(error.code === 'later_save_wins' ? 'sync.laterSaveWins' : 'sync.editRejected');
    const onPress = error.status === 409 ? openHistory : undefined;
    showToast('warning', title, { description: getErrorMessage(error), onPress });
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
        showSyncToast(event, () => navigation.navigate('History', { projectId: event.projectId }));
      }),
    [syncManager, crashReporter, navigation],
  );
}
