import type { CorrectionRequest, Proposal } from "@staff-clock/core/api/requests";
import type { Shift } from "@staff-clock/core/api/shifts";
import { Refusal } from "@staff-clock/core/refusals";
import { isSameTime } from "@staff-clock/core/time";
import type { Locked } from "../members/under-lock.ts";
import { findOverlap, findUnvoidedShift, passGate } from "../shifts/gate.ts";
import { updateShift } from "../shifts/shift-writes.ts";
import { insertRequest, supersede, supersedeRequestOn, type Draft } from "./request-writes.ts";

export async function claimExit(
  locked: Locked,
  shiftId: string,
  proposal: Proposal,
): Promise<CorrectionRequest> {
  const shift = await findUnvoidedShift(locked, shiftId);
  if (shift.status === "closed") throw new Refusal("shift_closed");
  return propose(locked, shift, proposal);
}

export async function requestCorrection(
  locked: Locked,
  shiftId: string,
  proposal: Proposal,
): Promise<CorrectionRequest> {
  return propose(locked, await findUnvoidedShift(locked, shiftId), proposal);
}

export async function requestMissingShift(
  locked: Locked,
  { startAt, endAt, reason }: { startAt: Date; endAt: Date; reason: string },
): Promise<CorrectionRequest> {
  await passGate(locked, { startAt, endAt });
  // A repeat after a lost reply, or the rest of a held scan's shift, is not a second shift.
  const older = await supersede(
    locked,
    ({ shiftId, proposedStart, proposedEnd }) =>
      !shiftId && (isSameTime(proposedStart, startAt) || isSameTime(proposedEnd, endAt)),
  );
  const draft = withScansOf(older, { proposedStart: startAt, proposedEnd: endAt, reason });
  return insertRequest(locked, { ...draft, kind: "missing_shift", shiftId: null });
}

async function propose(
  locked: Locked,
  shift: Shift,
  proposal: Proposal,
): Promise<CorrectionRequest> {
  const older = await supersedeRequestOn(locked, shift.id);
  const startAt = proposal.startAt ?? older?.proposedStart ?? shift.startAt;
  const endAt = proposal.endAt ?? older?.proposedEnd ?? shift.endAt;
  await passGate(locked, { id: shift.id, startAt, endAt });

  const proposedStart = isSameTime(startAt, shift.startAt) ? null : startAt;
  const proposedEnd = isSameTime(endAt, shift.endAt) ? null : endAt;
  if (!proposedStart && !proposedEnd) throw new Refusal("nothing_changed");
  const draft = { proposedStart, proposedEnd, reason: proposal.reason || null };
  return fileOnShift(locked, shift, withScansOf(older, draft));
}

/** A time that a newer request keeps is still the held scan's, and not the employee's own. */
function withScansOf(older: CorrectionRequest | undefined, draft: Draft): Draft {
  const keepsStart = isSameTime(older?.proposedStart, draft.proposedStart);
  const keepsEnd = isSameTime(older?.proposedEnd, draft.proposedEnd);
  return {
    ...draft,
    startScanId: keepsStart ? older?.startScan?.id : null,
    endScanId: keepsEnd ? older?.endScan?.id : null,
  };
}

/** A request that names the end of an unfinished shift is a claim, and stops that shift. */
export async function fileOnShift(
  locked: Locked,
  shift: Shift,
  draft: Draft,
): Promise<CorrectionRequest> {
  const claimedEndAt = shift.status === "closed" ? null : draft.proposedEnd;
  if (claimedEndAt) await stopShift(locked, shift, claimedEndAt);
  const kind = claimedEndAt ? "exit_claim" : "correction";
  return insertRequest(locked, { ...draft, kind, shiftId: shift.id });
}

async function stopShift(locked: Locked, shift: Shift, claimedEndAt: Date): Promise<void> {
  // Until it is decided, the shift covers from its recorded start, whatever start is proposed.
  const overlap = await findOverlap(locked, { ...shift, endAt: claimedEndAt });
  if (overlap) throw overlap;
  await updateShift(locked.db, { ...shift, status: "pending_exit", claimedEndAt });
}
