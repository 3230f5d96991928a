import type { ClockState } from "@staff-clock/core/api/scans";
import { useQuery } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Device, LocationAccess } from "../../device/device.ts";
import { useServices } from "../../services-context.ts";
import { Banner } from "../../ui/banner.tsx";

type Obstacle = Exclude<LocationAccess, "ready"> | "notifications_off";

/** Says why no reminder will come on leaving, with the way to mend it. */
export function ReminderHint({ consent }: { consent: ClockState["locationConsent"] }): ReactNode {
  const { device, sync } = useServices();
  const router = useRouter();
  const { data: obstacle } = useQuery({
    queryKey: ["reminder obstacle"],
    queryFn: () => findObstacle(device),
    enabled: consent === "granted",
  });

  if (consent !== "granted") {
    return <Hint cause="declined" onFix={() => router.navigate("/location-consent")} />;
  }
  if (!obstacle) return null;
  return <Hint cause={obstacle} onFix={() => void mend(device, obstacle).then(sync, sync)} />;
}

function Hint({ cause, onFix }: { cause: Obstacle | "declined"; onFix: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="notifications-off-outline"
      title={t("location.noReminder")}
      detail={t(`location.obstacle.${cause}`)}
      action={{ label: t("location.fix"), onPress: onFix }}
    />
  );
}

async function findObstacle({ geofence, notifications }: Device): Promise<Obstacle | null> {
  const access = await geofence.checkAccess();
  if (access !== "ready") return access;
  return (await notifications.isAllowed()) ? null : "notifications_off";
}

async function mend({ geofence, notifications }: Device, obstacle: Obstacle): Promise<void> {
  if (obstacle === "notifications_off") return notifications.openSettings();
  // On a new phone the system has not asked yet, and Settings has nothing to switch until it has.
  if (obstacle === "denied") await geofence.requestAccess();
  const access = await geofence.checkAccess();
  if (access !== "ready") await geofence.openSettings(access);
}
