import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/layout.ts';
import { createThemedStyles } from '../hooks/useTheme.ts';
import { BottomBar } from './BottomBar.tsx';
import { OfflineBanner } from './OfflineBanner.tsx';
import { ScreenHeader } from './ScreenHeader.tsx';

/** Leaves room for a field's error message between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 72;

interface ScreenProps {
  /** Adds a header with a back button. Tabs have none. */
  title?: string;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: top safe area, header and Offline banner. */
export function Screen({ title, headerActions, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.screen, title === undefined && { paddingTop: insets.top }]}>
      {title !== undefined && <ScreenHeader title={title} actions={headerActions} />}
      <OfflineBanner />
      {children}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  footer?: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A Screen with a scrolling column of cards that keeps the focused input above the keyboard. */
export function ScrollScreen({
  footer,
  scrollViewRef,
  children,
  ...props
}: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + SPACING.lg };
  return (
    <Screen {...props}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <BottomBar>
          <View style={styles.footer}>{footer}</View>
        </BottomBar>
      ) : null}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footer: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
