import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors.ts';
import { SPACING } from '../../constants/layout.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';
import { useHasBilling } from '../../hooks/useUser.ts';
import { formatCents, formatMinutes, formatRatePerMinute } from '../../locales/formatting.ts';
import type { Quote } from '../../services/api/schema.ts';
import { AppText } from '../AppText.tsx';
import { Card } from '../Card.tsx';

function QuoteLine({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.line}>
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={color}>
        {value}
      </AppText>
    </View>
  );
}

interface QuoteSummaryProps {
  quote: Quote;
  /** Names the first line, such as "Length" or "2 languages × 43 min". */
  lengthLabel: string;
  /** Leaves out the billable minutes, which equal the minutes being bought. */
  isCreditOrder?: boolean;
}

export function QuoteSummary({ quote, lengthLabel, isCreditOrder }: QuoteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasBilling = useHasBilling();
  const lengthLine = <QuoteLine label={lengthLabel} value={formatMinutes(quote.minutes)} />;
  if (!hasBilling) return <Card>{lengthLine}</Card>;

  const total = formatCents(quote.totalCents);
  const changesBalance = quote.balanceUsedCents > 0 || quote.remainderCents > 0;
  return (
    <Card style={styles.card}>
      {lengthLine}
      {quote.freeMinutesUsed > 0 && (
        <QuoteLine
          label={t('billing.creditApplied')}
          value={`− ${formatMinutes(quote.freeMinutesUsed)}`}
          color="successText"
        />
      )}
      {!isCreditOrder && (
        <QuoteLine
          label={t('billing.billableMinutes')}
          value={formatMinutes(quote.billableMinutes)}
        />
      )}
      <QuoteLine
        label={t('billing.planRate', { planName: quote.planName })}
        value={formatRatePerMinute(quote.ratePerMin)}
      />
      <View
        accessible
        aria-label={`${t('billing.total')}: ${total}`}
        style={[styles.line, styles.totalLine]}
      >
        <AppText variant="title" style={styles.label}>
          {t('billing.total')}
        </AppText>
        <AppText variant="title">{total}</AppText>
      </View>
      {quote.balanceUsedCents > 0 && (
        <QuoteLine
          label={t('billing.balanceApplied')}
          value={`− ${formatCents(quote.balanceUsedCents)}`}
          color="successText"
        />
      )}
      {quote.storeChargeCents > 0 && changesBalance && (
        <QuoteLine label={t('billing.storeCharge')} value={formatCents(quote.storeChargeCents)} />
      )}
      {quote.remainderCents > 0 && (
        <QuoteLine label={t('billing.remainder')} value={formatCents(quote.remainderCents)} />
      )}
      {quote.storeChargeCents > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t('billing.currencyNote')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  totalLine: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
