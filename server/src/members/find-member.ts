import type { LocationConsent, Member } from "@staff-clock/core/api/members";
import type { Db } from "../db/database.ts";
import { MEMBER_COLUMNS } from "./list-staff.ts";

export function findMember(
  db: Db,
  id: string,
): Promise<Member & { locationConsent: LocationConsent; workplaceId: string; timezone: string }> {
  return db
    .selectFrom("members")
    .innerJoin("workplaces", "workplaces.id", "members.workplaceId")
    .select([...MEMBER_COLUMNS, "locationConsent", "workplaceId", "timezone"])
    .where("members.id", "=", id)
    .executeTakeFirstOrThrow();
}
