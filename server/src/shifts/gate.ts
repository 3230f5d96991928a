import type { Shift } from "@staff-clock/core/api/shifts";
import { Refusal } from "@staff-clock/core/refusals";
import {
  checkOverlap,
  checkShiftTimes,
  type RecordedTimes,
  type ShiftTimes,
} from "@staff-clock/core/shift-times";
import { sql } from "kysely";
import type { Locked } from "../members/under-lock.ts";
import { findShift, listRecentShifts } from "./find-shifts.ts";

/** With no id, the times are those of a shift that is not on record yet. */
type Candidate = ShiftTimes & { id?: string };

export async function passGate(locked: Locked, shift: Candidate): Promise<void> {
  const refusal = checkShiftTimes(shift, await listNeighbours(locked, shift), locked.now);
  if (refusal) throw refusal;
}

export async function findOverlap(locked: Locked, shift: Candidate): Promise<Refusal | null> {
  return checkOverlap(shift, await listNeighbours(locked, shift));
}

/** Only the member's latest shift may be opened, and only if no other is open. */
export async function mayOpen({ db, owner }: Locked, shift: Shift): Promise<boolean> {
  const recent = await listRecentShifts(db, owner);
  const others = recent.filter(({ id }) => id !== shift.id);
  return others.every((other) => other.status !== "open" && other.startAt < shift.startAt);
}

export async function findUnvoidedShift({ db }: Locked, id: string): Promise<Shift> {
  const shift = await findShift(db, id);
  if (shift.status === "voided") throw new Refusal("shift_voided");
  return shift;
}

// Shifts never overlap each other, so only the last to start before this one ends can overlap it.
// Two more leave room for the shift itself, and for one that starts just as it ends.
const NEIGHBOURS = 3;

async function listNeighbours({ db, owner }: Locked, shift: Candidate): Promise<RecordedTimes[]> {
  const neighbours = await db
    .selectFrom("shifts")
    .select(["id", "startAt", "endAt", "claimedEndAt"])
    .where("memberId", "=", owner.memberId)
    .where("status", "<>", sql.lit("voided"))
    .where("startAt", "<=", shift.endAt ?? shift.startAt)
    .orderBy("startAt", "desc")
    .limit(sql.lit(NEIGHBOURS))
    .execute();
  return neighbours.filter(({ id }) => id !== shift.id);
}
