import { useMemo } from 'react';
import { containsFrame, findLastStartedIndex, hasOverlap } from '../../../../core/frames.ts';
import type { FrameRange, Segment } from '../../../../core/model.ts';
import { useRows } from '../../../hooks/useOpenProject.ts';
import { usePlaybackState } from '../../../hooks/usePlayback.ts';
import { useScreenScope, useScreenState } from '../screenScope.ts';
import { findWordRange, type WordRange } from '../wordRanges.ts';

export type HighlightKind = 'selection' | 'spoken' | 'match' | 'note' | 'range';

interface Highlight extends WordRange {
  kind: HighlightKind;
}

function highlightWords(kind: HighlightKind, ranges: readonly WordRange[]): Highlight[] {
  return ranges.map(({ startWordIndex, endWordIndex }) => ({ kind, startWordIndex, endWordIndex }));
}

function highlightFrames(
  kind: HighlightKind,
  segment: Segment,
  ranges: readonly FrameRange[],
): Highlight[] {
  return ranges
    .filter((range) => hasOverlap(range, segment))
    .map((range) => ({ kind, ...findWordRange(segment, range) }));
}

/**
 * Returns the highlights of `segment` in descending priority. Each selector is constant for a
 * paragraph that a playback tick, a selection or a search does not affect, so it does not render.
 */
export function useHighlights(segment: Segment): Highlight[] {
  const { playback } = useScreenScope();
  const spokenIndex = usePlaybackState(playback, ({ frame }) =>
    containsFrame(segment, frame) ? findLastStartedIndex(segment.words, frame) : -1,
  );
  const selectedRange = useScreenState(({ selection, wordMenu }) => {
    const range = wordMenu?.segment.words[wordMenu.wordIndex] ?? selection?.range;
    return range && hasOverlap(range, segment) ? range : null;
  });
  const matches = useScreenState(({ search }) => search?.matchesBySegmentId.get(segment.id));
  const currentMatch = useScreenState(({ search }) =>
    search?.currentMatch?.segment.id === segment.id ? search.currentMatch : null,
  );

  const notes = useRows('notes');
  const ranges = useRows('ranges');
  const annotationHighlights = useMemo(
    () => [
      ...highlightFrames('note', segment, notes),
      ...highlightFrames('range', segment, ranges),
    ],
    [segment, notes, ranges],
  );

  return [
    ...highlightFrames('selection', segment, selectedRange ? [selectedRange] : []),
    ...highlightWords('spoken', currentMatch ? [currentMatch] : []),
    { kind: 'spoken', startWordIndex: spokenIndex, endWordIndex: spokenIndex + 1 },
    ...highlightWords('match', matches ?? []),
    ...annotationHighlights,
  ];
}
