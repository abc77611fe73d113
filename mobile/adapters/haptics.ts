import * as Haptics from 'expo-haptics';

import type { HapticEffect, HapticsService } from '../lib/platform/haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const nativeHaptics: HapticsService = {
  playEffect(effect) {
    EFFECTS[effect]().catch((error: unknown) =>
      console.warn(`Haptic effect ${effect} failed`, error),
    );
  },
};
