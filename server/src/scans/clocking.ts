import type { Shift } from "@staff-clock/core/api/shifts";
import { shiftClosedBy, shiftOpenedBy } from "@staff-clock/core/scan-effects";
import type { Compilable } from "kysely";
import type { Locked } from "../members/under-lock.ts";
import { shiftInsert, shiftUpdate, stopWithNoEnd } from "../shifts/shift-writes.ts";
import type { PlacedScan } from "./scan-facts.ts";

export interface Effect {
  shift: Shift | null;
  /** Left for the caller to send in one round trip with the verdict. */
  writes: Compilable[];
}

export async function clockIn(
  locked: Locked,
  scan: PlacedScan,
  forgotten: Shift | null,
): Promise<Effect> {
  const { db, now, owner } = locked;
  if (forgotten) await stopWithNoEnd(db, forgotten);

  // The shift takes the scan's id, so that a phone can name a shift that it opened offline.
  const shift = shiftOpenedBy(scan, { ...owner, id: scan.id });
  return { shift, writes: [shiftInsert(db, shift, now), eventInsert(locked, scan, shift)] };
}

export function clockOut(locked: Locked, scan: PlacedScan, openShift: Shift): Effect {
  const shift = shiftClosedBy(scan, openShift);
  return { shift, writes: [shiftUpdate(locked.db, shift), eventInsert(locked, scan, shift)] };
}

function eventInsert({ db }: Locked, scan: PlacedScan, shift: Shift): Compilable {
  const { intent: kind, tagId, deviceTime, serverTime, scannedAt } = scan;
  return db
    .insertInto("clockEvents")
    .values({ shiftId: shift.id, kind, tagId, deviceTime, serverTime, scannedAt });
}
