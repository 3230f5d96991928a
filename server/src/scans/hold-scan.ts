import type { CorrectionRequest } from "@staff-clock/core/api/requests";
import type { Shift } from "@staff-clock/core/api/shifts";
import { MAX_SHIFT_MS } from "@staff-clock/core/shift-times";
import { addMs, dropSeconds, MINUTE_MS, msBetween } from "@staff-clock/core/time";
import type { Locked } from "../members/under-lock.ts";
import { listPendingRequests } from "../requests/find-requests.ts";
import { fileOnShift } from "../requests/make-request.ts";
import { insertRequest, supersedeRequestOn } from "../requests/request-writes.ts";
import { listShiftsIn } from "../shifts/find-shifts.ts";
import { stopWithNoEnd } from "../shifts/shift-writes.ts";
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
  const shift = await findLastShiftBefore(locked, end.proposedEnd);
  const heldStart = pending.findLast((request) => isWaitingFor(end, request));
  if (heldStart) return completePair(locked, heldStart, end, shift);
  if (shift && !isEndedByScan(shift, pending)) return proposeEnd(locked, shift, end);
  return insertRequest(locked, { ...MISSING_SHIFT, ...end });
}

async function completePair(
  { db }: Locked,
  heldStart: CorrectionRequest,
  end: HeldEnd,
  shift: Shift | undefined,
): Promise<void> {
  await db.updateTable("correctionRequests").set(end).where("id", "=", heldStart.id).execute();
  // The employee has left. A shift that stayed open would be closed by a later shift's exit.
  if (shift?.status === "open") await stopWithNoEnd(db, shift);
}

async function proposeEnd(locked: Locked, shift: Shift, end: HeldEnd): Promise<unknown> {
  const { proposedStart, reason } = (await supersedeRequestOn(locked, shift.id)) ?? {};
  const keepsStart = proposedStart && proposedStart < end.proposedEnd;
  return fileOnShift(locked, shift, keepsStart ? { proposedStart, reason, ...end } : end);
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
