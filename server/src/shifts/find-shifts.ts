import { shiftSchema, type Shift } from "@staff-clock/core/api/shifts";
import type { Period } from "@staff-clock/core/calendar";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Db } from "../db/database.ts";
import type { Tables } from "../db/tables.ts";

// Named, since a prepared `select *` breaks when a newer server adds a column.
const SHIFT_COLUMNS = shiftSchema.keyof().options;

type Whose = { workplaceId: string } | { memberId: string };
type OneMember = Pick<Shift, "workplaceId" | "memberId">;

export function findShift(db: Db, id: string): Promise<Shift> {
  return db
    .selectFrom("namedShifts")
    .select(SHIFT_COLUMNS)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}

export function listOpenShifts(db: Db, workplaceId: string): Promise<Shift[]> {
  return selectShifts(db, { workplaceId }).where("status", "=", sql.lit("open")).execute();
}

/** Stopped, and with no pending claim. */
export function listShiftsNeedingExit(db: Db, whose: Whose): Promise<Shift[]> {
  return selectShifts(db, whose)
    .where("status", "=", sql.lit("pending_exit"))
    .where("claimedEndAt", "is", null)
    .execute();
}

/** A shift belongs to the period in which it started. */
export function listShiftsIn(db: Db, { from, until }: Period, whose: Whose): Promise<Shift[]> {
  return selectShifts(db, whose)
    .where("startAt", ">=", from)
    .where("startAt", "<", until)
    .execute();
}

/** The member's open shift and all after it; with none open, the latest one. */
export function listRecentShifts(db: Db, { workplaceId, memberId }: OneMember): Promise<Shift[]> {
  const recent = sql<Shift>`recent_shifts(${workplaceId}, ${memberId})`;
  return db.selectFrom(recent.as("shift")).select(SHIFT_COLUMNS).execute();
}

function selectShifts(db: Db, whose: Whose): SelectQueryBuilder<Tables, "namedShifts", Shift> {
  const shifts = db.selectFrom("namedShifts").select(SHIFT_COLUMNS).orderBy("startAt");
  if ("memberId" in whose) return shifts.where("memberId", "=", whose.memberId);
  return shifts.where("workplaceId", "=", whose.workplaceId);
}
