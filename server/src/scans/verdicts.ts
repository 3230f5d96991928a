import type { ScanReply } from "@staff-clock/core/api/scans";
import { Refusal, type RefusalCode } from "@staff-clock/core/refusals";
import { pick } from "es-toolkit";
import type { Compilable } from "kysely";
import pg from "pg";
import type { Db } from "../db/database.ts";
import { findShift } from "../shifts/find-shifts.ts";
import type { ArrivedScan, PlacedScan } from "./scan-facts.ts";

export type Verdict = ScanReply | { outcome: "refused"; code: RefusalCode };

// A shift has the id of the scan that opened it, so a repeat may meet either key first.
const KEYS_OF_A_SCAN = ["scans_pkey", "shifts_pkey"];

export function verdictWrite(
  db: Db,
  scan: ArrivedScan & Partial<PlacedScan>,
  verdict: Verdict,
): Compilable {
  const who = pick(scan, ["id", "userId", "memberId", "tagId", "intent"]);
  const when = pick(scan, ["deviceTime", "serverTime", "scannedAt", "late"]);
  const result =
    verdict.outcome === "refused"
      ? { refusalCode: verdict.code }
      : { shiftId: verdict.shift?.id, heldReason: verdict.heldReason };
  return db.insertInto("scans").values({ ...who, ...when, outcome: verdict.outcome, ...result });
}

export function isSecondVerdict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && KEYS_OF_A_SCAN.includes(error.constraint ?? "");
}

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
