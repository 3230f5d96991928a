import type { Change, TimeChange } from "@staff-clock/core/api/changes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../ui/text.tsx";
import { useFormat } from "../workplace/membership.ts";
import { BeforeAfter } from "./before-after.tsx";

/** What a manager changed and why, with the employee's response. */
export function ChangeSummary({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const { start, end, reason, shiftStart } = change;
  return (
    <>
      {start && <Moved label={t("shifts.start")} time={start} shiftStart={shiftStart} />}
      {end && <Moved label={t("shifts.end")} time={end} shiftStart={shiftStart} />}
      {reason ? <Text>{t("log.quote", { words: reason })}</Text> : null}
      <Response change={change} />
    </>
  );
}

function Moved({
  label,
  time,
  shiftStart,
}: {
  label: string;
  time: TimeChange;
  shiftStart: Date;
}): ReactNode {
  const format = useFormat();
  const { from, to } = time;
  const isOneDay = [from, to].every((at) => !at || format.day(at) === format.day(shiftStart));
  const show = isOneDay ? format.time : format.dayAndTime;
  return <BeforeAfter label={label} before={from && show(from)} after={to && show(to)} />;
}

function Response({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!change.respondedAt) return null;

  const when = format.dayAndTime(change.respondedAt);
  if (change.employeeResponse === "accepted") {
    return <Text color="accent">{t("log.accepted", { when })}</Text>;
  }
  return (
    <>
      <Text variant="strong" color="attention">
        {t("log.disputed", { when })}
      </Text>
      <Text>{t("log.quote", { words: change.employeeComment })}</Text>
    </>
  );
}
