import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useScreenState, type ScreenState } from './screenScope.ts';

/** Hides its children while `condition` holds. They neither unmount nor render when it changes. */
export function HiddenWhile({
  condition,
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'> & {
  condition: (state: ScreenState) => boolean;
}): ReactNode {
  const isHidden = useScreenState(condition);
  return <View style={[style, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
