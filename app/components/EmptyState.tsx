import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.ts';
import { AppText } from './AppText.tsx';
import { Button, type ButtonProps } from './Button.tsx';
import { FadeIn } from './FadeIn.tsx';
import { Mascot } from './Mascot.tsx';

interface EmptyStateProps {
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ title, message, action }: EmptyStateProps): ReactNode {
  return (
    <FadeIn style={styles.container}>
      <Mascot size={112} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  action: { marginTop: SPACING.md, minWidth: 200 },
});
