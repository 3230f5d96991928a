import type { Channel } from "@staff-clock/core/api/notifications";
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationBehavior,
  type NotificationResponse,
} from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { KeyValueStore, Notifications } from "../device.ts";

const ASKED_KEY = "asked-for-notifications";
const REMINDERS: Channel = "reminders";

const WHILE_IN_FRONT: NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export function createNotifications(storage: KeyValueStore): Notifications {
  setNotificationHandler({ handleNotification: async () => WHILE_IN_FRONT });

  return {
    async setUp(channelNames) {
      if (Platform.OS === "android") {
        await nameChannels(channelNames);
        await askOnce(storage);
      } else {
        // iOS itself shows its prompt only the first time.
        await requestPermissionsAsync();
      }
    },
    async isAllowed() {
      // Not `granted`, which on Android can be true with the app's notifications switched off.
      const { status } = await getPermissionsAsync();
      return status === PermissionStatus.GRANTED && !(await isSwitchedOff(REMINDERS));
    },
    openSettings: () => Linking.openSettings(),
    async remind(reminder) {
      await scheduleNotificationAsync({
        content: { ...reminder, sound: true },
        trigger: { channelId: REMINDERS },
      });
    },
    async getPushToken() {
      const token = await getExpoPushTokenAsync();
      return token.data;
    },
    onReceive(listener) {
      const subscription = addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },
    onTap: collectTaps(),
  };
}

async function nameChannels(names: Record<string, string>): Promise<void> {
  for (const [channel, name] of Object.entries(names)) {
    await setNotificationChannelAsync(channel, {
      name,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

/** Android lets each channel be switched off by itself. */
async function isSwitchedOff(channel: Channel): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const settings = await getNotificationChannelAsync(channel);
  return settings?.importance === AndroidImportance.NONE;
}

/** Android reports "denied, can ask again" both before the first prompt and after one refusal. */
async function askOnce(storage: KeyValueStore): Promise<void> {
  if (await storage.getItem(ASKED_KEY)) return;
  await storage.setItem(ASKED_KEY, "yes");
  await requestPermissionsAsync();
}

/** Listens for the life of the app, since the library remembers only the latest tap. */
function collectTaps(): Notifications["onTap"] {
  const listeners = new Set<(data: unknown) => void>();
  const waiting: unknown[] = [];
  const seen = new Set<string>();

  function collect({ notification: { request, date } }: NotificationResponse): void {
    // The tap that starts the app can come both as the last response and as an event.
    const key = `${request.identifier} ${date}`;
    if (seen.has(key)) return;
    seen.add(key);
    waiting.push(request.content.data);
    deliver();
  }

  function deliver(): void {
    while (listeners.size > 0 && waiting.length > 0) {
      const data = waiting.shift();
      for (const listener of listeners) listener(data);
    }
  }

  addNotificationResponseReceivedListener(collect);
  const startingTap = getLastNotificationResponse();
  if (startingTap) collect(startingTap);

  return (listener) => {
    listeners.add(listener);
    deliver();
    return () => void listeners.delete(listener);
  };
}
