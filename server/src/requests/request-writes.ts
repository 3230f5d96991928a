import { dateToShow, type CorrectionRequest } from "@staff-clock/core/api/requests";
import type { Tables } from "../db/tables.ts";
import type { Locked } from "../members/under-lock.ts";
import { notify } from "../notifications/notify.ts";
import { findRequest, listPendingRequests } from "./find-requests.ts";

export type Draft = Partial<
  Pick<
    Tables["correctionRequests"],
    "proposedStart" | "proposedEnd" | "startScanId" | "endScanId" | "reason"
  >
>;

export async function insertRequest(
  locked: Locked,
  draft: Draft & Pick<CorrectionRequest, "kind" | "shiftId">,
): Promise<CorrectionRequest> {
  const { db, now, owner } = locked;
  const { id } = await db
    .insertInto("correctionRequests")
    .values({ ...draft, workplaceId: owner.workplaceId, byMember: owner.memberId, createdAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();

  const request = await findRequest(db, id);
  await notify(locked, "request_made", { shiftId: request.shiftId, at: dateToShow(request) });
  return request;
}

/** Returns the shift's pending request, if it had one. */
export async function supersedeRequestOn(
  locked: Locked,
  shiftId: string,
): Promise<CorrectionRequest | undefined> {
  return supersede(locked, (request) => request.shiftId === shiftId);
}

/** Supersedes and returns the member's latest pending request that matches, if any does. */
export async function supersede(
  { db, now, owner }: Locked,
  matches: (request: CorrectionRequest) => boolean,
): Promise<CorrectionRequest | undefined> {
  const request = (await listPendingRequests(db, owner)).findLast(matches);
  if (!request) return undefined;

  await db
    .updateTable("correctionRequests")
    .set({ state: "superseded", decidedAt: now })
    .where("id", "=", request.id)
    .execute();
  return request;
}
