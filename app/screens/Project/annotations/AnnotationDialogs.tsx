import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../../../../core/limits.ts';
import type { FrameRange } from '../../../../core/model.ts';
import { ConfirmDialog } from '../../../components/ConfirmDialog.tsx';
import { LanguageText } from '../../../components/LanguageText.tsx';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../../config/formSchemas.ts';
import { useSaveChanges } from '../../../hooks/useProjectEditing.ts';
import { useUser } from '../../../hooks/useUser.ts';
import { ProtectedPromptDialog } from '../ProtectedPromptDialog.tsx';
import {
  createAnnotationRow,
  setAnnotationText,
  type Annotation,
  type AnnotationCollection,
} from './annotationRows.ts';
import { useExcerpt } from './useExcerpt.ts';

const labelSchema = createOptionalTextSchema(MAX_LABEL_LENGTH);
const noteSchema = createRequiredTextSchema(MAX_NOTE_LENGTH);

interface AddAnnotationDialogProps {
  collection: AnnotationCollection;
  range: FrameRange;
  language: string;
  onClose: () => void;
}

interface AnnotationPromptProps extends AddAnnotationDialogProps {
  title: string;
  initialText: string;
  onSubmit: (text: string) => Promise<boolean>;
}

function AnnotationPrompt({
  collection,
  range,
  language,
  ...props
}: AnnotationPromptProps): ReactNode {
  const { t } = useTranslation();
  const excerpt = useExcerpt(collection, range, language);
  const isNote = collection === 'notes';
  return (
    <ProtectedPromptDialog
      {...props}
      field={{ label: t(`annotations.${collection}.field`), multiline: isNote }}
      schema={isNote ? noteSchema : labelSchema}
    >
      <LanguageText language={language} variant="caption" color="secondaryText" numberOfLines={2}>
        {excerpt && t('annotations.excerpt', { excerpt })}
      </LanguageText>
    </ProtectedPromptDialog>
  );
}

export function AddAnnotationDialog(props: AddAnnotationDialogProps): ReactNode {
  const { collection, range } = props;
  const { t } = useTranslation();
  const user = useUser();
  const saveChanges = useSaveChanges();

  const addAnnotation = (text: string): Promise<boolean> => {
    const identity = {
      id: randomUUID(),
      userId: user.id,
      authorName: user.displayName,
      createdAt: new Date().toISOString(),
    };
    return saveChanges(collection, ({ rows }) => ({
      savedRows: [createAnnotationRow({ ...range, collection, text }, identity, rows.ranges)],
      deletedIds: [],
    }));
  };

  return (
    <AnnotationPrompt
      {...props}
      title={t(`annotations.${collection}.add`)}
      initialText=""
      onSubmit={addAnnotation}
    />
  );
}

interface AnnotationDialogProps {
  annotation: Annotation;
  onClose: () => void;
}

export function EditAnnotationDialog({
  annotation,
  ...props
}: AnnotationDialogProps & { language: string }): ReactNode {
  const { collection, row } = annotation;
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  return (
    <AnnotationPrompt
      {...props}
      title={t(`annotations.${collection}.edit`)}
      collection={collection}
      range={annotation}
      initialText={annotation.text}
      onSubmit={(text) => saveChanges(collection, () => setAnnotationText(row, text), row)}
    />
  );
}

export function DeleteAnnotationDialog({
  annotation: { collection, row },
  onClose,
}: AnnotationDialogProps): ReactNode {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  return (
    <ConfirmDialog
      isDestructive
      title={t(`annotations.${collection}.deleteTitle`)}
      message={t('annotations.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => saveChanges(collection, () => ({ savedRows: [], deletedIds: [row.id] }))}
      onClose={onClose}
    />
  );
}
