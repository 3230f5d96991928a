// A month is written "2026-10", a date "2026-10-05" and a time "08:00", in the workplace's zone.
import { DateTime } from "luxon";
import { addMs, DAY_MS, isSameTime, MINUTE_MS } from "./time.ts";
import { zoneOffset } from "./zone-offset.ts";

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
  const first = DateTime.fromISO(month, { zone: "utc" }).plus({ months });
  return monthOfDate(utcDateOf(first.toJSDate()));
}

export function periodOfMonth(month: string, zone: string): Period {
  const start = DateTime.fromISO(month, { zone });
  return { from: start.toJSDate(), until: start.plus({ months: 1 }).toJSDate() };
}

export function datesOfMonth(month: string): string[] {
  const length = DateTime.fromISO(month, { zone: "utc" }).endOf("month").day;
  return Array.from({ length }, (_, days) => addDays(`${month}-01`, days));
}

function utcDateOf(instant: Date): string {
  return instant.toISOString().slice(0, "yyyy-mm-dd".length);
}
