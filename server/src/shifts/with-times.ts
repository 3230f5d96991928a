import type { Shift, TimeSource } from "@staff-clock/core/api/shifts";
import { isSameTime } from "@staff-clock/core/time";

export interface SourcedTime {
  at: Date | null | undefined;
  source: TimeSource;
  late: boolean;
}

export function byManager(at: SourcedTime["at"]): SourcedTime {
  return { at, source: "manager", late: false };
}

/** A time that does not change keeps its source. */
export function withStart(shift: Shift, { at, source, late }: SourcedTime): Shift {
  if (!at || isSameTime(at, shift.startAt)) return shift;
  return { ...shift, startAt: at, startSource: source, startSyncedLate: late };
}

/** Giving an end closes the shift. */
export function withEnd(shift: Shift, { at, source, late }: SourcedTime): Shift {
  if (!at || isSameTime(at, shift.endAt)) return shift;
  const end = { endAt: at, endSource: source, endSyncedLate: late, claimedEndAt: null };
  return { ...shift, ...end, status: "closed" };
}

export function reopened(shift: Shift): Shift {
  const noEnd = { endAt: null, endSource: null, endSyncedLate: false, claimedEndAt: null };
  return { ...shift, ...noEnd, status: "open" };
}
