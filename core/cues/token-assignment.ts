/** Decides which cue shows each token of a corrected transcript. */
import { containsFrame, findLastStartedIndex } from '../frames.ts';
import type { Cue, FrameRange } from '../model.ts';
import type { Hunk } from '../transcript/word-diff.ts';
import { getDurationFrames, getMiddleFrame, getSpan } from '../transcript/word-timing.ts';
import { BREAK_COSTS, getBreakCost } from './break-costs.ts';
import { getFreeRange, type UncoveredToken } from './generation.ts';
import { getSyncToleranceFrames, MIN_GAP_FRAMES, type CueContext } from './style.ts';
import { isParagraphBoundary, type Assignment, type Slot } from './token-location.ts';
import type { TimedToken } from './tokens.ts';

const FIRST_SORT_KEY = -1;
const LAST_SORT_KEY = Number.MAX_SAFE_INTEGER;

/** Returns the slots on either side of tokens `[start, end)`; undefined at a paragraph boundary. */
function getAdjacentSlots(
  { tokens, slots }: Assignment,
  start: number,
  end: number,
): (Slot | null | undefined)[] {
  return [
    isParagraphBoundary(tokens, start) ? undefined : slots[start - 1],
    isParagraphBoundary(tokens, end) ? undefined : slots[end],
  ];
}

/** Returns the slot before or after all text of the cue, whichever is nearer to `range`. */
function getOuterSlot(cues: readonly Cue[], cueIndex: number, range: FrameRange): Slot {
  const isBeforeText = getMiddleFrame(range) < getMiddleFrame(cues[cueIndex]);
  return { cueIndex, sortKey: isBeforeText ? FIRST_SORT_KEY : LAST_SORT_KEY };
}

/** Assigns the tokens of a new paragraph to the cues that are on screen while they are spoken. */
function assignNewParagraph(
  next: Assignment,
  hunk: Hunk,
  cues: readonly Cue[],
  context: CueContext,
): void {
  const span = getSpan(next.tokens.slice(hunk.nextStart, hunk.nextEnd));
  const leadOutEndFrame = span.startFrame + getSyncToleranceFrames(context.frameRate);
  for (let index = hunk.nextStart; index < hunk.nextEnd; index++) {
    const frame = getMiddleFrame(next.tokens[index]);
    const cueIndex = findLastStartedIndex(cues, frame);
    if (cueIndex >= 0 && cues[cueIndex].endFrame > Math.max(frame, leadOutEndFrame)) {
      next.slots[index] = getOuterSlot(cues, cueIndex, span);
    }
  }
}

/** Assigns each added token to the cue of the token that it replaces, or to the cue on screen. */
function assignReplacements(
  previous: Assignment,
  next: Assignment,
  hunk: Hunk,
  candidates: Slot[],
  cues: readonly Cue[],
): void {
  const removedTokens = previous.tokens.slice(hunk.previousStart, hunk.previousEnd);
  let latestSlot = candidates[0];
  for (let index = hunk.nextStart; index < hunk.nextEnd; index++) {
    const { startFrame } = next.tokens[index];
    const removedIndex = removedTokens.findIndex((token) => containsFrame(token, startFrame));
    const replacedSlot =
      removedIndex < 0 ? null : previous.slots[hunk.previousStart + removedIndex];
    const visibleSlot = candidates.find(
      ({ cueIndex }) => !cues[cueIndex].isTimingEdited && containsFrame(cues[cueIndex], startFrame),
    );
    const followsReplacedToken =
      replacedSlot &&
      (removedTokens[removedIndex].startFrame === startFrame ||
        cues[replacedSlot.cueIndex].isTimingEdited);
    const slot = followsReplacedToken ? replacedSlot : visibleSlot;
    if (!slot) continue;
    if (candidates.indexOf(slot) > candidates.indexOf(latestSlot)) latestSlot = slot;
    next.slots[index] = latestSlot;
  }
}

function getBoundaryCost(
  tokens: readonly TimedToken[],
  index: number,
  context: CueContext,
): number {
  const isSeparated =
    isParagraphBoundary(tokens, index) ||
    tokens[index].startFrame - tokens[index - 1].endFrame >
      getSyncToleranceFrames(context.frameRate);
  if (isSeparated) return BREAK_COSTS.afterSentence;
  return getBreakCost(tokens[index - 1].text, tokens[index].text, context.language);
}

