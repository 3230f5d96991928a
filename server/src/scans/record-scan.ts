import type { Scan, ScanReply } from "@staff-clock/core/api/scans";
import { Refusal } from "@staff-clock/core/refusals";
import { decideScan, UNKNOWN_TAG, type ScanDecision } from "@staff-clock/core/scan-table";
import { timeScan } from "@staff-clock/core/scan-time";
import type { PgBoss } from "pg-boss";
import type { Db } from "../db/database.ts";
import { writeTogether } from "../db/write-together.ts";
import type { Locked } from "../members/under-lock.ts";
import type { Services } from "../services.ts";
import { clockIn, clockOut, type Effect } from "./clocking.ts";
import { holdScan } from "./hold-scan.ts";
import { readRecentHistory } from "./recent-history.ts";
import { lockScanner, type ArrivedScan, type PlacedScan } from "./scan-facts.ts";
import { findFirstVerdict, isSecondVerdict, verdictWrite, type Verdict } from "./verdicts.ts";

export async function recordScan(
  services: Services,
  userId: string,
  sent: Scan,
): Promise<ScanReply> {
  const serverTime = services.clock.now();
  const scan = { ...sent, ...timeScan(sent, serverTime), userId, serverTime };
  const verdict = await judgeOnce(services, scan);
  if (verdict.outcome === "refused") throw new Refusal(verdict.code);
  return verdict;
}

/** A repeated id cannot store a second verdict, and that rolls back all else the repeat did. */
async function judgeOnce({ db, jobs }: Services, scan: ArrivedScan): Promise<Verdict> {
  try {
    return await db.transaction().execute((transaction) => judge(transaction, jobs, scan));
  } catch (error) {
    if (isSecondVerdict(error)) return findFirstVerdict(db, scan);
    throw error;
  }
}

async function judge(transaction: Db, jobs: PgBoss, scan: ArrivedScan): Promise<Verdict> {
  const scanner = await lockScanner(transaction, scan);
  if (!scanner) return store(transaction, scan, UNKNOWN_TAG);

  const { workplaceId, memberId, displayName, tagId } = scanner;
  const locked = {
    db: transaction,
    jobs,
    now: scan.serverTime,
    owner: { workplaceId, memberId, displayName },
  };
  const facts = { ...scanner, ...(await readRecentHistory(transaction, scanner, scan.scannedAt)) };
  return carryOut(locked, { ...scan, memberId, tagId }, decideScan(scan, facts, locked.now));
}

async function carryOut(
  locked: Locked,
  scan: PlacedScan,
  decision: ScanDecision,
): Promise<Verdict> {
  if (decision.outcome === "refused") return store(locked.db, scan, decision);

  const { shift, writes } = await effectOf(locked, scan, decision);
  const heldReason = decision.outcome === "held" ? decision.reason : null;
  const { scannedAt } = scan;
  const verdict = { ...locked.owner, outcome: decision.outcome, heldReason, scannedAt, shift };
  return store(locked.db, scan, verdict, writes);
}

async function effectOf(
  locked: Locked,
  scan: PlacedScan,
  decision: Exclude<ScanDecision, { outcome: "refused" }>,
): Promise<Effect> {
  switch (decision.outcome) {
    case "clocked_in":
      return clockIn(locked, scan, decision.forgottenShift);
    case "clocked_out":
      return clockOut(locked, scan, decision.openShift);
    case "ignored":
      return { shift: decision.openShift, writes: [] };
    case "held":
      await holdScan(locked, scan);
      return { shift: null, writes: [] };
  }
}

async function store(
  db: Db,
  scan: ArrivedScan,
  verdict: Verdict,
  writes: Effect["writes"] = [],
): Promise<Verdict> {
  await writeTogether(db, [...writes, verdictWrite(db, scan, verdict)]);
  return verdict;
}
