import type { Scan, ScanReply } from "@staff-clock/core/api/scans";
import { Refusal } from "@staff-clock/core/refusals";
import { shiftClosedBy, shiftOpenedBy } from "@staff-clock/core/scan-effects";
import { decideScan, UNKNOWN_TAG, type ScanDecision } from "@staff-clock/core/scan-table";
import { timeScan } from "@staff-clock/core/scan-time";
import pg from "pg";
import { underLock, type Locked } from "../members/under-lock.ts";
import type { Services } from "../services.ts";
import { stopWithNoEnd } from "../shifts/shift-writes.ts";
import { findFirstVerdict } from "./first-verdict.ts";
import { holdScan } from "./hold-scan.ts";
import { readFacts, type ArrivedScan, type Facts } from "./scan-facts.ts";
import { storeScan, type Verdict } from "./store-scan.ts";

const LOST_ITS_TURN = "40001";
// A shift has the id of the scan that opened it, so a repeat may meet either key first.
const KEYS_OF_A_SCAN = ["scans_pkey", "shifts_pkey"];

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
async function judgeOnce(services: Services, scan: ArrivedScan): Promise<Verdict> {
  try {
    return await judge(services, scan);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    if (error.code === LOST_ITS_TURN) return judgeOnce(services, scan);
    if (KEYS_OF_A_SCAN.includes(error.constraint ?? "")) return findFirstVerdict(services.db, scan);
    throw error;
  }
}

/**
 * A usual scan is one read and one write. The write locks the member, and fails if anyone else has
 * had that lock since the read.
 */
async function judge(services: Services, scan: ArrivedScan): Promise<Verdict> {
  const facts = await readFacts(services.db, scan);
  if (!facts) return storeScan(services.db, scan, UNKNOWN_TAG);

  const decision = decideScan(scan, facts, scan.serverTime);
  if (takesSeveralWrites(decision)) {
    return underLock(services, facts.memberId, (locked) => judgeUnderLock(locked, scan));
  }
  return storeScan(services.db, scan, verdictOf(decision, scan, facts), facts);
}

function takesSeveralWrites(decision: ScanDecision): boolean {
  if (decision.outcome === "clocked_in") return decision.forgottenShift !== null;
  return decision.outcome === "held";
}

async function judgeUnderLock(locked: Locked, scan: ArrivedScan): Promise<Verdict> {
  const facts = await readFacts(locked.db, scan);
  if (!facts) return storeScan(locked.db, scan, UNKNOWN_TAG);

  const decision = decideScan(scan, facts, scan.serverTime);
  if (decision.outcome === "held") await holdScan(locked, scan);
  if (decision.outcome === "clocked_in" && decision.forgottenShift) {
    await stopWithNoEnd(locked.db, decision.forgottenShift);
  }
  return storeScan(locked.db, scan, verdictOf(decision, scan, facts), facts);
}

function verdictOf(decision: ScanDecision, scan: ArrivedScan, facts: Facts): Verdict {
  if (decision.outcome === "refused") return decision;

  const { workplaceId, memberId, displayName } = facts;
  const { outcome } = decision;
  const verdict = { outcome, workplaceId, memberId, scannedAt: scan.scannedAt, heldReason: null };
  switch (outcome) {
    case "clocked_in":
      // With the scan's id, a phone can name a shift that it opened offline.
      return {
        ...verdict,
        shift: shiftOpenedBy(scan, { id: scan.id, workplaceId, memberId, displayName }),
      };
    case "clocked_out":
      return { ...verdict, shift: shiftClosedBy(scan, decision.openShift) };
    case "ignored":
      return { ...verdict, shift: decision.openShift };
    case "held":
      return { ...verdict, shift: null, heldReason: decision.reason };
  }
}
