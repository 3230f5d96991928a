import type { ScanReply } from "@staff-clock/core/api/scans";
import type { RefusalCode } from "@staff-clock/core/refusals";
import { CompiledQuery } from "kysely";
import type { Db } from "../db/database.ts";
import type { ArrivedScan, Facts } from "./scan-facts.ts";

export type Verdict = ScanReply | { outcome: "refused"; code: RefusalCode };

const VERDICT = `
  insert into scans (id, user_id, intent, device_time, server_time, scanned_at, late,
    member_id, tag_id, outcome, refusal_code, held_reason, shift_id)
  select $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13`;

// $14 is the turn that was read. Each write selects from the one before, so the lock comes first.
const VERDICT_AND_EVENT = `
  with scan as (${VERDICT} from take_turn($8, $14) returning *),
  event as (
    insert into clock_events (shift_id, kind, tag_id, device_time, server_time, scanned_at)
    select shift_id, intent, tag_id, device_time, server_time, scanned_at from scan
  )`;

const CLOCK_IN = `${VERDICT_AND_EVENT}
  insert into shifts (id, workplace_id, member_id, created_at, status, start_at, start_source, start_synced_late)
  select shift_id, workplace_id, member_id, server_time, 'open', $15, $16, $17
  from scan join members on members.id = member_id`;

const CLOCK_OUT = `${VERDICT_AND_EVENT}
  update shifts set status = 'closed', end_at = $15, end_source = $16, end_synced_late = $17
  where id = (select shift_id from scan)`;

/** Stores the verdict and any clocking as one statement, which needs no transaction around it. */
export async function storeScan(
  db: Db,
  scan: ArrivedScan,
  verdict: Verdict,
  facts?: Facts,
): Promise<Verdict> {
  await db.executeQuery(statementFor(verdict, verdictValues(scan, verdict, facts), facts?.turn));
  return verdict;
}

function statementFor(verdict: Verdict, values: unknown[], turn?: number): CompiledQuery {
  if (verdict.outcome === "clocked_in" && verdict.shift) {
    const { startAt, startSource, startSyncedLate } = verdict.shift;
    return CompiledQuery.raw(CLOCK_IN, [...values, turn, startAt, startSource, startSyncedLate]);
  }
  if (verdict.outcome === "clocked_out" && verdict.shift) {
    const { endAt, endSource, endSyncedLate } = verdict.shift;
    return CompiledQuery.raw(CLOCK_OUT, [...values, turn, endAt, endSource, endSyncedLate]);
  }
  return CompiledQuery.raw(VERDICT, values);
}

function verdictValues(scan: ArrivedScan, verdict: Verdict, facts?: Facts): unknown[] {
  const { id, userId, intent, deviceTime, serverTime, scannedAt, late } = scan;
  const asSent = [id, userId, intent, deviceTime, serverTime, scannedAt, late];
  const result =
    verdict.outcome === "refused"
      ? [verdict.code, null, null]
      : [null, verdict.heldReason, verdict.shift?.id];
  return [...asSent, facts?.memberId, facts?.tagId, verdict.outcome, ...result];
}
