import type { Difference } from "@staff-clock/core/api/reports";
import { RATES } from "@staff-clock/core/rates";
import { formatHours } from "@staff-clock/core/time";
import type { TFunction } from "i18next";

// Keeps a sign before its number in Hebrew. It is older than the isolates, so any Excel knows it.
const LEFT_TO_RIGHT_MARK = "\u200E";

/** A line for each figure that moved, such as "Hours: +1.50". */
export function describeDifference(
  t: TFunction,
  { minutes, daysWorked, minutesByRate, isNameOrNumberNew }: Difference,
): string {
  const figures = [
    { label: t("workbook.hours"), value: minutes, show: formatHours },
    { label: t("workbook.daysWorked"), value: daysWorked, show: String },
    ...RATES.map((rate) => ({
      label: t(`rates.${rate}`),
      value: minutesByRate[rate],
      show: formatHours,
    })),
  ];
  const parts = figures
    .filter(({ value }) => value !== 0)
    .map(
      ({ label, value, show }) =>
        `${label}: ${LEFT_TO_RIGHT_MARK}${value > 0 ? "+" : ""}${show(value)}`,
    );
  if (isNameOrNumberNew) parts.push(t("report.newNameOrNumber"));
  return parts.join("\n") || t("report.onlyDetails");
}
