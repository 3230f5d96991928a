import type { Point } from "@staff-clock/core/api/workplaces";
import type { Clock } from "@staff-clock/core/clock";
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { Location } from "../device.ts";
import { isPrecise } from "./location-access.ts";

// The library has no time limit of its own, and indoors a fix may never come.
const FIX_TIMEOUT_MS = 15_000;

export function createLocation(clock: Clock): Location {
  return {
    async findCurrentPoint() {
      try {
        const permission = await requestForegroundPermissionsAsync();
        if (!permission.granted) return "denied";
        if (!isPrecise(permission)) return "approximate";
        return await waitForFix(clock);
      } catch {
        return "unavailable";
      }
    },
  };
}

function waitForFix(clock: Clock): Promise<Point | "unavailable"> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.after(FIX_TIMEOUT_MS, () => resolve("unavailable"));
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .finally(cancelTimeout)
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
      .catch(reject);
  });
}
