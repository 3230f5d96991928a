import { instantsShowing } from "@staff-clock/core/calendar";
import { addMs, DAY_MS, HOUR_MS, msBetween } from "@staff-clock/core/time";

// Further from the expected time than this, a slip of the finger is likelier than a night shift.
const NEAR_MS = 8 * HOUR_MS;

export interface Bounds {
  min?: Date;
  max: Date;
}

/**
 * What a picked time of day can mean. Someone who started at 20:00 and picks 02:00 means the next
 * day, so a time moves to the neighbouring date if that brings it in bounds and near the expected.
 */
export function meaningsOfTime(
  wall: Date,
  zone: string,
  { min, max }: Bounds,
  expected: Date,
): Date[] {
  function isLikely(instant: Date): boolean {
    if (!min || instant <= min || instant > max) return false;
    return Math.abs(msBetween(expected, instant)) <= NEAR_MS;
  }

  const onOtherDates = [DAY_MS, -DAY_MS].map((ms) => instantsShowing(addMs(wall, ms), zone));
  return onOtherDates.find((instants) => instants.some(isLikely)) ?? instantsShowing(wall, zone);
}
