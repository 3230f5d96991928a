import type { PayRules } from "@staff-clock/core/api/pay-rules";
import { sumBy } from "es-toolkit";
import type { FactsOf } from "./almanac.ts";
import { minutesWithin } from "./periods.ts";
import type { WorkDay } from "./work-days.ts";

// In minutes.
const SIX_DAY_NORM = 480;
const FIVE_DAY_NORM = 516;
const SHORT_DAY_NORM = 456;
const NIGHT_OR_EVE_NORM = 420;
const NIGHT_MINUTES_THAT_MAKE_A_NIGHT = 120;

/** How many of a work day's minutes may be regular. */
export function dailyNorm(day: WorkDay, rules: PayRules, factsOf: FactsOf): number {
  const { isEve, weekday } = factsOf(day.date);
  const nightMinutes = sumBy(day.shifts, ({ date, startAt, endAt }) =>
    minutesWithin(factsOf(date).nights, { from: startAt, until: endAt }),
  );

  if (isEve || nightMinutes >= NIGHT_MINUTES_THAT_MAKE_A_NIGHT) return NIGHT_OR_EVE_NORM;
  if (rules.daysPerWeek === 6) return SIX_DAY_NORM;
  return weekday === rules.shortDay ? SHORT_DAY_NORM : FIVE_DAY_NORM;
}
