import { instantsShowing, wallClock } from "@staff-clock/core/calendar";
import { addMs, DAY_MS, HOUR_MS, msBetween } from "@staff-clock/core/time";

// Further from the expected time than this, a slip of the finger is likelier than a night shift.
const NEAR_MS = 8 * HOUR_MS;
const LONGEST_LIKELY_SHIFT_MS = 16 * HOUR_MS;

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

/** When the start moves to another day, the end keeps its time of day and comes along. */
export function endFollowing(startAt: Date, endAt: Date, zone: string): Date {
  const daysOff = Math.floor(msBetween(startAt, endAt) / DAY_MS);
  if (daysOff === 0) return endAt;
  const [moved] = instantsShowing(addMs(wallClock(endAt, zone), -daysOff * DAY_MS), zone);
  return moved && msBetween(startAt, moved) <= LONGEST_LIKELY_SHIFT_MS ? moved : endAt;
}
