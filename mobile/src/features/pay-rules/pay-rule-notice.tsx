import type { PayRuleChange } from "@staff-clock/core/api/pay-rules";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Format } from "../../i18n/format.ts";
import { Banner } from "../../ui/banner.tsx";
import { useFormat } from "../workplace/membership.ts";

/** A change of rules can move hours already worked to another rate, so it is not made in silence. */
export function PayRuleNotice({ change }: { change: PayRuleChange }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { authorName: name, createdAt, fromMonth, settings } = change;
  const lines = [
    format.dayAndTime(createdAt),
    ...describeSettings(settings, t, format),
    t("payRules.appliesFrom", { month: format.month(fromMonth) }),
  ];
  return (
    <Banner
      tone="neutral"
      icon="calculator-outline"
      title={t("payRules.changedBy", { name })}
      detail={lines.join("\n")}
    />
  );
}

function describeSettings(
  { daysPerWeek: days, shortDay, restStartsAt: time, restDay }: PayRuleChange["settings"],
  t: TFunction,
  { weekday }: Format,
): string[] {
  const restStart = time ? t("workbook.fridayAt", { time }) : t("payRules.atEntry");
  const lines: string[] = [];
  if (days !== undefined) lines.push(t("payRules.daysAWeek", { days }));
  if (shortDay !== undefined) lines.push(`${t("payRules.shortDay")}: ${weekday(shortDay)}`);
  if (time !== undefined) lines.push(`${t("payRules.restStarts")}: ${restStart}`);
  if (restDay !== undefined) lines.push(`${t("payRules.restDay")}: ${weekday(restDay)}`);
  return lines;
}
