import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Translation } from '../../core/model.ts';
import { SPACING } from '../constants/layout.ts';
import { useIsOnline } from '../hooks/useConnectivity.ts';
import { useCanPerform, useProject, useRows } from '../hooks/useOpenProject.ts';
import { useOutdatedMessage } from '../hooks/useOutdatedMessage.ts';
import { useTranslationRefresh } from '../hooks/useTranslationRefresh.ts';
import { EditedTextDialog } from './EditedTextDialog.tsx';
import { Notice } from './Notice.tsx';
import { isTranslationInProgress, TranslationProgress } from './TranslationProgress.tsx';

function FailureBanner({ translation }: { translation: Translation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = useProject().id;
  const canTranslate = useCanPerform('translate');
  const isOnline = useIsOnline();
  const action = {
    label: t('common.retry'),
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('Translate', { projectId }),
  };
  return (
    <View style={styles.banner}>
      <Notice
        tone="error"
        message={translation.failureReason ?? t('errors.unknown')}
        action={canTranslate ? action : undefined}
      />
    </View>
  );
}

function OutdatedBanner({ translation }: { translation: Translation }): ReactNode {
  const canEdit = useCanPerform('edit');
  const refresh = useTranslationRefresh(translation.language);
  const message = useOutdatedMessage(translation);
  if (!message) return null;
  const { failureReason } = translation;
  return (
    <View style={styles.banner}>
      <Notice
        tone={failureReason ? 'error' : 'warning'}
        message={failureReason ? `${message} ${failureReason}` : message}
        action={canEdit ? refresh.buttonProps : undefined}
      />
      <EditedTextDialog refresh={refresh} />
    </View>
  );
}

/** Renders nothing for the source language, or for a translation that is up to date. */
export function TranslationBanner({ language }: { language: string }): ReactNode {
  const { t } = useTranslation();
  const translation = useRows('translations').find((row) => row.language === language);
  if (!translation) return null;
  if (translation.status === 'failed') return <FailureBanner translation={translation} />;
  if (!isTranslationInProgress(translation))
    return <OutdatedBanner key={language} translation={translation} />;
  return (
    <View style={styles.banner}>
      <TranslationProgress translation={translation} />
      {!translation.isRefreshing && <Notice tone="accent" message={t('translation.progressTip')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
