import type { Shift } from "@staff-clock/core/api/shifts";
import { shiftClosedBy, shiftOpenedBy } from "@staff-clock/core/scan-effects";
import type { ScanDecision } from "@staff-clock/core/scan-table";
import type { Compilable } from "kysely";
import assert from "node:assert";
import { randomUUID } from "node:crypto";
import type { Db } from "../db/database.ts";
import { shiftInsert, shiftUpdate } from "../shifts/shift-writes.ts";
import type { ArrivedScan, Scanner } from "./scan-facts.ts";
import type { Verdict } from "./verdicts.ts";

interface Effect {
  shift: Shift | null;
  /** Left for the caller to send in one round trip with the verdict. */
  writes: Compilable[];
}

export async function carryOut(
  transaction: Db,
  decision: ScanDecision,
  scan: ArrivedScan,
  scanner: Scanner | undefined,
): Promise<{ verdict: Verdict; writes: Compilable[] }> {
  if (decision.outcome === "refused") return { verdict: decision, writes: [] };
  if (decision.outcome === "held") {
    return { verdict: { outcome: "refused", code: "scan_does_not_fit" }, writes: [] };
  }
  assert(scanner, "the scan table refuses a scan that picks out no member");

  const { shift, writes } = await effectOf(transaction, decision, scan, scanner);
  const { workplaceId } = scanner;
  const verdict = { outcome: decision.outcome, workplaceId, scannedAt: scan.scannedAt, shift };
  return { verdict, writes };
}

async function effectOf(
  transaction: Db,
  decision: Exclude<ScanDecision, { outcome: "refused" | "held" }>,
  scan: ArrivedScan,
  scanner: Scanner,
): Promise<Effect> {
  switch (decision.outcome) {
    case "ignored":
      return { shift: decision.openShift, writes: [] };
    case "clocked_in":
      if (decision.forgottenShift) await stopWithNoEnd(transaction, decision.forgottenShift);
      return clockIn(transaction, scan, scanner);
    case "clocked_out":
      return clockOut(transaction, scan, scanner, decision.openShift);
  }
}

async function stopWithNoEnd(transaction: Db, shift: Shift): Promise<void> {
  await transaction.executeQuery(shiftUpdate(transaction, { ...shift, status: "pending_exit" }));
}

function clockIn(db: Db, scan: ArrivedScan, scanner: Scanner): Effect {
  const { memberId, workplaceId, displayName } = scanner;
  const shift = shiftOpenedBy(scan, { id: randomUUID(), workplaceId, memberId, displayName });
  const event = eventInsert(db, scan, scanner, shift);
  return { shift, writes: [shiftInsert(db, shift, scan.serverTime), event] };
}

function clockOut(db: Db, scan: ArrivedScan, scanner: Scanner, openShift: Shift): Effect {
  const shift = shiftClosedBy(scan, openShift);
  return { shift, writes: [shiftUpdate(db, shift), eventInsert(db, scan, scanner, shift)] };
}

function eventInsert(db: Db, scan: ArrivedScan, { tagId }: Scanner, shift: Shift): Compilable {
  const { intent: kind, deviceTime, serverTime, scannedAt } = scan;
  return db
    .insertInto("clockEvents")
    .values({ shiftId: shift.id, kind, tagId, deviceTime, serverTime, scannedAt });
}
