import type { FullReport } from "@staff-clock/core/api/reports";
import { monthOf, WEEKDAYS } from "@staff-clock/core/calendar";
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

function versionLines(report: FullReport, t: TFunction): Line[] {
  const { version, workplaceName, month, madeAt } = report;
  const details = `${workplaceName}\n${month}`;
  if (!version) return [{ topic: t("workbook.personalCopy"), at: madeAt, details }];

  const { number, authorName: name, createdAt: at } = version;
  const differences = version.differences.map((difference) => ({
    topic: t("workbook.changedSince", { number: number - 1 }),
    name: difference.displayName,
    details: describeDifference(t, difference),
  }));
  return [{ topic: t("workbook.version", { number }), name, at, details }, ...differences];
}

function warningLines({ warnings, month, madeAt, timezone }: FullReport, t: TFunction): Line[] {
  const topic = t("workbook.warning");
  const lines: Line[] = warnings.map(({ displayName: name, at, kind }) => {
    return { topic, name, at, details: t(`workbook.warned.${kind}`) };
  });
  if (monthOf(madeAt, timezone) <= month) {
    lines.push({ topic, at: madeAt, details: t("workbook.notOver") });
  }
  return lines.length > 0 ? lines : [{ topic: t("workbook.noWarnings"), details: "" }];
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
