import { IANAZone } from "luxon";
import { DAY_MS } from "./time.ts";

const offsetsAtUtcMidnight = new Map<string, number>();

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
  const key = `${zone} ${day}`;
  const known = offsetsAtUtcMidnight.get(key);
  if (known !== undefined) return known;

  const offset = IANAZone.create(zone).offset(day * DAY_MS);
  offsetsAtUtcMidnight.set(key, offset);
  return offset;
}
