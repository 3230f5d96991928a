import type { MemberMonth } from "@staff-clock/core/api/reports";
import { datesOfMonth, periodOfMonth } from "@staff-clock/core/calendar";
import type { Db } from "../db/database.ts";
import { findMember } from "../members/find-member.ts";
import { listShiftsIn } from "../shifts/find-shifts.ts";
import { totalsOf } from "./totals.ts";

export async function findMemberMonth(
  db: Db,
  memberId: string,
  month: string,
): Promise<MemberMonth> {
  const { displayName, timezone } = await findMember(db, memberId);
  const shifts = await listShiftsIn(db, periodOfMonth(month, timezone), { memberId });

  const { daysWorked, minutes, minutesByDate } = totalsOf(shifts, timezone);
  const days = datesOfMonth(month).map((date) => ({ date, minutes: minutesByDate.get(date) ?? 0 }));
  return { memberId, displayName, daysWorked, minutes, days, shifts: shifts.toReversed() };
}
