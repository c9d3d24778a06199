import { useCallback, useEffect, useRef, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getFramesPerSecond } from '../../../../core/frames.ts';
import { useEditorScope } from '../editing/editorScope.ts';
import { TILE_WIDTH } from './geometry.ts';

const PIXELS_PER_SECOND = { min: 15, initial: 60, max: 480 };
const RECENTER_DURATION_MS = 150;
/** In pixels. A shorter seek needs no animation, and a longer one would cross undrawn tiles. */
const ANIMATED_DISTANCE = { min: 20, max: TILE_WIDTH };

/** The visible part of the timeline. The playhead is fixed at its centre. */
export interface Viewport {
  centerFrame: SharedValue<number>;
  pixelsPerFrame: SharedValue<number>;
  /** True while the user's pan, or its momentum, moves `centerFrame`. */
  isScrubbing: SharedValue<boolean>;
  pixelsPerFrameRange: { min: number; max: number };
  /** The zoom at which tiles are drawn. During a pinch they are scaled to `pixelsPerFrame`. */
  tilePixelsPerFrame: number;
  centerTileIndex: number;
  setZoom: (pixelsPerFrame: number) => void;
}

/** Keeps the viewport and the playhead in sync. React renders only when the centre tile changes. */
export function useViewport(): Viewport {
  const { session, playback, context } = useEditorScope();
  const framesPerSecond = getFramesPerSecond(context.frameRate);
  const [tilePixelsPerFrame, setTilePixelsPerFrame] = useState(
    PIXELS_PER_SECOND.initial / framesPerSecond,
  );
  // A frame within the centre tile. Unlike the tile's index, it stays valid when the zoom changes.
  const [anchorFrame, setAnchorFrame] = useState(playback.getFrame());
  const centerFrame = useSharedValue(anchorFrame);
  const pixelsPerFrame = useSharedValue(tilePixelsPerFrame);
  const isScrubbing = useSharedValue(false);
  const centeredFrameRef = useRef(anchorFrame);

  useEffect(() => {
    const centerOnPlayhead = (): void => {
      const { frame, isPlaying } = playback.store.getState();
      const previousFrame = centeredFrameRef.current;
      if (frame === previousFrame || session.store.getState().draggedEdge) return;
      centeredFrameRef.current = frame;
      const distance = Math.abs(frame - previousFrame) * tilePixelsPerFrame;
      const isAnimated =
        !isPlaying && distance > ANIMATED_DISTANCE.min && distance < ANIMATED_DISTANCE.max;
      isScrubbing.set(false);
      centerFrame.set(isAnimated ? withTiming(frame, { duration: RECENTER_DURATION_MS }) : frame);
    };
    centerOnPlayhead();
    const unsubscribers = [
      playback.store.subscribe(centerOnPlayhead),
      session.store.subscribe(centerOnPlayhead),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [session, playback, centerFrame, isScrubbing, tilePixelsPerFrame]);

  const seekToCenter = useCallback(
    (frame: number) => {
      centeredFrameRef.current = frame;
      playback.seekToFrame(frame);
    },
    [playback],
  );
  useAnimatedReaction(
    () => Math.round(centerFrame.get()),
    (frame, previousFrame) => {
      if (frame !== previousFrame && isScrubbing.get()) scheduleOnRN(seekToCenter, frame);
    },
  );
  useAnimatedReaction(
    () => Math.floor((centerFrame.get() * tilePixelsPerFrame) / TILE_WIDTH),
    (tileIndex, previousTileIndex) => {
      if (tileIndex !== previousTileIndex) scheduleOnRN(setAnchorFrame, centerFrame.get());
    },
  );

  return {
    centerFrame,
    pixelsPerFrame,
    isScrubbing,
    pixelsPerFrameRange: {
      min: PIXELS_PER_SECOND.min / framesPerSecond,
      max: PIXELS_PER_SECOND.max / framesPerSecond,
    },
    tilePixelsPerFrame,
    centerTileIndex: Math.floor((anchorFrame * tilePixelsPerFrame) / TILE_WIDTH),
    setZoom(nextPixelsPerFrame) {
      pixelsPerFrame.set(nextPixelsPerFrame);
      setTilePixelsPerFrame(nextPixelsPerFrame);
      setAnchorFrame(centerFrame.get());
    },
  };
}
