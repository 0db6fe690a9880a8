import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticPattern, Haptics } from '../haptics';

const FEEDBACK_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  strong: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  vibrate: (pattern) => void FEEDBACK_BY_PATTERN[pattern](),
};
