import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useColors } from '../../hooks/useTheme.ts';
import { useUser } from '../../hooks/useUser.ts';
import { formatCents, formatRatePerMinute } from '../../locales/formatting.ts';
import type { Plan } from '../../services/api/schema.ts';
import { SubscriptionPurchase } from './SubscriptionPurchase.tsx';

const CHECK_SIZE = 18;

function listFeatures(plan: Plan): string[] {
  const minutes = plan.includedMinutesPerMonth;
  return [
    minutes > 0 ? t('billing.includedMinutes', { minutes }) : t('billing.noMonthlyFee'),
    t('billing.transcriptionRate', { rate: formatRatePerMinute(plan.transcribeRatePerMin) }),
    t('billing.translationRate', { rate: formatRatePerMinute(plan.translateRatePerMin) }),
  ];
}

interface PlanCardProps {
  plan: Plan;
  onPurchased: (message: string) => void;
}

export function PlanCard({ plan, onPurchased }: PlanCardProps): ReactNode {
  const colors = useColors();
  const isCurrent = useUser().planId === plan.id;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" variant="heading" color="accentText" style={styles.text}>
          {plan.name}
        </AppText>
        {isCurrent && <Badge tone="success" label={t('billing.currentPlan')} />}
      </View>
      {plan.monthlyPriceCents > 0 && (
        <View style={styles.price}>
          <AppText variant="figure">{formatCents(plan.monthlyPriceCents)}</AppText>
          <AppText color="secondaryText">{t('billing.perMonth')}</AppText>
        </View>
      )}
      <View style={styles.features}>
        {listFeatures(plan).map((feature) => (
          <View key={feature} style={styles.row}>
            <Check size={CHECK_SIZE} color={colors.successText} />
            <AppText style={styles.text}>{feature}</AppText>
          </View>
        ))}
      </View>
      {plan.productId !== null && (
        <SubscriptionPurchase plan={plan} productId={plan.productId} onPurchased={onPurchased} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  price: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm, marginTop: -SPACING.sm },
  features: { gap: SPACING.sm },
});
