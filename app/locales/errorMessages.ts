import { t } from 'i18next';
import { InvalidInputError } from '../../core/errors.ts';
import { ApiError } from '../services/api/ApiError.ts';

/** Returns what to tell the user about `error`: for an ApiError, the text at `errors.CODE`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof InvalidInputError) return error.message;
  const defaultValue = t('errors.unknown');
  if (!(error instanceof ApiError)) return defaultValue;
  return t(`errors.${error.code}`, { defaultValue, replace: error.details });
}
