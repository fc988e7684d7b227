import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../services/Haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const expoHaptics: Haptics = {
  playFeedback: (feedback) => {
    // A device without a vibrator must still count.
    FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
  },
};
