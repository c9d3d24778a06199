import { t } from 'i18next';
import { z } from 'zod';
import { MAX_EMAIL_LENGTH } from '../../core/limits.ts';

/** Accepts empty text. The limits come from core/limits.ts, which the server also uses. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: ({ input }) => t('common.tooLong', { length: String(input).length, maxLength }),
    });
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, { error: () => t('common.required') });
}

export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH).pipe(
  z.email({ error: () => t('common.invalidEmail') }),
);
