import type { Scan } from "@staff-clock/core/api/scans";
import { DEBOUNCE_MS, type ScanFacts, type TimedScan } from "@staff-clock/core/scan-table";
import type { ScanTiming } from "@staff-clock/core/scan-time";
import { addMs } from "@staff-clock/core/time";
import { sql } from "kysely";
import type { Db } from "../db/database.ts";
import { NAME_COLUMN } from "../members/find-member.ts";
import type { Owner } from "../members/under-lock.ts";
import { listRecentShifts } from "../shifts/find-shifts.ts";

/** The member whom a tag picks out for a user, with that tag. */
export interface Scanner extends Owner {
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
  return (await lockBy("userId", transaction, scan)) ?? lockBy("formerUserId", transaction, scan);
}

function lockBy(
  login: "userId" | "formerUserId",
  transaction: Db,
  { userId, tagUid }: ArrivedScan,
): Promise<Scanner | undefined> {
  const memberRemoved = login === "userId" ? sql<boolean>`status <> 'active'` : sql<boolean>`true`;
  return transaction
    .selectFrom("tags")
    .innerJoin("members", "members.workplaceId", "tags.workplaceId")
    .select([
      "members.id as memberId",
      "members.workplaceId",
      NAME_COLUMN,
      memberRemoved.as("memberRemoved"),
    ])
    .select(["tags.id as tagId", "tags.active as tagActive"])
    .where("uid", "=", tagUid)
    .where("retired", "=", sql.lit(false))
    .where(login, "=", userId)
    .forNoKeyUpdate("members")
    .executeTakeFirst();
}

export async function readScanFacts(
  transaction: Db,
  scanner: Scanner,
  at: Date,
): Promise<ScanFacts> {
  return {
    tagActive: scanner.tagActive,
    memberRemoved: scanner.memberRemoved,
    ...(await readEarlierScans(transaction, scanner.memberId, at)),
    recentShifts: await listRecentShifts(transaction, scanner),
  };
}

export async function readEarlierScans(
  db: Db,
  memberId: string,
  near: Date,
): Promise<Pick<ScanFacts, "lastClockedAt" | "heldScans">> {
  const { rows } = await sql<TimedScan & { held: boolean }>`
    (select intent, scanned_at, false as held from scans
      where member_id = ${memberId} and outcome in ('clocked_in', 'clocked_out')
      order by scanned_at desc limit 1)
    union all
    (select intent, scanned_at, true from scans
      where member_id = ${memberId} and outcome = 'held'
      and scanned_at between ${addMs(near, -DEBOUNCE_MS)} and ${addMs(near, DEBOUNCE_MS)})
  `.execute(db);
  const lastClockedAt = rows.find(({ held }) => !held)?.scannedAt ?? null;
  return { lastClockedAt, heldScans: rows.filter(({ held }) => held) };
}
