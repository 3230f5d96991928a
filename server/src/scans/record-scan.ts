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

const RAISED_BY_TAKE_TURN = "40001";
// A shift has the id of the scan that opened it, so a repeat may meet either key first.
const KEYS_OF_A_SCAN = ["scans_pkey", "shifts_pkey"];

type Write = (locked: Locked) => Promise<unknown>;

class LostTurn extends Error {}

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
    // A turn is only lost to a write that committed, so trying again comes to an end.
    if (isLostTurn(error)) return judgeOnce(services, scan);
    if (isRepeat(error)) return findFirstVerdict(services.db, scan);
    throw error;
  }
}

function isLostTurn(error: unknown): boolean {
  if (error instanceof LostTurn) return true;
  return error instanceof pg.DatabaseError && error.code === RAISED_BY_TAKE_TURN;
}

function isRepeat(error: unknown): boolean {
  return error instanceof pg.DatabaseError && KEYS_OF_A_SCAN.includes(error.constraint ?? "");
}

/** Reads with no lock. A write to the member's records fails if their turn has moved since. */
async function judge(services: Services, scan: ArrivedScan): Promise<Verdict> {
  const facts = await readFacts(services.db, scan);
  if (!facts) return storeScan(services.db, scan, UNKNOWN_TAG);

  const decision = decideScan(scan, facts, scan.serverTime);
  const verdict = verdictOf(decision, scan, facts);
  const extraWrite = extraWriteFor(decision, scan);
  if (!extraWrite) return storeScan(services.db, scan, verdict, facts);

  return underLock(services, facts.memberId, async (locked) => {
    if (locked.turn !== facts.turn + 1) throw new LostTurn();
    await extraWrite(locked);
    return storeScan(locked.db, scan, verdict, { ...facts, turn: locked.turn });
  });
}

function extraWriteFor(decision: ScanDecision, scan: ArrivedScan): Write | null {
  if (decision.outcome === "held") return (locked) => holdScan(locked, scan);

  const forgottenShift = decision.outcome === "clocked_in" && decision.forgottenShift;
  return forgottenShift ? ({ db }) => stopWithNoEnd(db, forgottenShift) : null;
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
