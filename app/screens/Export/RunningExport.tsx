import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { CONTROL_HEIGHT, SPACING } from '../../constants/layout.ts';
import type { ExportProgress } from '../../hooks/useFileExport.ts';
import { ExportProgressBar } from './ExportProgressBar.tsx';

interface RunningExportProps {
  progress: ExportProgress;
  onCancel: () => void;
}

export function RunningExport({ progress, onCancel }: RunningExportProps): ReactNode {
  const { t } = useTranslation();
  // Locking the screen suspends the app, which would interrupt a long download.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isRenderingVideo =
    progress.stage === 'rendering' && progress.job.format === 'burned-in-mp4';
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <ExportProgressBar progress={progress} />
        {isRenderingVideo && (
          <AppText variant="caption" color="secondaryText">
            {t('fileExport.canLeave')}
          </AppText>
        )}
      </View>
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progress: { flex: 1, gap: SPACING.sm },
});
