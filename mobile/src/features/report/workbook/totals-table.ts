import type { Report, ReportMember } from "@staff-clock/core/api/reports";
import type { TFunction } from "i18next";
import { bold, countCell, hoursCell, textCell } from "./cells.ts";
import { headerRow, type Table } from "./table.ts";

const COLUMNS = ["employee", "daysWorked", "hours", "notes"] as const;

export function totalsTable(report: Report, t: TFunction): Table {
  const header = headerRow(COLUMNS.map((column) => t(`workbook.${column}`)));
  const rows = report.members.map((member) => [
    textCell(member.displayName),
    countCell(member.daysWorked),
    hoursCell(member.minutes),
    textCell(hasWarnings(report, member) ? t("workbook.seeWarnings") : ""),
  ]);
  const total = [textCell(t("workbook.total")), textCell(""), hoursCell(report.minutes)];
  return { name: t("workbook.totals"), rows: [header, ...rows, total.map(bold)] };
}

function hasWarnings({ warnings }: Report, { memberId }: ReportMember): boolean {
  return warnings.some((warning) => warning.memberId === memberId);
}
