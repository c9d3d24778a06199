import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBarItem } from '../../../components/BottomBar.tsx';
import { RADIUS, SPACING } from '../../../constants/layout.ts';
import { createThemedStyles } from '../../../hooks/useTheme.ts';
import { useScreenScope, useScreenState, type WordMenuTarget } from '../screenScope.ts';
import { useWordActions } from './useWordActions.ts';

const ITEM_WIDTH = 84;
const MENU_HEIGHT = 68;
/** Keeps the menu clear of the finger and of the pressed line. */
const PRESS_CLEARANCE = SPACING.xl;

function OpenWordMenu({ target }: { target: WordMenuTarget }): ReactNode {
  const styles = useStyles();
  const { store } = useScreenScope();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const actions = useWordActions(target);
  const closeMenu = (): void => store.setState({ wordMenu: null });

  const width = Math.min(actions.length * ITEM_WIDTH, windowSize.width - 2 * SPACING.sm);
  const maxLeft = windowSize.width - SPACING.sm - width;
  const left = Math.max(SPACING.sm, Math.min(target.x - width / 2, maxLeft));
  const fitsBelow = target.y + PRESS_CLEARANCE + MENU_HEIGHT < windowSize.height - insets.bottom;
  const top = fitsBelow ? target.y + PRESS_CLEARANCE : target.y - PRESS_CLEARANCE - MENU_HEIGHT;

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={closeMenu} style={StyleSheet.absoluteFill}>
        {/* Only a new touch closes the menu, not the release of the long press that opened it. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={closeMenu}
          style={StyleSheet.absoluteFill}
        />
        <View aria-live="polite" style={[styles.menu, { left, top, width }]}>
          {actions.map(({ icon, label, onPress }) => (
            <BottomBarItem
              key={label}
              icon={icon}
              label={label}
              onPress={() => {
                closeMenu();
                onPress();
              }}
            />
          ))}
        </View>
      </View>
    </Portal>
  );
}

/** The actions for the long-pressed word, next to that word. */
export function WordMenu(): ReactNode {
  const target = useScreenState((state) => state.wordMenu);
  return target && <OpenWordMenu target={target} />;
}

const useStyles = createThemedStyles((colors) => ({
  menu: {
    position: 'absolute',
    flexDirection: 'row',
    height: MENU_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px -6px ${colors.backdrop}`,
  },
}));
