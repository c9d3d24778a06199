import { z } from 'zod';
import { frameRangeSchema, frameSchema } from '../http/common-schemas.ts';
import { ROW_SCHEMAS } from '../sync/row-schemas.ts';
import { rowVersionSchema } from '../sync/schemas.ts';

const cuePositionSchema = z.object({
  projectId: z.uuid(),
  index: z.int().meta({ description: 'The position in time order, from 0.' }),
});

export const cueListSchema = z
  .object({
    projectId: z.uuid(),
    style: ROW_SCHEMAS.styles,
    cues: z.array(ROW_SCHEMAS.cues.and(rowVersionSchema).and(cuePositionSchema)),
  })
  .meta({ id: 'CueList' });

export const parsedSubtitleFileSchema = z
  .object({
    cues: z.array(frameRangeSchema.extend({ text: z.string() })),
    offsetFrames: frameSchema.meta({
      description:
        "The file's time at which the media appears to start, such as 01:00:00. It is not yet subtracted from the cues.",
    }),
  })
  .meta({ id: 'ParsedSubtitleFile' });
export type ParsedSubtitleFile = z.infer<typeof parsedSubtitleFileSchema>;
