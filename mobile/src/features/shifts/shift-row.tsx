import type { ReportDay } from "@staff-clock/core/api/reports";
import type { Shift } from "@staff-clock/core/api/shifts";
import { minutesBetween } from "@staff-clock/core/time";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../ui/list-row.tsx";
import { Pill } from "../../ui/pill.tsx";
import { Text } from "../../ui/text.tsx";
import { useFormat } from "../workplace/membership.ts";
import { StatusPill } from "./status-pill.tsx";

export function ShiftRow({ shift, day }: { shift: Shift; day?: ReportDay }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const { status, startAt, endAt } = shift;
  const since = t("shifts.since", { start: format.time(startAt) });
  const hours = status === "closed" && endAt && format.hours(minutesBetween(startAt, endAt));
  const pills = [
    status !== "closed" && <StatusPill key="status" shift={shift} />,
    day?.holiday && <Pill key="holiday" tone="accent" label={t(`holidays.${day.holiday}`)} />,
    ...(day?.notices ?? []).map((each) => (
      <Pill key={each} tone="attention" label={t(`legal.${each}`)} />
    )),
  ].filter(Boolean);
  return (
    <ListRow
      title={format.day(startAt)}
      detail={status === "open" ? since : format.range(startAt, endAt ?? shift.claimedEndAt)}
      pills={pills.length > 0 && pills}
      trailing={<Text variant="strong">{hours}</Text>}
      onPress={() => router.navigate(`/shifts/${shift.id}`)}
    />
  );
}
