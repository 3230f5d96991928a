import { instantSchema } from "@staff-clock/core/api/endpoint";
import { intentSchema } from "@staff-clock/core/api/scans";
import { shiftSchema } from "@staff-clock/core/api/shifts";
import { DEBOUNCE_MS } from "@staff-clock/core/scan-table";
import { addMs } from "@staff-clock/core/time";
import { sql } from "kysely";
import * as z from "zod";
import type { Db } from "../db/database.ts";
import { recentShiftsOf } from "../shifts/find-shifts.ts";

const recentHistorySchema = z.object({
  lastClockedAt: z.date().nullable(),
  heldScans: z.array(z.object({ intent: intentSchema, scannedAt: instantSchema })),
  recentShifts: z.array(shiftSchema),
});

/** What the scan table needs to know of a member's past, in one round trip. */
export async function readRecentHistory(
  db: Db,
  member: { workplaceId: string; memberId: string },
  near: Date,
): Promise<z.infer<typeof recentHistorySchema>> {
  const { rows } = await sql`
    select
      (select max(scanned_at) from scans
        where member_id = ${member.memberId} and outcome in ('clocked_in', 'clocked_out')
      ) as last_clocked_at,
      (select coalesce(json_agg(scans), '[]') from scans
        where member_id = ${member.memberId} and outcome = 'held'
        and scanned_at between ${addMs(near, -DEBOUNCE_MS)} and ${addMs(near, DEBOUNCE_MS)}
      ) as held_scans,
      (select coalesce(json_agg(shift), '[]') from ${recentShiftsOf(member)} as shift
      ) as recent_shifts
  `.execute(db);
  return recentHistorySchema.parse(rows[0]);
}
