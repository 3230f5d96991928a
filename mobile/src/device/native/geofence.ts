import type { Clock } from "@staff-clock/core/clock";
import { GeofencingEventType, GeofencingRegionState, startGeofencingAsync } from "expo-location";
import {
  defineTask,
  getTaskOptionsAsync,
  isTaskRegisteredAsync,
  unregisterTaskAsync,
} from "expo-task-manager";
import { Platform } from "react-native";
import type { Area, Geofence } from "../device.ts";
import { isOutside } from "./is-outside.ts";
import { checkAccess, openSettings, requestAccess } from "./location-access.ts";

const TASK = "area-exit";

interface RegionEvent {
  eventType: GeofencingEventType;
  region: { identifier: string; state: GeofencingRegionState };
}

export function createGeofence(clock: Clock): Geofence {
  return {
    checkAccess,
    requestAccess,
    openSettings,
    watchedShiftId,
    watch,
    stop,
    isOutside: (area) => isOutside(area, clock),
  };
}

export function defineAreaExitTask(onExit: (shiftId: string) => Promise<void>): void {
  defineTask<RegionEvent>(TASK, async ({ data, error }) => {
    if (error) {
      // Android drops the region when location is switched off, but the task would still name it.
      if (Platform.OS === "android") await stop();
      return;
    }
    if (isExit(data)) await onExit(data.region.identifier);
  });
}

/** iOS calls an unknown state an exit too, and its first event ignores `notifyOnEnter`. */
function isExit({ eventType, region }: RegionEvent): boolean {
  return eventType === GeofencingEventType.Exit && region.state === GeofencingRegionState.Outside;
}

async function watchedShiftId(): Promise<string | null> {
  const options = await getTaskOptionsAsync<{ regions: [{ identifier: string }] } | null>(TASK);
  return options?.regions[0].identifier ?? null;
}

function watch({ shiftId, lat, lng, radiusM }: Area): Promise<void> {
  return startGeofencingAsync(TASK, [
    {
      identifier: shiftId,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
      notifyOnEnter: false,
      notifyOnExit: true,
    },
  ]);
}

/** Not `stopGeofencingAsync`, which throws on Android once permission is revoked. */
async function stop(): Promise<void> {
  if (await isTaskRegisteredAsync(TASK)) await unregisterTaskAsync(TASK);
}
