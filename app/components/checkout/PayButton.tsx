import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkout } from '../../hooks/useCheckout.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { formatCents } from '../../locales/formatting.ts';
import { Button } from '../Button.tsx';
import { ErrorNotice } from '../Notice.tsx';

/** `freeLabel` replaces "Pay $…" when the order needs no store purchase. */
export function PayButton({
  checkout,
  freeLabel,
}: {
  checkout: Checkout;
  freeLabel: string;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: quote, isPlaceholderData } = checkout.quoteQuery;
  return (
    <>
      <ErrorNotice error={checkout.paymentError} />
      <Button
        label={
          quote?.storeChargeCents
            ? t('billing.pay', { price: formatCents(quote.storeChargeCents) })
            : freeLabel
        }
        isDisabled={!isOnline || !quote || isPlaceholderData}
        isLoading={checkout.isPaying}
        onPress={checkout.payOrder}
      />
    </>
  );
}
