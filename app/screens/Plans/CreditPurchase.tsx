import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { SelectableCard } from '../../components/Card.tsx';
import { PayButton } from '../../components/checkout/PayButton.tsx';
import { QuoteSummary } from '../../components/checkout/QuoteSummary.tsx';
import { QueryResult } from '../../components/QueryResult.tsx';
import { SPACING } from '../../constants/layout.ts';
import { formatMinutes } from '../../locales/formatting.ts';
import { useCreditCheckout } from './usePlans.ts';

/** Multiples of 20 minutes cost whole dollars on every plan, so the store charges the exact total. */
const MINUTE_OPTIONS = [20, 60, 180, 600];
const DEFAULT_MINUTES = 60;

export function CreditPurchase({
  onPurchased,
}: {
  onPurchased: (message: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);
  const checkout = useCreditCheckout(minutes, () =>
    onPurchased(t('billing.minutesAdded', { minutes })),
  );

  return (
    <>
      <View role="radiogroup" style={styles.options}>
        {MINUTE_OPTIONS.map((option) => (
          <SelectableCard
            key={option}
            role="radio"
            label={formatMinutes(option)}
            isSelected={option === minutes}
            onPress={() => setMinutes(option)}
            style={styles.option}
          >
            <AppText
              variant="title"
              color={option === minutes ? 'accentText' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {t('billing.minutesUnit')}
            </AppText>
          </SelectableCard>
        ))}
      </View>
      <QueryResult query={checkout.quoteQuery}>
        {(quote) => (
          <QuoteSummary quote={quote} lengthLabel={t('billing.creditLength')} isCreditOrder />
        )}
      </QueryResult>
      <PayButton checkout={checkout} freeLabel={t('billing.payFromBalance')} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: SPACING.sm },
});
