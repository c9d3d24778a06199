import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../core/limits.ts';
import { createRequiredTextSchema } from '../config/formSchemas.ts';
import { useProjectActions } from '../hooks/useProjectActions.ts';
import type { Project } from '../services/api/schema.ts';
import { TextPromptDialog } from './TextPromptDialog.tsx';

const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH);

interface RenameProjectDialogProps {
  project: Project;
  onClose: () => void;
}

export function RenameProjectDialog({ project, onClose }: RenameProjectDialogProps): ReactNode {
  const { t } = useTranslation();
  const { renameProject } = useProjectActions(project.id);
  return (
    <TextPromptDialog
      title={t('projects.renameTitle')}
      field={{ label: t('projects.titleLabel'), icon: Pencil }}
      initialText={project.title}
      schema={titleSchema}
      onSubmit={renameProject}
      onClose={onClose}
    />
  );
}
