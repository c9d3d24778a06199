import type { ParseKeys } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLanguageName } from '../../../core/languages.ts';
import type { Translation } from '../../../core/model.ts';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import {
  getProgressLabel,
  isTranslationInProgress,
  TranslationProgress,
} from '../../components/TranslationProgress.tsx';
import type { Tone } from '../../constants/colors.ts';
import { ICON_SIZE, SPACING } from '../../constants/layout.ts';
import { useOutdatedMessage } from '../../hooks/useOutdatedMessage.ts';
import { useColors } from '../../hooks/useTheme.ts';

function getBadge(
  translation: Translation,
  isOutdated: boolean,
): { tone: Tone; labelKey: ParseKeys } | null {
  if (isTranslationInProgress(translation)) return null;
  if (translation.status === 'failed')
    return { tone: 'error', labelKey: 'translation.failedBadge' };
  if (isOutdated) return { tone: 'warning', labelKey: 'translation.outdatedBadge' };
  return { tone: 'success', labelKey: 'translation.readyBadge' };
}

interface TranslationCardProps {
  translation: Translation;
  onPress: () => void;
}

export function TranslationCard({ translation, onPress }: TranslationCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const outdatedMessage = useOutdatedMessage(translation);
  const name = getLanguageName(translation.language);
  const badge = getBadge(translation, outdatedMessage !== null);
  const statusLabel = badge ? t(badge.labelKey) : getProgressLabel(translation);
  const detail = translation.status === 'failed' ? translation.failureReason : outdatedMessage;
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${name}, ${statusLabel}`}
        accessibilityHint={detail ?? undefined}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          {!badge && <TranslationProgress translation={translation} />}
          {badge && detail ? (
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          ) : null}
        </View>
        {badge && <Badge tone={badge.tone} label={statusLabel} />}
        <ChevronRight size={ICON_SIZE} color={colors.secondaryText} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
