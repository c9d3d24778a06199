import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  SpaceMono: require('../assets/fonts/SpaceMono-Regular.ttf'),
  SpaceMonoBold: require('../assets/fonts/SpaceMono-Bold.ttf'),
};

/** The `maxFontSizeMultiplier` of the one-line text in a header or a bottom bar. */
export const MAX_BAR_FONT_SCALE = 1.15;

export const TEXT_STYLES = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '800' },
  figure: { fontSize: 28, lineHeight: 36, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  timecode: { fontSize: 13, lineHeight: 18, fontFamily: 'SpaceMono' },
  timecodeLarge: { fontSize: 16, lineHeight: 22, fontFamily: 'SpaceMonoBold' },
} as const satisfies Record<string, TextStyle>;
