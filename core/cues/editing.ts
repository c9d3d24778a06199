/** Manual edits of cue text and structure. An edit that is not possible returns no changes. */
import { countFrames, findLastStartedIndex } from '../frames.ts';
import { NO_CHANGES, type Cue, type RowChanges, type SegmentContent } from '../model.ts';
import { clampFrame, getDurationFrames, getSpan } from '../transcript/word-timing.ts';
import { diffCues } from './cue-changes.ts';
import { createCue, getFreeRange } from './generation.ts';
import { breakLines, layOutTokens } from './line-breaking.ts';
import { getSpokenTokens } from './spoken-tokens.ts';
import { MIN_GAP_FRAMES, type CueContext } from './style.ts';
import { splitLines, type Token } from './tokens.ts';

const INSERTED_DURATION_SEC = 2;

/** Keeps the user's line breaks, without blank lines or spaces around a line. */
export function setCueText(cue: Cue, text: string): RowChanges<Cue> {
  const editedCue = {
    ...cue,
    text: splitLines(text).join('\n'),
    isTextEdited: true,
    isOutdated: false,
  };
  return diffCues([cue], [editedCue]);
}

/** Returns the index of the token boundary nearest to the end of `textBeforeCursor`. */
function findTokenBoundary(tokens: readonly Token[], textBeforeCursor: string): number {
  let remainingLength = textBeforeCursor.replace(/\s/g, '').length;
  let index = 0;
  while (index < tokens.length && remainingLength > tokens[index].text.length / 2) {
    remainingLength -= tokens[index].text.length;
    index++;
  }
  return index;
}

/** Splits at the word boundary nearest to `cursorOffset`, on the frame where that word starts. */
export function splitCue(
  cue: Cue,
  cursorOffset: number,
  segments: readonly SegmentContent[],
  context: CueContext,
  createId: () => string,
): RowChanges<Cue> {
  const tokens = getSpokenTokens(cue, segments, context);
  const index = findTokenBoundary(tokens, cue.text.slice(0, cursorOffset));
  if (index === 0 || index === tokens.length || getDurationFrames(cue) < 2) return NO_CHANGES;
  const splitFrame = clampFrame(tokens[index].startFrame, cue.startFrame + 1, cue.endFrame - 1);
  const first: Cue = {
    ...cue,
    endFrame: Math.max(cue.startFrame + 1, splitFrame - MIN_GAP_FRAMES),
    text: layOutTokens(tokens.slice(0, index), context.language, context.style),
    isTimingEdited: true,
  };
  const second: Cue = {
    ...cue,
    id: createId(),
    startFrame: splitFrame,
    text: layOutTokens(tokens.slice(index), context.language, context.style),
    isTimingEdited: true,
  };
  return { savedRows: [first, second], deletedIds: [] };
}

/** Merges `second` into `first`. Hand-typed lines are kept as they are if they fit one cue. */
export function mergeCues(
  first: Cue,
  second: Cue,
  { language, style }: CueContext,
): RowChanges<Cue> {
  const lines = [...splitLines(first.text), ...splitLines(second.text)];
  const isTextEdited = first.isTextEdited || second.isTextEdited;
  const keepsLines = isTextEdited && lines.length <= style.maxLines;
  const mergedCue: Cue = {
    ...first,
    ...getSpan([first, second]),
    text: keepsLines ? lines.join('\n') : breakLines(lines.join('\n'), language, style),
    isTextEdited,
    isTimingEdited: true,
    isOutdated: first.isOutdated || second.isOutdated,
  };
  return { savedRows: [mergedCue], deletedIds: [second.id] };
}

/** Inserts a cue at `frame`, or directly after the cue that is on screen there, if there is room. */
export function insertCue(
  cues: readonly Cue[],
  { frame, text }: { frame: number; text: string },
  context: CueContext,
  createId: () => string,
): RowChanges<Cue> {
  const index = findLastStartedIndex(cues, frame);
  const bounds = getFreeRange(cues[index], cues[index + 1], context);
  const startFrame = Math.max(frame, bounds.startFrame);
  const durationFrames = countFrames(INSERTED_DURATION_SEC, context.frameRate);
  const endFrame = Math.min(startFrame + durationFrames, bounds.endFrame);
  if (endFrame <= startFrame) return NO_CHANGES;

  const content = { startFrame, endFrame, text: splitLines(text).join('\n') };
  const cue = createCue(content, createId(), context.language);
  return { savedRows: [{ ...cue, isTextEdited: true, isTimingEdited: true }], deletedIds: [] };
}

export function deleteCue(cue: Cue): RowChanges<Cue> {
  return { savedRows: [], deletedIds: [cue.id] };
}
