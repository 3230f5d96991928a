import { Refusal } from "./refusals.ts";
import { addMs, DAY_MS, MINUTE_MS, msBetween } from "./time.ts";

export const MAX_SHIFT_MS = DAY_MS;

export interface ShiftTimes {
  startAt: Date;
  endAt: Date | null;
}

export interface RecordedTimes extends ShiftTimes {
  id: string;
  claimedEndAt: Date | null;
}

/**
 * The one gate that every write of shift times passes.
 * `others` are the same member's other shifts, without the voided ones.
 */
export function checkShiftTimes(
  times: ShiftTimes,
  others: RecordedTimes[],
  now: Date,
): Refusal | null {
  return checkOwnTimes(times, now) ?? checkOverlap(times, others);
}

function checkOwnTimes({ startAt, endAt }: ShiftTimes, now: Date): Refusal | null {
  if (startAt > now) return new Refusal("time_in_future", { field: "startAt" });
  if (!endAt) return null;

  const field = "endAt";
  if (endAt > now) return new Refusal("time_in_future", { field });
  if (endAt <= startAt) return new Refusal("end_not_after_start", { field });
  if (msBetween(startAt, endAt) > MAX_SHIFT_MS) return new Refusal("shift_too_long", { field });
  return null;
}

export function checkOverlap(times: ShiftTimes, others: RecordedTimes[]): Refusal | null {
  const until = times.endAt ?? endOfFirstMinute(times);
  const other = others.find((each) => each.startAt < until && times.startAt < coveredUntil(each));
  if (!other) return null;

  return new Refusal("shift_overlaps", {
    field: other.startAt <= times.startAt ? "startAt" : "endAt",
    otherShift: { id: other.id, startAt: other.startAt, endAt: other.endAt ?? other.claimedEndAt },
  });
}

/** An unfinished shift covers its first minute, or up to its claimed end. */
function coveredUntil(shift: RecordedTimes): Date {
  if (shift.endAt) return shift.endAt;
  if (shift.claimedEndAt && shift.claimedEndAt > shift.startAt) return shift.claimedEndAt;
  return endOfFirstMinute(shift);
}

function endOfFirstMinute({ startAt }: ShiftTimes): Date {
  return addMs(startAt, MINUTE_MS);
}
