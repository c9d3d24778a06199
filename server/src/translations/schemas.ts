import { z } from 'zod';
import { LANGUAGES } from '../../../core/language-table.ts';
import { languageSchema } from '../http/common-schemas.ts';

export const translationOrderSchema = z.object({
  languages: z.array(languageSchema).min(1).max(LANGUAGES.length),
});
export type TranslationOrder = z.infer<typeof translationOrderSchema> & { projectId: string };

export const refreshRequestSchema = z
  .object({
    editedText: z.enum(['keep', 'replace']).optional().meta({
      description:
        'For outdated text that was edited by hand. If there is any, omitting this gives 409 edited_text.',
    }),
  })
  .meta({ id: 'RefreshRequest' });
export type RefreshRequest = z.infer<typeof refreshRequestSchema> & {
  projectId: string;
  language: string;
};
