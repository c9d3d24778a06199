import { t } from 'i18next';
import { z } from 'zod';
import { DEFAULT_FRAME_RATE, getFramesPerSecond } from '../../../core/frames.ts';
import { recognitionFormSchema } from '../../config/recognitionForm.ts';

export const importFormSchema = recognitionFormSchema.extend({
  language: z.string().min(1, { error: () => t('mediaImport.languageRequired') }),
  audioFramesPerSecond: z.number(),
  transcribesWholeFile: z.boolean(),
});
export type ImportFormValues = z.infer<typeof importFormSchema>;

export const DEFAULT_IMPORT_VALUES: ImportFormValues = {
  language: '',
  audioFramesPerSecond: getFramesPerSecond(DEFAULT_FRAME_RATE),
  transcribesWholeFile: false,
  speakerCount: null,
  termsText: '',
};
