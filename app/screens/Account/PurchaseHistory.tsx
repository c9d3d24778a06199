import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { RetryNotice } from '../../components/RetryNotice.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { SPACING } from '../../constants/layout.ts';
import type { LedgerEntry } from '../../services/api/schema.ts';
import { describeLedgerEntry } from './ledgerTexts.ts';
import { useLedgerEntries } from './useLedgerEntries.ts';

function LedgerRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const { title, detail, amounts } = describeLedgerEntry(entry);
  const label = [title, ...amounts.map(({ text }) => text), detail].join(', ');
  return (
    <View accessible aria-label={label} style={styles.row}>
      <View style={styles.description}>
        <AppText numberOfLines={1}>{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
      <View style={styles.amounts}>
        {amounts.map(({ text, isIncrease }) => (
          <AppText key={text} variant="label" color={isIncrease ? 'successText' : 'text'}>
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function PurchaseHistory(): ReactNode {
  const { t } = useTranslation();
  const ledger = useLedgerEntries();
  const entries = ledger.data;

  if (ledger.isPending) return <Skeleton rowCount={1} rowHeight={72} />;
  return (
    <>
      {entries && (
        <Card style={styles.card}>
          {entries.map((entry) => (
            <LedgerRow key={entry.id} entry={entry} />
          ))}
          {entries.length === 0 && (
            <AppText color="secondaryText">{t('account.ledger.empty')}</AppText>
          )}
          {ledger.hasNextPage && (
            <Button
              label={t('account.ledger.showMore')}
              variant="text"
              isLoading={ledger.isFetchingNextPage}
              onPress={ledger.fetchNextPage}
            />
          )}
        </Card>
      )}
      <RetryNotice error={ledger.error} onRetry={ledger.refetch} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  description: { flex: 1 },
  amounts: { alignItems: 'flex-end' },
});
