import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useMediaSource } from '../../hooks/useMediaSource.ts';
import { useCanPerform, useProject } from '../../hooks/useOpenProject.ts';
import { usePlaybackState } from '../../hooks/usePlayback.ts';
import { useProxyRetry } from '../../hooks/useProxyRetry.ts';
import { createThemedStyles, useColors } from '../../hooks/useTheme.ts';
import type { Playback } from '../../stores/Playback.ts';
import { AppText } from '../AppText.tsx';
import { Touchable } from '../Touchable.tsx';

function VideoSurface({
  sourceUri,
  playback,
}: {
  sourceUri: string;
  playback: Playback;
}): ReactNode {
  const player = useVideoPlayer(sourceUri);
  const colors = useColors();
  const styles = useStyles();
  const isLoading = usePlaybackState(playback, (state) => state.mediaStatus === 'loading');
  useEffect(() => playback.attachPlayer(player), [playback, player]);
  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        contentFit="contain"
        playsInline
        style={styles.video}
      />
      {isLoading && (
        <ActivityIndicator color={colors.onMediaSecondary} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}

function PlayerMessage({ text, onPress }: { text: string; onPress?: () => void }): ReactNode {
  const style = [StyleSheet.absoluteFill, useStyles().message];
  const content = (
    <AppText variant="caption" color={onPress ? 'onMedia' : 'onMediaSecondary'} isCentered>
      {text}
    </AppText>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={text} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

function MissingMediaMessage(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasProxyFailed } = useProject();
  const canRetry = useCanPerform('edit');
  const retryProxy = useProxyRetry();
  if (!isOnline) return <PlayerMessage text={t('player.unavailableOffline')} />;
  if (!hasProxyFailed) return <PlayerMessage text={t('player.preparing')} />;
  if (!canRetry) return <PlayerMessage text={t('transcript.proxyFailed')} />;
  return <PlayerMessage text={t('transcript.proxyFailedRetry')} onPress={retryProxy} />;
}

interface MediaPlayerProps {
  playback: Playback;
  height: number;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** The open project's picture. Keep it mounted, at any height, for as long as sound must play. */
export function MediaPlayer({ playback, height, children }: MediaPlayerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sourceUri = useMediaSource(useProject());
  const hasFailed = usePlaybackState(playback, (state) => state.mediaStatus === 'error');
  const [attemptCount, setAttemptCount] = useState(0);

  return (
    <View style={[styles.frame, { height }]}>
      {sourceUri ? (
        <VideoSurface key={attemptCount} sourceUri={sourceUri} playback={playback} />
      ) : (
        <MissingMediaMessage />
      )}
      {hasFailed && (
        <PlayerMessage
          text={t('player.failed')}
          onPress={() => setAttemptCount(attemptCount + 1)}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mediaBackground },
  video: { width: '100%', height: '100%' },
  message: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
}));
