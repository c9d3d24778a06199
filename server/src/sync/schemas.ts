import { z } from 'zod';
import { EDITABLE_COLLECTION_NAMES } from '../../../core/sync/collections.ts';
import type { Edit } from '../../../core/sync/edits.ts';
import { languageSchema, timestampSchema } from '../http/common-schemas.ts';
import { projectSchema } from '../projects/schemas.ts';
import { ROW_SCHEMAS } from './row-schemas.ts';

const MAX_HISTORY_PAGE_SIZE = 1000;

export const rowVersionSchema = z
  .object({ textRevision: z.string(), detailsRevision: z.string(), structureRevision: z.string() })
  .meta({ id: 'RowVersion' });

export function createEditSchema(fieldsSchema: z.ZodObject): z.ZodType<Edit> {
  const changeSchema = z
    .object({
      id: z.string().regex(/^[\w.-]{1,64}$/),
      base: z.union([rowVersionSchema, z.null()]).meta({ description: 'Null creates the row.' }),
      fields: fieldsSchema.partial().nullable().meta({ description: 'Null deletes the row.' }),
    })
    .refine(
      ({ base, fields }) =>
        base !== null ||
        Object.keys(fieldsSchema.shape).every((key) => fields?.[key] !== undefined),
      'A change that creates a row must have every field',
    );
  return z.object({
    id: z.uuid(),
    savedAt: timestampSchema,
    changes: z
      .array(changeSchema)
      .min(1)
      .refine(
        (changes) => new Set(changes.map(({ id }) => id)).size === changes.length,
        'A row id occurs more than once',
      ),
  });
}

const conflictNoticeSchema = z
  .object({
    collection: z.enum(EDITABLE_COLLECTION_NAMES),
    rowId: z.string(),
    otherUserName: z.string(),
    isOwnSaveKept: z.boolean(),
  })
  .meta({ id: 'ConflictNotice' });
export type ConflictNotice = z.infer<typeof conflictNoticeSchema>;

const rowChangesSchemas = Object.entries(ROW_SCHEMAS).map(([collection, rowSchema]) => {
  const savedRows = z.array(rowSchema.and(rowVersionSchema));
  return [collection, z.object({ savedRows, deletedIds: z.array(z.string()) }).optional()] as const;
});

export const changePageSchema = z
  .object({
    sequence: z.int().meta({ description: 'The value of since for the next poll.' }),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
    project: projectSchema.optional(),
    rows: z.object(Object.fromEntries(rowChangesSchemas)),
    conflicts: z.array(conflictNoticeSchema),
  })
  .meta({ id: 'ChangePage' });
export type ChangePage = z.infer<typeof changePageSchema>;

export const naturalNumberParameterSchema = z.coerce.number().int().nonnegative();
const frameParameterSchema = naturalNumberParameterSchema.max(2 ** 31 - 1);

export const historyQuerySchema = z.object({
  collection: z.enum(EDITABLE_COLLECTION_NAMES).optional(),
  language: languageSchema.optional(),
  startFrame: frameParameterSchema.optional(),
  endFrame: frameParameterSchema.optional(),
  isRejected: z.enum(['true', 'false']).optional(),
  beforeId: naturalNumberParameterSchema.optional(),
  limit: naturalNumberParameterSchema.max(MAX_HISTORY_PAGE_SIZE).default(50),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const historyEntrySchema = z
  .object({
    id: z.int(),
    collection: z.enum(EDITABLE_COLLECTION_NAMES),
    rowId: z.string(),
    language: z.string().nullable(),
    startFrame: z.int(),
    endFrame: z.int(),
    text: z.string(),
    segment: z.union([ROW_SCHEMAS.segments, z.null()]),
    isRejected: z.boolean().meta({ description: 'True if the text lost a conflict on arrival.' }),
    authorName: z.string().nullable(),
    savedAt: timestampSchema.nullable().meta({ description: 'Null for automatic text.' }),
  })
  .meta({ id: 'HistoryEntry' });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
