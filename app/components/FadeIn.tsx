import { useMotify } from 'moti/author';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

const DURATION_MS = 240;

/** A short fade-and-slide entrance. Reanimated skips it when the system reduces motion. */
export function FadeIn({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const entrance = useMotify<ViewStyle>({
    from: { opacity: 0, translateY: 12 },
    animate: { opacity: 1, translateY: 0 },
    transition: { type: 'timing', duration: DURATION_MS },
  });
  return <Animated.View style={[style, entrance.style]}>{children}</Animated.View>;
}
