import type { MemberPayRules } from "@staff-clock/core/api/pay-rules";
import type { Holiday } from "@staff-clock/core/api/reports";
import { addDays, instantAt, weekdayOf, type Period } from "@staff-clock/core/calendar";
import { msBetween } from "@staff-clock/core/time";
import { memoize } from "es-toolkit";
import { holidayOn } from "./holidays.ts";
import { restsBeginningOn } from "./rest-periods.ts";
import type { Place } from "./sun.ts";

const NIGHT = { from: "22:00", until: "06:00" };
// A rest from two evenings back can still be running, and a shift can reach tomorrow evening.
const NEARBY_DAYS = [-2, -1, 0, 1];

interface DateFacts {
  weekday: number;
  /** The date of its week's Sunday. */
  week: string;
  holiday: Holiday | null;
  /** The day before the rest day or a holiday. */
  isEve: boolean;
  /** All that a shift begun on this date can touch, in order. */
  rests: Period[];
  nights: Period[];
}

export type FactsOf = (date: string) => DateFacts;
export type Almanac = (rules: MemberPayRules) => FactsOf;

/** Works each date out once, for all the members who rest at the same times. */
export function createAlmanac(place: Place): Almanac {
  const getCacheKey = ({ restDay, restStartsAt }: MemberPayRules): string =>
    `${restDay} ${restStartsAt}`;
  return memoize((rules: MemberPayRules) => createPages(rules, place), { getCacheKey });
}

function createPages(rules: MemberPayRules, place: Place): FactsOf {
  const restsFrom = memoize((eve: string) => restsBeginningOn(eve, rules, place));
  const nightFrom = memoize((eve: string) => ({
    from: instantAt(eve, NIGHT.from, place.timezone),
    until: instantAt(addDays(eve, 1), NIGHT.until, place.timezone),
  }));

  return memoize((date: string) => {
    const weekday = weekdayOf(date);
    const nearby = NEARBY_DAYS.map((days) => addDays(date, days));
    return {
      weekday,
      week: addDays(date, -weekday),
      holiday: holidayOn(date),
      isEve: restsFrom(date).length > 0,
      rests: nearby.flatMap(restsFrom).sort((first, second) => msBetween(second.from, first.from)),
      nights: nearby.map(nightFrom),
    };
  });
}
