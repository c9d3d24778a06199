import { FlashList } from '@shopify/flash-list';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../../core/duration.ts';
import { convertFrameToSeconds } from '../../../../core/frames.ts';
import { sortByStartFrame, sumDurationFrames } from '../../../../core/transcript/word-timing.ts';
import { AppText } from '../../../components/AppText.tsx';
import { Button } from '../../../components/Button.tsx';
import { EmptyState } from '../../../components/EmptyState.tsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/layout.ts';
import { useCanPerform, useProject, useRows } from '../../../hooks/useOpenProject.ts';
import { usePlaybackState } from '../../../hooks/usePlayback.ts';
import { useScreenScope } from '../screenScope.ts';
import { AnnotationCard } from './AnnotationCard.tsx';
import { describeAnnotation, type Annotation } from './annotationRows.ts';

type HeadingItem = 'selectsHeading' | 'markersHeading';
type ListItem = HeadingItem | Annotation;

function createSection(heading: HeadingItem, annotations: readonly Annotation[]): ListItem[] {
  return annotations.length > 0 ? [heading, ...annotations] : [];
}

/** Returns the selects in the edit list's order, then the bookmarks and notes in time order. */
function useListItems(): ListItem[] {
  const bookmarks = useRows('bookmarks');
  const notes = useRows('notes');
  const ranges = useRows('ranges');
  return useMemo(() => {
    const selects = ranges.map((row) => describeAnnotation('ranges', row));
    const markers = sortByStartFrame([
      ...bookmarks.map((row) => describeAnnotation('bookmarks', row)),
      ...notes.map((row) => describeAnnotation('notes', row)),
    ]);
    return [
      ...createSection('selectsHeading', selects),
      ...createSection('markersHeading', markers),
    ];
  }, [bookmarks, notes, ranges]);
}

function SectionHeading({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

function SelectsHeading(): ReactNode {
  const { t } = useTranslation();
  const { playback } = useScreenScope();
  const { frameRate } = useProject().timebase;
  const ranges = useRows('ranges');
  const isMediaReady = usePlaybackState(playback, (state) => state.mediaStatus === 'ready');
  const isPlaying = usePlaybackState(
    playback,
    (state) => state.isPlaying && state.playlist !== null,
  );
  const totalFrames = sumDurationFrames(ranges);
  const duration = formatDuration(convertFrameToSeconds(totalFrames, frameRate));
  return (
    <SectionHeading title={t('annotations.selectsHeading', { duration })}>
      <Button
        variant="text"
        icon={isPlaying ? Square : Play}
        label={t(isPlaying ? 'annotations.stopRoughCut' : 'annotations.playRoughCut')}
        isDisabled={!isMediaReady}
        onPress={() =>
          isPlaying ? playback.stopRanges() : playback.playRanges(ranges, { isLooping: false })
        }
      />
    </SectionHeading>
  );
}

interface AnnotationListProps {
  /** The language of the excerpts. */
  language: string;
  onShowTranscript: () => void;
}

export function AnnotationList(props: AnnotationListProps): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCanPerform('edit');
  const items = useListItems();

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    if (item === 'selectsHeading') return <SelectsHeading />;
    if (item === 'markersHeading')
      return <SectionHeading title={t('annotations.markersHeading')} />;
    return <AnnotationCard annotation={item} {...props} />;
  };

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.row.id)}
      getItemType={(item) => (typeof item === 'string' ? item : item.collection)}
      // Anchoring to the first visible card would scroll the list when that card is reordered.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          title={t('annotations.emptyTitle')}
          message={t(canEdit ? 'annotations.emptyMessage' : 'annotations.viewerEmptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
