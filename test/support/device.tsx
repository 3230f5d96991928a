import { dateOf, timeOf } from "@staff-clock/core/calendar";
import { randomUUID } from "node:crypto";
import { runInThisContext } from "node:vm";
import { Platform, Pressable, TextInput } from "react-native";
import { TEL_AVIV } from "./cafe.ts";

// Expo's Jest preset replaces both with stubs.
const realFetch = runInThisContext("fetch");
const RealWebSocket = runInThisContext("WebSocket");

export const JAFFA = { lat: 32.0543, lng: 34.7522 };

/** A phone's hardware. The test changes `world`, and reads there what the app did to it. */
export function aDevice(server, { languageCode = "en", clockOffMs = 0, startedByTap } = {}) {
  const foreground = aSignal();
  const connection = aSignal();
  const taps = aSignal();
  const pushes = aSignal();
  const world = {
    online: true,
    clockOffMs,
    /** Stands between the phone and the server, to lose or answer requests. */
    intercept: (_request, send) => send(),
    requests: [],
    /** What the next NFC read gives. With none, the read waits until it is cancelled. */
    nextRead: null,
    currentPoint: TEL_AVIV,
    answerToQuestions: true,
    questions: [],
    haptics: [],
    sharedTexts: [],
    sharedFiles: [],
    pushToken: randomUUID(),
    tapNotification: taps.emit,
    receivePush: pushes.emit,
    locationAccess: "ready",
    notificationsAllowed: true,
    isOutside: true,
    watchedArea: null,
    reminders: [],
    setForeground: foreground.emit,
    setOnline(online) {
      world.online = online;
      connection.emit(online);
    },
  };

  const device = {
    clock: {
      ...server.clock,
      now: () => new Date(server.clock.now().getTime() + world.clockOffMs),
    },
    randomId: randomUUID,
    languageCode,
    network: { ...aNetwork(server, world), onChange: connection.listen },
    onForegroundChange: foreground.listen,
    secrets: aStore(),
    storage: aStore(),
    outboxStore: anOutboxStore(),
    nfc: anNfcReader(world),
    location: { findCurrentPoint: async () => world.currentPoint },
    geofence: {
      checkAccess: async () => world.locationAccess,
      requestAccess: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      watchedShiftId: async () => world.watchedArea?.shiftId ?? null,
      watch: jest.fn(async (area) => void (world.watchedArea = area)),
      stop: async () => void (world.watchedArea = null),
      isOutside: async () => world.isOutside,
    },
    notifications: {
      setUp: async (channels) => void (world.channels = channels),
      isAllowed: async () => world.notificationsAllowed,
      remind: async (reminder) => void world.reminders.push(reminder),
      getPushToken: async () => world.pushToken,
      onReceive: pushes.listen,
      onTap(listener) {
        if (startedByTap) listener(startedByTap);
        startedByTap = null;
        return taps.listen(listener);
      },
    },
    haptics: { play: (haptic) => world.haptics.push(haptic) },
    sharing: {
      shareText: async (text) => void world.sharedTexts.push(text),
      shareFile: async (file) => void world.sharedFiles.push(file),
    },
    dialogs: {
      async confirm(question) {
        world.questions.push(question);
        return world.answerToQuestions;
      },
    },
    TimePicker,
    AreaMap: ({ label, onMovePin }) => (
      <Pressable role="button" aria-label={label} onPress={() => onMovePin(JAFFA)} />
    ),
  };
  return { device, world };
}

/** Takes "2026-10-05" or "17:00" as text. */
function TimePicker({ mode, value, min, max, onPick }) {
  const shown = { date: dateOf(value, "UTC"), time: timeOf(value, "UTC") };
  function pick(text) {
    const { date, time } = { ...shown, [mode]: text };
    onPick(new Date(`${date}T${time}Z`));
  }
  return <TextInput aria-label="Picker" min={min} max={max} onChangeText={pick} />;
}

function aNetwork(server, world) {
  return {
    serverUrl: server.url,
    openSocket: (url, protocols) => new RealWebSocket(url, protocols),
    async fetch(url, { signal, ...init }) {
      if (!world.online) throw new TypeError("Network request failed");
      const request = { path: url.slice(server.url.length), ...init };
      world.requests.push(request);
      const aborted = new Promise((_, reject) => signal.addEventListener("abort", reject));
      return Promise.race([aborted, world.intercept(request, () => realFetch(url, init))]);
    },
  };
}

function anNfcReader(world) {
  return {
    hasSystemSheet: Platform.OS === "ios",
    openSettings: null,
    async readTag(_prompt, signal) {
      world.readSignal = signal;
      if (world.nextRead) return world.nextRead;
      await new Promise((resolve) => signal.addEventListener("abort", resolve));
      return { result: "cancelled" };
    },
  };
}

function aStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function anOutboxStore() {
  const { items, setItem, removeItem } = aStore();
  return { readAll: async () => [...items.values()], put: setItem, remove: removeItem };
}

function aSignal() {
  const listeners = new Set();
  return {
    emit: (value) => Array.from(listeners).forEach((listener) => listener(value)),
    listen: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
