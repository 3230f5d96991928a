import type { Period } from "@staff-clock/core/calendar";
import { MINUTE_MS } from "@staff-clock/core/time";

/** How many minutes of the work fall in the periods, which are in order and may overlap. */
export function minutesWithin(periods: Period[], work: Period): number {
  let countedUpTo = work.from.getTime();
  let countedMs = 0;
  for (const period of periods) {
    const from = Math.max(period.from.getTime(), countedUpTo);
    const until = Math.min(period.until.getTime(), work.until.getTime());
    if (until <= from) continue;
    countedMs += until - from;
    countedUpTo = until;
  }
  return countedMs / MINUTE_MS;
}
