import type { NotificationData } from "@staff-clock/core/api/notifications";
import type { Cancel } from "@staff-clock/core/clock";
import type { Reminder, TagRead } from "@staff-clock/mobile/device/device.ts";
import { createStore } from "zustand/vanilla";

interface Surroundings {
  /** Set while the app is waiting for a tag. */
  finishRead: ((read: TagRead) => void) | null;
  pushCount: number;
  reminders: Reminder[];
  isOffline: boolean;
  isNfcOff: boolean;
  watchedShiftId: string | null;
  tapped: NotificationData | null;
}

/** The world around the previewed phone: the controls change it, and the stand-ins read it. */
export const surroundings = createStore<Surroundings>(() => ({
  finishRead: null,
  pushCount: 0,
  reminders: [],
  isOffline: false,
  isNfcOff: false,
  watchedShiftId: null,
  tapped: null,
}));

export function onChangeOf<Key extends keyof Surroundings>(
  key: Key,
  listener: (value: Surroundings[Key]) => void,
): Cancel {
  return surroundings.subscribe((now, before) => {
    if (now[key] !== before[key]) listener(now[key]);
  });
}
