import type { ScanReply } from "@staff-clock/core/api/scans";
import { Refusal, type RefusalCode } from "@staff-clock/core/refusals";
import type { Compilable } from "kysely";
import pg from "pg";
import type { Db } from "../db/database.ts";
import { findShift } from "../shifts/find-shifts.ts";
import type { ArrivedScan } from "./scan-facts.ts";

export type Verdict = ScanReply | { outcome: "refused"; code: RefusalCode };

export function verdictWrite(
  db: Db,
  { id, userId, intent, scannedAt, serverTime }: ArrivedScan,
  memberId: string | undefined,
  verdict: Verdict,
): Compilable {
  const { outcome } = verdict;
  const result =
    outcome === "refused" ? { refusalCode: verdict.code } : { shiftId: verdict.shift?.id };
  return db
    .insertInto("scans")
    .values({ id, userId, memberId, intent, scannedAt, outcome, ...result, createdAt: serverTime });
}

export function isSecondVerdict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === "scans_pkey";
}

export async function findFirstVerdict(db: Db, { id, userId }: ArrivedScan): Promise<Verdict> {
  const { outcome, refusalCode, workplaceId, scannedAt, shiftId } = await db
    .selectFrom("scans")
    .leftJoin("members", "members.id", "scans.memberId")
    .select(["outcome", "refusalCode", "workplaceId", "scannedAt", "shiftId"])
    .where("scans.id", "=", id)
    .where("scans.userId", "=", userId)
    // The id is that of someone else's scan.
    .executeTakeFirstOrThrow(() => new Refusal("invalid_input", { field: "id" }));

  if (outcome === "refused" || !workplaceId) {
    return { outcome: "refused", code: refusalCode ?? "tag_unknown" };
  }
  return { outcome, workplaceId, scannedAt, shift: shiftId ? await findShift(db, shiftId) : null };
}
