import * as z from "zod";
import { refusedAs } from "../refusals.ts";
import { HOUR_MS } from "../time.ts";
import {
  emptyReply,
  idParams,
  instantSchema,
  monthParams,
  monthSchema,
  type Endpoint,
} from "./endpoint.ts";

export const WEEKLY_REST_MS = 36 * HOUR_MS;

const BAD_SETTING = refusedAs("setting_invalid");

/** Weekdays count from Sunday, which is 0. */
export const payRulesSchema = z.object({
  daysPerWeek: z.literal([5, 6], BAD_SETTING),
  /** Of a five-day week. */
  shortDay: z.literal([0, 1, 2, 3, 4, 5], BAD_SETTING),
  /** A time on Friday such as "16:00", or null for Shabbat's entry. */
  restStartsAt: z.iso.time({ precision: z.TimePrecision.Minute, ...BAD_SETTING }).nullable(),
});
export type PayRules = z.infer<typeof payRulesSchema>;

export const restDaySchema = z.literal([6, 5, 0], BAD_SETTING);

const memberPayRulesSchema = payRulesSchema.extend({ restDay: restDaySchema });
export type MemberPayRules = z.infer<typeof memberPayRulesSchema>;

export const payRuleChangeSchema = z.object({
  id: z.number(),
  authorName: z.string(),
  createdAt: instantSchema,
  fromMonth: z.string(),
  settings: memberPayRulesSchema.partial(),
});
export type PayRuleChange = z.infer<typeof payRuleChangeSchema>;

export const payRulesApi = {
  get: {
    method: "GET",
    url: "/workplaces/:id/pay-rules/:month",
    schema: {
      summary: "The settings in force in a month",
      params: monthParams,
      response: { 200: payRulesSchema },
    },
  },
  change: {
    method: "PATCH",
    url: "/workplaces/:id/pay-rules",
    schema: {
      summary: "Change settings from a month on",
      params: idParams,
      // Strict, or a misspelt setting would look saved.
      body: payRulesSchema.partial().extend({ fromMonth: monthSchema }).strict(),
      response: { 200: emptyReply },
    },
  },
  getForMember: {
    method: "GET",
    url: "/members/:id/pay-rules/:month",
    schema: {
      summary: "The settings in force for a member in a month",
      params: monthParams,
      response: { 200: memberPayRulesSchema },
    },
  },
  changeForMember: {
    method: "PATCH",
    url: "/members/:id/pay-rules",
    schema: {
      summary: "Change a member's rest day from a month on",
      params: idParams,
      body: z.strictObject({ fromMonth: monthSchema, restDay: restDaySchema }),
      response: { 200: emptyReply },
    },
  },
} satisfies Record<string, Endpoint>;
