import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CueEdge } from '../../../../core/cues/retiming.ts';
import type { Cue } from '../../../../core/model.ts';
import { usePlaybackState } from '../../../hooks/usePlayback.ts';
import { useEditorScope } from '../editing/editorScope.ts';
import { findTouchedEdge } from './geometry.ts';
import { useEdgeDrag } from './useEdgeDrag.ts';
import type { Viewport } from './useViewport.ts';

const MIN_PAN_DISTANCE = 4;

interface PanOrigin {
  x: number;
  /** The edge that the pan moves, or null if it scrubs. */
  edge: CueEdge | null;
  /** The frame of that edge, or of the playhead, when the touch began. */
  frame: number;
}

/** A tap seeks, a pinch zooms, and a pan scrubs or drags an edge. Callbacks run on the UI thread. */
export function useTimelineGesture(
  { centerFrame, pixelsPerFrame, isScrubbing, pixelsPerFrameRange, setZoom }: Viewport,
  width: number,
  selectedCue: Cue | undefined,
): ComposedGesture {
  const { playback, canEdit } = useEditorScope();
  const { previewEdge, finishEdgeDrag } = useEdgeDrag(selectedCue);
  const panOrigin = useSharedValue<PanOrigin>({ x: 0, edge: null, frame: 0 });
  const lastFrame = playback.frameCount - 1;
  // Playback moves the selection, so a drag could begin on one cue and end on another.
  const isSelectionStable = usePlaybackState(
    playback,
    (state) => !state.isPlaying || state.playlist !== null,
  );
  // A copy, because an object that a worklet captures is frozen.
  const draggableRange = canEdit && isSelectionStable && selectedCue ? { ...selectedCue } : null;

  const pausePlayback = (): void => playback.pause();
  const seekToFrame = (frame: number): void => playback.seekToFrame(frame);
  const getFrameAt = (x: number): number => {
    'worklet';
    return centerFrame.get() + (x - width / 2) / pixelsPerFrame.get();
  };

  const tap = Gesture.Tap()
    .maxDistance(MIN_PAN_DISTANCE)
    .onStart(({ x }) => scheduleOnRN(seekToFrame, Math.round(getFrameAt(x))));

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      const { min, max } = pixelsPerFrameRange;
      pixelsPerFrame.set(clamp(pixelsPerFrame.get() * scaleChange, min, max));
    })
    .onEnd(() => scheduleOnRN(setZoom, pixelsPerFrame.get()));

  const pan = Gesture.Pan()
    .minDistance(MIN_PAN_DISTANCE)
    .maxPointers(1)
    .onBegin(({ x }) => {
      // A touch that stops a fling must not grab an edge that happens to pass under it.
      const range = isScrubbing.get() ? null : draggableRange;
      const edge = range && findTouchedEdge(range, getFrameAt(x), pixelsPerFrame.get());
      if (isScrubbing.get()) cancelAnimation(centerFrame);
      isScrubbing.set(false);
      panOrigin.set({ x, edge, frame: edge ? range[edge] : centerFrame.get() });
    })
    .onStart(() => scheduleOnRN(pausePlayback))
    .onUpdate(({ x }) => {
      const origin = panOrigin.get();
      const offsetFrames = (x - origin.x) / pixelsPerFrame.get();
      if (origin.edge) {
        const frame = Math.round(origin.frame + offsetFrames);
        scheduleOnRN(previewEdge, origin.edge, frame, pixelsPerFrame.get());
      } else {
        isScrubbing.set(true);
        centerFrame.set(clamp(origin.frame - offsetFrames, 0, lastFrame));
      }
    })
    .onEnd(({ velocityX }, isCompleted) => {
      if (panOrigin.get().edge) return scheduleOnRN(finishEdgeDrag, isCompleted);
      const velocity = isCompleted ? -velocityX / pixelsPerFrame.get() : 0;
      centerFrame.set(
        withDecay({ velocity, clamp: [0, lastFrame] }, (isFinished) => {
          if (!isFinished) return;
          isScrubbing.set(false);
          scheduleOnRN(seekToFrame, Math.round(centerFrame.get()));
        }),
      );
    });

  return Gesture.Simultaneous(pinch, Gesture.Race(pan, tap));
}
