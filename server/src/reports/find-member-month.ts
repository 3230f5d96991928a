import type { MemberMonth, ReportDay } from "@staff-clock/core/api/reports";
import { datesOfMonth } from "@staff-clock/core/calendar";
import { sumByRate } from "@staff-clock/core/rates";
import type { Db } from "../db/database.ts";
import { findMember } from "../members/find-member.ts";
import { holidayOn } from "../pay-rates/holidays.ts";
import type { RatedDay } from "../pay-rates/rate-shifts.ts";
import { listPayRuleChanges } from "../pay-rules/pay-rules.ts";
import { detailsOf, ratedDaysOf } from "./member-details.ts";
import { readMonth, shiftsOfMonth } from "./read-month.ts";

export async function findMemberMonth(
  db: Db,
  memberId: string,
  month: string,
): Promise<MemberMonth> {
  const member = await findMember(db, memberId);
  const records = await readMonth(db, member.workplaceId, month, memberId);
  const workDays = ratedDaysOf(records, memberId);
  return {
    ...detailsOf(records, member, workDays),
    days: datesOfMonth(month).map((date) => calendarDay(date, workDays)),
    shifts: shiftsOfMonth(records, memberId).toReversed(),
    payRuleChanges: await listPayRuleChanges(db, member, month, records.period.from),
  };
}

/** A shift shows on the date on which it started, even if its work day began the day before. */
function calendarDay(date: string, workDays: RatedDay[]): ReportDay {
  const shifts = workDays.flatMap((day) => day.shifts).filter((shift) => shift.date === date);
  const notices = workDays.filter((day) => day.date === date).flatMap((day) => day.notices);
  return {
    date,
    holiday: holidayOn(date),
    minutesByRate: sumByRate(shifts),
    notices: [...new Set(notices)],
  };
}
