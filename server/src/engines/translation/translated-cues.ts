import { layOutTokens } from '../../../../core/cues/line-breaking.ts';
import type { CueContent } from '../../../../core/model.ts';
import type { SourceCue } from './cue-chunks.ts';
import type { ChunkToken, TargetContext } from './cue-distribution.ts';
import { splitWhere } from './partition.ts';

export interface TranslatedCue extends CueContent {
  sourceCueId: string;
}

export function createTranslatedCue(
  { id, startFrame, endFrame }: SourceCue,
  text: string,
): TranslatedCue {
  return { sourceCueId: id, startFrame, endFrame, text };
}

/** Starts each turn on a new line, as in two-speaker dialogue, unless that exceeds `maxLines`. */
function layOutCue(
  tokens: readonly ChunkToken[],
  { targetLanguage, style }: TargetContext,
): string {
  const turns = splitWhere(
    tokens,
    (token, next) => token.chunk !== next.chunk && next.chunk.isTurnStart,
  );
  const lines = turns.flatMap((turn) => layOutTokens(turn, targetLanguage, style).split('\n'));
  return lines.length <= style.maxLines
    ? lines.join('\n')
    : layOutTokens(tokens, targetLanguage, style);
}

/** When a translation has fewer tokens than cues, the cues without a token repeat one. */
export function buildTranslatedCues(
  tokensByCue: ReadonlyMap<SourceCue, ChunkToken[]>,
  context: TargetContext,
): TranslatedCue[] {
  const allTokens = [...tokensByCue.values()].flat();
  let endIndex = 0;
  return Array.from(tokensByCue, ([cue, tokens]) => {
    endIndex += tokens.length;
    if (tokens.length > 0) return createTranslatedCue(cue, layOutCue(tokens, context));
    const continuesChunk =
      endIndex > 0 && allTokens[endIndex - 1].chunk.parts.some((part) => part.cue === cue);
    return createTranslatedCue(cue, allTokens[continuesChunk ? endIndex - 1 : endIndex].text);
  });
}
