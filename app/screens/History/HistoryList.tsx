import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { ErrorNotice } from '../../components/Notice.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useHistoryEntries, type HistoryFilter } from '../../hooks/useHistoryEntries.ts';
import { HistoryCard } from './HistoryCard.tsx';

interface HistoryListProps {
  filter: HistoryFilter;
  header: ReactElement;
}

export function HistoryList({ filter, header }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useHistoryEntries(filter);

  const renderPlaceholder = (): ReactElement => {
    if (query.data)
      return <EmptyState title={t('history.emptyTitle')} message={t('history.emptyMessage')} />;
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <Skeleton />;
  };

  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <HistoryCard entry={item} onRestored={query.refetch} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ marginBottom: SPACING.md }}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        query.hasNextPage ? (
          <>
            <ErrorNotice error={query.error} />
            <Button
              variant="text"
              label={t('history.showOlder')}
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          </>
        ) : null
      }
    />
  );
}
