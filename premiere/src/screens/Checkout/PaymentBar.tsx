import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { formatCents } from '../../../../app/locales/formatting.ts';
import { isPermanentRejection } from '../../../../app/services/api/ApiError.ts';
import type { Quote } from '../../../../app/services/api/schema.ts';
import { Button } from '../../components/Button.tsx';
import { ErrorNotice, Notice } from '../../components/Notice.tsx';
import { useAccountScope } from '../../scopes.ts';
import { TEXTS } from '../../texts.ts';
import type { TranscriptionOrder } from '../routes.ts';

interface PaymentBarProps {
  order: TranscriptionOrder;
  quote: Quote;
  refreshQuote(): void;
  onPaid(): void;
}

/** The panel spends only credit and balance. Buying more needs the phone's app store. */
export function PaymentBar({ order, quote, refreshQuote, onPaid }: PaymentBarProps): ReactNode {
  const { api, uploadManager } = useAccountScope();
  const { totalCents, balanceUsedCents } = quote;
  // The server debits an orderId once, so paying again after a lost response costs nothing.
  const [orderId] = useState(() => crypto.randomUUID());
  const payment = useMutation({
    mutationFn: () =>
      api.post('/transcriptions', { body: { ...order, orderId, expectedTotalCents: totalCents } }),
    onError(error) {
      if (isPermanentRejection(error)) refreshQuote();
    },
    onSettled: () => uploadManager.resumeUploads(),
  });

  if (balanceUsedCents < totalCents) {
    return (
      <>
        <Notice
          tone="warning"
          message={TEXTS.checkout.shortfall(formatCents(totalCents - balanceUsedCents))}
        />
        <Button label={TEXTS.checkout.checkAgain} onClick={refreshQuote} />
      </>
    );
  }
  const label =
    totalCents > 0
      ? TEXTS.checkout.payFromBalance(formatCents(totalCents))
      : t('mediaImport.startTranscription');
  return (
    <>
      <ErrorNotice error={payment.error} />
      <Button
        variant="primary"
        label={label}
        isDisabled={payment.isPending}
        onClick={() => payment.mutate(undefined, { onSuccess: onPaid })}
      />
    </>
  );
}
