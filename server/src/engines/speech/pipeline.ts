/** The stages that every recogniser shares. docs/speech-engine.md describes them. */
import { convertFrameToSeconds, countFrames, mergeRanges } from '../../../../core/frames.ts';
import type { SegmentContent } from '../../../../core/model.ts';
import { decodeAudio } from '../../ffmpeg/audio.ts';
import { selectBlocks } from './audio/blocks.ts';
import { ACTIVITY_STEP_SIZE } from './audio/chunk-bounds.ts';
import { splitIntoChunks, type AnalyzedAudio, type SpeechChunk } from './audio/chunking.ts';
import {
  createChunkResult,
  restoreChunkResult,
  type ChunkResult,
  type ChunkTranscript,
} from './chunk-result.ts';
import { mapConcurrently } from './concurrency.ts';
import type { RecognitionRequest } from './recognizer.ts';
import type { AssemblyTask } from './text/assembly.ts';
import { calculateSum } from './vectors.ts';
import { getDurationSec, type TimeSpan } from './words.ts';

/** The stages that use the CPU heavily, which an engine can run in other processes. */
interface ChunkEngine {
  /** The number of calls to each method that may be in progress at once. */
  maxPendingCount: number;
  /** Returns one probability for each `ACTIVITY_STEP_SIZE` samples. */
  detectSpeech(samples: Float32Array): Promise<Float32Array>;
  transcribeChunk(chunk: SpeechChunk): Promise<ChunkTranscript>;
  assembleSegments(task: AssemblyTask): SegmentContent[] | Promise<SegmentContent[]>;
}

function listRequestedSpans({ ranges, frameRate, media }: RecognitionRequest): TimeSpan[] {
  if (!ranges?.length) return [{ startSec: 0, endSec: media.durationSec }];
  return mergeRanges(ranges).map(({ startFrame, endFrame }) => ({
    startSec: convertFrameToSeconds(startFrame, frameRate),
    endSec: convertFrameToSeconds(endFrame, frameRate),
  }));
}

function calculateProgress(spans: readonly TimeSpan[], positionSec: number): number {
  const completedDurations = spans.map(({ startSec, endSec }) =>
    Math.max(0, Math.min(endSec, positionSec) - startSec),
  );
  return calculateSum(completedDurations) / calculateSum(spans.map(getDurationSec));
}

async function analyzeBlock(samples: Float32Array, engine: ChunkEngine): Promise<AnalyzedAudio> {
  const speechProbabilities = samples.some((sample) => sample !== 0)
    ? await engine.detectSpeech(samples)
    : new Float32Array(Math.ceil(samples.length / ACTIVITY_STEP_SIZE));
  return { samples, speechProbabilities };
}

/** Streams the audio, so that only the chunks in progress are in memory. */
async function transcribeChunks(
  request: RecognitionRequest,
  engine: ChunkEngine,
): Promise<ChunkResult[]> {
  const { mediaPath, media, signal, checkpoints = [] } = request;
  const spans = listRequestedSpans(request);
  const blocks = selectBlocks(decodeAudio(mediaPath, media, signal), spans);
  const chunks = splitIntoChunks(
    mapConcurrently(blocks, engine.maxPendingCount, (samples) => analyzeBlock(samples, engine)),
  );

  const getChunkResult = async (chunk: SpeechChunk, index: number): Promise<ChunkResult> =>
    restoreChunkResult(
      chunk,
      checkpoints.find((checkpoint) => checkpoint.index === index),
    ) ?? createChunkResult(chunk, await engine.transcribeChunk(chunk));

  const results: ChunkResult[] = [];
  for await (const result of mapConcurrently(chunks, engine.maxPendingCount, getChunkResult)) {
    signal?.throwIfAborted();
    await request.onCheckpoint?.({ index: results.length, data: result });
    request.onProgress?.(calculateProgress(spans, result.endSec));
    results.push(result);
  }
  return results;
}

export async function recognizeSpeech(
  request: RecognitionRequest,
  engine: ChunkEngine,
): Promise<SegmentContent[]> {
  const { language, frameRate, media, speakerCount, terms = [] } = request;
  const results = await transcribeChunks(request, engine);
  const frameCount = countFrames(media.durationSec, frameRate);
  const segments = await engine.assembleSegments({
    results,
    language,
    terms,
    speakerCount,
    frameRate,
    frameCount,
  });
  request.onProgress?.(1);
  return segments;
}
