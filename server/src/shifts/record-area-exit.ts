import { timeScan, type PhoneTimes } from "@staff-clock/core/scan-time";
import { findMember } from "../members/find-member.ts";
import type { Locked } from "../members/under-lock.ts";
import { notify } from "../notifications/notify.ts";
import { findShift } from "./find-shifts.ts";
import { updateShift } from "./shift-writes.ts";

/** Only a shift's first exit, only while it is open, and only with consent. It closes nothing. */
export async function recordAreaExit(
  locked: Locked,
  shiftId: string,
  exit: PhoneTimes,
): Promise<void> {
  const { db, now, owner } = locked;
  const shift = await findShift(db, shiftId);
  const { locationConsent } = await findMember(db, owner.memberId);
  if (shift.status !== "open" || shift.leftAreaAt || locationConsent !== "granted") return;

  const leftAreaAt = timeScan(exit, now).scannedAt;
  if (leftAreaAt < shift.startAt) return;
  await updateShift(db, { ...shift, leftAreaAt });
  await notify(locked, "left_area", { shiftId, at: leftAreaAt });
}
