import type { ShiftNote } from "@staff-clock/core/api/reports";
import type { TimeSource } from "@staff-clock/core/api/shifts";
import type { Period } from "@staff-clock/core/calendar";
import { zoneOffset } from "@staff-clock/core/zone-offset";
import { sql } from "kysely";
import type { Db } from "../db/database.ts";
import type { ClosedShift } from "../shifts/closed-shifts.ts";

/** What the log adds to the notes, by shift. Most shifts have no entry. */
export type LogMarks = Map<string, { disputed: boolean; selfApproved: boolean }>;

export async function findLogMarks(
  db: Db,
  workplaceId: string,
  { from, until }: Period,
): Promise<LogMarks> {
  const disputed = sql`employee_response = 'disputed'`;
  const byOwner = sql`actor_member = entry.member_id`;
  const marks = await db
    .selectFrom("auditEntries as entry")
    .innerJoin("shifts", "shifts.id", "entry.shiftId")
    .select("shiftId")
    .select(sql<boolean>`bool_or(${disputed})`.as("disputed"))
    .select(sql<boolean>`bool_or(${byOwner} and action <> 'rejected')`.as("selfApproved"))
    .where("entry.workplaceId", "=", workplaceId)
    .where(sql<boolean>`(${disputed} or ${byOwner})`)
    .where("startAt", ">=", from)
    .where("startAt", "<", until)
    .groupBy("shiftId")
    .execute();
  return new Map(marks.map((mark) => [mark.shiftId, mark]));
}

export function notesOn(shift: ClosedShift, marks: LogMarks, zone: string): ShiftNote[] {
  const notes: ShiftNote[] = [];
  if (isByHand(shift.startSource)) notes.push("start_by_hand");
  if (isByHand(shift.endSource)) notes.push("end_by_hand");
  if (shift.startSyncedLate) notes.push("start_synced_late");
  if (shift.endSyncedLate) notes.push("end_synced_late");
  if ([shift.startSource, shift.endSource].includes("held_scan")) notes.push("held_scan");
  if (marks.get(shift.id)?.disputed) notes.push("disputed");
  if (marks.get(shift.id)?.selfApproved) notes.push("self_approved");
  if (zoneOffset(shift.startAt, zone) !== zoneOffset(shift.endAt, zone)) notes.push("clock_change");
  return notes;
}

function isByHand(source: TimeSource | null): boolean {
  return source === "manager" || source === "employee_claim";
}
