import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconBadge } from "../../ui/icon.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Toggle } from "../../ui/toggle.tsx";
import { useClockState } from "../clock/use-clock.ts";
import { useAnswerConsent } from "./use-consent.ts";

export function ConsentSetting({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const answer = useAnswerConsent(memberId);
  const isGranted = useClockState(memberId)?.locationConsent === "granted";

  // Consent is only ever given on the screen that explains it.
  function change(isOn: boolean): void {
    if (isOn) router.navigate("/location-consent");
    else answer.mutate("declined");
  }

  return (
    <ListRow
      leading={<IconBadge name="location-outline" />}
      title={t("location.title")}
      detail={t("location.settingHint")}
      trailing={<Toggle label={t("location.title")} value={isGranted} onChange={change} />}
    />
  );
}
