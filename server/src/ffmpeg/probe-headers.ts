import { z } from 'zod';

/** Matroska reports tag names in upper case. */
const tagsSchema = z
  .record(z.string(), z.string())
  .default({})
  .transform((tags): Partial<Record<string, string>> =>
    Object.fromEntries(Object.entries(tags).map(([name, value]) => [name.toLowerCase(), value])),
  );

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().default('unknown'),
  start_time: z.coerce.number().optional(),
  duration: z.coerce.number().optional(),
  // A decoder reports these two, so they are absent if FFmpeg has none for the stream.
  pix_fmt: z.string().optional(),
  sample_fmt: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  field_order: z.string().default('progressive'),
  color_transfer: z.string().optional(),
  r_frame_rate: z.string(),
  avg_frame_rate: z.string(),
  channels: z.number().default(0),
  sample_rate: z.coerce.number().default(0),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
  tags: tagsSchema,
});

/** What the container declares, with ffprobe's field names. */
export const headersSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    format_name: z.string(),
    start_time: z.coerce.number().default(0),
    duration: z.coerce.number().default(0),
    tags: tagsSchema,
  }),
});

export type StreamHeader = z.infer<typeof streamSchema>;
export type MediaHeaders = z.infer<typeof headersSchema>;

export function isInterlaced(stream: StreamHeader): boolean {
  return stream.field_order !== 'progressive';
}
