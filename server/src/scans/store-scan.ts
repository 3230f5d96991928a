import type { ScanReply } from "@staff-clock/core/api/scans";
import type { RefusalCode } from "@staff-clock/core/refusals";
import { CompiledQuery } from "kysely";
import type { Db } from "../db/database.ts";
import type { ArrivedScan, Facts } from "./scan-facts.ts";

export type Verdict = ScanReply | { outcome: "refused"; code: RefusalCode };

const VERDICT = `
  insert into scans (id, user_id, intent, device_time, server_time, scanned_at, late,
    member_id, tag_id, outcome, refusal_code, held_reason, shift_id)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`;

const CLOCK_EVENT = `
  insert into clock_events (shift_id, kind, tag_id, device_time, server_time, scanned_at)
  select shift_id, intent, tag_id, device_time, server_time, scanned_at from scan`;

const OPEN_SHIFT = `
  insert into shifts (id, workplace_id, member_id, status, start_at, start_source, start_synced_late, created_at)
  select shift_id, workplace_id, member_id, 'open', $15, 'tag', late, server_time
  from scan join members on members.id = member_id`;

const CLOSE_SHIFT = `
  update shifts set status = 'closed', end_at = $15, end_source = 'tag', end_synced_late = $7
  where id = $13`;

const CLOCK_IN = withVerdictAndEvent(OPEN_SHIFT);
const CLOCK_OUT = withVerdictAndEvent(CLOSE_SHIFT);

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
  if (verdict.outcome === "clocked_in")
    return CompiledQuery.raw(CLOCK_IN, [...values, turn, verdict.shift?.startAt]);
  if (verdict.outcome === "clocked_out")
    return CompiledQuery.raw(CLOCK_OUT, [...values, turn, verdict.shift?.endAt]);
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

function withVerdictAndEvent(shiftWrite: string): string {
  return `
    with scan as (${VERDICT} returning *), event as (${CLOCK_EVENT}), shift as (${shiftWrite})
    select take_turn($8, $14)`;
}
