import { NO_CHANGES, type Cue, type RowChanges, type SegmentContent } from '../model.ts';
import type { Hunk } from '../transcript/word-diff.ts';
import { sortByStartFrame } from '../transcript/word-timing.ts';
import { joinWords } from '../word-joining.ts';
import { selectNearby } from './alignment.ts';
import { createCue, generateCuesInGaps } from './generation.ts';
import { layOutTokens } from './line-breaking.ts';
import type { CueContext } from './style.ts';
import { assignAddedTokens, copyUnchangedSlots } from './token-assignment.ts';
import { diffTokens } from './token-diff.ts';
import { locateTokens, type Assignment, type TokenLocations } from './token-location.ts';
import { tokenizeSegments, type Token } from './tokens.ts';

export interface TranscriptCorrection {
  /** Sorted. Must include every cue that overlaps `getSearchRanges` of the segments below. */
  cues: readonly Cue[];
  /** The paragraphs that the edit touched, before the edit. */
  previousSegments: readonly SegmentContent[];
  /** The paragraphs that the edit touched, after the edit. */
  nextSegments: readonly SegmentContent[];
  context: CueContext;
  createId: () => string;
}

/** Returns false if only speakers or paragraph boundaries change. */
function changesWords({ previousSegments, nextSegments, context }: TranscriptCorrection): boolean {
  const getText = (segments: readonly SegmentContent[]): string =>
    joinWords(
      sortByStartFrame(segments).flatMap((segment) => segment.words),
      context.language,
    );
  return getText(previousSegments) !== getText(nextSegments);
}

/** Returns each cue's tokens: those that `next` assigns to it, and those of untouched paragraphs. */
function collectCueTokens(previous: TokenLocations, next: Assignment): Token[][] {
  const entriesByCue = previous.tokensByCue.map((cueTokens): { token: Token; sortKey: number }[] =>
    cueTokens.flatMap((token, sortKey) =>
      token.transcriptIndex === null ? { token, sortKey } : [],
    ),
  );
  next.slots.forEach((slot, index) => {
    if (!slot) return;
    entriesByCue[slot.cueIndex].push({ token: next.tokens[index], sortKey: slot.sortKey });
  });
  return entriesByCue.map((entries) =>
    entries.sort((first, second) => first.sortKey - second.sortKey).map(({ token }) => token),
  );
}

function updateAffectedCues(
  cues: readonly Cue[],
  previous: TokenLocations,
  next: Assignment,
  hunks: readonly Hunk[],
  context: CueContext,
): RowChanges<Cue> {
  const changedSlots = hunks.flatMap((hunk) => [
    ...previous.slots.slice(hunk.previousStart, hunk.previousEnd),
    ...next.slots.slice(hunk.nextStart, hunk.nextEnd),
  ]);
  const affectedIndexes = new Set(changedSlots.map((slot) => slot?.cueIndex));
  const occupiedIndexes = new Set(previous.slots.map((slot) => slot?.cueIndex));
  const tokensByCue = collectCueTokens(previous, next);

  const changes: RowChanges<Cue> = { savedRows: [], deletedIds: [] };
  cues.forEach((cue, index) => {
    if (!affectedIndexes.has(index)) return;
    const differsFromTranscript = occupiedIndexes.has(index) && !previous.isVerbatim[index];
    if (cue.isTextEdited || differsFromTranscript) {
      if (!cue.isOutdated) changes.savedRows.push({ ...cue, isOutdated: true });
      return;
    }
    const text = layOutTokens(tokensByCue[index], context.language, context.style);
    if (text === '') changes.deletedIds.push(cue.id);
    else if (text !== cue.text) changes.savedRows.push({ ...cue, text });
  });
  return changes;
}

/**
 * Returns the cue changes that follow from a transcript edit; existing cues keep their times.
 * The result is deterministic, so the app and the server compute the same one.
 */
export function applyTranscriptCorrection(correction: TranscriptCorrection): RowChanges<Cue> {
  const { previousSegments, nextSegments, context, createId } = correction;
  if (!changesWords(correction)) return NO_CHANGES;

  const touchedSegments = [...previousSegments, ...nextSegments];
  const cues = selectNearby(correction.cues, touchedSegments, context.frameRate);
  const previous = locateTokens(cues, tokenizeSegments(previousSegments, context), context);
  const nextTokens = tokenizeSegments(nextSegments, context);
  const hunks = diffTokens(previous.tokens, nextTokens);
  const next = copyUnchangedSlots(previous, nextTokens, hunks);
  const uncoveredTokens = hunks.flatMap((hunk) =>
    assignAddedTokens(previous, next, hunk, cues, context),
  );

  const { savedRows, deletedIds } = updateAffectedCues(cues, previous, next, hunks, context);
  const newCues = generateCuesInGaps(uncoveredTokens, cues, context).map((content) =>
    createCue(content, createId(), context.language),
  );
  return { savedRows: [...savedRows, ...newCues], deletedIds };
}
