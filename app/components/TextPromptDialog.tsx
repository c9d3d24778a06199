import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { AppDialog } from './AppDialog.tsx';
import { ErrorNotice } from './Notice.tsx';
import { TextField, type TextFieldProps } from './TextField.tsx';

interface TextPromptDialogProps {
  title: string;
  field: TextFieldProps;
  initialText?: string;
  /** Defaults to Save. */
  submitLabel?: string;
  /** Its first issue's message is shown beside the field. */
  schema: ZodType<string>;
  /** The dialog keeps its text and stays open if this rejects or resolves to false. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function TextPromptDialog({
  title,
  field,
  initialText = '',
  submitLabel,
  schema,
  onSubmit,
  onClose,
  children,
}: TextPromptDialogProps): ReactNode {
  const { t } = useTranslation();
  // A poll can change `initialText`, and a new `defaultValue` would replace the typed text.
  const [defaultText] = useState(initialText);
  const [text, setText] = useState(defaultText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsed = schema.safeParse(text);
  const submission = useMutation({
    mutationFn: (validText: string) => onSubmit(validText),
    onSuccess(result) {
      if (result !== false) onClose();
    },
  });

  const submitText = (): void => {
    setHasSubmitted(true);
    if (parsed.success && !submission.isPending) submission.mutate(parsed.data);
  };

  return (
    <AppDialog
      title={title}
      // A stray tap outside the dialog must not discard typed text.
      onDismiss={text === defaultText ? onClose : undefined}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: submitLabel ?? t('common.save'),
          isLoading: submission.isPending,
          onPress: submitText,
        },
      ]}
    >
      <TextField
        autoFocus
        {...field}
        // A portal renders one commit late. With `value`, each key would first restore the old text.
        defaultValue={defaultText}
        onChangeText={(nextText) => {
          setText(nextText);
          field.onChangeText?.(nextText);
        }}
        onSubmitEditing={field.multiline ? undefined : submitText}
        errorMessage={hasSubmitted ? parsed.error?.issues[0].message : undefined}
      />
      {children}
      <ErrorNotice error={submission.error} />
    </AppDialog>
  );
}
