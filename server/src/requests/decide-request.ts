import { dateToShow, type CorrectionRequest, type Decision } from "@staff-clock/core/api/requests";
import type { Shift } from "@staff-clock/core/api/shifts";
import { parseOrRefuse, Refusal } from "@staff-clock/core/refusals";
import { reasonSchema } from "@staff-clock/core/typed-input";
import { saveChange, saveEdit } from "../changes/save-change.ts";
import type { Locked } from "../members/under-lock.ts";
import { notify } from "../notifications/notify.ts";
import { findShift } from "../shifts/find-shifts.ts";
import { mayOpen, passGate } from "../shifts/gate.ts";
import { updateShift } from "../shifts/shift-writes.ts";
import { reopened } from "../shifts/with-times.ts";
import { hasOtherTimes, shiftAsApproved } from "./approved-shift.ts";
import { findRequest } from "./find-requests.ts";

type SignedDecision = Decision & { actorId: string; reason: string | null };

export async function decideRequest(
  locked: Locked,
  actorId: string,
  id: string,
  decision: Decision,
): Promise<CorrectionRequest> {
  const request = await findPendingRequest(locked, id);
  const needsReason = !decision.approve || hasOtherTimes(request, decision);
  if (needsReason) parseOrRefuse(reasonSchema, decision.reason, { field: "reason" });

  const signed = { ...decision, actorId, reason: decision.reason || null };
  await (decision.approve ? approve(locked, request, signed) : reject(locked, request, signed));
  return findRequest(locked.db, id);
}

/** The employee takes a request back. It stays on record. */
export async function withdrawRequest(locked: Locked, id: string): Promise<void> {
  const { db, now } = locked;
  const { shiftId } = await findPendingRequest(locked, id);
  await db
    .updateTable("correctionRequests")
    .set({ state: "withdrawn", decidedAt: now })
    .where("id", "=", id)
    .execute();
  if (!shiftId) return;
  const shift = await withoutClaim(locked, await findShift(db, shiftId));
  await updateShift(db, shift);
}

async function findPendingRequest({ db }: Locked, id: string): Promise<CorrectionRequest> {
  const request = await findRequest(db, id);
  const decidedBy = request.decidedByName;
  if (decidedBy) throw new Refusal("request_decided", { decidedBy });
  if (request.state !== "pending") throw new Refusal("request_superseded");
  return request;
}

async function approve(
  locked: Locked,
  request: CorrectionRequest,
  decision: SignedDecision,
): Promise<void> {
  const before = request.shiftId ? await findShift(locked.db, request.shiftId) : null;
  const after = shiftAsApproved(before, request, decision);
  if (after === before && hasOtherTimes(request, decision)) throw new Refusal("nothing_changed");
  await passGate(locked, after);
  // First, or the edit below would supersede this very request.
  await markDecided(locked, request, decision);

  if (hasOtherTimes(request, decision)) {
    await saveEdit(locked, { ...decision, before, after });
  } else {
    await saveChange(locked, "approved", { ...decision, before, after });
    await notify(locked, "request_approved", { shiftId: after.id, at: after.startAt });
  }
  if (!before) await linkToShift(locked, request, after);
}

async function reject(
  locked: Locked,
  request: CorrectionRequest,
  decision: SignedDecision,
): Promise<void> {
  const { shiftId } = request;
  await markDecided(locked, request, decision);
  await notify(locked, "request_rejected", { shiftId, at: dateToShow(request) });
  if (!shiftId) return;

  const before = await findShift(locked.db, shiftId);
  const after = await withoutClaim(locked, before);
  await saveChange(locked, "rejected", { ...decision, before, after });
}

/** The shift opens again if it may. Otherwise it needs an exit time. */
async function withoutClaim(locked: Locked, shift: Shift): Promise<Shift> {
  const reopens = shift.claimedEndAt && (await mayOpen(locked, shift));
  return reopens ? reopened(shift) : { ...shift, claimedEndAt: null };
}

async function markDecided(
  { db, now }: Locked,
  { id }: CorrectionRequest,
  decision: SignedDecision,
): Promise<void> {
  const state = decision.approve ? "approved" : "rejected";
  await db
    .updateTable("correctionRequests")
    .set({ state, decidedBy: decision.actorId, decisionReason: decision.reason, decidedAt: now })
    .where("id", "=", id)
    .execute();
}

async function linkToShift({ db }: Locked, { id }: CorrectionRequest, shift: Shift): Promise<void> {
  await db
    .updateTable("correctionRequests")
    .set({ shiftId: shift.id })
    .where("id", "=", id)
    .execute();
}
