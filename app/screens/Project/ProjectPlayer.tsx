import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MediaPlayer } from '../../components/player/MediaPlayer.tsx';
import { PlayerControls } from '../../components/player/PlayerControls.tsx';
import { Scrubber } from '../../components/player/Scrubber.tsx';
import { MIN_TOUCH_SIZE } from '../../constants/layout.ts';
import { useMediaSource } from '../../hooks/useMediaSource.ts';
import { useProject } from '../../hooks/useOpenProject.ts';
import { usePlaybackState } from '../../hooks/usePlayback.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';
import { hasDraft, useScreenScope, useScreenState } from './screenScope.ts';

const MAX_PICTURE_HEIGHT_FRACTION = 0.27;
/** Fits the two lines in which `MediaPlayer` says why nothing plays. */
const MESSAGE_HEIGHT = 56;

/** The picture has zero height while the user types, and for audio. */
export function ProjectPlayer(): ReactNode {
  const styles = useStyles();
  const { store, playback } = useScreenScope();
  const project = useProject();
  const windowSize = useWindowDimensions();
  const isEditing = useScreenState(hasDraft);
  const isTyping = useKeyboardState((state) => state.isVisible) || isEditing;
  const hasFailed = usePlaybackState(playback, (state) => state.mediaStatus === 'error');
  const isPlayable = useMediaSource(project) !== null && !hasFailed;
  const { pictureSize } = project;

  const openTimecodeDialog = useCallback(
    () => store.setState({ dialog: { kind: 'goToTimecode', frame: playback.getFrame() } }),
    [store, playback],
  );

  const getMediaHeight = (): number => {
    if (isTyping) return 0;
    if (!isPlayable) return MESSAGE_HEIGHT;
    if (!pictureSize) return 0;
    const fullWidthHeight = (windowSize.width * pictureSize.height) / pictureSize.width;
    return Math.min(fullWidthHeight, windowSize.height * MAX_PICTURE_HEIGHT_FRACTION);
  };

  return (
    <View style={styles.player}>
      <MediaPlayer playback={playback} height={getMediaHeight()} />
      <View
        style={[
          isPlayable && pictureSize !== null && styles.overPicture,
          isTyping && styles.hidden,
        ]}
      >
        <Scrubber playback={playback} />
      </View>
      <PlayerControls playback={playback} onTimecodePress={openTimecodeDialog} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  player: { backgroundColor: colors.card },
  hidden: { display: 'none' },
  overPicture: { marginTop: -MIN_TOUCH_SIZE },
}));
