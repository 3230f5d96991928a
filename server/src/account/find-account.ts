import type { Account, Membership } from "@staff-clock/core/api/account";
import { Refusal } from "@staff-clock/core/refusals";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { Db } from "../db/database.ts";
import { MEMBER_COLUMNS } from "../members/find-member.ts";
import { WORKPLACE_COLUMNS } from "../workplaces/find-workplace.ts";

export async function findAccount(db: Db, userId: string): Promise<Account> {
  const [{ email }, memberships] = await Promise.all([
    db
      .selectFrom("users")
      .select("email")
      .where("id", "=", userId)
      .executeTakeFirstOrThrow(() => new Refusal("signed_out")),
    listMemberships(db, userId),
  ]);
  return { email, memberships };
}

export function listMemberships(db: Db, userId: string): Promise<Membership[]> {
  return db
    .selectFrom("members")
    .select([...MEMBER_COLUMNS, "locationConsent"])
    .select((query) => {
      const workplace = query
        .selectFrom("workplaces")
        .select(WORKPLACE_COLUMNS)
        .whereRef("workplaces.id", "=", "members.workplaceId");
      return jsonObjectFrom(workplace).$notNull().as("workplace");
    })
    .where("userId", "=", userId)
    .orderBy("createdAt")
    .execute();
}
