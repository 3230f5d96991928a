import type { LocationConsent, Member } from "@staff-clock/core/api/members";
import { sql } from "kysely";
import type { Db } from "../db/database.ts";

/** Every screen, push and file uses this name, so that namesakes stay apart. */
export const NAME_COLUMN = "members.distinctName as displayName";
export const MEMBER_COLUMNS = [
  "members.id",
  NAME_COLUMN,
  "members.payrollNumber",
  "members.role",
  "members.status",
] as const;
export const IS_MANAGER = sql<boolean>`(members.role = 'manager' and members.status = 'active')`;

export interface MemberRecord extends Member {
  nameAsTyped: string;
  userId: string | null;
  locationConsent: LocationConsent;
  workplaceId: string;
  timezone: string;
}

export function findMember(db: Db, id: string): Promise<MemberRecord> {
  return db
    .selectFrom("members")
    .innerJoin("workplaces", "workplaces.id", "members.workplaceId")
    .select([...MEMBER_COLUMNS, "userId", "locationConsent", "workplaceId", "timezone"])
    .select("members.displayName as nameAsTyped")
    .where("members.id", "=", id)
    .executeTakeFirstOrThrow();
}

export async function isLastManager(
  db: Db,
  member: { id: string; workplaceId: string },
): Promise<boolean> {
  const managers = await db
    .selectFrom("members")
    .select("id")
    .where("workplaceId", "=", member.workplaceId)
    .where(IS_MANAGER)
    .execute();
  return managers.length === 1 && managers[0]?.id === member.id;
}
