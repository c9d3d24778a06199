import type { FrameRate, SegmentContent } from '../../../../../core/model.ts';
import type { ChunkResult } from '../chunk-result.ts';
import { assignSpeakers } from '../speakers/assignment.ts';
import { joinChunks } from './chunk-joining.ts';
import { splitIntoParagraphs } from './paragraphs.ts';
import { createSegments } from './segments.ts';
import { respellTerms } from './term-spelling.ts';

export interface AssemblyTask {
  results: readonly ChunkResult[];
  language: string;
  terms: readonly string[];
  speakerCount?: number;
  frameRate: FrameRate;
  frameCount: number;
}

/** Runs the stages that need the whole recording. For hours of speech they take seconds. */
export function assembleSegments(task: AssemblyTask): SegmentContent[] {
  const { results, language, speakerCount } = task;
  const words = respellTerms(joinChunks(results, language), task.terms);
  const voiceSamples = results.flatMap((result) => result.voiceSamples);
  const attributedWords = assignSpeakers(words, voiceSamples, { language, speakerCount });
  const paragraphs = splitIntoParagraphs(attributedWords, language);
  return createSegments(paragraphs, task.frameRate, task.frameCount);
}
