import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/layout.ts';
import { createThemedStyles } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';
import { Button, type ButtonProps } from './Button.tsx';

interface AppDialogProps {
  title: string;
  actions: readonly ButtonProps[];
  /** Called for the backdrop and Android's back button. Without it, only an action closes the dialog. */
  onDismiss?: () => void;
  /** Rendered in a portal, outside the screen's contexts, so pass project data in as props. */
  children: ReactNode;
}

/** Visible while it is mounted. It stays above the keyboard, and its content scrolls. */
export function AppDialog({ title, actions, onDismiss, children }: AppDialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  // The keyboard covers the bottom inset, which Paper already leaves free.
  const marginBottom = Math.max(0, keyboardHeight - insets.bottom);
  const maxHeight =
    useWindowDimensions().height - marginBottom - insets.top - insets.bottom - SPACING.lg;
  return (
    <Portal>
      <Dialog
        visible
        dismissable={onDismiss !== undefined}
        dismissableBackButton={onDismiss !== undefined}
        onDismiss={onDismiss}
        style={[styles.dialog, { maxHeight, marginBottom }]}
      >
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </View>
      </Dialog>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: { marginTop: 0, borderRadius: RADIUS.bar, backgroundColor: colors.card },
  title: { paddingHorizontal: SPACING.xl, marginBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: SPACING.md,
  },
}));
