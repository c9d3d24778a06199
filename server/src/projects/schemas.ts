import { z } from 'zod';
import {
  MAX_MEDIA_DURATION_SEC,
  MAX_MEDIA_SIZE_BYTES,
  MAX_SPEAKER_COUNT,
  MAX_TERM_COUNT,
  MAX_TERM_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../core/limits.ts';
import { PROJECT_STATUSES } from '../../../core/model.ts';
import { ROLES } from '../../../core/roles.ts';
import type { SourceClipRef } from '../../../core/source-clip.ts';
import {
  frameRangeSchema,
  frameSchema,
  languageSchema,
  textSchema,
  timebaseSchema,
  timestampSchema,
} from '../http/common-schemas.ts';

const MAX_FILE_NAME_LENGTH = 255;

const fileUrlSchema = z
  .string()
  .nullable()
  .meta({ description: 'A signed path on this server, valid for at least a day.' });

export const projectSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    ownerName: z.string(),
    role: z.enum(ROLES).meta({ description: 'The role of the user who asked.' }),
    title: z.string(),
    language: z.string(),
    status: z.enum(PROJECT_STATUSES),
    failureReason: z.string().nullable(),
    hasTranscript: z
      .boolean()
      .meta({ description: 'Stays true while the project is transcribed again.' }),
    progress: z.number().nullable().meta({ description: 'Of the transcription, from 0 to 1.' }),
    remainingSec: z.int().nullable(),
    fileName: z.string().nullable(),
    sizeBytes: z.int().nullable(),
    uploadedBytes: z.int(),
    durationSec: z.number(),
    frameRate: z.number(),
    timebase: timebaseSchema,
    pictureSize: z.object({ width: z.int(), height: z.int() }).nullable(),
    mediaUrl: fileUrlSchema,
    thumbnailUrl: fileUrlSchema,
    waveformUrl: fileUrlSchema,
    usesProxy: z.boolean().meta({
      description: 'True if phones cannot play the original. mediaUrl is then that of a proxy.',
    }),
    hasProxyFailed: z
      .boolean()
      .meta({ description: 'If true, mediaUrl stays null until the proxy is requested again.' }),
    sourceClipRef: z.string().nullable().meta({ description: 'A SourceClipRef as JSON.' }),
    transcribesWholeFile: z.boolean(),
    speakerCount: z.int().nullable(),
    terms: z.array(z.string()),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Project' });
export type Project = z.infer<typeof projectSchema>;

export const sourceClipRefSchema = z
  .object({
    clipName: textSchema,
    fileName: textSchema,
    mediaUrl: textSchema,
    assetUid: textSchema.nullable(),
    assetStart: textSchema.nullable(),
    reelName: textSchema.nullable(),
    pictureSize: z.object({ width: z.int().positive(), height: z.int().positive() }).optional(),
    audioChannelCount: z.int().positive().optional(),
    timebase: timebaseSchema,
    ranges: z.array(frameRangeSchema).min(1),
  })
  .meta({ id: 'SourceClipRef' }) satisfies z.ZodType<SourceClipRef>;

const titleSchema = textSchema.trim().min(1).max(MAX_TITLE_LENGTH);
const durationSchema = z.number().positive().max(MAX_MEDIA_DURATION_SEC);
const fileSchema = z.object({
  name: textSchema.min(1).max(MAX_FILE_NAME_LENGTH),
  sizeBytes: z.int().positive().max(MAX_MEDIA_SIZE_BYTES),
});
const speakerCountSchema = z.int().min(1).max(MAX_SPEAKER_COUNT).nullable();
const termsSchema = z.array(textSchema.trim().min(1).max(MAX_TERM_LENGTH)).max(MAX_TERM_COUNT);

export const draftInputSchema = z
  .object({
    title: titleSchema,
    language: languageSchema,
    file: fileSchema.nullable().meta({ description: 'Null for a clip whose file is not picked.' }),
    durationSec: durationSchema,
    timebase: timebaseSchema,
    sourceClipRef: sourceClipRefSchema.optional(),
    transcribesWholeFile: z.boolean().default(true),
    speakerCount: speakerCountSchema.default(null),
    terms: termsSchema.default([]),
  })
  .meta({ id: 'DraftInput' });
export type DraftInput = z.infer<typeof draftInputSchema>;

export const projectUpdateSchema = z
  .object({
    title: titleSchema,
    startTimecodeFrame: frameSchema,
    isDropFrame: z.boolean(),
    transcribesWholeFile: z.boolean(),
    speakerCount: speakerCountSchema,
    terms: termsSchema,
    file: fileSchema
      .extend({ durationSec: durationSchema })
      .meta({ description: 'Sets the media file of a draft.' }),
  })
  .partial()
  .meta({ id: 'ProjectUpdate' });
export type ProjectUpdate = z.infer<typeof projectUpdateSchema>;

export const projectListQuerySchema = z.object({
  status: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(PROJECT_STATUSES)))
    .optional()
    .meta({ description: 'Comma-separated statuses.' }),
  search: textSchema.max(MAX_TITLE_LENGTH).optional().meta({ description: 'Part of the title.' }),
  cursor: z
    .string()
    .transform((text) => text.split('_'))
    .pipe(z.tuple([timestampSchema, z.uuid()]))
    .optional()
    .meta({ description: 'The nextCursor of the previous page.' }),
});
export type ProjectListQuery = z.infer<typeof projectListQuerySchema>;

export const projectPageSchema = z
  .object({ projects: z.array(projectSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ProjectPage' });
export type ProjectPage = z.infer<typeof projectPageSchema>;
