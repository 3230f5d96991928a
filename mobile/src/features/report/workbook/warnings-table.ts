import type { Report } from "@staff-clock/core/api/reports";
import type { TFunction } from "i18next";
import { dayCell, textCell, timeCell } from "./cells.ts";
import { headerRow, type Table } from "./table.ts";

const COLUMNS = ["employee", "date", "time", "warning"] as const;

export function warningsTable({ warnings, timezone }: Report, t: TFunction): Table {
  const header = headerRow(COLUMNS.map((column) => t(`workbook.${column}`)));
  const rows = warnings.map(({ displayName, at, kind }) => [
    textCell(displayName),
    dayCell(at, timezone),
    timeCell(at, timezone),
    textCell(t(`workbook.warned.${kind}`)),
  ]);
  if (rows.length === 0) rows.push([textCell(t("workbook.noWarnings"))]);
  return { name: t("workbook.warnings"), rows: [header, ...rows] };
}
