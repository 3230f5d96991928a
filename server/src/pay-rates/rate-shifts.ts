import type { MemberPayRules } from "@staff-clock/core/api/pay-rules";
import type { Holiday, LegalNotice } from "@staff-clock/core/api/reports";
import { monthOfDate } from "@staff-clock/core/calendar";
import { MINUTES_PER_HOUR, minutesBetween } from "@staff-clock/core/time";
import { sumBy } from "es-toolkit";
import type { Almanac } from "./almanac.ts";
import { dailyNorm } from "./daily-norm.ts";
import { splitDay, type RatedShift } from "./split-day.ts";
import {
  LEGAL_REST_BETWEEN_DAYS_MS,
  workDaysOf,
  type WorkDay,
  type WorkedShift,
} from "./work-days.ts";

const WEEKLY_NORM = 42 * MINUTES_PER_HOUR;
const LONGEST_LEGAL_DAY = 12 * MINUTES_PER_HOUR;
const MOST_WEEKLY_OVERTIME = 16 * MINUTES_PER_HOUR;

export interface Terms {
  zone: string;
  almanac: Almanac;
  rulesIn: (month: string) => MemberPayRules;
}

export interface RatedDay {
  date: string;
  holiday: Holiday | null;
  shifts: RatedShift[];
  notices: LegalNotice[];
}

/** Minutes so far in each week, by the date of its Sunday. */
type Weeks = Record<string, { regular: number; overtime: number }>;

/** Splits one member's closed shifts, which are in order, into the six rates of docs/pay-rates.md. */
export function rateShifts(shifts: WorkedShift[], terms: Terms): RatedDay[] {
  const weeks: Weeks = {};
  return workDaysOf(shifts, terms.zone).map((day) => rateDay(day, weeks, terms));
}

function rateDay(day: WorkDay, weeks: Weeks, { almanac, rulesIn }: Terms): RatedDay {
  const rules = rulesIn(monthOfDate(day.date));
  const factsOf = almanac(rules);
  const { week: sunday, holiday } = factsOf(day.date);
  const week = (weeks[sunday] ??= { regular: 0, overtime: 0 });

  const minutes = sumBy(day.shifts, ({ startAt, endAt }) => minutesBetween(startAt, endAt));
  const regular = Math.min(minutes, dailyNorm(day, rules, factsOf), WEEKLY_NORM - week.regular);
  const overtime = minutes - regular;
  week.regular += regular;
  week.overtime += overtime;

  const notices: LegalNotice[] = [];
  if (minutes > LONGEST_LEGAL_DAY) notices.push("long_day");
  if (day.restBeforeMs < LEGAL_REST_BETWEEN_DAYS_MS) notices.push("short_rest");
  if (overtime > 0 && week.overtime > MOST_WEEKLY_OVERTIME) notices.push("weekly_overtime");

  const shifts = splitDay(day.shifts, regular, (date) => factsOf(date).rests);
  return { date: day.date, holiday, shifts, notices };
}
