import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.tsx';
import { Button } from '../../../components/Button.tsx';
import { Skeleton } from '../../../components/Skeleton.tsx';
import { SPACING } from '../../../constants/layout.ts';
import { useIsProjectComplete } from '../../../hooks/useOpenProject.ts';
import { useEditorScope } from '../editing/editorScope.ts';

/** Replaces the list while it has no cues. `EmptyState` is too tall to fit below the waveform. */
export function EmptyTrack(): ReactNode {
  const { t } = useTranslation();
  const { trackCommands, sourceLanguage, canEdit } = useEditorScope();
  if (!useIsProjectComplete()) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <Skeleton rowCount={3} rowHeight={72} />
      </ScrollView>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText role="heading" variant="heading" isCentered>
        {t('subtitles.emptyTitle')}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {t(canEdit ? 'subtitles.emptyMessage' : 'subtitles.emptyViewerMessage')}
      </AppText>
      {canEdit && !sourceLanguage && (
        <Button
          label={t('subtitles.build')}
          onPress={() => void trackCommands.rebuildCues({ keepsEdits: true })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
});
