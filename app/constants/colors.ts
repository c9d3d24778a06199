/** A token that ends in Text has a contrast of at least 4.5 on `card`, `background` and its tint. */
export const LIGHT_COLORS = {
  background: '#F8F9FA',
  authBackground: '#FFF6F0',
  landingGradient: ['#FFE3C9', '#FFFFFF', '#FFEDE2'] as readonly [string, string, string],
  card: '#FFFFFF',
  border: '#E6E7E9',
  /** Has a contrast of at least 3 on `card`, as WCAG asks of a control's outline. */
  inputBorder: '#8F9499',
  track: '#E0E0E0',
  shadow: 'rgba(0, 0, 0, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.45)',

  text: '#333333',
  secondaryText: '#666666',

  accent: '#FF6B00',
  accentText: '#B84A00',
  accentTint: '#FFF1E4',
  /** `onAccent` has a contrast of at least 3 throughout, which suffices only for large bold text. */
  accentGradient: ['#D94E00', '#F56600'] as readonly [string, string],
  accentShadow: 'rgba(255, 107, 0, 0.3)',
  onAccent: '#FFFFFF',

  success: '#2EB67D',
  successText: '#0F7048',
  successTint: '#DFF5EB',
  error: '#E01E5A',
  errorText: '#BE1448',
  errorTint: '#FCE6ED',
  warning: '#ECB22E',
  warningText: '#805A00',
  warningTint: '#FDF3D7',
  info: '#36C5F0',
  infoText: '#0A6685',
  infoTint: '#E0F6FD',

  spokenWordHighlight: '#FFD2AD',
  selectionHighlight: '#BFE3FB',
  matchHighlight: '#FFEE99',
  speakerTexts: ['#0B63B0', '#7B34B5', '#0F7048', '#B3246B', '#805A00', '#0A6685'],

  /** The picture and the waveform are dark in both schemes, as in a video editor. */
  mediaBackground: '#000000',
  mediaPanel: '#202425',
  mediaScrim: 'rgba(0, 0, 0, 0.7)',
  onMedia: '#FFFFFF',
  onMediaSecondary: '#9BA1A6',
};

export type ThemeColors = typeof LIGHT_COLORS;

/** The names of the tokens that are a single colour. */
export type ColorName = {
  [Name in keyof ThemeColors]: ThemeColors[Name] extends string ? Name : never;
}[keyof ThemeColors];

/** Each tone has a fill, a text colour and a tint. */
export type Tone = 'accent' | 'success' | 'error' | 'warning' | 'info';

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#151718',
  authBackground: '#1B1714',
  landingGradient: ['#3A2210', '#151718', '#241A13'],
  card: '#202425',
  border: '#34393B',
  inputBorder: '#6B7276',
  track: '#424546',
  shadow: 'rgba(0, 0, 0, 0.35)',
  backdrop: 'rgba(0, 0, 0, 0.65)',

  text: '#ECEDEE',
  secondaryText: '#9BA1A6',

  accentText: '#FF8534',
  accentTint: '#442813',

  successText: '#52D39C',
  successTint: '#1A372C',
  errorText: '#FF7BA3',
  errorTint: '#3E1825',
  warningText: '#ECB22E',
  warningTint: '#40361C',
  infoText: '#36C5F0',
  infoTint: '#1C3A43',

  spokenWordHighlight: '#7A3A0A',
  selectionHighlight: '#174A66',
  matchHighlight: '#574E10',
  speakerTexts: ['#6CB6FF', '#C79BF2', '#52D39C', '#FF8FC1', '#ECB22E', '#36C5F0'],
};
