import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar, BottomBarItem } from '../components/BottomBar.tsx';
import { Touchable } from '../components/Touchable.tsx';
import { RADIUS, SPACING } from '../constants/layout.ts';
import { useIsOnline } from '../hooks/useConnectivity.ts';
import { createThemedStyles, useColors } from '../hooks/useTheme.ts';

const IMPORT_BUTTON_SIZE = 60;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const selectedName = state.routeNames[state.index];
  return (
    <BottomBar>
      <BottomBarItem
        icon={FolderOpen}
        label={t('common.projectsTab')}
        isSelected={selectedName === 'Projects'}
        onPress={() => navigation.navigate('Projects')}
      />
      <View style={styles.importBackground}>
        <Touchable
          label={t('common.importMedia')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Import')}
          style={styles.importButton}
        >
          <Plus size={28} color={colors.onAccent} />
        </Touchable>
      </View>
      <BottomBarItem
        icon={User}
        label={t('common.accountTab')}
        isSelected={selectedName === 'Account'}
        onPress={() => navigation.navigate('Account')}
      />
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hides the screen's content behind the button, which is translucent when pressed or disabled.
  importBackground: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  importButton: {
    width: IMPORT_BUTTON_SIZE,
    height: IMPORT_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 10px ${colors.accentShadow}`,
  },
}));
