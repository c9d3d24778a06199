import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** For a step or a snap. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}

/** For a long press or a completed action. */
export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}
