import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout.ts';
import { usePlaybackState } from '../../hooks/usePlayback.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';
import type { Playback } from '../../stores/Playback.ts';

const TRACK_HEIGHT = 4;
const THUMB_SIZE = 14;
/** Scrubbing is ten times finer for each such distance between the finger and the control. */
const PRECISION_STEP_DISTANCE = 100;
const ACCESSIBILITY_STEP_FRACTION = 0.02;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function getScrubRate(translationY: number): number {
  const distance = Math.max(0, Math.abs(translationY) - MIN_TOUCH_SIZE);
  return 10 ** (-distance / PRECISION_STEP_DISTANCE);
}

function createScrubGesture(playback: Playback, trackWidth: number): PanGesture {
  const convertToFrames = (distance: number): number =>
    (distance / trackWidth) * playback.frameCount;
  // Fractional, so that movements of less than one frame accumulate.
  const position = { frame: 0 };
  const seekToPosition = (frame: number): void => {
    position.frame = frame;
    playback.seekToFrame(Math.round(frame));
  };
  return Gesture.Pan()
    .runOnJS(true)
    .enabled(trackWidth > 0)
    .minDistance(0)
    .onBegin(({ x }) => seekToPosition(convertToFrames(x)))
    .onChange(({ changeX, translationY }) =>
      seekToPosition(position.frame + convertToFrames(changeX) * getScrubRate(translationY)),
    );
}

/** A slider over the whole recording. Dragging away from it vertically scrubs more finely. */
export function Scrubber({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const gesture = useMemo(() => createScrubGesture(playback, trackWidth), [playback, trackWidth]);
  const percent = usePlaybackState(playback, ({ frame }) =>
    Math.round((frame / playback.frameCount) * 100),
  );
  const thumbOffset = usePlaybackState(playback, ({ frame }) =>
    Math.round((frame / playback.frameCount) * trackWidth),
  );

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepFrames = Math.ceil(playback.frameCount * ACCESSIBILITY_STEP_FRACTION);
    playback.seekToFrame(playback.getFrame() + direction * stepFrames);
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('transcript.timecode.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.elapsed, { width: thumbOffset }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset - THUMB_SIZE / 2 }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'flex-end', marginHorizontal: SPACING.lg },
  track: {
    height: TRACK_HEIGHT,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onMediaSecondary,
  },
  elapsed: { height: TRACK_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    bottom: SPACING.md - (THUMB_SIZE - TRACK_HEIGHT) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
