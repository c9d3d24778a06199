import Film from 'lucide-react-native/icons/film';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLanguageName } from '../../../core/languages.ts';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ICON_SIZE, SPACING } from '../../constants/layout.ts';
import { useDeleteExport } from '../../hooks/useFileExport.ts';
import { useColors } from '../../hooks/useTheme.ts';
import { formatFileSize, formatRelativeTime } from '../../locales/formatting.ts';
import type { ExportJob } from '../../services/api/schema.ts';
import { ExportProgressBar } from './ExportProgressBar.tsx';

interface VideoExportCardProps {
  job: ExportJob;
  isDisabled: boolean;
  onShare: () => void;
}

export function VideoExportCard({ job, isDisabled, onShare }: VideoExportCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const deleteExport = useDeleteExport();
  return (
    <Card style={styles.card}>
      <Film size={ICON_SIZE} color={colors.accent} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {t('fileExport.videoTitle', { language: getLanguageName(job.language) })}
        </AppText>
        {job.status === 'pending' && <ExportProgressBar progress={{ stage: 'rendering', job }} />}
        {job.status === 'failed' && (
          <AppText variant="caption" color="errorText">
            {job.failureReason}
          </AppText>
        )}
        {job.sizeBytes !== null && (
          <AppText variant="caption" color="secondaryText">
            {t('fileExport.videoReady', {
              size: formatFileSize(job.sizeBytes),
              time: formatRelativeTime(job.createdAt),
            })}
          </AppText>
        )}
      </View>
      {job.status === 'ready' ? (
        <IconButton
          icon={Share}
          color="accent"
          label={t('fileExport.shareVideo')}
          isDisabled={isDisabled}
          onPress={onShare}
        />
      ) : (
        <IconButton
          icon={X}
          label={t(job.status === 'pending' ? 'fileExport.cancelVideo' : 'fileExport.dismissVideo')}
          isDisabled={isDisabled}
          onPress={() => deleteExport(job)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingEnd: SPACING.xs },
  text: { flex: 1, gap: SPACING.xs },
});
