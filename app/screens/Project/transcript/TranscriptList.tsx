import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';
import type { SyncedRow } from '../../../../core/sync/collections.ts';
import { formatTimecode } from '../../../../core/timecode.ts';
import { listSpeakers } from '../../../../core/transcript/speakers.ts';
import { AppText } from '../../../components/AppText.tsx';
import { playImpactHaptic } from '../../../components/haptics.ts';
import { MAX_RECYCLED_CELL_COUNT } from '../../../constants/lists.ts';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/layout.ts';
import { useCanPerform, useProject } from '../../../hooks/useOpenProject.ts';
import { includeBaseRow } from '../editing/paragraphDraft.ts';
import { useScreenScope, useScreenState, type ScreenStore } from '../screenScope.ts';
import { FollowButton } from './FollowButton.tsx';
import { Paragraph } from './Paragraph.tsx';
import { PARAGRAPH_HEADER_HEIGHT } from './paragraphLayout.ts';
import type { SegmentListRef } from './PlayheadScroller.ts';
import { useFollowPlayback } from './useFollowPlayback.ts';
import { observeTouchStart } from './WordSpan.tsx';

const LONG_PRESS_DURATION_MS = 400;
/** Leaves room for the paragraph's header above the editor and an error message below it. */
const EDITOR_CLEARANCE = PARAGRAPH_HEADER_HEIGHT + SPACING.xxl;
const FOLLOW_BUTTON_CLEARANCE = MIN_TOUCH_SIZE + SPACING.xxl;

function createWordLongPress(store: ScreenStore, isEnabled: boolean): LongPressGesture {
  return Gesture.LongPress()
    .withTestId('word-long-press')
    .runOnJS(true)
    .enabled(isEnabled)
    .minDuration(LONG_PRESS_DURATION_MS)
    .onStart(({ absoluteX, absoluteY }) => {
      const { touchedWord } = store.getState();
      if (!touchedWord) return;
      playImpactHaptic();
      Keyboard.dismiss();
      store.setState({
        touchedWord: null,
        wordMenu: { ...touchedWord, x: absoluteX, y: absoluteY },
      });
    });
}

/** Scrolls the row to the top, or further if its end, where the editor is, would be hidden. */
function revealEditedRow(list: SegmentListRef, index: number, listHeight: number): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  list.scrollToOffset({
    offset: layout.y + Math.max(0, layout.height - listHeight),
    animated: false,
    skipFirstItemOffset: false,
  });
}

function GestureHint(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="secondaryText" style={styles.hint}>
      {t('transcript.word.hint')}
    </AppText>
  );
}

export function TranscriptList({
  segments,
}: {
  segments: readonly SyncedRow<'segments'>[];
}): ReactNode {
  const { timebase, language: sourceLanguage } = useProject();
  const canEdit = useCanPerform('edit');
  const { store } = useScreenScope();
  const baseRow = useScreenState(({ draft }) => draft?.baseRow);
  const rows = useMemo(
    () => (baseRow ? includeBaseRow(segments, baseRow) : segments),
    [segments, baseRow],
  );
  const editedIndex = baseRow ? rows.indexOf(baseRow) : -1;
  const isEditing = editedIndex >= 0;
  const speakers = useMemo(() => listSpeakers(rows), [rows]);

  const listRef = useRef<SegmentListRef>(null);
  const [list, setList] = useState<SegmentListRef | null>(null);
  const [listHeight, setListHeight] = useState(0);
  const { isFollowing, setIsFollowing, handleScroll } = useFollowPlayback(list, {
    rowCount: rows.length,
    listHeight,
  });
  // A long press inside the editor belongs to the system's text selection.
  const longPress = useMemo(() => createWordLongPress(store, !isEditing), [store, isEditing]);

  const errorMessage = useScreenState(({ draft }) => draft?.errorMessage);
  useEffect(() => {
    if (list && editedIndex >= 0) revealEditedRow(list, editedIndex, listHeight);
  }, [list, editedIndex, listHeight, errorMessage]);

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View
        {...observeTouchStart(() => store.setState({ touchedWord: null }))}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        style={styles.container}
      >
        <FlashList
          ref={listRef}
          testID="transcript-list"
          data={rows}
          maxItemsInRecyclePool={MAX_RECYCLED_CELL_COUNT}
          keyExtractor={({ id }) => id}
          renderItem={({ item: segment, index }) => (
            <Paragraph
              segment={segment}
              timecode={formatTimecode(segment.startFrame, timebase)}
              speakerIndex={speakers.indexOf(segment.speaker)}
              hasOtherSpeakers={speakers.length > 1}
              isFirst={index === 0}
              canRestructure={canEdit && segment.sourceText === null}
              sourceLanguage={sourceLanguage}
              editorMaxHeight={
                index === editedIndex
                  ? Math.max(MIN_TOUCH_SIZE, listHeight - EDITOR_CLEARANCE)
                  : null
              }
            />
          )}
          ListHeaderComponent={GestureHint}
          keyboardShouldPersistTaps="handled"
          // While editing, even the last paragraph must be able to scroll to the top.
          contentContainerStyle={{
            paddingBottom: isEditing ? listHeight : FOLLOW_BUTTON_CLEARANCE,
          }}
          onLoad={() => setList(listRef.current)}
          onScroll={handleScroll}
          onScrollBeginDrag={() => setIsFollowing(false)}
        />
        {!isFollowing && !isEditing && <FollowButton onPress={() => setIsFollowing(true)} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hint: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
