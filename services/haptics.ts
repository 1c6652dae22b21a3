import * as Haptics from 'expo-haptics';

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // A phone without a vibration motor rejects the call, which must not affect the action.
  EFFECTS[effect]().catch(() => undefined);
}
