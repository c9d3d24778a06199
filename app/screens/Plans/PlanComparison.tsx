import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { SPACING } from '../../constants/layout.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';
import { useUser } from '../../hooks/useUser.ts';
import { formatCents, formatMinutes, formatRatePerMinute } from '../../locales/formatting.ts';
import type { Plan } from '../../services/api/schema.ts';

function PlanCard({ plan, isCurrent }: { plan: Plan; isCurrent: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const features = [
    { label: t('billing.monthlyPrice'), value: formatCents(plan.monthlyPriceCents) },
    {
      label: t('billing.includedMinutes'),
      value: formatMinutes(plan.includedMinutesPerMonth),
    },
    { label: t('billing.transcription'), value: formatRatePerMinute(plan.transcribeRatePerMin) },
    { label: t('billing.translation'), value: formatRatePerMinute(plan.translateRatePerMin) },
  ];
  return (
    <Card accessible style={[styles.card, isCurrent && styles.currentCard]}>
      <AppText variant="heading" color="accentText">
        {plan.name}
      </AppText>
      {features.map(({ label, value }) => (
        <View key={label}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </View>
      ))}
      {isCurrent && <Badge tone="accent" label={t('billing.currentPlan')} />}
    </Card>
  );
}

export function PlanComparison({ plans }: { plans: readonly Plan[] }): ReactNode {
  const styles = useStyles();
  const { planId } = useUser();
  return (
    <View style={styles.grid}>
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} isCurrent={plan.id === planId} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  currentCard: { borderColor: colors.accent },
}));
