import type { Shift, TimeSource } from "@staff-clock/core/api/shifts";
import { isSameTime } from "@staff-clock/core/time";

// A time that does not change keeps its source.

export function withStart(
  shift: Shift,
  startAt: Date | null | undefined,
  source: TimeSource,
): Shift {
  if (!startAt || isSameTime(startAt, shift.startAt)) return shift;
  return { ...shift, startAt, startSource: source, startSyncedLate: false };
}

/** Giving an end closes the shift. */
export function withEnd(shift: Shift, endAt: Date | null | undefined, source: TimeSource): Shift {
  if (!endAt || isSameTime(endAt, shift.endAt)) return shift;
  return { ...reopened(shift), status: "closed", endAt, endSource: source };
}

export function reopened(shift: Shift): Shift {
  const noEnd = { endAt: null, endSource: null, endSyncedLate: false, claimedEndAt: null };
  return { ...shift, ...noEnd, status: "open" };
}
