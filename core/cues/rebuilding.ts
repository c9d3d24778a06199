import { containsFrame, findLastStartedIndex } from '../frames.ts';
import type { Cue, CueContent, RowChanges, SegmentContent } from '../model.ts';
import { getDurationFrames, getMiddleFrame } from '../transcript/word-timing.ts';
import { selectNearby } from './alignment.ts';
import { diffCues, hasSameContent } from './cue-changes.ts';
import {
  createCue,
  generateCues,
  generateCuesInGaps,
  getFreeRange,
  type UncoveredToken,
} from './generation.ts';
import { layOutTokens } from './line-breaking.ts';
import type { CueContext } from './style.ts';
import { locateTokens } from './token-location.ts';
import { tokenizeSegments } from './tokens.ts';

export function isHandEdited(cue: Cue): boolean {
  return cue.isTextEdited || cue.isTimingEdited;
}

/** Returns rows for `contents`, reusing each unedited cue that already has that text and timing. */
function createOrReuseCues(
  contents: readonly CueContent[],
  cues: readonly Cue[],
  language: string,
  createId: () => string,
): Cue[] {
  const uneditedCues = cues.filter((cue) => !isHandEdited(cue));
  const cueByStartFrame = new Map(uneditedCues.map((cue) => [cue.startFrame, cue]));
  return contents.map((content) => {
    const cue = cueByStartFrame.get(content.startFrame);
    return cue && hasSameContent(cue, content) ? cue : createCue(content, createId(), language);
  });
}

/** Returns the tokens that are not in `keptCues`, the hand-edited ones among `cues`. */
function findUncoveredTokens(
  cues: readonly Cue[],
  keptCues: readonly Cue[],
  segments: readonly SegmentContent[],
  context: CueContext,
): UncoveredToken[] {
  const nearbyCues = selectNearby(cues, keptCues, context.frameRate);
  const { tokens, slots } = locateTokens(nearbyCues, tokenizeSegments(segments, context), context);
  return tokens.flatMap((token, index) => {
    const slot = slots[index];
    if (slot) {
      const cue = nearbyCues[slot.cueIndex];
      if (isHandEdited(cue)) return [];
      return { token, precedingIndex: findLastStartedIndex(keptCues, cue.startFrame) };
    }
    const frame = getMiddleFrame(token);
    const precedingIndex = findLastStartedIndex(keptCues, frame);
    const gap = getFreeRange(keptCues[precedingIndex], keptCues[precedingIndex + 1], context);
    const isUnderKeptCue = precedingIndex >= 0 && containsFrame(keptCues[precedingIndex], frame);
    const hasFreeFrames =
      !isUnderKeptCue && getDurationFrames(gap) >= context.style.minDurationFrames;
    return hasFreeFrames ? { token, precedingIndex } : [];
  });
}

/** Generates the cues again around the hand-edited ones, which stay as they are. */
export function rebuildUneditedCues(
  cues: readonly Cue[],
  segments: readonly SegmentContent[],
  context: CueContext,
  createId: () => string,
): RowChanges<Cue> {
  const keptCues = cues.filter(isHandEdited);
  const uncoveredTokens = findUncoveredTokens(cues, keptCues, segments, context);
  const contents = generateCuesInGaps(uncoveredTokens, keptCues, context);
  return diffCues(cues, [
    ...keptCues,
    ...createOrReuseCues(contents, cues, context.language, createId),
  ]);
}

/** Generates all cues again, discarding hand edits. */
export function rebuildAllCues(
  cues: readonly Cue[],
  segments: readonly SegmentContent[],
  context: CueContext,
  createId: () => string,
): RowChanges<Cue> {
  const contents = generateCues(segments, context);
  return diffCues(cues, createOrReuseCues(contents, cues, context.language, createId));
}

/** Replaces the text of `cue`, one of `cues`, with the transcript's. Deletes it if none is left. */
export function refreshCue(
  cue: Cue,
  cues: readonly Cue[],
  segments: readonly SegmentContent[],
  context: CueContext,
): RowChanges<Cue> {
  const nearbySegments = selectNearby(segments, [cue], context.frameRate);
  const nearbyCues = selectNearby(cues, nearbySegments, context.frameRate);
  const cueIndex = nearbyCues.findIndex(({ id }) => id === cue.id);
  const { tokens, slots } = locateTokens(
    nearbyCues,
    tokenizeSegments(nearbySegments, context),
    context,
  );
  const cueTokens = tokens.filter((_, index) => slots[index]?.cueIndex === cueIndex);
  if (cueTokens.length === 0) return { savedRows: [], deletedIds: [cue.id] };

  const text = layOutTokens(cueTokens, context.language, context.style);
  return { savedRows: [{ ...cue, text, isTextEdited: false, isOutdated: false }], deletedIds: [] };
}
