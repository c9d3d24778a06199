import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout.ts';
import { AppText } from './AppText.tsx';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs },
});
