import { instantSchema } from "@staff-clock/core/api/endpoint";
import { intentSchema, type Scan } from "@staff-clock/core/api/scans";
import { shiftSchema } from "@staff-clock/core/api/shifts";
import { DEBOUNCE_MS } from "@staff-clock/core/scan-table";
import type { ScanTiming } from "@staff-clock/core/scan-time";
import { addMs } from "@staff-clock/core/time";
import { CompiledQuery } from "kysely";
import * as z from "zod";
import type { Db } from "../db/database.ts";

export interface ArrivedScan extends Scan, ScanTiming {
  userId: string;
  serverTime: Date;
}

const factsSchema = z.object({
  workplaceId: z.string(),
  memberId: z.string(),
  displayName: z.string(),
  turn: z.number(),
  memberRemoved: z.boolean(),
  tagId: z.string(),
  tagActive: z.boolean(),
  lastClockedAt: z.date().nullable(),
  heldScans: z.array(z.object({ intent: intentSchema, scannedAt: instantSchema })),
  recentShifts: z.array(shiftSchema),
});
export type Facts = z.infer<typeof factsSchema>;

const FACTS = `
  select workplace_id, members.id as member_id, distinct_name as display_name, turn,
    status <> 'active' or user_id <> $2 as member_removed,
    tags.id as tag_id, active as tag_active,
    (select at from last_clocking(members.id)) as last_clocked_at,
    (select coalesce(json_agg(scans), '[]') from scans
      where member_id = members.id and outcome = 'held' and scanned_at between $3 and $4
    ) as held_scans,
    (select coalesce(json_agg(shift), '[]') from recent_shifts(workplace_id, members.id) as shift
    ) as recent_shifts
  from tags join members using (workplace_id)
  where uid = $1 and not retired and (user_id = $2 or $2 = any(former_user_ids))
  order by user_id is distinct from $2, members.created_at desc
  limit 1`;

/** The member whom the tag picks out for this user, and all that the scan table asks about them. */
export async function readFacts(
  db: Db,
  { tagUid, userId, scannedAt }: ArrivedScan,
): Promise<Facts | undefined> {
  const nearby = [addMs(scannedAt, -DEBOUNCE_MS), addMs(scannedAt, DEBOUNCE_MS)];
  const { rows } = await db.executeQuery(CompiledQuery.raw(FACTS, [tagUid, userId, ...nearby]));
  return rows.length > 0 ? factsSchema.parse(rows[0]) : undefined;
}
