import type { Member } from "@staff-clock/core/api/members";
import type { Db } from "../db/database.ts";
import { MEMBER_COLUMNS } from "./list-staff.ts";

export function findMember(
  db: Db,
  id: string,
): Promise<Member & { workplaceId: string; timezone: string }> {
  return db
    .selectFrom("members")
    .innerJoin("workplaces", "workplaces.id", "members.workplaceId")
    .select([...MEMBER_COLUMNS, "workplaceId", "timezone"])
    .where("members.id", "=", id)
    .executeTakeFirstOrThrow();
}
