import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocalProjectContext, ProjectContext } from '../hooks/useOpenProject.ts';
import { useProjectLoader } from '../hooks/useProjectLoader.ts';
import { ErrorState } from './ErrorState.tsx';
import { ScrollScreen } from './Screen.tsx';
import { Skeleton } from './Skeleton.tsx';

/** Opens a project, shows its loading and error states, and provides it to `children`. */
export function OpenProjectGate({
  projectId,
  children,
}: {
  projectId: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { localProject, project, error, retryLoading } = useProjectLoader(projectId);
  if (!project) {
    return (
      <ScrollScreen title={t('common.project')}>
        {error ? (
          <ErrorState error={error} onRetry={retryLoading} />
        ) : (
          <Skeleton rowCount={4} rowHeight={120} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <LocalProjectContext key={projectId} value={localProject}>
      <ProjectContext value={project}>{children}</ProjectContext>
    </LocalProjectContext>
  );
}
