import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import type { Haptic, Haptics } from "../device.ts";

// Android plays Warning almost exactly like Success, so "saved" does not use it.
const PATTERNS: Record<Haptic, () => Promise<void>> = {
  clocked_in: () => notificationAsync(NotificationFeedbackType.Success),
  clocked_out: () => impactAsync(ImpactFeedbackStyle.Heavy),
  saved: () => impactAsync(ImpactFeedbackStyle.Soft),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  play(haptic) {
    // The screen says the same, so a phone that cannot vibrate loses nothing.
    PATTERNS[haptic]().catch(() => {});
  },
};
