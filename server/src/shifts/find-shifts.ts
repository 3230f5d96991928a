import type { Shift } from "@staff-clock/core/api/shifts";
import type { Period } from "@staff-clock/core/calendar";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Db } from "../db/database.ts";
import type { Tables } from "../db/tables.ts";

export const SHIFT_COLUMNS = [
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
  member: { id: string; workplaceId: string },
): Promise<Shift[]> {
  const earliestStart = sql<Date>`coalesce(
    (select start_at from shifts
      where workplace_id = ${member.workplaceId} and member_id = ${member.id} and status = 'open'),
    (select max(start_at) from shifts where member_id = ${member.id} and status <> 'voided')
  )`;
  return selectShifts(db)
    .where("memberId", "=", member.id)
    .where("shifts.status", "<>", "voided")
    .where("startAt", ">=", earliestStart)
    .execute();
}

/** A shift belongs to the period in which it started. */
export function listShiftsIn(
  db: Db,
  { from, until }: Period,
  whose: { workplaceId: string } | { memberId: string },
): Promise<Shift[]> {
  const shifts = selectShifts(db).where("startAt", ">=", from).where("startAt", "<", until);
  if ("memberId" in whose) return shifts.where("memberId", "=", whose.memberId).execute();
  return shifts.where("shifts.workplaceId", "=", whose.workplaceId).execute();
}

function selectShifts(db: Db): SelectQueryBuilder<Tables, "shifts" | "members", Shift> {
  return db
    .selectFrom("shifts")
    .innerJoin("members", "members.id", "shifts.memberId")
    .select([...SHIFT_COLUMNS, "members.displayName"])
    .orderBy("startAt");
}
