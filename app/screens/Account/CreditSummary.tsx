import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { RADIUS, SPACING } from '../../constants/layout.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';
import { useUser } from '../../hooks/useUser.ts';
import { formatCents, formatMinutes } from '../../locales/formatting.ts';

function StatisticTile({ label, value }: { label: string; value: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <AppText variant="caption" color="secondaryText" isCentered>
        {label}
      </AppText>
      <AppText
        variant="figure"
        color="accentText"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </View>
  );
}

export function CreditSummary(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { creditMinutes, balanceCents, plan } = useUser();
  return (
    <>
      <View style={styles.tiles}>
        <StatisticTile label={t('account.credit')} value={formatMinutes(creditMinutes)} />
        <StatisticTile label={t('account.rate')} value={formatCents(plan.transcribeRatePerMin)} />
      </View>
      {balanceCents > 0 && (
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('account.balance', { amount: formatCents(balanceCents) })}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: SPACING.md },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentTint,
  },
}));
