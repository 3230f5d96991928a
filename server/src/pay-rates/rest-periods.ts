import { WEEKLY_REST_MS, type MemberPayRules } from "@staff-clock/core/api/pay-rules";
import { addDays, instantAt, weekdayOf, WEEKDAYS, type Period } from "@staff-clock/core/calendar";
import { addMs } from "@staff-clock/core/time";
import { holidayOn } from "./holidays.ts";
import { entryOn, nightfallOn, type Place } from "./sun.ts";

const OTHER_REST_DAYS_START_AT = "18:00";
const INDEPENDENCE_DAY_STARTS_AT = "20:00";

/** The weekly rest and the holiday that begin on this date's evening, where there are any. */
export function restsBeginningOn(eve: string, rules: MemberPayRules, place: Place): Period[] {
  return [weeklyRestFrom(eve, rules, place), holidayFrom(eve, place)].filter(
    (period) => period !== null,
  );
}

function weeklyRestFrom(eve: string, rules: MemberPayRules, place: Place): Period | null {
  if (weekdayOf(addDays(eve, 1)) !== rules.restDay) return null;

  const fixedTime =
    rules.restDay === WEEKDAYS.saturday ? rules.restStartsAt : OTHER_REST_DAYS_START_AT;
  const from = fixedTime ? instantAt(eve, fixedTime, place.timezone) : entryOn(eve, place);
  return { from, until: addMs(from, WEEKLY_REST_MS) };
}

function holidayFrom(eve: string, place: Place): Period | null {
  const date = addDays(eve, 1);
  const holiday = holidayOn(date);
  if (!holiday) return null;
  if (holiday !== "independence_day") {
    return { from: entryOn(eve, place), until: nightfallOn(date, place) };
  }

  const evening = (day: string): Date => instantAt(day, INDEPENDENCE_DAY_STARTS_AT, place.timezone);
  return { from: evening(eve), until: evening(date) };
}
