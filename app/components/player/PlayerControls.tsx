import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTimecode } from '../../../core/timecode.ts';
import { ICON_SIZE, RADIUS, SPACING } from '../../constants/layout.ts';
import { useProject } from '../../hooks/useOpenProject.ts';
import { useCurrentFrame, usePlaybackState } from '../../hooks/usePlayback.ts';
import { createThemedStyles, useColors } from '../../hooks/useTheme.ts';
import type { Playback } from '../../stores/Playback.ts';
import { AppText } from '../AppText.tsx';
import { playSelectionHaptic } from '../haptics.ts';
import { IconButton } from '../IconButton.tsx';
import { Touchable } from '../Touchable.tsx';

const SPEEDS = [1, 1.25, 1.5, 2, 0.5, 0.75];
/** Above this, the timecode does not fit beside the buttons on a screen 360 points wide. */
const MAX_TIMECODE_FONT_SCALE = 1.1;

function CurrentTimecode({ playback }: { playback: Playback }): ReactNode {
  const timecode = formatTimecode(useCurrentFrame(playback), useProject().timebase);
  return (
    <AppText
      role="timer"
      variant="timecodeLarge"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TIMECODE_FONT_SCALE}
    >
      {timecode}
    </AppText>
  );
}

interface PlayerControlsProps {
  playback: Playback;
  /** Makes the timecode a "Go to timecode" button. */
  onTimecodePress?: () => void;
}

export const PlayerControls = memo(function PlayerControls({
  playback,
  onTimecodePress,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const isReady = usePlaybackState(playback, (state) => state.mediaStatus === 'ready');
  const speed = usePlaybackState(playback, (state) => state.speed);
  const PlayIcon = isPlaying ? Pause : Play;

  const stepFrames = (frameOffset: number): void => {
    playSelectionHaptic();
    playback.stepFrames(frameOffset);
  };

  return (
    <View style={styles.controls}>
      <View style={styles.timecode}>
        <CurrentTimecode playback={playback} />
        {onTimecodePress && (
          <Touchable
            label={t('transcript.timecode.goTo')}
            onPress={onTimecodePress}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <IconButton
        icon={StepBack}
        label={t('player.previousFrame')}
        onPress={() => stepFrames(-1)}
      />
      <Touchable
        label={t(isPlaying ? 'player.pause' : 'player.play')}
        disabled={!isReady}
        onPress={() => (isPlaying ? playback.pause() : playback.play())}
        style={[styles.roundButton, styles.playButton]}
      >
        <PlayIcon size={ICON_SIZE} color={colors.onAccent} />
      </Touchable>
      <IconButton icon={StepForward} label={t('player.nextFrame')} onPress={() => stepFrames(1)} />
      <Touchable
        label={t('player.speedLabel', { speed })}
        onPress={() => playback.setSpeed(SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length])}
        style={[styles.roundButton, styles.speedButton]}
      >
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {t('player.speed', { speed })}
        </AppText>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    backgroundColor: colors.card,
  },
  timecode: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  roundButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  playButton: { backgroundColor: colors.accent },
  speedButton: { width: 54, borderWidth: 1, borderColor: colors.border },
}));
