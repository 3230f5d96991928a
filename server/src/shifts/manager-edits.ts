import type { CorrectionRequest } from "@staff-clock/core/api/requests";
import type { NewShift, Shift, ShiftEdit } from "@staff-clock/core/api/shifts";
import { Refusal } from "@staff-clock/core/refusals";
import { openShiftAt } from "@staff-clock/core/scan-effects";
import { randomUUID } from "node:crypto";
import { saveEdit } from "../changes/save-change.ts";
import { findMember } from "../members/find-member.ts";
import type { Locked } from "../members/under-lock.ts";
import { supersede } from "../requests/request-writes.ts";
import { findUnvoidedShift, mayOpen, passGate } from "./gate.ts";
import { byManager, reopened, withEnd, withStart } from "./with-times.ts";

export async function addShift(locked: Locked, actorId: string, added: NewShift): Promise<Shift> {
  const open = openShiftAt(added.startAt, "manager", { ...locked.owner, id: randomUUID() });
  const after = withEnd(open, byManager(added.endAt));
  await passGate(locked, after);
  if (after.status === "open") await checkMayOpen(locked, after);
  await supersede(locked, (request) => isGrantedBy(after, request));
  return saveEdit(locked, { actorId, reason: added.reason, before: null, after });
}

export async function editShift(
  locked: Locked,
  actorId: string,
  id: string,
  edit: ShiftEdit,
): Promise<Shift> {
  const before = await findUnvoidedShift(locked, id);
  const isReopening = before.status === "closed" && edit.endAt === null;
  const ended = isReopening ? reopened(before) : withEnd(before, byManager(edit.endAt));
  const after = withStart(ended, byManager(edit.startAt));
  if (after === before) throw new Refusal("nothing_changed");

  await passGate(locked, after);
  if (isReopening) await checkMayOpen(locked, after);
  return saveEdit(locked, { actorId, reason: edit.reason, before, after });
}

export async function voidShift(
  locked: Locked,
  actorId: string,
  id: string,
  reason: string,
): Promise<Shift> {
  const before = await findUnvoidedShift(locked, id);
  return saveEdit(locked, { actorId, reason, before, after: { ...before, status: "voided" } });
}

async function checkMayOpen(locked: Locked, shift: Shift): Promise<void> {
  // Someone who was removed could never scan out.
  const { status } = await findMember(locked.db, shift.memberId);
  if (status === "removed") throw new Refusal("not_active", { field: "endAt" });
  if (!(await mayOpen(locked, shift))) throw new Refusal("cannot_stay_open", { field: "endAt" });
}

/** A request for a missing shift has nothing left to ask once all its hours have been added. */
function isGrantedBy({ startAt, endAt }: Shift, request: CorrectionRequest): boolean {
  if (request.shiftId || !endAt) return false;
  const times = [request.proposedStart, request.proposedEnd];
  return times.every((time) => !time || (startAt <= time && time <= endAt));
}
