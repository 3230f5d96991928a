import type { Cancel } from "@staff-clock/core/clock";
import { AppState } from "react-native";

export function onForegroundChange(listener: (inForeground: boolean) => void): Cancel {
  let inForeground = isForeground(AppState.currentState);
  const subscription = AppState.addEventListener("change", (state) => {
    if (isForeground(state) === inForeground) return;
    inForeground = isForeground(state);
    listener(inForeground);
  });
  return () => subscription.remove();
}

/** An iPhone is "inactive" under its NFC sheet, and a scan must not count as leaving the app. */
function isForeground(state: typeof AppState.currentState): boolean {
  return state !== "background";
}
