import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { t } from 'i18next';
import { formatCents, formatMinutes } from '../../locales/formatting.ts';
import type { LedgerEntry } from '../../services/api/schema.ts';

interface LedgerTexts {
  title: string;
  detail: string;
  /** The entry's changes to the balance and to the credit, such as −$1.00 and −6 min. */
  amounts: { text: string; isIncrease: boolean }[];
}

function getTitle({ kind, charge, planName }: LedgerEntry): string {
  if (charge) return charge.description;
  if (planName) return t('account.ledger.plan', { planName });
  return t(kind === 'free_trial' ? 'account.ledger.welcomeCredit' : 'account.ledger.balance');
}

function getDetail({ kind, charge, storePriceCents, createdAt }: LedgerEntry): string {
  const date = format(createdAt, isThisYear(createdAt) ? 'd MMM' : 'd MMM yyyy');
  const label =
    kind === 'charge' && charge
      ? t(`account.ledger.chargeKinds.${charge.kind}`, { minutes: charge.minutes })
      : t(`account.ledger.entryKinds.${kind}`, { price: formatCents(storePriceCents) });
  return `${label} · ${date}`;
}

export function describeLedgerEntry(entry: LedgerEntry): LedgerTexts {
  const { balanceCents, creditMinutes } = entry;
  const amounts = [
    { change: balanceCents, text: formatCents(Math.abs(balanceCents)) },
    { change: creditMinutes, text: formatMinutes(Math.abs(creditMinutes)) },
  ]
    .filter(({ change }) => change !== 0)
    .map(({ change, text }) => ({ text: (change > 0 ? '+' : '−') + text, isIncrease: change > 0 }));
  return { title: getTitle(entry), detail: getDetail(entry), amounts };
}
