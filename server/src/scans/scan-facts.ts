import type { Member } from "@staff-clock/core/api/members";
import type { Scan } from "@staff-clock/core/api/scans";
import type { ScanFacts } from "@staff-clock/core/scan-table";
import type { Db } from "../db/database.ts";
import type { Owner } from "../members/under-lock.ts";
import { listRecentShifts } from "../shifts/find-shifts.ts";

/** The member whom a tag picks out for a user, with that tag. */
export interface Scanner extends Owner {
  status: Member["status"];
  tagId: string;
  tagActive: boolean;
}

export interface ArrivedScan extends Scan {
  userId: string;
  serverTime: Date;
  scannedAt: Date;
  late: boolean;
}

/** Locks the member, so that their scans and edits are judged one at a time. */
export function lockScanner(
  transaction: Db,
  userId: string,
  tagUid: string,
): Promise<Scanner | undefined> {
  return transaction
    .selectFrom("tags")
    .innerJoin("members", "members.workplaceId", "tags.workplaceId")
    .select(["members.id as memberId", "members.workplaceId", "displayName", "status"])
    .select(["tags.id as tagId", "tags.active as tagActive"])
    .where("uid", "=", tagUid)
    .where("userId", "=", userId)
    .forNoKeyUpdate("members")
    .executeTakeFirst();
}

export async function readScanFacts(transaction: Db, scanner: Scanner): Promise<ScanFacts> {
  return {
    tagActive: scanner.tagActive,
    memberRemoved: scanner.status !== "active",
    lastClockedAt: await findLastClockedAt(transaction, scanner.memberId),
    heldScans: [],
    recentShifts: await listRecentShifts(transaction, scanner),
  };
}

export async function findLastClockedAt(db: Db, memberId: string): Promise<Date | null> {
  const scan = await db
    .selectFrom("scans")
    .select("scannedAt")
    .where("memberId", "=", memberId)
    .where("outcome", "in", ["clocked_in", "clocked_out"])
    .orderBy("scannedAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return scan?.scannedAt ?? null;
}
