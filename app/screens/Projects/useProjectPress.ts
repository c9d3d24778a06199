import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { canPerformAction } from '../../../core/roles.ts';
import { showToast } from '../../components/toasts.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';
import type { Project } from '../../services/api/schema.ts';

/** The drafts of one edit package are created in one transaction, so they share `createdAt`. */
function listBatchIds(project: Project, listedProjects: readonly Project[]): string[] {
  if (project.status !== 'draft') return [project.id];
  return listedProjects
    .filter(({ status, createdAt }) => status === 'draft' && createdAt === project.createdAt)
    .map(({ id }) => id);
}

/** Returns the handler that opens a ready project, or the next step of an unfinished one. */
export function useProjectPress(
  listedProjects: readonly Project[],
): (project: Project, isMediaMissing: boolean) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uploadManager } = useAccountScope();

  return (project, isMediaMissing) => {
    const { id: projectId, status, role, sourceClipRef } = project;
    const isTranscribing = status === 'queued' || status === 'transcribing';
    if (project.hasTranscript) {
      navigation.navigate('Project', { projectId });
    } else if (isTranscribing || !canPerformAction(role, 'pay')) {
      showToast('info', t('projects.notReady'));
    } else if (isMediaMissing || (status === 'draft' && sourceClipRef)) {
      navigation.navigate('ClipMedia', { projectIds: listBatchIds(project, listedProjects) });
    } else if (status === 'uploading') {
      uploadManager.resumeUploads();
      showToast('info', t('projects.keepAppOpen'));
    } else {
      navigation.navigate('Checkout', { projectIds: [projectId] });
    }
  };
}
