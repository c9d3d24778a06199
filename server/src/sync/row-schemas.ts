import { z } from 'zod';
import {
  CHARS_PER_LINE_RANGE,
  LINES_PER_CUE_RANGE,
  MAX_CUE_TEXT_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PARAGRAPH_LENGTH,
  MAX_SPEAKER_NAME_LENGTH,
} from '../../../core/limits.ts';
import { TRANSLATION_STATUSES } from '../../../core/model.ts';
import {
  frameRangeSchema,
  frameSchema,
  languageSchema,
  textSchema,
  timestampSchema,
} from '../http/common-schemas.ts';

const wordSchema = frameRangeSchema
  .extend({
    text: textSchema.min(1).max(MAX_PARAGRAPH_LENGTH),
    hasSpaceBefore: z.boolean().optional(),
    confidence: z.number().min(0).max(1),
  })
  .meta({ id: 'Word' });

/** The fields that users can set in each editable collection. */
export const FIELD_SCHEMAS = {
  segments: frameRangeSchema.extend({
    language: languageSchema,
    speaker: textSchema.min(1).max(MAX_SPEAKER_NAME_LENGTH),
    words: z.array(wordSchema).min(1).max(MAX_PARAGRAPH_LENGTH),
    sourceText: textSchema.nullable(),
    isOutdated: z.boolean(),
  }),
  cues: frameRangeSchema.extend({
    language: languageSchema,
    text: textSchema.max(MAX_CUE_TEXT_LENGTH),
    isTextEdited: z.boolean(),
    isTimingEdited: z.boolean(),
    isOutdated: z.boolean(),
  }),
  styles: z.object({
    maxCharsPerLine: z.int().min(CHARS_PER_LINE_RANGE.min).max(CHARS_PER_LINE_RANGE.max),
    maxLines: z.int().min(LINES_PER_CUE_RANGE.min).max(LINES_PER_CUE_RANGE.max),
    minDurationFrames: z.int32().positive(),
  }),
  bookmarks: z.object({ frame: frameSchema, label: textSchema.max(MAX_LABEL_LENGTH) }),
  notes: frameRangeSchema.extend({ body: textSchema.min(1).max(MAX_NOTE_LENGTH) }),
  ranges: frameRangeSchema.extend({
    label: textSchema.max(MAX_LABEL_LENGTH),
    position: z.number(),
  }),
};

const rowSchema = z.object({ id: z.string() });
const authoredRowSchema = rowSchema.extend({
  userId: z.uuid(),
  authorName: z.string(),
  createdAt: timestampSchema,
});

export const ROW_SCHEMAS = {
  segments: rowSchema.extend(FIELD_SCHEMAS.segments.shape).meta({ id: 'Segment' }),
  cues: rowSchema.extend(FIELD_SCHEMAS.cues.shape).meta({ id: 'SubtitleCue' }),
  styles: rowSchema.extend(FIELD_SCHEMAS.styles.shape).meta({ id: 'SubtitleStyle' }),
  bookmarks: authoredRowSchema.extend(FIELD_SCHEMAS.bookmarks.shape).meta({ id: 'Bookmark' }),
  notes: authoredRowSchema.extend(FIELD_SCHEMAS.notes.shape).meta({ id: 'Note' }),
  ranges: authoredRowSchema.extend(FIELD_SCHEMAS.ranges.shape).meta({ id: 'TranscriptRange' }),
  translations: rowSchema
    .extend({
      language: z.string(),
      status: z.enum(TRANSLATION_STATUSES),
      progress: z.number(),
      failureReason: z.string().nullable(),
      isRefreshing: z.boolean(),
      untranslatedFingerprints: z.array(z.string()),
    })
    .meta({ id: 'Translation' }),
  shotChanges: rowSchema.extend({ frames: z.array(z.int()) }).meta({ id: 'ShotChanges' }),
};
