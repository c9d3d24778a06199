import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { RetryNotice } from '../../components/RetryNotice.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import type { ProjectFilter, ProjectList } from '../../hooks/useProjectList.ts';
import { JoinProjectButton } from './JoinProjectButton.tsx';
import { NoProjects } from './NoProjects.tsx';
import { TranscriptMatches } from './TranscriptMatches.tsx';

interface ListFooterProps {
  list: ProjectList;
  filter: ProjectFilter;
  onReload: () => void;
}

/** Everything below the project rows: loading, error and empty states, or transcript matches. */
export function ListFooter({ list, filter, onReload }: ListFooterProps): ReactNode {
  const { t } = useTranslation();
  const { projects, error, isLocalOnly } = list;
  if (!projects) return <Skeleton rowCount={4} />;

  if (isLocalOnly) {
    if (projects.length > 0) return null;
    if (error) return <ErrorState error={error} onRetry={onReload} />;
    return <EmptyState title={t('projects.offlineTitle')} message={t('projects.offlineMessage')} />;
  }
  if (error) return <RetryNotice error={error} onRetry={list.loadNextPage} />;
  if (filter.titleText !== '' && filter.statuses.includes('ready')) {
    return (
      <TranscriptMatches searchText={filter.titleText} hasTitleMatches={projects.length > 0} />
    );
  }
  if (list.isLoadingMore) return <Skeleton rowCount={1} />;
  if (list.isAccountEmpty) return <NoProjects />;
  if (projects.length > 0) return <JoinProjectButton />;
  return <EmptyState title={t('projects.noMatchTitle')} message={t('projects.noFilterMatch')} />;
}
