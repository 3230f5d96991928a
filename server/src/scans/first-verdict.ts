import { Refusal } from "@staff-clock/core/refusals";
import type { Db } from "../db/database.ts";
import { findShift } from "../shifts/find-shifts.ts";
import type { ArrivedScan } from "./scan-facts.ts";
import type { Verdict } from "./store-scan.ts";

export async function findFirstVerdict(db: Db, { id, userId }: ArrivedScan): Promise<Verdict> {
  const { outcome, refusalCode, workplaceId, memberId, shiftId, ...verdict } = await db
    .selectFrom("scans")
    .leftJoin("members", "members.id", "scans.memberId")
    .select([
      "outcome",
      "refusalCode",
      "heldReason",
      "workplaceId",
      "memberId",
      "scannedAt",
      "shiftId",
    ])
    .where("scans.id", "=", id)
    .where("scans.userId", "=", userId)
    // The id is that of someone else's scan.
    .executeTakeFirstOrThrow(() => new Refusal("invalid_input", { field: "id" }));

  if (outcome === "refused" || !workplaceId || !memberId) {
    return { outcome: "refused", code: refusalCode ?? "tag_unknown" };
  }
  const shift = shiftId ? await findShift(db, shiftId) : null;
  return { ...verdict, outcome, workplaceId, memberId, shift };
}
