import {
  notificationDataSchema,
  notificationsApi,
  type NotificationData,
} from "@staff-clock/core/api/notifications";
import type { Language } from "@staff-clock/core/language";
import { useRouter } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { languageOf } from "../../i18n/i18n.ts";
import { useServices } from "../../services-context.ts";
import type { Services } from "../../services.ts";

/** Belongs inside a workplace, where the sign-in has loaded and there are screens to open. */
export function useNotifications(): void {
  usePushRegistration();
  const { device, chosenWorkplace, sync } = useServices();
  const router = useRouter();

  useEffect(() => device.notifications.onReceive(() => void sync()), [device, sync]);

  useEffect(() => {
    return device.notifications.onTap((carried) => {
      const { data } = notificationDataSchema.safeParse(carried);
      if (!data) return;
      void chosenWorkplace.save(data.workplaceId);
      router.push(screenFor(data));
    });
  }, [device, chosenWorkplace, router]);
}

function screenFor({ kind, shiftId }: NotificationData): string {
  if (shiftId && kind === "forgotten_exit") return `/shifts/${shiftId}/forgotten-exit`;
  if (shiftId) return `/shifts/${shiftId}`;
  if (kind === "pay_rules_changed") return "/my-shifts";
  return kind === "request_made" ? "/approvals" : "/my-requests";
}

/** A failure blocks nothing, and is tried again when the app next comes to the front. */
function usePushRegistration(): void {
  const services = useServices();
  const language = languageOf(useTranslation().i18n);

  useEffect(() => {
    let isNeeded = true;
    function attempt(): void {
      if (!isNeeded) return;
      isNeeded = false;
      registerPhone(services, language).catch(() => {
        isNeeded = true;
      });
    }
    attempt();
    return services.device.onForegroundChange((inForeground) => inForeground && attempt());
  }, [services, language]);
}

async function registerPhone({ device, api, i18n }: Services, language: Language): Promise<void> {
  await device.notifications.setUp({
    changes: i18n.t("channels.changes"),
    reminders: i18n.t("channels.reminders"),
  });
  const pushToken = await device.notifications.getPushToken();
  await api.call(notificationsApi.registerPhone, { body: { pushToken, language } });
}
