import { t } from 'i18next';
import { z } from 'zod';
import { MAX_TERM_COUNT, MAX_TERM_LENGTH } from '../../core/limits.ts';
import type { Project } from '../services/api/schema.ts';

type RecognitionOptions = Pick<Project, 'speakerCount' | 'terms'>;

const TERM_SEPARATOR = /[\n,、，]/;

function splitTerms(termsText: string): string[] {
  const terms = termsText.split(TERM_SEPARATOR).map((term) => term.trim());
  return [...new Set(terms)].filter((term) => term !== '');
}

export const recognitionFormSchema = z.object({
  speakerCount: z.number().nullable(),
  termsText: z
    .string()
    .refine((text) => splitTerms(text).length <= MAX_TERM_COUNT, {
      error: () => t('mediaImport.tooManyTerms', { maxCount: MAX_TERM_COUNT }),
    })
    .refine((text) => splitTerms(text).every((term) => term.length <= MAX_TERM_LENGTH), {
      error: () => t('mediaImport.termTooLong', { maxLength: MAX_TERM_LENGTH }),
    }),
});
export type RecognitionFormValues = z.infer<typeof recognitionFormSchema>;

export function getRecognitionOptions(values: RecognitionFormValues): RecognitionOptions {
  return { speakerCount: values.speakerCount, terms: splitTerms(values.termsText) };
}
