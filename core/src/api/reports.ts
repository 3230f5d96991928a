import * as z from "zod";
import { idSchema, instantSchema, monthParams, monthSchema, type Endpoint } from "./endpoint.ts";
import { shiftSchema } from "./shifts.ts";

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
export type ReportShift = z.infer<typeof reportShiftSchema>;

/** Totals count closed shifts only. */
const memberTotalsSchema = z.object({
  memberId: idSchema,
  displayName: z.string(),
  daysWorked: z.int(),
  minutes: z.int(),
});

const reportMemberSchema = memberTotalsSchema.extend({ shifts: z.array(reportShiftSchema) });
export type ReportMember = z.infer<typeof reportMemberSchema>;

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

const reportSchema = z.object({
  month: monthSchema,
  workplaceName: z.string(),
  timezone: z.string(),
  /** By name: each employee on the staff, and anyone else with a shift in the month. */
  members: z.array(reportMemberSchema),
  minutes: z.int(),
  warnings: z.array(warningSchema),
});
export type Report = z.infer<typeof reportSchema>;

const memberMonthSchema = memberTotalsSchema.extend({
  /** Every date of the month, in order. */
  days: z.array(z.object({ date: z.iso.date(), minutes: z.int() })),
  /** Of every status, newest first. */
  shifts: z.array(shiftSchema),
});
export type MemberMonth = z.infer<typeof memberMonthSchema>;

export const reportsApi = {
  get: {
    method: "GET",
    url: "/workplaces/:id/reports/:month",
    schema: { summary: "The monthly report", params: monthParams, response: { 200: reportSchema } },
  },
  getMemberReport: {
    method: "GET",
    url: "/members/:id/reports/:month",
    schema: {
      summary: "The report of one person",
      params: monthParams,
      response: { 200: reportSchema },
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
