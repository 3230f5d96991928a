import { DateTime } from "luxon";

// A month is written "2026-10" and a date "2026-10-05". Both are in the workplace's zone.
const MONTH_FORMAT = "yyyy-MM";
const DATE_FORMAT = "yyyy-MM-dd";

// Luxon would otherwise follow the phone's locale, which may write other digits or calendars.
const WESTERN_DIGITS = { locale: "en-US" };

/** From its first instant up to, and not including, `until`. */
export interface Period {
  from: Date;
  until: Date;
}

/** What a clock on the wall shows in that zone. */
export function wallClock(instant: Date, zone: string): DateTime {
  return DateTime.fromMillis(instant.getTime(), { zone, ...WESTERN_DIGITS });
}

/** The midnight that begins a month or a date. */
export function startOf(monthOrDate: string, zone: string): DateTime {
  return DateTime.fromISO(monthOrDate, { zone, ...WESTERN_DIGITS });
}

export function monthOf(instant: Date, zone: string): string {
  return wallClock(instant, zone).toFormat(MONTH_FORMAT);
}

export function dateOf(instant: Date, zone: string): string {
  return wallClock(instant, zone).toFormat(DATE_FORMAT);
}

export function addMonths(month: string, months: number): string {
  return startOf(month, "utc").plus({ months }).toFormat(MONTH_FORMAT);
}

export function periodOfMonth(month: string, zone: string): Period {
  const start = startOf(month, zone);
  return { from: start.toJSDate(), until: start.plus({ months: 1 }).toJSDate() };
}

export function datesOfMonth(month: string): string[] {
  const start = startOf(month, "utc");
  const length = start.endOf("month").day;
  return Array.from({ length }, (_, days) => start.plus({ days }).toFormat(DATE_FORMAT));
}
