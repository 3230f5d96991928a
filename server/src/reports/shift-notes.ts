import type { ShiftNote } from "@staff-clock/core/api/reports";
import { zoneOffset } from "@staff-clock/core/zone-offset";
import type { ClosedShift } from "./totals.ts";

export function notesOn(shift: ClosedShift, zone: string): ShiftNote[] {
  const notes: ShiftNote[] = [];
  if (shift.startSyncedLate) notes.push("start_synced_late");
  if (shift.endSyncedLate) notes.push("end_synced_late");
  if (zoneOffset(shift.startAt, zone) !== zoneOffset(shift.endAt, zone)) notes.push("clock_change");
  return notes;
}
