import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { getFramesPerSecond } from '../../../../core/frames.ts';
import type { Cue } from '../../../../core/model.ts';
import { useColors } from '../../../hooks/useTheme.ts';
import type { CueSeverities } from '../cues/useCueSeverities.ts';
import { useEditorScope } from '../editing/editorScope.ts';
import { findCueIndexesInRange } from '../editing/track.ts';
import {
  BAR_WIDTH,
  buildWaveformPath,
  CUE_INSET,
  CUE_RADIUS,
  TILE_WIDTH,
  TIMELINE_HEIGHT,
} from './geometry.ts';

const CUE_FILL_OPACITY = 0.18;

interface CueOutlineProps {
  startX: number;
  endX: number;
  color: string;
}

const CueOutline = memo(function CueOutline({ startX, endX, color }: CueOutlineProps): ReactNode {
  return (
    <Rect
      x={startX}
      y={CUE_INSET}
      width={Math.max(1, endX - startX)}
      height={TIMELINE_HEIGHT - 2 * CUE_INSET}
      rx={CUE_RADIUS}
      fill={color}
      fillOpacity={CUE_FILL_OPACITY}
      stroke={color}
    />
  );
});

interface TimelineTileProps {
  tileIndex: number;
  tilePixelsPerFrame: number;
  centerFrame: SharedValue<number>;
  pixelsPerFrame: SharedValue<number>;
  peaks: Uint8Array | undefined;
  cues: readonly Cue[];
  severities: CueSeverities;
}

/** A fixed-width part of the waveform with its cues and cuts. Panning moves it without redrawing. */
export const TimelineTile = memo(function TimelineTile({
  tileIndex,
  tilePixelsPerFrame,
  centerFrame,
  pixelsPerFrame,
  peaks,
  cues,
  severities,
}: TimelineTileProps): ReactNode {
  const colors = useColors();
  const { frameRate, shotChangeFrames } = useEditorScope().context;
  const startFrame = (tileIndex * TILE_WIDTH) / tilePixelsPerFrame;
  const endFrame = startFrame + TILE_WIDTH / tilePixelsPerFrame;
  const getX = (frame: number): number => (frame - startFrame) * tilePixelsPerFrame;

  const pixelsPerSecond = tilePixelsPerFrame * getFramesPerSecond(frameRate);
  const waveformPath = useMemo(
    () => (peaks ? buildWaveformPath(peaks, tileIndex, pixelsPerSecond) : ''),
    [peaks, tileIndex, pixelsPerSecond],
  );
  const shotChangePath = shotChangeFrames
    .filter((frame) => frame >= startFrame && frame <= endFrame)
    .map((frame) => `M${getX(frame)} 0v${TIMELINE_HEIGHT}`)
    .join('');

  // Offsets are relative to the playhead, because layout loses precision at millions of points.
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: (startFrame - centerFrame.get()) * pixelsPerFrame.get() },
      { scaleX: pixelsPerFrame.get() / tilePixelsPerFrame },
    ],
  }));

  return (
    <Animated.View style={[styles.tile, position]}>
      <Svg width={TILE_WIDTH} height={TIMELINE_HEIGHT}>
        {findCueIndexesInRange(cues, { startFrame, endFrame }).map((index) => (
          <CueOutline
            key={cues[index].id}
            startX={getX(cues[index].startFrame)}
            endX={getX(cues[index].endFrame)}
            color={colors[severities[index] ?? 'onMediaSecondary']}
          />
        ))}
        <Path d={waveformPath} stroke={colors.onMediaSecondary} strokeWidth={BAR_WIDTH} />
        <Path d={shotChangePath} stroke={colors.info} strokeWidth={2} strokeDasharray="4 3" />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: '50%', width: TILE_WIDTH, transformOrigin: 'left' },
});
