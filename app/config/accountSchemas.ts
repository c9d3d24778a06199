import { t } from 'i18next';
import { z } from 'zod';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../core/limits.ts';
import { createRequiredTextSchema } from './formSchemas.ts';

export const displayNameSchema = createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH);

/** Unlike other text, a password is not trimmed. */
const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, {
  error: () => t('auth.passwordTooLong', { maxLength: MAX_PASSWORD_LENGTH }),
});

export const currentPasswordSchema = passwordSchema.min(1, {
  error: () => t('auth.passwordRequired'),
});

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, {
  error: () => t('auth.passwordRule', { minLength: MIN_PASSWORD_LENGTH }),
});

export const emailCodeSchema = z
  .string()
  .trim()
  .min(1, { error: () => t('auth.codeRequired') });
