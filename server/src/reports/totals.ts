import type { Shift } from "@staff-clock/core/api/shifts";
import { dateOf } from "@staff-clock/core/calendar";
import { minutesBetween } from "@staff-clock/core/time";
import { sum } from "es-toolkit";

export type ClosedShift = Shift & { endAt: Date };

export interface Totals {
  daysWorked: number;
  minutes: number;
  minutesByDate: Map<string, number>;
}

/** Only closed shifts count, each on the date on which it started. */
export function totalsOf(shifts: Shift[], zone: string): Totals {
  const minutesByDate = new Map<string, number>();
  for (const { startAt, endAt } of shifts.filter(isClosed)) {
    const date = dateOf(startAt, zone);
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + minutesBetween(startAt, endAt));
  }
  const minutes = sum([...minutesByDate.values()]);
  return { daysWorked: minutesByDate.size, minutes, minutesByDate };
}

export function isClosed(shift: Shift): shift is ClosedShift {
  return shift.status === "closed";
}
