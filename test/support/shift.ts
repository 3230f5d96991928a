import { shiftOpenedBy } from "@staff-clock/core/scan-effects";
import { randomUUID } from "node:crypto";

/** A shift as the API gives it: closed if it has an end, and otherwise open. */
export function aShift(startAt, endAt = null, changes = {}) {
  const owner = { id: randomUUID(), workplaceId: "cafe", memberId: "dana", displayName: "Dana" };
  const open = shiftOpenedBy({ scannedAt: startAt, late: false }, owner);
  return { ...open, ...(endAt && { status: "closed", endAt, endSource: "tag" }), ...changes };
}
