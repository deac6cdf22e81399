/** Haptics, asked for by what happened. */
import * as Haptics from 'expo-haptics';

const PATTERNS = {
  pick: () => Haptics.selectionAsync(),
  nudge: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function buzz(intent: keyof typeof PATTERNS): void {
  // A device without a motor rejects, and there is nothing to do about it.
  PATTERNS[intent]().catch(() => {});
}
