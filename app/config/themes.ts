import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../constants/colors.ts';

interface LibraryThemes {
  paper: MD3Theme;
  navigation: Theme;
}

function applyColors({ paper, navigation }: LibraryThemes, colors: ThemeColors): LibraryThemes {
  const { accent: primary, background, card, text, border, backdrop } = colors;
  return {
    paper: {
      ...paper,
      colors: {
        ...paper.colors,
        primary,
        background,
        backdrop,
        surface: card,
        onSurface: text,
        elevation: { ...paper.colors.elevation, level1: card, level2: card, level3: card },
      },
    },
    navigation: {
      ...navigation,
      colors: { ...navigation.colors, primary, background, card, text, border },
    },
  };
}

export const LIGHT_THEMES = applyColors(
  { paper: MD3LightTheme, navigation: DefaultTheme },
  LIGHT_COLORS,
);
export const DARK_THEMES = applyColors({ paper: MD3DarkTheme, navigation: DarkTheme }, DARK_COLORS);
