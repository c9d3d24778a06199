import { z } from 'zod';
import { SAMPLE_RATE } from '../../ffmpeg/sample-rate.ts';
import type { SpeechChunk } from './audio/chunking.ts';
import type { Checkpoint } from './recognizer.ts';
import type { VoiceSample } from './speakers/voice-samples.ts';
import { shiftSpan, type TimedWord, type TimeSpan } from './words.ts';

/** Times count from the first sample of the chunk. */
export interface ChunkTranscript {
  words: TimedWord[];
  voiceSamples: VoiceSample[];
}

const spanSchema = z.object({ startSec: z.number(), endSec: z.number() });

const chunkResultSchema = spanSchema.extend({
  overlapSec: z.number(),
  words: z.array(spanSchema.extend({ text: z.string(), confidence: z.number() })),
  voiceSamples: z.array(spanSchema.extend({ embedding: z.base64() })),
});

/** A chunk and its transcript in media time. It is also the data of a checkpoint. */
export type ChunkResult = z.infer<typeof chunkResultSchema>;

function getChunkSpan({ startSec, samples }: SpeechChunk): TimeSpan {
  return { startSec, endSec: startSec + samples.length / SAMPLE_RATE };
}

export function createChunkResult(chunk: SpeechChunk, transcript: ChunkTranscript): ChunkResult {
  return {
    ...getChunkSpan(chunk),
    overlapSec: chunk.overlapSec,
    words: transcript.words.map((word) => shiftSpan(word, chunk.startSec)),
    voiceSamples: transcript.voiceSamples.map((sample) => shiftSpan(sample, chunk.startSec)),
  };
}

/** Returns null if `checkpoint` is not of this chunk, as after an upgrade between two attempts. */
export function restoreChunkResult(
  chunk: SpeechChunk,
  checkpoint: Checkpoint | undefined,
): ChunkResult | null {
  const result = chunkResultSchema.safeParse(checkpoint?.data).data;
  const { startSec, endSec } = getChunkSpan(chunk);
  return result?.startSec === startSec && result.endSec === endSec ? result : null;
}
