import { dateOf } from "@staff-clock/core/calendar";
import { HOUR_MS, msBetween } from "@staff-clock/core/time";

const LONGEST_BREAK_MS = 3 * HOUR_MS;
export const LEGAL_REST_BETWEEN_DAYS_MS = 8 * HOUR_MS;

export interface WorkedShift {
  startAt: Date;
  endAt: Date;
}

export interface DatedShift extends WorkedShift {
  /** The date on which it started. */
  date: string;
}

export interface WorkDay {
  /** The date of its first start. */
  date: string;
  restBeforeMs: number;
  shifts: DatedShift[];
}

/** Groups one member's closed shifts, which are in order, into work days. */
export function workDaysOf(shifts: WorkedShift[], zone: string): WorkDay[] {
  const days: WorkDay[] = [];
  let lastEnd: Date | undefined;
  for (const { startAt, endAt } of shifts) {
    const shift = { startAt, endAt, date: dateOf(startAt, zone) };
    const gapMs = lastEnd ? msBetween(lastEnd, startAt) : Infinity;
    const day = days.at(-1);
    if (day && continuesDay(day, shift, gapMs)) day.shifts.push(shift);
    else days.push({ date: shift.date, restBeforeMs: gapMs, shifts: [shift] });
    lastEnd = endAt;
  }
  return days;
}

function continuesDay(day: WorkDay, shift: DatedShift, gapMs: number): boolean {
  if (gapMs <= LONGEST_BREAK_MS) return true;
  return gapMs < LEGAL_REST_BETWEEN_DAYS_MS && shift.date === day.date;
}
