import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cue } from '../../../../core/model.ts';
import type { SyncedRow } from '../../../../core/sync/collections.ts';
import { MAX_RECYCLED_CELL_COUNT } from '../../../constants/lists.ts';
import { SPACING } from '../../../constants/layout.ts';
import { useEditorScope } from '../editing/editorScope.ts';
import { findCueIndexesInRange } from '../editing/track.ts';
import { useTrack } from '../editing/TrackProvider.tsx';
import { CueCard } from './CueCard.tsx';
import { EditableCueCard } from './EditableCueCard.tsx';
import { EmptyTrack } from './EmptyTrack.tsx';

function getCueKey(cue: Cue): string {
  return cue.id;
}

function getSourceText(sourceCues: readonly Cue[], cue: Cue): string {
  return findCueIndexesInRange(sourceCues, cue)
    .map((index) => sourceCues[index].text)
    .join('\n');
}

function CueCell({ cue, index }: { cue: SyncedRow<'cues'>; index: number }): ReactNode {
  const { canEdit } = useEditorScope();
  const { cues, sourceCues, selectedIndex } = useTrack();
  const props = {
    cue,
    previousCue: cues[index - 1],
    nextCue: cues[index + 1],
    cueNumber: index + 1,
    sourceText: getSourceText(sourceCues, cue),
  };
  const isSelected = index === selectedIndex;
  if (isSelected && canEdit) return <EditableCueCard key={cue.id} {...props} />;
  return <CueCard {...props} isSelected={isSelected} />;
}

function renderCell({ item, index }: ListRenderItemInfo<SyncedRow<'cues'>>): ReactElement {
  return <CueCell cue={item} index={index} />;
}

export function CueList(): ReactNode {
  const { cues, selectedIndex } = useTrack();
  const listRef = useRef<FlashListRef<SyncedRow<'cues'>>>(null);
  const revealedIndexRef = useRef(-1);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [height, setHeight] = useState(0);

  // The keyboard changes the list's height, so the selected cue is scrolled into view again.
  useEffect(() => {
    if (!hasLoaded) return;
    // Opening the editor scrolls twice in quick succession, which would cancel an animation.
    const isAdjacent = Math.abs(selectedIndex - revealedIndexRef.current) === 1;
    revealedIndexRef.current = selectedIndex;
    void listRef.current?.scrollToIndex({ index: selectedIndex, animated: isAdjacent });
  }, [hasLoaded, selectedIndex, height]);

  if (cues.length === 0) return <EmptyTrack />;
  return (
    <View style={styles.list} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={cues}
        // Without this, FlashList keeps a cell's old index after an insertion or a deletion.
        extraData={cues}
        maxItemsInRecyclePool={MAX_RECYCLED_CELL_COUNT}
        keyExtractor={getCueKey}
        renderItem={renderCell}
        keyboardShouldPersistTaps="handled"
        onLoad={() => setHasLoaded(true)}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.lg },
});
