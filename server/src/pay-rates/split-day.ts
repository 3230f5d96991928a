import type { Period } from "@staff-clock/core/calendar";
import { noMinutes, type MinutesByRate, type Rate } from "@staff-clock/core/rates";
import { addMs, MINUTE_MS, minutesBetween } from "@staff-clock/core/time";
import { minutesWithin } from "./periods.ts";
import type { DatedShift } from "./work-days.ts";

const FIRST_OVERTIME_MINUTES = 120;

/** A work day's minutes fill these in time order. */
interface Tier {
  rate: Rate;
  rateInRest: Rate;
  minutesLeft: number;
}

export interface RatedShift {
  date: string;
  minutesByRate: MinutesByRate;
}

export function splitDay(
  shifts: DatedShift[],
  regularMinutes: number,
  restsNear: (date: string) => Period[],
): RatedShift[] {
  const tiers: Tier[] = [
    { rate: "regular", rateInRest: "rest150", minutesLeft: regularMinutes },
    { rate: "overtime125", rateInRest: "rest175", minutesLeft: FIRST_OVERTIME_MINUTES },
    { rate: "overtime150", rateInRest: "rest200", minutesLeft: Infinity },
  ];
  return shifts.map((shift) => ({
    date: shift.date,
    minutesByRate: fillTiers(tiers, shift, restsNear(shift.date)),
  }));
}

function fillTiers(tiers: Tier[], { startAt, endAt }: DatedShift, rests: Period[]): MinutesByRate {
  const minutesByRate = noMinutes();
  let from = startAt;
  for (const tier of tiers) {
    const minutes = Math.min(tier.minutesLeft, minutesBetween(from, endAt));
    const until = addMs(from, minutes * MINUTE_MS);
    const inRest = minutesWithin(rests, { from, until });
    minutesByRate[tier.rate] = minutes - inRest;
    minutesByRate[tier.rateInRest] = inRest;
    tier.minutesLeft -= minutes;
    from = until;
  }
  return minutesByRate;
}
