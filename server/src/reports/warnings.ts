import type { Change } from "@staff-clock/core/api/changes";
import type { Warning } from "@staff-clock/core/api/reports";
import { dateToShow, type CorrectionRequest } from "@staff-clock/core/api/requests";
import type { Shift } from "@staff-clock/core/api/shifts";
import { isWithin, type Period } from "@staff-clock/core/calendar";
import { MAX_SHIFT_MS } from "@staff-clock/core/shift-times";
import { addMs, msBetween } from "@staff-clock/core/time";

interface Unsettled {
  /** Those of the month. */
  shifts: Shift[];
  /** Those of any month. */
  requests: CorrectionRequest[];
  disputes: Change[];
}

/** A request or dispute that could move hours across a month's edge warns in both months. */
export function warningsFor(period: Period, { shifts, requests, disputes }: Unsettled): Warning[] {
  const isInMonth = (at?: Date | null): boolean => Boolean(at && isWithin(period, at));
  const warnings = [
    ...shifts.filter(isUnfinishedAndUnclaimed).map(shiftWarning),
    ...requests.filter((request) => possibleStarts(request).some(isInMonth)).map(requestWarning),
    ...disputes
      .filter(({ shiftStart, start }) => [shiftStart, start?.from].some(isInMonth))
      .map(disputeWarning),
  ];
  return warnings.toSorted((first, second) => msBetween(second.at, first.at));
}

/** A claimed shift is warned of through its request. */
function isUnfinishedAndUnclaimed({ status, claimedEndAt }: Shift): boolean {
  return status === "open" || (status === "pending_exit" && !claimedEndAt);
}

function possibleStarts({
  shiftStart,
  proposedStart,
  proposedEnd,
}: CorrectionRequest): (Date | null)[] {
  if (shiftStart || proposedStart || !proposedEnd) return [shiftStart, proposedStart];
  return [addMs(proposedEnd, -MAX_SHIFT_MS), proposedEnd];
}

function shiftWarning({ id, status, memberId, displayName, startAt }: Shift): Warning {
  const kind = status === "open" ? "open_shift" : "needs_exit_time";
  return { kind, memberId, displayName, shiftId: id, at: startAt };
}

function requestWarning(request: CorrectionRequest): Warning {
  const { memberId, displayName, shiftId } = request;
  const kind = request.shiftEnd ? "pending_correction" : "pending_shift";
  return { kind, memberId, displayName, shiftId, at: dateToShow(request) };
}

function disputeWarning({ memberId, displayName, shiftId, shiftStart }: Change): Warning {
  return { kind: "open_dispute", memberId, displayName, shiftId, at: shiftStart };
}
