import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PayButton } from '../../components/checkout/PayButton.tsx';
import { QuoteSummary } from '../../components/checkout/QuoteSummary.tsx';
import { ChipGroup } from '../../components/ChipGroup.tsx';
import { QueryResult } from '../../components/QueryResult.tsx';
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
      <ChipGroup
        options={MINUTE_OPTIONS.map((value) => ({
          value,
          label: formatMinutes(value),
        }))}
        selectedValue={minutes}
        onSelect={setMinutes}
      />
      <QueryResult query={checkout.quoteQuery}>
        {(quote) => <QuoteSummary quote={quote} lengthLabel={t('billing.creditLength')} />}
      </QueryResult>
      <PayButton checkout={checkout} freeLabel={t('billing.payFromBalance')} />
    </>
  );
}
