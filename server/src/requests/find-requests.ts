import { requestSchema, type CorrectionRequest } from "@staff-clock/core/api/requests";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Db } from "../db/database.ts";
import type { Tables } from "../db/tables.ts";

export function findRequest(db: Db, id: string): Promise<CorrectionRequest> {
  return selectRequests(db).where("id", "=", id).executeTakeFirstOrThrow();
}

export function listRequestsOn(db: Db, shiftId: string): Promise<CorrectionRequest[]> {
  return selectRequests(db).where("shiftId", "=", shiftId).orderBy("position").execute();
}

export function listPendingRequests(
  db: Db,
  whose: { workplaceId: string; memberId?: string },
): Promise<CorrectionRequest[]> {
  const { workplaceId, memberId } = whose;
  return selectRequests(db)
    .where((request) => request.and({ workplaceId, memberId }))
    .where("state", "=", sql.lit("pending"))
    .orderBy("position")
    .execute();
}

/** Pending, or settled since then. Newest first. */
export function listRequestsSince(
  db: Db,
  memberId: string,
  since: Date,
): Promise<CorrectionRequest[]> {
  return selectRequests(db)
    .where("memberId", "=", memberId)
    .where(sql<boolean>`coalesce(decided_at, 'infinity') > ${since}`)
    .orderBy("position", "desc")
    .execute();
}

function selectRequests(db: Db): SelectQueryBuilder<Tables, "requestDetails", CorrectionRequest> {
  return db.selectFrom("requestDetails").select(requestSchema.keyof().options);
}
