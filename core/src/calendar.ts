// A month is written "2026-10", a date "2026-10-05" and a time "08:00", in the workplace's zone.
import { memoize } from "es-toolkit";
import { addMs, DAY_MS, isSameTime, MINUTE_MS } from "./time.ts";
import { zoneOffset } from "./zone-offset.ts";

export const WEEKDAYS = { monday: 1, thursday: 4, friday: 5, saturday: 6 } as const;

/** From its first instant up to, and not including, `until`. */
export interface Period {
  from: Date;
  until: Date;
}

/** A Date whose UTC fields read as a clock on the wall does in that zone. */
export function wallClock(instant: Date, zone: string): Date {
  return addMs(instant, zoneOffset(instant, zone) * MINUTE_MS);
}

/** When the clocks show this: twice in the hour they go back, and never in the hour they skip. */
export function instantsShowing(wall: Date, zone: string): Date[] {
  const offsets = [-DAY_MS, DAY_MS].map((ms) => zoneOffset(addMs(wall, ms), zone));
  return [...new Set(offsets)]
    .map((offset) => addMs(wall, -offset * MINUTE_MS))
    .filter((instant) => isSameTime(wallClock(instant, zone), wall));
}

/** The first instant at which the clocks show this, or would have if they had not skipped it. */
export function instantAt(date: string, time: string, zone: string): Date {
  const wall = new Date(`${date}T${time}Z`);
  const offsetBefore = zoneOffset(addMs(wall, -DAY_MS), zone);
  return instantsShowing(wall, zone)[0] ?? addMs(wall, -offsetBefore * MINUTE_MS);
}

export function monthOf(instant: Date, zone: string): string {
  return monthOfDate(dateOf(instant, zone));
}

export function dateOf(instant: Date, zone: string): string {
  return utcDateOf(wallClock(instant, zone));
}

export function timeOf(instant: Date, zone: string): string {
  return wallClock(instant, zone).toISOString().slice("yyyy-mm-ddT".length, -":ss.000Z".length);
}

export function monthOfDate(date: string): string {
  return date.slice(0, "yyyy-mm".length);
}

/** Sunday is 0. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

export function addDays(date: string, days: number): string {
  return utcDateOf(addMs(new Date(date), days * DAY_MS));
}

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOfDate(utcDateOf(first));
}

export function periodOfMonth(month: string, zone: string): Period {
  const startOf = (each: string): Date => instantAt(`${each}-01`, "00:00", zone);
  return { from: startOf(month), until: startOf(addMonths(month, 1)) };
}

export function isWithin({ from, until }: Period, instant: Date): boolean {
  return from.getTime() <= instant.getTime() && instant.getTime() < until.getTime();
}

export function datesOfMonth(month: string): string[] {
  const dates: string[] = [];
  for (let date = `${month}-01`; monthOfDate(date) === month; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

function utcDateOf(instant: Date): string {
  return dateOfDayNumber(Math.floor(instant.getTime() / DAY_MS));
}

// A report asks for the same few dates a thousand times, and writing one out is slow.
const dateOfDayNumber = memoize((day: number) =>
  new Date(day * DAY_MS).toISOString().slice(0, "yyyy-mm-dd".length),
);
