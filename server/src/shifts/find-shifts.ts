import type { Shift } from "@staff-clock/core/api/shifts";
import type { Period } from "@staff-clock/core/calendar";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Db } from "../db/database.ts";
import type { Tables } from "../db/tables.ts";
import { NAME_COLUMN } from "../members/find-member.ts";

type Whose = { workplaceId: string } | { memberId: string };
type ShiftQuery = SelectQueryBuilder<Tables, "shifts" | "members", Shift>;

const SHIFT_COLUMNS = [
  "shifts.id",
  "shifts.workplaceId",
  "shifts.memberId",
  "shifts.status",
  "shifts.startAt",
  "shifts.endAt",
  "shifts.claimedEndAt",
  "shifts.startSource",
  "shifts.endSource",
  "shifts.startSyncedLate",
  "shifts.endSyncedLate",
  "shifts.leftAreaAt",
] as const;

export function findShift(db: Db, id: string): Promise<Shift> {
  return selectShifts(db).where("shifts.id", "=", id).executeTakeFirstOrThrow();
}

export function listOpenShifts(db: Db, workplaceId: string): Promise<Shift[]> {
  return selectShifts(db)
    .where("shifts.workplaceId", "=", workplaceId)
    .where("shifts.status", "=", sql.lit("open"))
    .execute();
}

/** The member's open shift and all after it; with none open, the latest one. */
export function listRecentShifts(
  db: Db,
  { workplaceId, memberId }: Pick<Shift, "workplaceId" | "memberId">,
): Promise<Shift[]> {
  const earliestStart = sql<Date>`coalesce(
    (select start_at from shifts
      where workplace_id = ${workplaceId} and member_id = ${memberId} and status = 'open'),
    (select max(start_at) from shifts where member_id = ${memberId} and status <> 'voided')
  )`;
  return selectShifts(db)
    .where("memberId", "=", memberId)
    .where("shifts.status", "<>", "voided")
    .where("startAt", ">=", earliestStart)
    .execute();
}

/** A shift belongs to the period in which it started. */
export function listShiftsIn(db: Db, { from, until }: Period, whose: Whose): Promise<Shift[]> {
  return selectShiftsOf(db, whose)
    .where("startAt", ">=", from)
    .where("startAt", "<", until)
    .execute();
}

/** Stopped, and with no pending claim. */
export function listShiftsNeedingExit(db: Db, whose: Whose): Promise<Shift[]> {
  return selectShiftsOf(db, whose)
    .where("shifts.status", "=", sql.lit("pending_exit"))
    .where("claimedEndAt", "is", null)
    .execute();
}

function selectShiftsOf(db: Db, whose: Whose): ShiftQuery {
  if ("memberId" in whose) return selectShifts(db).where("memberId", "=", whose.memberId);
  return selectShifts(db).where("shifts.workplaceId", "=", whose.workplaceId);
}

function selectShifts(db: Db): ShiftQuery {
  return db
    .selectFrom("shifts")
    .innerJoin("members", "members.id", "shifts.memberId")
    .select([...SHIFT_COLUMNS, NAME_COLUMN])
    .orderBy("startAt");
}
