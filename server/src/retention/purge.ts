import { addMs, DAY_MS } from "@staff-clock/core/time";
import { sql, type RawBuilder } from "kysely";
import { CODE_COUNTS_FOR_MS } from "../auth/sign-in-codes.ts";
import { LAPSES_AFTER_MS } from "../auth/sign-ins.ts";
import type { Db } from "../db/database.ts";
import type { Services } from "../services.ts";

// Small enough that no batch holds its locks for long.
const BATCH_SIZE = 1000;

type Conditions = Record<string, RawBuilder<unknown>>;

// By the database's own clock, like the triggers that guard these tables. The order matters:
// a row goes only after all that point to it.
const OLD_RECORDS: Conditions = {
  shifts: sql`created_at < retention_cutoff() and start_at < retention_cutoff()`,
  correction_requests: sql`shift_id is null
    and greatest(proposed_start, created_at) < retention_cutoff()`,
  scans: sql`server_time < retention_cutoff()
    and not exists (select from correction_requests where start_scan_id = scans.id)
    and not exists (select from correction_requests where end_scan_id = scans.id)`,
  report_exports: sql`created_at < retention_cutoff()`,
  members: sql`status = 'removed' and user_id is null and created_at < retention_cutoff()
    and not exists (select from shifts where member_id = members.id)
    and not exists (select from correction_requests where by_member = members.id)
    and not exists (select from correction_requests where decided_by = members.id)
    and not exists (select from audit_entries where actor_member = members.id)`,
};

export async function purge({ db, clock }: Services): Promise<void> {
  const conditions = { ...expiredAt(clock.now()), ...OLD_RECORDS };
  for (const [table, condition] of Object.entries(conditions)) {
    await deleteInBatches(db, table, condition);
  }
}

function expiredAt(now: Date): Conditions {
  return {
    sign_in_codes: sql`created_at < ${addMs(now, -CODE_COUNTS_FOR_MS)}`,
    sign_ins: sql`last_used_at < ${addMs(now, -LAPSES_AFTER_MS)}`,
    invites: sql`expires_at < ${now}`,
    wrong_invite_tries: sql`tried_at < ${addMs(now, -DAY_MS)}`,
  };
}

async function deleteInBatches(
  db: Db,
  name: string,
  condition: RawBuilder<unknown>,
): Promise<void> {
  const table = sql.table(name);
  const { numAffectedRows } = await sql`
    delete from ${table}
    where ctid = any(array(select ctid from ${table} where ${condition} limit ${BATCH_SIZE}))
  `.execute(db);
  if (Number(numAffectedRows) === BATCH_SIZE) await deleteInBatches(db, name, condition);
}
