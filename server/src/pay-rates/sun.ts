import type { Workplace } from "@staff-clock/core/api/workplaces";
import { instantAt } from "@staff-clock/core/calendar";
import { addMs, dropSeconds, MINUTE_MS } from "@staff-clock/core/time";
import { addTime, getTimes } from "suncalc";

export type Place = Pick<Workplace, "lat" | "lng" | "timezone">;

const ENTRY_BEFORE_SUNSET_MS = 20 * MINUTE_MS;
const NIGHTFALL_DEGREES = -8.5;
// For a pin that was dropped so far north that the sun does not set.
const EVENING = "18:00";

addTime(NIGHTFALL_DEGREES, "daybreak", "nightfall");

/** When a Shabbat or holiday begins, on its eve. */
export function entryOn(date: string, place: Place): Date {
  return addMs(sunTime("sunset", date, place), -ENTRY_BEFORE_SUNSET_MS);
}

export function nightfallOn(date: string, place: Place): Date {
  return sunTime("nightfall", date, place);
}

function sunTime(name: "sunset" | "nightfall", date: string, { lat, lng, timezone }: Place): Date {
  const time = getTimes(instantAt(date, "12:00", timezone), lat, lng)[name];
  return time instanceof Date ? dropSeconds(time) : instantAt(date, EVENING, timezone);
}
