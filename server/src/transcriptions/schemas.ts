import { z } from 'zod';
import { MAX_PROJECTS_PER_ORDER } from '../../../core/limits.ts';
import { languageSchema, projectIdSchema } from '../http/common-schemas.ts';

export const transcriptionOrderSchema = z.object({
  projectIds: z.array(projectIdSchema).min(1).max(MAX_PROJECTS_PER_ORDER),
  language: languageSchema.optional().meta({ description: "Defaults to each project's language." }),
  replacesTranscript: z
    .boolean()
    .optional()
    .meta({ description: 'Required for a project that is ready.' }),
});
export type TranscriptionOrder = z.infer<typeof transcriptionOrderSchema>;
