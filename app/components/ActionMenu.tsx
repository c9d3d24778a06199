import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Dimensions, Keyboard, Platform, type NativeTouchEvent } from 'react-native';
import { Menu } from 'react-native-paper';
import { ICON_SIZE, RADIUS } from '../constants/layout.ts';
import { createThemedStyles, useColors } from '../hooks/useTheme.ts';
import { Touchable } from './Touchable.tsx';

export interface MenuAction {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionMenuProps {
  label: string;
  /** False entries are left out, so that a list can be written as `canEdit && {…}`. */
  actions: readonly (MenuAction | false)[];
}

interface Anchor {
  x: number;
  y: number;
}

/** A press from TalkBack or from a keyboard has no position. */
function getAnchor({ pageX, pageY }: Partial<NativeTouchEvent>): Anchor {
  const { width, height } = Dimensions.get('window');
  return { x: pageX || width, y: pageY || height / 2 };
}

/** A three-dot button. The menu is mounted only while it is open, which keeps list rows cheap. */
export function ActionMenu({ label, actions }: ActionMenuProps): ReactNode {
  const colors = useColors();
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  const styles = useStyles();

  // Paper's Menu closes on Android's back button, but lets the screen go back as well.
  useEffect(() => {
    if (!anchor || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setAnchor(null);
      return true;
    });
    return () => subscription.remove();
  }, [anchor]);

  const visibleActions = actions.filter((action) => action !== false);
  if (visibleActions.length === 0) return null;

  return (
    <>
      <Touchable
        label={label}
        onPress={({ nativeEvent }) => {
          Keyboard.dismiss();
          setAnchor(getAnchor(nativeEvent));
        }}
        style={styles.button}
      >
        <EllipsisVertical size={ICON_SIZE} color={colors.text} />
      </Touchable>
      {anchor && (
        <Menu visible anchor={anchor} onDismiss={() => setAnchor(null)} contentStyle={styles.menu}>
          {visibleActions.map(({ icon: Icon, isDestructive, ...action }) => (
            <Menu.Item
              key={action.label}
              title={action.label}
              titleStyle={isDestructive && { color: colors.errorText }}
              leadingIcon={() => (
                <Icon size={ICON_SIZE} color={isDestructive ? colors.error : colors.accent} />
              )}
              disabled={action.isDisabled}
              onPress={() => {
                setAnchor(null);
                action.onPress();
              }}
            />
          ))}
        </Menu>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  menu: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border },
}));
