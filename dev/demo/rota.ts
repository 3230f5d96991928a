import { addDays, dateOf, weekdayOf } from "@staff-clock/core/calendar";
import { addMs, HOUR_MS, SECOND_MS } from "@staff-clock/core/time";
import { DateTime } from "luxon";
import { crc32 } from "node:zlib";
import type { DemoEmployee } from "./cafe.ts";

const MOST_SECONDS_OFF_THE_ROTA = 900;

export interface PlannedShift {
  startAt: Date;
  endAt: Date;
}

/** The employee's shifts that started between two instants. The last may not have ended yet. */
export function rotaOf(
  employee: DemoEmployee,
  from: Date,
  now: Date,
  zone: string,
): PlannedShift[] {
  const shifts: PlannedShift[] = [];
  for (let date = dateOf(from, zone); date <= dateOf(now, zone); date = addDays(date, 1)) {
    if (!employee.weekdays.includes(weekdayOf(date))) continue;
    const due = DateTime.fromISO(`${date}T${employee.startsAt}`, { zone }).toJSDate();
    shifts.push({ startAt: roughly(due), endAt: roughly(addMs(due, employee.hours * HOUR_MS)) });
  }
  return shifts.filter((shift) => shift.startAt < now);
}

/** Nobody scans on the dot. A checksum scatters the times, the same way at every run. */
function roughly(instant: Date): Date {
  const seconds = crc32(instant.toISOString()) % (2 * MOST_SECONDS_OFF_THE_ROTA);
  return addMs(instant, (seconds - MOST_SECONDS_OFF_THE_ROTA) * SECOND_MS);
}
