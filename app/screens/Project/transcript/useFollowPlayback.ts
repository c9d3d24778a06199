import { useEffect, useMemo, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useScreenScope, useScreenState } from '../screenScope.ts';
import { PlayheadScroller, type SegmentListRef } from './PlayheadScroller.ts';

interface PlaybackFollowing {
  isFollowing: boolean;
  setIsFollowing(isFollowing: boolean): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/**
 * Scrolls `list` with the playhead until the user scrolls, and again once they seek or press Play.
 * `list` is null until it has laid out its first rows.
 */
export function useFollowPlayback(
  list: SegmentListRef | null,
  { rowCount, listHeight }: { rowCount: number; listHeight: number },
): PlaybackFollowing {
  const { playback } = useScreenScope();
  const [isFollowing, setIsFollowing] = useState(true);
  const isSuspended = useScreenState(({ wordMenu, selection, draft }) =>
    Boolean(wordMenu ?? selection ?? draft),
  );
  const scroller = useMemo(() => list && new PlayheadScroller(list, playback), [list, playback]);

  useEffect(
    () =>
      playback.store.subscribe((state, previousState) => {
        const hasStarted = state.isPlaying && !previousState.isPlaying;
        if (hasStarted || state.seekCount !== previousState.seekCount) setIsFollowing(true);
      }),
    [playback],
  );

  // Also runs when the list is resized, and when a later page of a long project adds rows.
  useEffect(() => {
    if (!scroller || !isFollowing || isSuspended) return;
    void scroller.revealSpokenWord();
    return playback.store.subscribe(() => void scroller.revealSpokenWord());
  }, [scroller, playback, isFollowing, isSuspended, rowCount, listHeight]);

  return {
    isFollowing,
    setIsFollowing,
    handleScroll({ nativeEvent }) {
      if (scroller?.trackScroll(nativeEvent.contentOffset.y)) setIsFollowing(false);
    },
  };
}
