import type { Shift } from "@staff-clock/core/api/shifts";
import { minutesBetween } from "@staff-clock/core/time";
import { sumBy } from "es-toolkit";

export type ClosedShift = Shift & { endAt: Date };

export function isClosed(shift: Shift): shift is ClosedShift {
  return shift.status === "closed";
}

/** Only closed shifts count. */
export function minutesWorked(shifts: Shift[]): number {
  return sumBy(shifts.filter(isClosed), ({ startAt, endAt }) => minutesBetween(startAt, endAt));
}
