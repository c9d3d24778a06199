import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  formatCents,
  formatMinutes,
  formatRatePerMinute,
} from '../../../../app/locales/formatting.ts';
import type { Quote } from '../../../../app/services/api/schema.ts';
import { useAccountScope } from '../../scopes.ts';

function QuoteLine({
  label,
  value,
  className = '',
}: {
  label: string;
  value: string;
  className?: string;
}): ReactNode {
  return (
    <div role="listitem" className={`quote-line row ${className}`}>
      <div className="grow">{label}</div> <div className="strong">{value}</div>
    </div>
  );
}

function PriceLines({ quote }: { quote: Quote }): ReactNode {
  const { freeMinutesUsed, billableMinutes, planName, ratePerMin, totalCents, balanceUsedCents } =
    quote;
  return (
    <>
      {freeMinutesUsed > 0 && (
        <QuoteLine
          className="success-text"
          label={t('billing.creditApplied')}
          value={`− ${formatMinutes(freeMinutesUsed)}`}
        />
      )}
      <QuoteLine label={t('billing.billableMinutes')} value={formatMinutes(billableMinutes)} />
      <QuoteLine
        label={t('billing.planRate', { planName })}
        value={formatRatePerMinute(ratePerMin)}
      />
      <QuoteLine
        className="quote-total heading"
        label={t('billing.total')}
        value={formatCents(totalCents)}
      />
      {balanceUsedCents > 0 && (
        <QuoteLine
          className="success-text"
          label={t('billing.balanceApplied')}
          value={`− ${formatCents(balanceUsedCents)}`}
        />
      )}
    </>
  );
}

export function QuoteCard({
  quote,
  projectCount,
}: {
  quote: Quote;
  projectCount: number;
}): ReactNode {
  const { hasBilling } = useAccountScope();
  return (
    <>
      <div role="list" className="card">
        <QuoteLine
          label={t('mediaImport.length', { count: projectCount })}
          value={formatMinutes(quote.minutes)}
        />
        {hasBilling && <PriceLines quote={quote} />}
      </div>
      {hasBilling && <div className="hint">{t('mediaImport.refundPromise')}</div>}
    </>
  );
}
