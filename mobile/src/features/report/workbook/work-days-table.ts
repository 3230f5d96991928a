import type { FullReport, LegalNotice } from "@staff-clock/core/api/reports";
import { weekdayOf } from "@staff-clock/core/calendar";
import { minutesAtAllRates } from "@staff-clock/core/rates";
import type { TFunction } from "i18next";
import { createFormat } from "../../../i18n/format.ts";
import { dateCell, hoursCell, textCell } from "./cells.ts";
import { headerRow, rateCells, rateTitles, type Table } from "./table.ts";

const COLUMNS = ["employee", "date", "weekday", "holiday", "hours"] as const;

export function workDaysTable({ month, members, timezone }: FullReport, t: TFunction): Table {
  const format = createFormat(t, timezone);
  const titles = COLUMNS.map((column) => t(`workbook.${column}`));
  const header = headerRow([...titles, ...rateTitles(t), t("workbook.notes")]);
  const describe = (notices: LegalNotice[]): string =>
    notices.map((notice) => t(`legal.${notice}`)).join("; ");
  const rows = members.flatMap(({ displayName, workDays }) =>
    workDays.map(({ date, holiday, minutesByRate, notices }) => [
      textCell(displayName),
      dateCell(date),
      textCell(format.weekday(weekdayOf(date))),
      textCell(holiday ? t(`holidays.${holiday}`) : ""),
      hoursCell(minutesAtAllRates(minutesByRate)),
      ...rateCells(minutesByRate),
      textCell(date.startsWith(month) ? describe(notices) : t("workbook.continues")),
    ]),
  );
  return { name: t("workbook.workDays"), rows: [header, ...rows] };
}
