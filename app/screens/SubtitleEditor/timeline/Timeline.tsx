import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { RADIUS, SPACING } from '../../../constants/layout.ts';
import { useProject } from '../../../hooks/useOpenProject.ts';
import { createThemedStyles, useColors } from '../../../hooks/useTheme.ts';
import { useWaveform } from '../../../hooks/useWaveform.ts';
import { useTrack } from '../editing/TrackProvider.tsx';
import { TILE_WIDTH, TIMELINE_HEIGHT } from './geometry.ts';
import { SelectionOutline } from './SelectionOutline.tsx';
import { TimelineTile } from './TimelineTile.tsx';
import { useTimelineGesture } from './useTimelineGesture.ts';
import { useViewport, type Viewport } from './useViewport.ts';

/** Returns the indexes of the tiles that can be visible while the centre is in `centerTileIndex`. */
function listTileIndexes(centerTileIndex: number, width: number): number[] {
  const sideTileCount = Math.ceil(width / 2 / TILE_WIDTH);
  return Array.from(
    { length: 2 * sideTileCount + 1 },
    (_, index) => centerTileIndex - sideTileCount + index,
  ).filter((tileIndex) => tileIndex >= 0);
}

/** The one-finger alternative to a pinch: doubles the zoom, and wraps round from the maximum. */
function ZoomButton({ viewport }: { viewport: Viewport }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { tilePixelsPerFrame, pixelsPerFrameRange, setZoom } = viewport;
  const { min, max } = pixelsPerFrameRange;
  const isAtMaximum = tilePixelsPerFrame >= max;
  const Icon = isAtMaximum ? ZoomOut : ZoomIn;
  return (
    <Touchable
      label={t(isAtMaximum ? 'subtitles.timeline.zoomOut' : 'subtitles.timeline.zoomIn')}
      onPress={() => setZoom(isAtMaximum ? min : Math.min(max, tilePixelsPerFrame * 2))}
      style={styles.zoomButton}
    >
      <View style={styles.zoomIcon}>
        <Icon size={16} color={colors.onMedia} />
      </View>
    </Touchable>
  );
}

/** The waveform with cues, shot changes and the playhead. It is usable before the peaks arrive. */
function TimelineContent({ viewport }: { viewport: Viewport }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { data: peaks, errorUpdateCount } = useWaveform(useProject());
  const { cues, severities, selectedIndex, selectedCue } = useTrack();
  const gesture = useTimelineGesture(viewport, width, selectedCue);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('subtitles.timeline.label')}
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.touchArea]}
      >
        {listTileIndexes(viewport.centerTileIndex, width).map((tileIndex) => (
          <TimelineTile
            key={`${viewport.tilePixelsPerFrame}/${tileIndex}`}
            tileIndex={tileIndex}
            tilePixelsPerFrame={viewport.tilePixelsPerFrame}
            centerFrame={viewport.centerFrame}
            pixelsPerFrame={viewport.pixelsPerFrame}
            peaks={peaks}
            cues={cues}
            severities={severities}
          />
        ))}
        <View style={styles.playhead} />
        {selectedCue && (
          <SelectionOutline
            cue={selectedCue}
            hasError={severities[selectedIndex] === 'error'}
            viewport={viewport}
          />
        )}
        {!peaks && (
          <AppText variant="caption" color="onMedia" numberOfLines={1} style={styles.status}>
            {t(
              errorUpdateCount > 0
                ? 'subtitles.timeline.unavailable'
                : 'subtitles.timeline.preparing',
            )}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
}

export function Timeline(): ReactNode {
  const styles = useStyles();
  const viewport = useViewport();
  return (
    <View style={styles.timeline}>
      <TimelineContent viewport={viewport} />
      <ZoomButton viewport={viewport} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { height: TIMELINE_HEIGHT, overflow: 'hidden', backgroundColor: colors.mediaPanel },
  touchArea: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-only' },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.onMedia },
  status: { paddingHorizontal: SPACING.sm, backgroundColor: colors.mediaScrim },
  zoomButton: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: SPACING.xs,
    alignItems: 'flex-start',
  },
  zoomIcon: { padding: 5, borderRadius: RADIUS.pill, backgroundColor: colors.mediaScrim },
}));
