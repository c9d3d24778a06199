import { z } from 'zod';
import { MAX_TERM_LENGTH } from '../../../../core/limits.ts';
import { languageSchema, textSchema } from '../../http/common-schemas.ts';

/** Words are separated by single spaces, as in a transcript. */
const termSchema = textSchema
  .overwrite((text) => text.replace(/\s+/g, ' '))
  .trim()
  .min(1)
  .max(MAX_TERM_LENGTH);

const fieldsSchema = z.object({
  term: termSchema,
  language: languageSchema
    .nullable()
    .meta({ description: 'Null keeps the term untranslated in every language.' }),
  translation: termSchema.nullable(),
});

export const glossaryInputSchema = fieldsSchema
  .refine(
    ({ language, translation }) => (language === null) === (translation === null),
    'language and translation must both be set, or both be null',
  )
  .meta({ id: 'GlossaryInput' });

export const glossaryEntrySchema = fieldsSchema
  .extend({ id: z.uuid() })
  .meta({ id: 'GlossaryEntry' });
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;
