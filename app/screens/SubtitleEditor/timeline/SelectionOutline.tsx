import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Cue } from '../../../../core/model.ts';
import { RADIUS } from '../../../constants/layout.ts';
import { useColors } from '../../../hooks/useTheme.ts';
import { useEditorScope, useUnsavedFields } from '../editing/editorScope.ts';
import { CUE_INSET, CUE_RADIUS } from './geometry.ts';
import type { Viewport } from './useViewport.ts';

const HANDLE_WIDTH = 10;

interface SelectionOutlineProps {
  cue: Cue;
  hasError: boolean;
  viewport: Viewport;
}

/** The selected cue on the timeline, with a handle on each edge for those who can edit. */
export function SelectionOutline({ cue, hasError, viewport }: SelectionOutlineProps): ReactNode {
  const color = useColors()[hasError ? 'error' : 'accent'];
  const { canEdit } = useEditorScope();
  const { startFrame, endFrame } = { ...cue, ...useUnsavedFields() };
  const { centerFrame, pixelsPerFrame } = viewport;
  const size = useAnimatedStyle(() => ({
    width: Math.max(0, endFrame - startFrame) * pixelsPerFrame.get(),
  }));
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: (startFrame - centerFrame.get()) * pixelsPerFrame.get() }],
  }));
  const handle = canEdit && <View style={[styles.handle, { backgroundColor: color }]} />;
  return (
    <Animated.View style={[styles.selection, size, position]}>
      <View style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: color }]} />
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: color }]} />
      {handle}
      {handle}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  selection: {
    position: 'absolute',
    left: '50%',
    top: CUE_INSET,
    bottom: CUE_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  fill: { borderRadius: CUE_RADIUS, opacity: 0.2 },
  outline: { borderRadius: CUE_RADIUS, borderWidth: 2 },
  handle: {
    width: HANDLE_WIDTH,
    height: 28,
    marginHorizontal: -HANDLE_WIDTH / 2 + 1,
    borderRadius: RADIUS.pill,
  },
});
