import type { CorrectionRequest } from "@staff-clock/core/api/requests";
import type { Shift } from "@staff-clock/core/api/shifts";
import { MAX_SHIFT_MS } from "@staff-clock/core/shift-times";
import { addMs, dropSeconds, MINUTE_MS, msBetween } from "@staff-clock/core/time";
import type { Locked } from "../members/under-lock.ts";
import { listPendingRequests } from "../requests/find-requests.ts";
import { fileOnShift } from "../requests/make-request.ts";
import { insertRequest, supersedeRequestOn } from "../requests/request-writes.ts";
import { listShiftsIn } from "../shifts/find-shifts.ts";
import type { ArrivedScan } from "./scan-facts.ts";

const MISSING_SHIFT = { kind: "missing_shift", shiftId: null } as const;

interface HeldEnd {
  proposedEnd: Date;
  endScanId: string;
}

/** Turns a scan that cannot be applied into a request, so that a manager decides and none is lost. */
export function holdScan(locked: Locked, { id, intent, scannedAt }: ArrivedScan): Promise<unknown> {
  const minute = dropSeconds(scannedAt);
  if (intent === "out") return holdEnd(locked, { proposedEnd: minute, endScanId: id });
  return insertRequest(locked, { ...MISSING_SHIFT, proposedStart: minute, startScanId: id });
}

async function holdEnd(locked: Locked, end: HeldEnd): Promise<unknown> {
  const pending = await listPendingRequests(locked.db, locked.owner);
  const heldStart = pending.findLast((request) => isWaitingFor(end, request));
  if (heldStart) {
    return locked.db
      .updateTable("correctionRequests")
      .set(end)
      .where("id", "=", heldStart.id)
      .execute();
  }

  const shift = await findLastShiftBefore(locked, end.proposedEnd);
  if (!shift || isEndedByScan(shift, pending))
    return insertRequest(locked, { ...MISSING_SHIFT, ...end });

  const older = await supersedeRequestOn(locked, shift.id);
  const keptStart = older?.proposedStart && {
    proposedStart: older.proposedStart,
    reason: older.reason,
  };
  return fileOnShift(locked, shift, { ...keptStart, ...end });
}

function isWaitingFor(
  end: HeldEnd,
  { startScan, proposedStart, proposedEnd }: CorrectionRequest,
): boolean {
  if (!startScan || !proposedStart || proposedEnd) return false;
  const lengthMs = msBetween(proposedStart, end.proposedEnd);
  return lengthMs > 0 && lengthMs <= MAX_SHIFT_MS;
}

async function findLastShiftBefore(
  { db, owner }: Locked,
  minute: Date,
): Promise<Shift | undefined> {
  const period = { from: addMs(minute, -MAX_SHIFT_MS), until: addMs(minute, MINUTE_MS) };
  const shifts = await listShiftsIn(db, period, owner);
  return shifts.findLast(({ status }) => status !== "voided");
}

function isEndedByScan({ id, endSource }: Shift, pending: CorrectionRequest[]): boolean {
  if (endSource === "tag" || endSource === "held_scan") return true;
  return pending.some(({ shiftId, endScan }) => shiftId === id && endScan);
}
