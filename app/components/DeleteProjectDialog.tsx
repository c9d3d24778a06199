import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectActions } from '../hooks/useProjectActions.ts';
import type { Project } from '../services/api/schema.ts';
import { ConfirmDialog } from './ConfirmDialog.tsx';
import { showToast } from './toasts.ts';

interface DeleteProjectDialogProps {
  project: Project;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteProjectDialog({
  project,
  onDeleted,
  onClose,
}: DeleteProjectDialogProps): ReactNode {
  const { t } = useTranslation();
  const { deleteProject } = useProjectActions(project.id);
  return (
    <ConfirmDialog
      title={t('projects.deleteTitle', { title: project.title })}
      message={t('projects.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={async () => {
        await deleteProject();
        showToast('success', t('projects.deleted'));
        onDeleted?.();
      }}
      onClose={onClose}
    />
  );
}
