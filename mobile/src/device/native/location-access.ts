import {
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from "expo-location";
import { AppState, Linking, Platform } from "react-native";
import type { LocationAccess } from "../device.ts";

export async function checkAccess(): Promise<LocationAccess> {
  // First, since with location off an iPhone reports every permission as denied.
  if (!(await hasServicesEnabledAsync())) return "location_off";
  const background = await getBackgroundPermissionsAsync();
  if (!background.granted) return "denied";
  // Android gives the accuracy only with the foreground permission.
  return isPrecise(await getForegroundPermissionsAsync()) ? "ready" : "approximate";
}

/** Approximate location counts as granted, but can be kilometres off. */
export function isPrecise({ ios, android }: LocationPermissionResponse): boolean {
  return ios?.accuracy === "full" || android?.accuracy === "fine";
}

export async function requestAccess(): Promise<void> {
  const foreground = await requestForegroundPermissionsAsync();
  if (!foreground.granted) return;
  await requestBackgroundPermissionsAsync();
  // On iOS the library can miss a prompt that directly follows another, and answer while it is up.
  await waitUntilActive();
}

export function openSettings(problem: Exclude<LocationAccess, "ready">): Promise<void> {
  if (problem === "location_off" && Platform.OS === "android") {
    return Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
  }
  // The app's own page, which is the only one that iOS lets it open.
  return Linking.openSettings();
}

function waitUntilActive(): Promise<void> {
  if (AppState.currentState === "active") return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}
