import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const EFFECTS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // A device without a haptic engine rejects, which must not fail the user's action.
  EFFECTS[effect]().catch(() => undefined);
}
