import { AccessibilityInfo, Appearance } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { DARK_COLORS, LIGHT_COLORS, type Tone } from '../constants/colors.ts';
import { getErrorMessage } from '../locales/errorMessages.ts';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface ToastOptions {
  description?: string;
  onPress?: () => void;
}

export function showToast(
  tone: Tone,
  message: string,
  { description, onPress }: ToastOptions = {},
): void {
  const colors = Appearance.getColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  showMessage({
    message,
    description,
    onPress,
    color: colors[`${tone}Text`],
    backgroundColor: colors[`${tone}Tint`],
    duration: description || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(`${message} ${description ?? ''}`);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
