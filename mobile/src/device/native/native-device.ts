import { systemClock } from "@staff-clock/core/clock";
import { randomUUID } from "expo-crypto";
import { Storage } from "expo-sqlite/kv-store";
import type { Device } from "../device.ts";
import { AreaMap } from "./area-map.tsx";
import { dialogs } from "./dialogs.ts";
import { onForegroundChange } from "./foreground.ts";
import { createGeofence } from "./geofence.ts";
import { haptics } from "./haptics.ts";
import { readLanguageCode } from "./language.ts";
import { createLocation } from "./location.ts";
import { createNetwork } from "./network.ts";
import { createNfc } from "./nfc.ts";
import { createNotifications } from "./notifications.ts";
import { createOutboxStore } from "./outbox-store.ts";
import { secrets } from "./secrets.ts";
import { sharing } from "./sharing.ts";
import { TimePicker } from "./time-picker.tsx";

export function createNativeDevice(): Device {
  return {
    clock: systemClock,
    randomId: randomUUID,
    languageCode: readLanguageCode(),
    network: createNetwork(),
    onForegroundChange,
    secrets,
    storage: Storage,
    outboxStore: createOutboxStore(),
    nfc: createNfc(),
    location: createLocation(systemClock),
    geofence: createGeofence(systemClock),
    notifications: createNotifications(Storage),
    haptics,
    sharing,
    dialogs,
    AreaMap,
    TimePicker,
  };
}
