import { dateOf, timeOf, weekdayOf } from "@staff-clock/core/calendar";
import { leftToRight } from "@staff-clock/core/language";
import { formatHours, MINUTES_PER_HOUR, minutesBetween } from "@staff-clock/core/time";
import type { TFunction } from "i18next";

const UNKNOWN_TIME = "?";

/** Dates and times in the user's language and the workplace's zone. */
export interface Format {
  time: (instant: Date) => string;
  range: (startAt: Date | null, endAt: Date | null) => string;
  rangeAndLength: (startAt: Date, endAt: Date) => string;
  day: (instant: Date) => string;
  dayAndTime: (instant: Date) => string;
  shift: (startAt: Date, endAt: Date | null) => string;
  date: (date: string) => string;
  weekday: (weekday: number) => string;
  month: (month: string) => string;
  hours: (minutes: number) => string;
  length: (minutes: number) => string;
}

// Names come from our own texts, since Intl differs between iOS, Android and their versions.
export function createFormat(t: TFunction, zone: string): Format {
  const nameAt = (list: string, index: number): string => list.split(",")[index] ?? "";
  const time = (instant: Date | null): string => (instant ? timeOf(instant, zone) : UNKNOWN_TIME);
  const day = (instant: Date): string => date(dateOf(instant, zone));
  const weekdays = t("calendar.weekdays");
  const weekday = (index: number): string => nameAt(weekdays, index);

  function range(startAt: Date | null, endAt: Date | null): string {
    return leftToRight(`${time(startAt)}–${time(endAt)}`);
  }

  function date(isoDate: string): string {
    const midnight = new Date(isoDate);
    return t("calendar.date", {
      weekday: weekday(weekdayOf(isoDate)),
      day: midnight.getUTCDate(),
      month: nameAt(t("calendar.shortMonths"), midnight.getUTCMonth()),
    });
  }

  function month(isoMonth: string): string {
    const first = new Date(`${isoMonth}-01`);
    return `${nameAt(t("calendar.months"), first.getUTCMonth())} ${first.getUTCFullYear()}`;
  }

  function length(total: number): string {
    const hours = Math.floor(total / MINUTES_PER_HOUR);
    const minutes = total % MINUTES_PER_HOUR;
    if (hours === 0) return t("calendar.minutes", { minutes });
    if (minutes === 0) return t("calendar.hours", { hours });
    return t("calendar.hoursAndMinutes", { hours, minutes });
  }

  return {
    time,
    range,
    rangeAndLength: (from, to) => `${range(from, to)} · ${length(minutesBetween(from, to))}`,
    shift: (startAt, endAt) => `${day(startAt)}, ${range(startAt, endAt)}`,
    day,
    dayAndTime: (instant) => `${day(instant)}, ${time(instant)}`,
    date,
    weekday,
    month,
    hours: (minutes) => t("calendar.hours", { hours: formatHours(minutes) }),
    length,
  };
}
