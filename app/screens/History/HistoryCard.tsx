import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLanguageName } from '../../../core/languages.ts';
import { formatTimecode } from '../../../core/timecode.ts';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { LanguageText } from '../../components/LanguageText.tsx';
import { showToast } from '../../components/toasts.ts';
import { SPACING } from '../../constants/layout.ts';
import { useCanPerform, useIsProjectComplete, useProject } from '../../hooks/useOpenProject.ts';
import { formatRelativeTime } from '../../locales/formatting.ts';
import type { HistoryEntry } from '../../services/api/schema.ts';
import { useRestoreEntry } from './useRestoreEntry.ts';
import { VersionText } from './VersionText.tsx';

function formatKind({ collection, language }: HistoryEntry): string {
  const kind = t(`history.kinds.${collection}`);
  return language
    ? t('history.kindInLanguage', { kind, language: getLanguageName(language) })
    : kind;
}

/** An automatic cue follows users' corrections, so its text may not be the original. */
function formatAuthorship({ collection, authorName, savedAt }: HistoryEntry): string {
  if (savedAt === null)
    return t(collection === 'cues' ? 'history.automaticCue' : 'history.automatic');
  return t('history.savedBy', {
    authorName: authorName ?? t('history.formerMember'),
    time: formatRelativeTime(savedAt),
  });
}

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast('success', t('sync.textCopied'));
}

interface HistoryCardProps {
  entry: HistoryEntry;
  onRestored: () => void;
}

export function HistoryCard({ entry, onRestored }: HistoryCardProps): ReactNode {
  const { timebase } = useProject();
  const canEdit = useCanPerform('edit');
  const isProjectComplete = useIsProjectComplete();
  const restoreEntry = useRestoreEntry(entry);
  const { segment, language, text } = entry;

  const restoreText = async (): Promise<void> => {
    if (!(await restoreEntry?.())) return;
    showToast('success', t('history.restored'));
    onRestored();
  };

  const renderText = (): ReactNode => {
    if (segment) return <VersionText version={segment} />;
    if (language) return <LanguageText language={language}>{text}</LanguageText>;
    return <AppText>{text}</AppText>;
  };

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.row}>
          <AppText variant="label" style={styles.rowText}>
            {formatAuthorship(entry)}
          </AppText>
          {entry.isRejected && <Badge tone="warning" label={t('history.rejected')} />}
        </View>
        <View style={styles.row}>
          <AppText variant="caption" color="secondaryText" style={styles.rowText}>
            {formatKind(entry)}
          </AppText>
          <AppText variant="timecode" color="secondaryText">
            {formatTimecode(entry.startFrame, timebase)}
          </AppText>
        </View>
      </View>
      {renderText()}
      <View style={styles.actions}>
        <Button
          variant="text"
          icon={Copy}
          label={t('history.copy')}
          onPress={() => copyText(text)}
        />
        {canEdit && restoreEntry && (
          <Button
            variant="text"
            icon={RotateCcw}
            label={t('history.restore')}
            isDisabled={!isProjectComplete}
            onPress={restoreText}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowText: { flex: 1 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginTop: -SPACING.xs,
    marginRight: -SPACING.md,
  },
});
