import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { ZodType } from 'zod';

export interface SubmitForm<Values extends FieldValues> {
  control: Control<Values>;
  isDirty: boolean;
  isSubmitting: boolean;
  submitError: unknown;
  getValues(): Values;
  /** Returns the props that make an input's return key move the focus to the field `name`. */
  getNextFieldProps(name: FieldPath<Values>): TextInputProps;
  submitForm(): void;
}

/** A validated form that keeps its values and exposes the error if `onSubmit` rejects. */
export function useSubmitForm<Values extends FieldValues>(
  schema: ZodType<Values, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  onSubmit: (values: Values) => Promise<unknown>,
): SubmitForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const submission = useMutation({ mutationFn: (values: Values) => onSubmit(values) });
  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSubmitting: submission.isPending,
    submitError: submission.error,
    getValues: form.getValues,
    getNextFieldProps: (name) => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }),
    submitForm() {
      if (!submission.isPending) void form.handleSubmit((values) => submission.mutate(values))();
    },
  };
}
