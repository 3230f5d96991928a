import type { FullReport } from "@staff-clock/core/api/reports";
import type { TFunction } from "i18next";
import { dayCell, hoursCell, textCell, timeCell } from "./cells.ts";
import { headerRow, type Table } from "./table.ts";

const COLUMNS = ["employee", "date", "start", "end", "hours", "notes"] as const;

export function shiftsTable({ month, members, timezone }: FullReport, t: TFunction): Table {
  const header = headerRow(COLUMNS.map((column) => t(`workbook.${column}`)));
  const rows = members.flatMap(({ displayName, shifts }) =>
    shifts.map(({ startAt, endAt, minutes, notes }) => [
      textCell(displayName),
      dayCell(startAt, timezone),
      timeCell(startAt, timezone),
      timeCell(endAt, timezone),
      hoursCell(minutes),
      textCell(notes.map((note) => t(`workbook.note.${note}`)).join("; ")),
    ]),
  );
  return { name: month, rows: [header, ...rows] };
}
