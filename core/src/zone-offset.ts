import { IANAZone } from "luxon";
import { DAY_MS } from "./time.ts";

/** By zone, then by the number of days since 1970. */
const offsetsAtUtcMidnight: Record<string, Map<number, number>> = {};

/**
 * The zone's offset from UTC in minutes. Asking Intl is slow and a report asks thousands of times,
 * so only the days on which the clocks change are asked about more than once.
 */
export function zoneOffset(instant: Date, zone: string): number {
  const day = Math.floor(instant.getTime() / DAY_MS);
  const offset = offsetAtUtcMidnight(day, zone);
  if (offset === offsetAtUtcMidnight(day + 1, zone)) return offset;
  return IANAZone.create(zone).offset(instant.getTime());
}

function offsetAtUtcMidnight(day: number, zone: string): number {
  const known = (offsetsAtUtcMidnight[zone] ??= new Map<number, number>());
  const offset = known.get(day) ?? IANAZone.create(zone).offset(day * DAY_MS);
  known.set(day, offset);
  return offset;
}
