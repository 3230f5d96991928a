import { requestSchema, type CorrectionRequest } from "@staff-clock/core/api/requests";
import { addMs, DAY_MS } from "@staff-clock/core/time";
import { sql, type Expression, type SelectQueryBuilder } from "kysely";
import type { Db } from "../db/database.ts";
import type { Tables } from "../db/tables.ts";

const LISTED_FOR_MS = 180 * DAY_MS;

type RequestQuery = SelectQueryBuilder<Tables, "requestDetails", CorrectionRequest>;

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

/** Pending, or settled since then. */
export function listRequestsSince(
  db: Db,
  memberId: string,
  since: Date,
): Promise<CorrectionRequest[]> {
  return newestFirst(db, memberId).where(isUnsettledAt(since)).execute();
}

/** An older request is left to its shift's log, unless it has no shift. */
export function listOwnRequests(db: Db, memberId: string, now: Date): Promise<CorrectionRequest[]> {
  const isRecent = isUnsettledAt(addMs(now, -LISTED_FOR_MS));
  return newestFirst(db, memberId)
    .where((request) => request.or([isRecent, request("shiftId", "is", null)]))
    .execute();
}

function isUnsettledAt(instant: Date): Expression<boolean> {
  return sql`coalesce(decided_at, 'infinity') > ${instant}`;
}

function newestFirst(db: Db, memberId: string): RequestQuery {
  return selectRequests(db).where("memberId", "=", memberId).orderBy("position", "desc");
}

function selectRequests(db: Db): RequestQuery {
  return db.selectFrom("requestDetails").select(requestSchema.keyof().options);
}
