import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { TextInput } from '../../components/inputs.tsx';
import { Notice, QueryStatus } from '../../components/Notice.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useAccountScope } from '../../scopes.ts';
import { TEXTS } from '../../texts.ts';
import type { ScreenProps } from '../routes.ts';
import { AccountSummary } from './AccountSummary.tsx';
import { ProjectRow } from './ProjectRow.tsx';
import { useProjects } from './useProjects.ts';

function UploadNotice(): ReactNode {
  const { activeProjectId, failure } = useStore(useAccountScope().uploadManager.store);
  if (failure === 'interrupted')
    return <Notice tone="warning" message={TEXTS.projects.uploadInterrupted} />;
  return activeProjectId && <Notice tone="info" message={TEXTS.projects.keepPanelOpen} />;
}

function NoProjects({ isFiltered }: { isFiltered: boolean }): ReactNode {
  if (isFiltered)
    return <EmptyState title={t('projects.noMatchTitle')} message={TEXTS.projects.noMatch} />;
  return <EmptyState title={t('projects.emptyTitle')} message={TEXTS.projects.emptyMessage} />;
}

export function ProjectsScreen({ navigate }: ScreenProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const projectsQuery = useProjects(searchText);
  const projects = projectsQuery.data;

  return (
    <Screen
      title={TEXTS.projects.title}
      headerEnd={<AccountSummary />}
      toolbar={
        <TextInput
          label={TEXTS.projects.search}
          placeholder={TEXTS.projects.search}
          value={searchText}
          onChange={setSearchText}
        />
      }
      footer={
        <>
          <UploadNotice />
          <Button
            variant="primary"
            label={TEXTS.projects.transcribeSelection}
            onClick={() => navigate({ name: 'Selection' })}
          />
        </>
      }
    >
      <QueryStatus query={projectsQuery} />
      {projects?.length === 0 && <NoProjects isFiltered={searchText.trim() !== ''} />}
      {projects?.map((project) => (
        <ProjectRow key={project.id} project={project} navigate={navigate} />
      ))}
      {projectsQuery.hasNextPage && (
        <Button
          label={TEXTS.projects.showMore}
          isDisabled={projectsQuery.isFetchingNextPage}
          onClick={() => projectsQuery.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
