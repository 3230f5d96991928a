import type { FullReport } from "@staff-clock/core/api/reports";
import { WEEKDAYS } from "@staff-clock/core/calendar";
import type { TFunction } from "i18next";
import { createFormat } from "../../../i18n/format.ts";
import { describeDifference } from "../describe-difference.ts";
import { dateAndTimeCell, textCell } from "./cells.ts";
import { headerRow, type Table } from "./table.ts";

const COLUMNS = ["topic", "name", "date", "details"] as const;
const RULES = [
  "workDay",
  "shorterNorm",
  "overtime",
  "rest",
  "holidays",
  "month",
  "limits",
] as const;

interface Line {
  topic: string;
  name?: string;
  at?: Date;
  details: string;
}

/** The last sheet: which version this is, what is unsettled, and how the figures were made. */
export function warningsTable(report: FullReport, t: TFunction): Table {
  const header = headerRow(COLUMNS.map((column) => t(`workbook.${column}`)));
  const lines: Line[] = [
    ...versionLines(report, t),
    ...warningLines(report, t),
    ...settingLines(report, t),
    ...RULES.map((rule) => ({ topic: t("workbook.rule"), details: t(`workbook.rules.${rule}`) })),
  ];
  const rows = lines.map(({ topic, name = "", at, details }) => [
    textCell(topic),
    textCell(name),
    at ? dateAndTimeCell(at, report.timezone) : textCell(""),
    textCell(details),
  ]);
  return { name: t("workbook.warnings"), rows: [header, ...rows] };
}

function versionLines({ version, workplaceName, month }: FullReport, t: TFunction): Line[] {
  if (!version) return [];
  const { number, authorName: name, createdAt: at } = version;
  const differences = version.differences.map((difference) => ({
    topic: t("workbook.changedSince", { number: number - 1 }),
    name: difference.displayName,
    details: describeDifference(t, difference),
  }));
  return [
    { topic: t("workbook.version", { number }), name, at, details: `${workplaceName}\n${month}` },
    ...differences,
  ];
}

function warningLines({ warnings }: FullReport, t: TFunction): Line[] {
  const topic = t("workbook.warning");
  if (warnings.length === 0) return [{ topic: t("workbook.noWarnings"), details: "" }];
  return warnings.map(({ displayName: name, at, kind }) => ({
    topic,
    name,
    at,
    details: t(`workbook.warned.${kind}`),
  }));
}

function settingLines({ payRules, members, timezone }: FullReport, t: TFunction): Line[] {
  const { daysPerWeek: days, shortDay, restStartsAt: time } = payRules;
  const { weekday } = createFormat(t, timezone);
  const lines: Line[] = [
    { topic: t("payRules.daysAWeek", { days }), details: t(`payRules.norm${days}`) },
    {
      topic: t("payRules.restStarts"),
      details: time ? t("workbook.fridayAt", { time }) : t("payRules.atEntry"),
    },
  ];
  if (days === 5) lines.push({ topic: t("payRules.shortDay"), details: weekday(shortDay) });

  for (const { displayName: name, restDay } of members) {
    if (restDay === WEEKDAYS.saturday) continue;
    lines.push({ topic: t("payRules.restDay"), name, details: weekday(restDay) });
  }
  return lines;
}
