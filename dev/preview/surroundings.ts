import type { TagRead } from "@staff-clock/mobile/device/device.ts";
import { createStore } from "zustand/vanilla";

interface Surroundings {
  /** Set while the app is waiting for a tag. */
  finishRead: ((read: TagRead) => void) | null;
}

/** The world around the previewed phone: the controls change it, and the stand-ins read it. */
export const surroundings = createStore<Surroundings>(() => ({ finishRead: null }));
