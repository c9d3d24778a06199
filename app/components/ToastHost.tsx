import type { ReactNode } from 'react';
import { View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/layout.ts';
import { TEXT_STYLES } from '../constants/typography.ts';
import { createThemedStyles } from '../hooks/useTheme.ts';

/** Shows toasts at the top, below the header, so that they never cover the back button. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.host, { top: insets.top + MIN_TOUCH_SIZE }]}>
      <FlashMessage
        floating
        position="top"
        statusBarHeight={1}
        style={styles.toast}
        titleStyle={TEXT_STYLES.label}
        textStyle={TEXT_STYLES.caption}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
