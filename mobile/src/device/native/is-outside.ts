import type { Point } from "@staff-clock/core/api/workplaces";
import { atMost, type Clock } from "@staff-clock/core/clock";
import { Accuracy, getCurrentPositionAsync, type LocationOptions } from "expo-location";
import { Platform } from "react-native";
import type { Area } from "../device.ts";

// An app that an exit woke has 10 to 15 seconds, and must still store the exit and remind.
const FIX_TIMEOUT_MS = 5_000;
// iOS can answer from its cache, with a fix taken on the way to work.
const MAX_FIX_AGE_MS = 15_000;
const METRES_PER_DEGREE = 111_195;

const FIX_OPTIONS: LocationOptions = {
  // An iPhone holds its answer until it is as accurate as asked. Below High, Android uses no GPS.
  accuracy: Platform.OS === "ios" ? Accuracy.Balanced : Accuracy.High,
  mayShowUserSettingsDialog: false,
};

export async function isOutside(area: Area, clock: Clock): Promise<boolean> {
  const request = getCurrentPositionAsync(FIX_OPTIONS).catch(() => null);
  const fix = await atMost(FIX_TIMEOUT_MS, clock, request);
  if (!fix || clock.now().getTime() - fix.timestamp > MAX_FIX_AGE_MS) return false;

  const { latitude, longitude, accuracy: errorM } = fix.coords;
  // An unknown error is 0 on Android, and negative on iOS.
  if (errorM === null || errorM <= 0) return false;
  return metresBetween(area, { lat: latitude, lng: longitude }) - errorM > area.radiusM;
}

/** Takes the ground as flat, which is close enough across a town. */
function metresBetween(from: Point, to: Point): number {
  const north = to.lat - from.lat;
  const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(north, east) * METRES_PER_DEGREE;
}
