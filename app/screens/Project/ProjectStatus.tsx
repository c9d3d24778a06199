import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Notice } from '../../components/Notice.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useLocalMedia } from '../../hooks/useLocalMedia.ts';
import { useProject } from '../../hooks/useOpenProject.ts';

function ProgressRow({ label, fraction }: { label: string; fraction: number | null }): ReactNode {
  return (
    <View style={styles.status}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

function FailureNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <View style={styles.status}>
      <Notice
        tone="error"
        message={message}
        action={{ label: t('common.close'), onPress: () => setIsDismissed(true) }}
      />
    </View>
  );
}

/** Shows the progress of a running transcription, or why the last one failed. */
export function TranscriptionStatus(): ReactNode {
  const { t } = useTranslation();
  const { status, progress, hasTranscript, failureReason: reason } = useProject();
  if (status === 'queued' || status === 'transcribing') {
    const label = t(hasTranscript ? 'transcript.transcribingAgain' : 'transcript.transcribing');
    return <ProgressRow label={label} fraction={status === 'queued' ? null : progress} />;
  }
  if (reason === null) return null;
  return (
    <FailureNotice
      message={hasTranscript ? t('transcript.transcribingAgainFailed', { reason }) : reason}
    />
  );
}

export function DownloadStatus(): ReactNode {
  const { t } = useTranslation();
  const { downloadProgress } = useLocalMedia(useProject());
  if (downloadProgress === null) return null;
  return <ProgressRow label={t('transcript.downloading')} fraction={downloadProgress} />;
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
