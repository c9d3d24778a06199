import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import type { ProjectFilter, ProjectList } from '../../hooks/useProjectList.ts';
import { getErrorMessage } from '../../locales/errorMessages.ts';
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
  if (error) {
    const action = { label: t('common.retry'), onPress: list.loadNextPage };
    return <Notice tone="error" message={getErrorMessage(error)} action={action} />;
  }
  if (filter.titleText !== '' && filter.statuses.includes('ready')) {
    return (
      <TranscriptMatches searchText={filter.titleText} hasTitleMatches={projects.length > 0} />
    );
  }
  if (list.isLoadingMore) return <Skeleton rowCount={1} />;
  if (list.isAccountEmpty) return <NoProjects />;
  if (projects.length > 0) return null;
  return <EmptyState title={t('projects.noMatchTitle')} message={t('projects.noFilterMatch')} />;
}
