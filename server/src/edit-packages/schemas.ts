import { z } from 'zod';
import type { EditPackageClip } from '../formats/edit-package/read-edit-package.ts';
import { draftInputSchema, projectSchema, sourceClipRefSchema } from '../projects/schemas.ts';
import { FIELD_SCHEMAS } from '../sync/row-schemas.ts';

const selectSchema = FIELD_SCHEMAS.ranges
  .omit({ position: true })
  .refine(
    (select) => select.endFrame > select.startFrame,
    'endFrame must be greater than startFrame',
  );

const clipSchema = z
  .object({
    sourceClipRef: sourceClipRefSchema,
    mediaDurationSec: z.number().nonnegative().nullable().meta({
      description: "Null if the package does not state it. The draft's durationSec is then 0.",
    }),
    selects: z.array(selectSchema),
    markers: z.array(FIELD_SCHEMAS.bookmarks),
  })
  .meta({ id: 'EditPackageClip' }) satisfies z.ZodType<EditPackageClip>;

export const editPackageSchema = z.object({ clips: z.array(clipSchema).min(1) });
export type EditPackage = z.infer<typeof editPackageSchema>;

export const clipImportSchema = draftInputSchema
  .pick({ language: true, speakerCount: true, terms: true })
  .extend({ ...editPackageSchema.shape, transcribesWholeFile: z.boolean().default(false) });
export type ClipImport = z.infer<typeof clipImportSchema>;

export const projectBatchSchema = z.object({ projects: z.array(projectSchema) });
export type ProjectBatch = z.infer<typeof projectBatchSchema>;
