import type { Scan } from "@staff-clock/core/api/scans";
import type { ScanTiming } from "@staff-clock/core/scan-time";
import { sql, type RawBuilder } from "kysely";
import type { Db } from "../db/database.ts";
import type { Owner } from "../members/under-lock.ts";

/** The member whom a tag picks out for a user, with that tag. */
interface Scanner extends Owner {
  memberRemoved: boolean;
  tagId: string;
  tagActive: boolean;
}

export interface ArrivedScan extends Scan, ScanTiming {
  userId: string;
  serverTime: Date;
}

export type PlacedScan = ArrivedScan & Pick<Scanner, "memberId" | "tagId">;

/** Locks the member, so that their scans and edits are judged one at a time. */
export async function lockScanner(
  transaction: Db,
  scan: ArrivedScan,
): Promise<Scanner | undefined> {
  const current = await lockBy(sql`user_id`, transaction, scan);
  return current ?? lockBy(sql`former_user_id`, transaction, scan);
}

async function lockBy(
  login: RawBuilder<unknown>,
  transaction: Db,
  { userId, tagUid }: ArrivedScan,
): Promise<Scanner | undefined> {
  const { rows } = await sql<Scanner>`
    select workplace_id, members.id as member_id, distinct_name as display_name,
      status <> 'active' or user_id <> ${userId} as member_removed,
      tags.id as tag_id, active as tag_active
    from tags join members using (workplace_id)
    where uid = ${tagUid} and not retired and ${login} = ${userId}
    for no key update of members
  `.execute(transaction);
  return rows[0];
}
