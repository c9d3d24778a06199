import { z } from 'zod';
import { getFramesPerSecond } from '../../../core/frames.ts';
import { findLanguage } from '../../../core/languages.ts';
import { MAX_EMAIL_LENGTH, MAX_FRAMES_PER_SECOND } from '../../../core/limits.ts';
import { supportsDropFrame } from '../../../core/timecode.ts';

/** PostgreSQL cannot store U+0000 or an unpaired surrogate. */
export const textSchema = z
  .string()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Contains U+0000 or an unpaired surrogate');

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(MAX_EMAIL_LENGTH));

export const timestampSchema = z.iso
  .datetime()
  .refine((text) => !text.startsWith('0000'), 'PostgreSQL has no year 0000');

export const languageSchema = z
  .string()
  .refine((code) => findLanguage(code) !== undefined, 'Unknown BCP-47 language code');

export const frameSchema = z.int32().nonnegative();

export const frameRangeSchema = z.object({ startFrame: frameSchema, endFrame: frameSchema });

const frameRateSchema = z
  .object({ numerator: z.int32().positive(), denominator: z.int32().positive() })
  .refine((frameRate) => {
    const framesPerSecond = getFramesPerSecond(frameRate);
    return framesPerSecond >= 1 && framesPerSecond <= MAX_FRAMES_PER_SECOND;
  }, `Frame rate must be from 1 to ${MAX_FRAMES_PER_SECOND} fps`);

export const timebaseSchema = z
  .object({ frameRate: frameRateSchema, isDropFrame: z.boolean(), startTimecodeFrame: frameSchema })
  .refine(
    ({ frameRate, isDropFrame }) => !isDropFrame || supportsDropFrame(frameRate),
    'isDropFrame requires a multiple of 30000/1001 fps',
  );

/** Lowercase, because storage keys contain the id and are case-sensitive. */
export const projectIdSchema = z.uuid().toLowerCase();

export const projectParamsSchema = z.object({ projectId: projectIdSchema });
