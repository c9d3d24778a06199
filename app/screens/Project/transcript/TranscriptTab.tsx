import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.tsx';
import { Skeleton } from '../../../components/Skeleton.tsx';
import { SPACING } from '../../../constants/layout.ts';
import {
  useIsProjectComplete,
  useLanguageRows,
  useProject,
} from '../../../hooks/useOpenProject.ts';
import { hasDraft, useScreenState } from '../screenScope.ts';
import { TranscriptList } from './TranscriptList.tsx';

/** The transcript, or its translation into `language`. */
export function TranscriptTab({ language }: { language: string }): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const segments = useLanguageRows('segments', language);
  const isProjectComplete = useIsProjectComplete();
  const hasText = useScreenState((state) => segments.length > 0 || hasDraft(state));
  if (hasText) return <TranscriptList key={language} segments={segments} />;

  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {!isProjectComplete && <Skeleton />}
      {isProjectComplete && language === project.language && (
        <EmptyState
          title={t('transcript.emptyTitle')}
          message={t(
            project.status === 'ready' ? 'transcript.allDeletedMessage' : 'transcript.emptyMessage',
          )}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: SPACING.lg },
});
