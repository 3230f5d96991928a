import type { FullReport, MemberDetails } from "@staff-clock/core/api/reports";
import type { TFunction } from "i18next";
import { bold, countCell, hoursCell, textCell } from "./cells.ts";
import { headerRow, rateCells, rateTitles, type Table } from "./table.ts";

const COLUMNS = ["employee", "daysWorked", "hours", "payrollNumber"] as const;
const BLANK = textCell("");

export function totalsTable(report: FullReport, t: TFunction): Table {
  const titles = COLUMNS.map((column) => t(`workbook.${column}`));
  const header = headerRow([...titles, ...rateTitles(t), t("workbook.notes")]);
  const rows = report.members.map((member) => [
    textCell(member.displayName),
    countCell(member.daysWorked),
    hoursCell(member.minutes),
    textCell(member.payrollNumber),
    ...rateCells(member.minutesByRate),
    textCell(notesOn(member, report, t)),
  ]);
  const total = [
    textCell(t("workbook.total")),
    BLANK,
    hoursCell(report.minutes),
    BLANK,
    ...rateCells(report.minutesByRate),
  ];
  return { name: t("workbook.totals"), rows: [header, ...rows, total.map(bold)] };
}

function notesOn(
  { memberId }: MemberDetails,
  { warnings, version }: FullReport,
  t: TFunction,
): string {
  const isTheirs = (each: { memberId: string }): boolean => each.memberId === memberId;
  const notes: string[] = [];
  if (warnings.some(isTheirs)) notes.push(t("workbook.seeWarnings"));
  if (version?.differences.some(isTheirs)) {
    notes.push(t("workbook.changedSince", { number: version.number - 1 }));
  }
  return notes.join("; ");
}
