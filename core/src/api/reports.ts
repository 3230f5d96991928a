import * as z from "zod";
import { minutesByRateSchema } from "../rates.ts";
import { idSchema, instantSchema, monthParams, monthSchema, type Endpoint } from "./endpoint.ts";
import { payRuleChangeSchema, payRulesSchema, restDaySchema } from "./pay-rules.ts";
import { shiftSchema } from "./shifts.ts";

const holidaySchema = z.enum([
  "rosh_hashana",
  "yom_kippur",
  "sukkot",
  "shemini_atzeret",
  "pesach",
  "pesach_seventh",
  "independence_day",
  "shavuot",
]);
export type Holiday = z.infer<typeof holidaySchema>;

/** A limit of the law was passed. The hours still count. */
const legalNoticeSchema = z.enum(["long_day", "short_rest", "weekly_overtime"]);
export type LegalNotice = z.infer<typeof legalNoticeSchema>;

/** What an accountant should know about a shift. */
const shiftNoteSchema = z.enum([
  "start_synced_late",
  "end_synced_late",
  "start_by_hand",
  "end_by_hand",
  "held_scan",
  "disputed",
  "self_approved",
  "clock_change",
]);
export type ShiftNote = z.infer<typeof shiftNoteSchema>;

const reportShiftSchema = z.object({
  id: idSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  minutes: z.int(),
  notes: z.array(shiftNoteSchema),
});

const daySchema = z.object({
  date: z.string(),
  holiday: holidaySchema.nullable(),
  minutesByRate: minutesByRateSchema,
  notices: z.array(legalNoticeSchema),
});
export type ReportDay = z.infer<typeof daySchema>;

/** Totals count closed shifts only. */
const memberTotalsSchema = z.object({
  memberId: idSchema,
  displayName: z.string(),
  payrollNumber: z.string(),
  restDay: restDaySchema,
  daysWorked: z.int(),
  minutes: z.int(),
  minutesByRate: minutesByRateSchema,
  noticeCount: z.int(),
});
export type MemberTotals = z.infer<typeof memberTotalsSchema>;

const memberDetailsSchema = memberTotalsSchema.extend({
  shifts: z.array(reportShiftSchema),
  workDays: z.array(daySchema),
});
export type MemberDetails = z.infer<typeof memberDetailsSchema>;

/** Hours that the totals leave out, or that may yet change. */
const warningSchema = z.object({
  kind: z.enum([
    "open_shift",
    "needs_exit_time",
    "pending_shift",
    "pending_correction",
    "open_dispute",
  ]),
  memberId: idSchema,
  displayName: z.string(),
  /** Null for a request for a missing shift. */
  shiftId: idSchema.nullable(),
  at: instantSchema,
});
export type Warning = z.infer<typeof warningSchema>;

/** How one person's month differs from an export. All zeros if only its details do. */
const differenceSchema = memberTotalsSchema
  .pick({
    memberId: true,
    displayName: true,
    daysWorked: true,
    minutes: true,
    minutesByRate: true,
  })
  .extend({ isNameOrNumberNew: z.boolean() });
export type Difference = z.infer<typeof differenceSchema>;

const versionSchema = z.object({
  number: z.int(),
  authorName: z.string(),
  createdAt: instantSchema,
  /** From the version before it. */
  differences: z.array(differenceSchema),
});
export type Version = z.infer<typeof versionSchema>;

const monthTotalsSchema = z.object({
  month: monthSchema,
  minutes: z.int(),
  minutesByRate: minutesByRateSchema,
  warnings: z.array(warningSchema),
});

const reportSchema = monthTotalsSchema.extend({
  /** By name: each employee on the staff, and anyone else with a shift in the month. */
  members: z.array(memberTotalsSchema),
  lastExport: versionSchema.nullable(),
  changesSinceExport: z.array(differenceSchema),
});
export type Report = z.infer<typeof reportSchema>;

/** All that goes into the workbook. */
const fullReportSchema = monthTotalsSchema.extend({
  workplaceName: z.string(),
  madeAt: instantSchema,
  timezone: z.string(),
  payRules: payRulesSchema,
  members: z.array(memberDetailsSchema),
  /** Null in one person's own copy. */
  version: versionSchema.nullable(),
});
export type FullReport = z.infer<typeof fullReportSchema>;

const memberMonthSchema = memberTotalsSchema.extend({
  /** Every date of the month, in order. */
  days: z.array(daySchema),
  /** Of every status, newest first. */
  shifts: z.array(shiftSchema),
  /** Those that apply to the month and were made after it began, oldest first. */
  payRuleChanges: z.array(payRuleChangeSchema),
});
export type MemberMonth = z.infer<typeof memberMonthSchema>;

export const reportsApi = {
  get: {
    method: "GET",
    url: "/workplaces/:id/reports/:month",
    schema: { summary: "The monthly report", params: monthParams, response: { 200: reportSchema } },
  },
  export: {
    method: "POST",
    url: "/workplaces/:id/reports/:month/exports",
    schema: {
      summary: "The whole month, recorded as a new version if it has changed",
      params: monthParams,
      response: { 200: fullReportSchema },
    },
  },
  getMemberReport: {
    method: "GET",
    url: "/members/:id/reports/:month",
    schema: {
      summary: "One person's own copy",
      params: monthParams,
      response: { 200: fullReportSchema },
    },
  },
  getMemberMonth: {
    method: "GET",
    url: "/members/:id/months/:month",
    schema: {
      summary: "One person's month",
      params: monthParams,
      response: { 200: memberMonthSchema },
    },
  },
} satisfies Record<string, Endpoint>;
