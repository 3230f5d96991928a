import type { FullReport } from "@staff-clock/core/api/reports";
import type { i18n as I18n } from "i18next";
import writeXlsxFile, {
  type CellObject,
  type FileContent,
  type Sheet,
} from "write-excel-file/universal-single-thread";
import type { SharedFile } from "../../../device/device.ts";
import { languageOf } from "../../../i18n/i18n.ts";
import { shiftsTable } from "./shifts-table.ts";
import type { Table } from "./table.ts";
import { totalsTable } from "./totals-table.ts";
import { warningsTable } from "./warnings-table.ts";
import { workDaysTable } from "./work-days-table.ts";

const TABLES = [shiftsTable, totalsTable, workDaysTable, warningsTable];
const MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
// A file's name has at most 255 bytes, and a character up to four.
const MAX_NAME_CHARACTERS = 50;
// Widths are in characters.
const MIN_WIDTH = 10;
const MAX_WIDTH = 70;
const WIDTH_MARGIN = 3;

export async function buildWorkbook(report: FullReport, i18n: I18n): Promise<SharedFile> {
  const tables = TABLES.map((table) => table(report, i18n.t));
  const sheets = tables.map((table) => sheetOf(table, languageOf(i18n) === "he"));
  const bytes = await writeXlsxFile(sheets, { fontFamily: "Arial", fontSize: 11 }).toArrayBuffer();
  return { name: fileNameOf(report), mimeType: MIME_TYPE, bytes: new Uint8Array(bytes) };
}

function fileNameOf({ workplaceName, month, version, members }: FullReport): string {
  const title = version ? workplaceName : [members[0]?.displayName, workplaceName].join(", ");
  const name = Array.from(title).slice(0, MAX_NAME_CHARACTERS).join("");
  const mark = version && version.number > 1 ? ` v${version.number}` : "";
  return `${name} ${month}${mark}.xlsx`;
}

function sheetOf({ name, rows }: Table, rightToLeft: boolean): Sheet<FileContent> {
  // One side for every cell, or Hebrew names, Latin names and numbers would each pick their own.
  const layout = {
    align: rightToLeft ? "right" : "left",
    alignVertical: "top",
    wrap: true,
  } as const;
  const [header = []] = rows;
  return {
    sheet: name,
    data: rows.map((row) => row.map((cell) => ({ ...layout, ...cell }))),
    columns: header.map((_, column) => ({ width: widthOf(rows, column) })),
    stickyRowsCount: 1,
    orientation: "landscape",
    rightToLeft,
  };
}

function widthOf(rows: CellObject[][], column: number): number {
  const longest = rows.reduce((most, row) => Math.max(most, lengthOf(row[column])), 0);
  return Math.min(Math.max(longest + WIDTH_MARGIN, MIN_WIDTH), MAX_WIDTH);
}

function lengthOf({ value, format = "" }: CellObject = {}): number {
  return typeof value === "string" ? value.length : format.length;
}
