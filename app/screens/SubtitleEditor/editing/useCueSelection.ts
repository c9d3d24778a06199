import { useEffect, useMemo } from 'react';
import { containsFrame, findLastStartedIndex } from '../../../../core/frames.ts';
import type { Cue } from '../../../../core/model.ts';
import { useIsProjectComplete } from '../../../hooks/useOpenProject.ts';
import { useEditorScope, useEditorState } from './editorScope.ts';

/** Prevents the list from scrolling while the user scrubs. */
const SEEK_DEBOUNCE_MS = 150;

/** The selection stays while `frame` is in the selected cue or in a gap next to it. */
function findIndexToSelect(cues: readonly Cue[], selectedIndex: number, frame: number): number {
  if (containsFrame(cues[selectedIndex], frame)) return selectedIndex;
  const index = findLastStartedIndex(cues, frame);
  if (index < 0) return 0;
  const isInGapBeforeSelection = index === selectedIndex - 1 && !containsFrame(cues[index], frame);
  return isInGapBeforeSelection ? selectedIndex : index;
}

/**
 * Returns the index of the selected cue, or -1. The selection follows the playhead, and starts
 * from it again when the editor opens or the selected cue is deleted.
 */
export function useCueSelection(cues: readonly Cue[]): number {
  const { session, playback } = useEditorScope();
  const isComplete = useIsProjectComplete();
  const selectedCueId = useEditorState((state) => state.selectedCueId);
  const selectedIndex = useMemo(
    () => cues.findIndex(({ id }) => id === selectedCueId),
    [cues, selectedCueId],
  );

  useEffect(() => {
    if (selectedIndex >= 0 || cues.length === 0) return;
    const frame = playback.getFrame();
    const index = Math.max(0, findLastStartedIndex(cues, frame));
    const isPlayheadLoaded = isComplete || index < cues.length - 1;
    if (!isPlayheadLoaded) return;
    const cue = cues[index];
    session.showCue(cue, containsFrame(cue, frame) ? frame : cue.startFrame);
  }, [session, playback, cues, selectedIndex, isComplete]);

  useEffect(() => {
    if (selectedIndex < 0) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const selectAtPlayhead = (): void =>
      void session.selectCue(cues[findIndexToSelect(cues, selectedIndex, playback.getFrame())]);
    const unsubscribe = playback.store.subscribe(({ frame, isPlaying, playlist }, previous) => {
      if (frame === previous.frame) return;
      clearTimeout(timer);
      if (playlist || session.store.getState().draggedEdge) return;
      if (isPlaying) selectAtPlayhead();
      else timer = setTimeout(selectAtPlayhead, SEEK_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [session, playback, cues, selectedIndex]);

  return selectedIndex;
}
