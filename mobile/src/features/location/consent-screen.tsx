import { openShiftAmong } from "@staff-clock/core/scan-table";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Announcement, Banner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { IconBadge } from "../../ui/icon.tsx";
import { Row } from "../../ui/layout.tsx";
import { Screen, Scroll, useGoBack } from "../../ui/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { useClockState, useOutboxEntries } from "../clock/use-clock.ts";
import { useFormat, useMembership } from "../workplace/membership.ts";
import { useAnswerConsent } from "./use-consent.ts";

const POINTS = [
  { point: "why", icon: "notifications-outline" },
  { point: "when", icon: "time-outline" },
  { point: "stored", icon: "lock-closed-outline" },
  { point: "choice", icon: "hand-left-outline" },
] as const;

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, workplace } = useMembership();
  const answer = useAnswerConsent(id);
  const onSuccess = useGoBack();
  const buttons = (
    <Row gap="s">
      <Button
        grow
        look="secondary"
        label={t("location.decline")}
        onPress={() => answer.mutate("declined", { onSuccess })}
      />
      <Button
        grow
        label={t("location.allow")}
        onPress={() => answer.mutate("granted", { onSuccess })}
      />
    </Row>
  );
  return (
    <Screen title={t("location.title")} footer={buttons}>
      <Scroll>
        {answer.isError ? (
          <Announcement tone="harm" title={t("common.storageFailed")} />
        ) : (
          <ClockInConfirmation />
        )}
        {POINTS.map(({ point, icon }) => (
          <Row key={point}>
            <IconBadge name={icon} size={40} />
            <Text>{t(`location.${point}`, { metres: workplace.radiusM })}</Text>
          </Row>
        ))}
      </Scroll>
    </Screen>
  );
}

/** This screen covers the Clock right after a first scan, which must still be confirmed. */
function ClockInConfirmation(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shift = openShiftAmong(useClockState(useMembership().id)?.recentShifts ?? []);
  const isWaiting = useOutboxEntries().some(({ id }) => id === shift?.id);
  if (!shift) return null;
  if (isWaiting) return <Banner tone="attention" icon="cloud-upload" title={t("clock.saved")} />;

  const title = t("clock.clockedIn", { time: format.time(shift.startAt) });
  return <Banner tone="accent" icon="checkmark-circle" title={title} />;
}