/** Returns true if tokens `[start, end)` fit `freeFrames` and are more than a brief fragment. */
function canFormCues(
  tokens: readonly TimedToken[],
  start: number,
  end: number,
  freeFrames: number,
  context: CueContext,
): boolean {
  const { minDurationFrames } = context.style;
  const spokenFrames = tokens[end - 1].endFrame - tokens[start].startFrame;
  const isWholeSentence = [start, end].every(
    (index) => getBoundaryCost(tokens, index, context) === BREAK_COSTS.afterSentence,
  );
  const requiredFrames = Math.max(
    end - start,
    Math.min(spokenFrames, minDurationFrames) - MIN_GAP_FRAMES,
  );
  return freeFrames >= requiredFrames && (isWholeSentence || spokenFrames >= minDurationFrames);
}

/**
 * Returns the unassigned tokens `[start, end)` if they can form cues of their own. Otherwise
 * divides them between the adjacent cues at their cheapest break, and returns none.
 */
function resolveRun(
  next: Assignment,
  start: number,
  end: number,
  cues: readonly Cue[],
  context: CueContext,
): UncoveredToken[] {
  const tokens = next.tokens.slice(start, end);
  const span = getSpan(tokens);
  const [before, after] = getAdjacentSlots(next, start, end);
  const precedingIndex =
    before?.cueIndex ??
    (after ? after.cueIndex - 1 : findLastStartedIndex(cues, getMiddleFrame(span)));
  const freeRange = getFreeRange(cues[precedingIndex], cues[precedingIndex + 1], context);
  const isInsideCue = before && before.cueIndex === after?.cueIndex;
  const freeFrames = isInsideCue ? 0 : getDurationFrames(freeRange);
  if (cues.length === 0 || canFormCues(next.tokens, start, end, freeFrames, context)) {
    return tokens.map((token) => ({ token, precedingIndex }));
  }

  const costs = Array.from({ length: tokens.length + 1 }, (_, offset) =>
    getBoundaryCost(next.tokens, start + offset, context),
  );
  const breakIndex = start + costs.indexOf(Math.min(...costs));
  const leadingSlot = before ?? after ?? getOuterSlot(cues, Math.max(0, precedingIndex), span);
  next.slots.fill(leadingSlot, start, breakIndex);
  next.slots.fill(after ?? leadingSlot, breakIndex, end);
  return [];
}

/** Returns the assignment of `tokens` in which only those outside `hunks` have a slot. */
export function copyUnchangedSlots(
  previous: Assignment,
  tokens: readonly TimedToken[],
  hunks: readonly Hunk[],
): Assignment {
  const slotGroups = hunks.flatMap((hunk, index) => [
    previous.slots.slice(hunks[index - 1]?.previousEnd ?? 0, hunk.previousStart),
    new Array<null>(hunk.nextEnd - hunk.nextStart).fill(null),
  ]);
  slotGroups.push(previous.slots.slice(hunks.at(-1)?.previousEnd ?? 0));
  return { tokens, slots: slotGroups.flat() };
}

/** Returns true if `slots` belong to existing tokens of which no cue shows any. */
function isInDeletedCue(slots: readonly (Slot | null | undefined)[]): boolean {
  return slots.includes(null) && slots.every((slot) => !slot);
}

/** Fills `next.slots` for the tokens that `hunk` adds, and returns those that need new cues. */
export function assignAddedTokens(
  previous: Assignment,
  next: Assignment,
  hunk: Hunk,
  cues: readonly Cue[],
  context: CueContext,
): UncoveredToken[] {
  if (hunk.nextStart === hunk.nextEnd) return [];
  const [before, after] = getAdjacentSlots(next, hunk.nextStart, hunk.nextEnd);
  const removedSlots = previous.slots.slice(hunk.previousStart, hunk.previousEnd);
  if (isInDeletedCue(removedSlots.length > 0 ? removedSlots : [before, after])) return [];

  const candidates = [before, ...removedSlots, after].flatMap((slot) => slot ?? []);
  if (candidates.length > 0) assignReplacements(previous, next, hunk, candidates, cues);
  else assignNewParagraph(next, hunk, cues, context);

  const uncoveredTokens: UncoveredToken[] = [];
  for (let start = hunk.nextStart; start < hunk.nextEnd; start++) {
    if (next.slots[start]) continue;
    let end = start + 1;
    while (end < hunk.nextEnd && !next.slots[end]) end++;
    uncoveredTokens.push(...resolveRun(next, start, end, cues, context));
    start = end;
  }
  return uncoveredTokens;
}
