import type { Cue, CueContent, FrameRange, SegmentContent } from '../model.ts';
import { getSpan } from '../transcript/word-timing.ts';
import { layOutTokens } from './line-breaking.ts';
import { groupTokens } from './segmentation.ts';
import { redistributeReadingTime, staggerOverlappingCues } from './start-adjustment.ts';
import { MIN_GAP_FRAMES, type CueContext } from './style.ts';
import { getLeadOutEndFrame, timeCues } from './timing.ts';
import { tokenizeSegments, type TimedToken } from './tokens.ts';

/** A token that needs a new cue. */
export interface UncoveredToken {
  token: TimedToken;
  /** The index of the existing cue that comes before the token, or -1. */
  precedingIndex: number;
}

/** Returns the frames that new cues may occupy between two cues, either of which may be absent. */
export function getFreeRange(
  previous: FrameRange | undefined,
  next: FrameRange | undefined,
  context: CueContext,
): FrameRange {
  return {
    startFrame: previous ? previous.endFrame + MIN_GAP_FRAMES : 0,
    endFrame: next ? next.startFrame - MIN_GAP_FRAMES : context.frameCount,
  };
}

/** Groups, lays out and times `tokens` as cues within `bounds`. */
function generateCuesInRange(
  tokens: readonly TimedToken[],
  bounds: FrameRange,
  context: CueContext,
): CueContent[] {
  const spokenCues = groupTokens(tokens, bounds.endFrame, context).map((group) => ({
    ...getSpan(group),
    text: layOutTokens(group, context.language, context.style),
  }));
  const cues = redistributeReadingTime(
    staggerOverlappingCues(spokenCues, context),
    bounds,
    context,
  );
  return timeCues(cues, bounds, getLeadOutEndFrame, context);
}

/** Returns sorted cues for a transcript. They have no errors, and none spans two paragraphs. */
export function generateCues(
  segments: readonly SegmentContent[],
  context: CueContext,
): CueContent[] {
  const bounds = { startFrame: 0, endFrame: context.frameCount };
  return generateCuesInRange(tokenizeSegments(segments, context), bounds, context);
}

/** Returns cues for `uncoveredTokens`, timed to fit between the existing `cues`. */
export function generateCuesInGaps(
  uncoveredTokens: readonly UncoveredToken[],
  cues: readonly FrameRange[],
  context: CueContext,
): CueContent[] {
  const tokensByGap = new Map<number, TimedToken[]>();
  for (const { token, precedingIndex } of uncoveredTokens) {
    const tokens = tokensByGap.get(precedingIndex) ?? [];
    tokens.push(token);
    tokensByGap.set(precedingIndex, tokens);
  }
  return [...tokensByGap].flatMap(([index, tokens]) =>
    generateCuesInRange(tokens, getFreeRange(cues[index], cues[index + 1], context), context),
  );
}

/** Returns an unedited cue row. */
export function createCue(content: CueContent, id: string, language: string): Cue {
  const { startFrame, endFrame, text } = content;
  return {
    id,
    language,
    startFrame,
    endFrame,
    text,
    isTextEdited: false,
    isTimingEdited: false,
    isOutdated: false,
  };
}
