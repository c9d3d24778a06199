import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocalProjectContext, ProjectContext } from '../hooks/useOpenProject.ts';
import { useProjectLoader } from '../hooks/useProjectLoader.ts';
import { getErrorMessage } from '../locales/errorMessages.ts';
import { EmptyState } from './EmptyState.tsx';
import { ErrorState } from './ErrorState.tsx';
import { ScrollScreen } from './Screen.tsx';
import { Skeleton } from './Skeleton.tsx';

function RemovedProject({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('projects.unavailableTitle')}
      message={getErrorMessage(error)}
      action={{
        label: t('projects.backToList'),
        variant: 'secondary',
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Projects' })),
      }}
    />
  );
}

/** Opens a project, shows its loading and error states, and provides it to `children`. */
export function OpenProjectGate({
  projectId,
  children,
}: {
  projectId: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { localProject, project, error, isRemoved, retryLoading } = useProjectLoader(projectId);
  if (!project) {
    return (
      <ScrollScreen title={t('common.project')}>
        {isRemoved && <RemovedProject error={error} />}
        {!isRemoved && Boolean(error) && <ErrorState error={error} onRetry={retryLoading} />}
        {!error && <Skeleton rowCount={4} rowHeight={120} />}
      </ScrollScreen>
    );
  }
  return (
    <LocalProjectContext key={projectId} value={localProject}>
      <ProjectContext value={project}>{children}</ProjectContext>
    </LocalProjectContext>
  );
}
