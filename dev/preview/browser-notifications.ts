import type { Notifications } from "@staff-clock/mobile/device/device.ts";
import { onChangeOf, surroundings } from "./surroundings.ts";

export const pushToken = sessionStorage.getItem("push-token") ?? crypto.randomUUID();
sessionStorage.setItem("push-token", pushToken);

export const browserNotifications: Notifications = {
  setUp: async (channels) => console.info("Notification channels:", channels),
  isAllowed: async () => true,
  openSettings: async () => console.info("A phone would open its notification settings."),
  remind: async (reminder) => surroundings.setState({ reminders: [reminder] }),
  getPushToken: async () => pushToken,
  onReceive: (listener) => onChangeOf("pushCount", listener),
  onTap: (listener) => onChangeOf("tapped", listener),
};
