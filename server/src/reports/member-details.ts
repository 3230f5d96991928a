import type { Member } from "@staff-clock/core/api/members";
import type { MemberDetails, ReportDay } from "@staff-clock/core/api/reports";
import { monthOfDate } from "@staff-clock/core/calendar";
import { minutesAtAllRates, sumByRate } from "@staff-clock/core/rates";
import { minutesBetween } from "@staff-clock/core/time";
import { sumBy } from "es-toolkit";
import { rateShifts, type RatedDay } from "../pay-rates/rate-shifts.ts";
import { isClosed } from "../shifts/closed-shifts.ts";
import { shiftsOfMonth, type MonthRecords } from "./read-month.ts";
import { notesOn } from "./shift-notes.ts";

export function detailsOf(
  records: MonthRecords,
  member: Member,
  ratedDays = ratedDaysOf(records, member.id),
): MemberDetails {
  const { id: memberId, displayName, payrollNumber } = member;
  const workDays = ratedDays.map(reportDayOf);
  const minutesByRate = sumByRate(workDays);
  const startDates = ratedDays.flatMap((day) => day.shifts).map((shift) => shift.date);
  return {
    memberId,
    displayName,
    payrollNumber,
    restDay: records.rulesIn(records.month, memberId).restDay,
    daysWorked: new Set(startDates).size,
    minutes: minutesAtAllRates(minutesByRate),
    minutesByRate,
    noticeCount: sumBy(workDays, (day) => day.notices.length),
    shifts: rowsOf(records, memberId),
    workDays,
  };
}

/** Each work day with only the shifts that started in the month, since those are the month's. */
export function ratedDaysOf(records: MonthRecords, memberId: string): RatedDay[] {
  const { month, workplace, almanac, shiftsByMember } = records;
  const days = rateShifts(shiftsByMember[memberId]?.filter(isClosed) ?? [], {
    zone: workplace.timezone,
    almanac,
    rulesIn: (each) => records.rulesIn(each, memberId),
  });
  return days.map((day) => partIn(month, day)).filter((day) => day.shifts.length > 0);
}

function partIn(month: string, day: RatedDay): RatedDay {
  const shifts = day.shifts.filter(({ date }) => monthOfDate(date) === month);
  return { ...day, shifts, notices: monthOfDate(day.date) === month ? day.notices : [] };
}

function reportDayOf({ date, holiday, notices, shifts }: RatedDay): ReportDay {
  return { date, holiday, notices, minutesByRate: sumByRate(shifts) };
}

function rowsOf(records: MonthRecords, memberId: string): MemberDetails["shifts"] {
  const closed = shiftsOfMonth(records, memberId).filter(isClosed);
  return closed.map((shift) => {
    const { id, startAt, endAt } = shift;
    const notes = notesOn(shift, records.marks, records.workplace.timezone);
    return { id, startAt, endAt, minutes: minutesBetween(startAt, endAt), notes };
  });
}
