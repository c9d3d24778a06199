import { t } from 'i18next';
import { z } from 'zod';

/** Cached data is stored by server URL, so every spelling of an address must give the same one. */
function normalizeUrl(text: string): string {
  const { origin, pathname } = new URL(text);
  return origin + pathname.replace(/\/+$/, '');
}

export const serverUrlSchema = z
  .string()
  .trim()
  .transform((text) => (text.includes('://') ? text : `https://${text}`))
  .pipe(z.url({ protocol: /^https?$/, error: () => t('auth.invalidServerUrl') }))
  .transform(normalizeUrl);
