import { systemClock, type Cancel } from "@staff-clock/core/clock";
import type { Device, SharedFile, TagRead } from "@staff-clock/mobile/device/device.ts";
import { DEMO_CAFE } from "../demo/cafe.ts";
import { browserGeofence } from "./browser-geofence.ts";
import { browserNotifications } from "./browser-notifications.ts";
import { BrowserTimePicker } from "./browser-time-picker.tsx";
import { SketchMap } from "./sketch-map.tsx";
import { onChangeOf, surroundings } from "./surroundings.ts";
import { tabOutboxStore, tabStorage } from "./tab-storage.ts";

export function createBrowserDevice(): Device {
  return {
    clock: systemClock,
    randomId: () => crypto.randomUUID(),
    languageCode: new Intl.Locale(navigator.language).language,
    network: {
      serverUrl: String(process.env.EXPO_PUBLIC_SERVER_URL),
      fetch: fetchUnlessOffline,
      openSocket: (url, protocols) => new WebSocket(url, protocols),
      onChange: (listener) => onChangeOf("isOffline", (isOffline) => listener(!isOffline)),
    },
    onForegroundChange: (listener) => onEvent("focus", () => listener(true)),
    secrets: tabStorage,
    storage: tabStorage,
    outboxStore: tabOutboxStore,
    // The controls beside the phone stand in for the system's sheet.
    nfc: { hasSystemSheet: true, readTag, openSettings: null },
    location: { findCurrentPoint: async () => ({ lat: DEMO_CAFE.lat, lng: DEMO_CAFE.lng }) },
    geofence: browserGeofence,
    notifications: browserNotifications,
    haptics: { play: (haptic) => console.info(`Haptic: ${haptic}`) },
    sharing: { shareText: async (text) => alert(text), shareFile: download },
    dialogs: { confirm: async ({ title, message }) => confirm(`${title}\n\n${message}`) },
    AreaMap: SketchMap,
    TimePicker: BrowserTimePicker,
  };
}

function onEvent(name: string, listener: () => void): Cancel {
  window.addEventListener(name, listener);
  return () => window.removeEventListener(name, listener);
}

async function fetchUnlessOffline(url: string, init: RequestInit): Promise<Response> {
  if (surroundings.getState().isOffline) throw new TypeError("Network request failed");
  return fetch(url, init);
}

async function readTag(_prompt: string, signal: AbortSignal): Promise<TagRead> {
  if (surroundings.getState().isNfcOff) return { result: "off" };

  const read = new Promise<TagRead>((finishRead) => {
    surroundings.setState({ finishRead });
    signal.addEventListener("abort", () => finishRead({ result: "cancelled" }));
  });
  return read.finally(() => surroundings.setState({ finishRead: null }));
}

async function download({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
}
