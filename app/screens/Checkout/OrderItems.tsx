import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../core/duration.ts';
import { getLanguageName } from '../../../core/languages.ts';
import { ExpandableList } from '../../components/import/ExpandableList.tsx';
import { FileCard } from '../../components/import/FileCard.tsx';
import { formatFileSize } from '../../locales/formatting.ts';
import type { Project } from '../../services/api/schema.ts';

const INITIAL_ITEM_COUNT = 3;

interface OrderItemsProps {
  projects: readonly Project[];
  /** Overrides each project's language. */
  language: string | undefined;
}

export function OrderItems({ projects, language }: OrderItemsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ExpandableList
      items={projects}
      initialCount={INITIAL_ITEM_COUNT}
      renderItem={(project) => (
        <FileCard
          key={project.id}
          project={project}
          name={project.title}
          details={[
            project.transcribesWholeFile
              ? formatDuration(project.durationSec)
              : t('mediaImport.usedPartsOnly'),
            project.sizeBytes !== null && formatFileSize(project.sizeBytes),
            getLanguageName(language ?? project.language),
          ]}
        />
      )}
    />
  );
}
