import { joinTokens, type Token } from '../../../../core/cues/tokens.ts';
import { usesWordSpaces } from '../../../../core/languages.ts';
import type { FrameRange, Word } from '../../../../core/model.ts';
import {
  distributeFrames,
  getDurationFrames,
  getSpan,
} from '../../../../core/transcript/word-timing.ts';
import type { CueChunk, SourceCue } from './cue-chunks.ts';
import type { ChunkToken } from './cue-distribution.ts';
import { splitWhere } from './partition.ts';

/** The engines report no confidence, and a translated word must not count as low-confidence. */
const TRANSLATED_WORD_CONFIDENCE = 1;

type FramedToken = Token & FrameRange;

export interface TranscriptChunk extends FrameRange {
  text: string;
}

/** Times the tokens of `chunk` inside their cues. Returns null if a cue lies outside `bounds`. */
function timeTokensInCues(
  chunk: CueChunk,
  tokensByCue: ReadonlyMap<SourceCue, ChunkToken[]>,
  bounds: FrameRange,
): FramedToken[] | null {
  const framedTokens: FramedToken[] = [];
  for (const { cue } of chunk.parts) {
    const range = {
      startFrame: Math.max(cue.startFrame, framedTokens.at(-1)?.endFrame ?? bounds.startFrame),
      endFrame: Math.min(cue.endFrame, bounds.endFrame),
    };
    if (getDurationFrames(range) <= 0) return null;
    const tokens = tokensByCue.get(cue)?.filter((token) => token.chunk === chunk) ?? [];
    framedTokens.push(...distributeFrames(tokens, range));
  }
  return framedTokens;
}

function joinIntoWords(tokens: readonly FramedToken[], language: string): Word[] {
  return splitWhere(tokens, (_token, next) => next.isWordStart || next.separator !== '').map(
    (wordTokens, index) => {
      const text = joinTokens(wordTokens);
      const word = { text, ...getSpan(wordTokens), confidence: TRANSLATED_WORD_CONFIDENCE };
      const needsSpaceMark =
        !usesWordSpaces(language) && index > 0 && wordTokens[0].separator !== '';
      return needsSpaceMark ? { ...word, hasSpaceBefore: true } : word;
    },
  );
}

/**
 * Returns a function that times the translation of a transcript chunk within that chunk's frames.
 * Where cues show the same text at the same time, each word lies inside the cue that shows it, so
 * that a later correction of the word reaches that cue.
 */
export function createWordTimer(
  cueChunks: readonly CueChunk[],
  tokensByCue: ReadonlyMap<SourceCue, ChunkToken[]>,
  targetLanguage: string,
): (chunk: TranscriptChunk, tokens: readonly Token[]) => Word[] {
  const cueChunksByText = new Map<string, CueChunk[]>(cueChunks.map(({ text }) => [text, []]));
  for (const cueChunk of cueChunks) cueChunksByText.get(cueChunk.text)?.push(cueChunk);

  return (chunk, tokens) => {
    for (const cueChunk of cueChunksByText.get(chunk.text) ?? []) {
      const framedTokens = timeTokensInCues(cueChunk, tokensByCue, chunk);
      if (framedTokens) return joinIntoWords(framedTokens, targetLanguage);
    }
    return joinIntoWords(distributeFrames(tokens, chunk), targetLanguage);
  };
}
