import { memo, type ReactNode } from 'react';
import { Text, type GestureResponderHandlers } from 'react-native';
import { createThemedStyles } from '../../../hooks/useTheme.ts';
import type { HighlightKind } from './useHighlights.ts';

/** Returns props that report the start of a touch without taking it from any other handler. */
export function observeTouchStart(onTouchStart: () => void): GestureResponderHandlers {
  return {
    onStartShouldSetResponderCapture() {
      onTouchStart();
      return false;
    },
  };
}

interface WordSpanProps {
  index: number;
  text: string;
  /** The text between this word and the next. */
  separator: string;
  highlight: HighlightKind | undefined;
  separatorHighlight: HighlightKind | undefined;
  isUncertain: boolean;
  /** From `useWordStyles`, which the paragraph calls once for all its words. */
  styles: ReturnType<typeof useWordStyles>;
  onTouchStart: (index: number) => void;
}

/** A span of the paragraph's one native text view. */
export const WordSpan = memo(function WordSpan({
  index,
  text,
  separator,
  highlight,
  separatorHighlight,
  isUncertain,
  styles,
  onTouchStart,
}: WordSpanProps): ReactNode {
  const touchProps = observeTouchStart(() => onTouchStart(index));
  const sharesStyle = highlight === separatorHighlight && !isUncertain;
  return (
    <>
      <Text
        {...touchProps}
        testID={highlight && `${highlight}-word`}
        style={[highlight && styles[highlight], isUncertain && styles.uncertain]}
      >
        {sharesStyle ? text + separator : text}
      </Text>
      {!sharesStyle && (
        <Text {...touchProps} style={separatorHighlight && styles[separatorHighlight]}>
          {separator}
        </Text>
      )}
    </>
  );
});

export const useWordStyles = createThemedStyles((colors) => ({
  selection: { backgroundColor: colors.selectionHighlight },
  spoken: { backgroundColor: colors.spokenWordHighlight },
  match: { backgroundColor: colors.matchHighlight },
  note: { backgroundColor: colors.warningTint },
  range: { backgroundColor: colors.successTint },
  uncertain: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.accentText,
  },
}));
