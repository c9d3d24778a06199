import { z } from 'zod';
import { EXPORT_FORMATS } from '../../../core/export-formats.ts';
import { languageSchema, projectParamsSchema, timestampSchema } from '../http/common-schemas.ts';

export const exportParamsSchema = projectParamsSchema.extend({ exportId: z.uuid() });
export type ExportParams = z.infer<typeof exportParamsSchema>;

export const exportRequestSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  language: languageSchema,
  options: z
    .object({
      includeNotes: z.boolean(),
      includeParagraphMarkers: z.boolean(),
      addStartTimecode: z.boolean(),
    })
    .partial()
    .optional(),
  overridesCueErrors: z.boolean().optional(),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export const exportJobSchema = z
  .object({
    id: z.uuid(),
    projectId: z.uuid(),
    format: z.enum(EXPORT_FORMATS),
    language: z.string(),
    status: z.enum(['pending', 'ready', 'failed']),
    progress: z.number().describe('From 0 to 1'),
    failureReason: z.string().nullable(),
    fileUrl: z.string().nullable().describe("A signed URL, relative to the server's address"),
    fileName: z.string().nullable(),
    mimeType: z.string().nullable(),
    sizeBytes: z.int().nullable(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'ExportJob' });
export type ExportJob = z.infer<typeof exportJobSchema>;
