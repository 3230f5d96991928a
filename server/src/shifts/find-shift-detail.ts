import type { ClockEvent, ShiftDetail } from "@staff-clock/core/api/shifts";
import { isLate } from "@staff-clock/core/scan-time";
import { listChangesOn } from "../changes/find-changes.ts";
import type { Db } from "../db/database.ts";
import { listRequestsOn } from "../requests/find-requests.ts";
import { findShift } from "./find-shifts.ts";

export async function findShiftDetail(db: Db, id: string): Promise<ShiftDetail> {
  const [shift, events, requests, changes] = await Promise.all([
    findShift(db, id),
    listEvents(db, id),
    listRequestsOn(db, id),
    listChangesOn(db, id),
  ]);
  return { ...shift, events, requests, changes };
}

async function listEvents(db: Db, shiftId: string): Promise<ClockEvent[]> {
  const events = await db
    .selectFrom("clockEvents")
    .innerJoin("tags", "tags.id", "clockEvents.tagId")
    .select(["clockEvents.id", "kind", "tags.label as tagLabel", "scannedAt", "serverTime"])
    .where("shiftId", "=", shiftId)
    .orderBy("scannedAt")
    .execute();
  return events.map((event) => ({ ...event, late: isLate(event.scannedAt, event.serverTime) }));
}
