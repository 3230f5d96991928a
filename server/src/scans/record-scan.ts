import type { Scan, ScanReply } from "@staff-clock/core/api/scans";
import { Refusal } from "@staff-clock/core/refusals";
import { decideScan } from "@staff-clock/core/scan-table";
import { isLate, scanTime } from "@staff-clock/core/scan-time";
import type { Db } from "../db/database.ts";
import { writeTogether } from "../db/write-together.ts";
import type { Services } from "../services.ts";
import { carryOut } from "./carry-out.ts";
import { lockScanner, readScanFacts, type ArrivedScan } from "./scan-facts.ts";
import { findFirstVerdict, isSecondVerdict, verdictWrite, type Verdict } from "./verdicts.ts";

export async function recordScan(
  { db, clock }: Services,
  userId: string,
  sent: Scan,
): Promise<ScanReply> {
  const serverTime = clock.now();
  const scannedAt = scanTime(sent, serverTime);
  const scan = { ...sent, userId, serverTime, scannedAt, late: isLate(scannedAt, serverTime) };

  const verdict = await judgeOnce(db, scan);
  if (verdict.outcome === "refused") throw new Refusal(verdict.code);
  return verdict;
}

/** A repeated id cannot store a second verdict, and that rolls back all else the repeat did. */
async function judgeOnce(db: Db, scan: ArrivedScan): Promise<Verdict> {
  try {
    return await db.transaction().execute((transaction) => judge(transaction, scan));
  } catch (error) {
    if (isSecondVerdict(error)) return findFirstVerdict(db, scan);
    throw error;
  }
}

async function judge(transaction: Db, scan: ArrivedScan): Promise<Verdict> {
  const scanner = await lockScanner(transaction, scan.userId, scan.tagUid);
  const facts = scanner ? await readScanFacts(transaction, scanner) : null;
  const decision = decideScan(scan, facts, scan.serverTime);

  const { verdict, writes } = await carryOut(transaction, decision, scan, scanner);
  writes.push(verdictWrite(transaction, scan, scanner?.memberId, verdict));
  await writeTogether(transaction, writes);
  return verdict;
}
