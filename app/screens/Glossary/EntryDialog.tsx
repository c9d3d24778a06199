import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { getLanguageName } from '../../../core/languages.ts';
import { MAX_TERM_LENGTH } from '../../../core/limits.ts';
import { FormDialog } from '../../components/auth/FormDialog.tsx';
import { FormTextField } from '../../components/FormTextField.tsx';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../config/formSchemas.ts';
import { useProject, useRows } from '../../hooks/useOpenProject.ts';
import { useSubmitForm } from '../../hooks/useSubmitForm.ts';
import { useTargetLanguages } from '../../hooks/useTargetLanguages.ts';
import type { GlossaryEntry } from '../../services/api/schema.ts';
import { EntryLanguageField } from './EntryLanguageField.tsx';

const entrySchema = z
  .object({
    term: createRequiredTextSchema(MAX_TERM_LENGTH),
    language: z.string().nullable(),
    translation: createOptionalTextSchema(MAX_TERM_LENGTH),
  })
  .refine(({ language, translation }) => language === null || translation !== '', {
    path: ['translation'],
    error: () => t('common.required'),
  });

/** Capitals decide what a term matches, so the keyboard must not add any. */
const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

interface EntryDialogProps {
  /** A new entry has an empty term. */
  entry: GlossaryEntry;
  onSave: (entry: GlossaryEntry) => Promise<void>;
  onClose: () => void;
}

export function EntryDialog({ entry, onSave, onClose }: EntryDialogProps): ReactNode {
  const sourceLanguage = useProject().language;
  const projectCodes = useRows('translations').map((translation) => translation.language);
  const targetCodes = useTargetLanguages().data ?? [];
  const defaultValues = {
    term: entry.term,
    language: entry.language,
    translation: entry.translation ?? '',
  };
  const form = useSubmitForm(entrySchema, defaultValues, async (values) => {
    await onSave({
      ...values,
      id: entry.id,
      translation: values.language === null ? null : values.translation,
    });
    onClose();
  });
  const { control } = form;
  const { value: language, onChange } = useController({ control, name: 'language' }).field;
  const isNew = entry.term === '';

  return (
    <FormDialog
      title={t(isNew ? 'translation.glossary.add' : 'translation.glossary.edit')}
      message={t('translation.glossary.caseHint')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="term"
        label={t('translation.glossary.term', { language: getLanguageName(sourceLanguage) })}
        autoFocus={isNew}
      />
      <EntryLanguageField
        availableCodes={[...projectCodes, ...targetCodes]}
        language={language}
        onChange={onChange}
      />
      {language !== null && (
        <FormTextField
          {...VERBATIM_INPUT_PROPS}
          control={control}
          name="translation"
          label={t('translation.glossary.translation', { language: getLanguageName(language) })}
        />
      )}
    </FormDialog>
  );
}
