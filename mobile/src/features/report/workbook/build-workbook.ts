import type { FullReport } from "@staff-clock/core/api/reports";
import type { i18n as I18n } from "i18next";
import writeXlsxFile from "write-excel-file/universal-single-thread";
import type { SharedFile } from "../../../device/device.ts";
import { languageOf } from "../../../i18n/i18n.ts";
import { ONE_PAGE_WIDE, RIGHT_TO_LEFT_CELLS } from "./file-features.ts";
import { layOut } from "./lay-out.ts";
import { shiftsTable } from "./shifts-table.ts";
import { totalsTable } from "./totals-table.ts";
import { warningsTable } from "./warnings-table.ts";
import { workDaysTable } from "./work-days-table.ts";

const TABLES = [shiftsTable, totalsTable, workDaysTable, warningsTable];
const FONT = { fontFamily: "Arial", fontSize: 11 };
const MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
// A file's name has at most 255 bytes, and a character up to four.
const MAX_NAME_CHARACTERS = 50;

export async function buildWorkbook(report: FullReport, i18n: I18n): Promise<SharedFile> {
  const isHebrew = languageOf(i18n) === "he";
  const sheets = TABLES.map((table) => layOut(table(report, i18n.t), isHebrew));
  const features = isHebrew ? [ONE_PAGE_WIDE, RIGHT_TO_LEFT_CELLS] : [ONE_PAGE_WIDE];
  const bytes = await writeXlsxFile(sheets, { ...FONT, features }).toArrayBuffer();
  return { name: fileNameOf(report), mimeType: MIME_TYPE, bytes: new Uint8Array(bytes) };
}

function fileNameOf({ workplaceName, month, version, members }: FullReport): string {
  const title = version ? workplaceName : [members[0]?.displayName, workplaceName].join(", ");
  const name = Array.from(title).slice(0, MAX_NAME_CHARACTERS).join("");
  const mark = version && version.number > 1 ? ` v${version.number}` : "";
  return `${name} ${month}${mark}.xlsx`;
}
