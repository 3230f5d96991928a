import type { NewWorkplace, Workplace } from "@staff-clock/core/api/workplaces";
import { Refusal } from "@staff-clock/core/refusals";
import { listMemberships } from "../account/find-account.ts";
import { lockUser } from "../account/lock-user.ts";
import type { Db } from "../db/database.ts";
import type { Services } from "../services.ts";
import { WORKPLACE_COLUMNS } from "./find-workplace.ts";

export function createWorkplace(
  { db, clock }: Services,
  userId: string,
  { id, name, managerName, lat, lng }: NewWorkplace,
): Promise<Workplace> {
  const createdAt = clock.now();
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const workplace = await transaction
      .insertInto("workplaces")
      .values({ id, name, lat, lng, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning(WORKPLACE_COLUMNS)
      .executeTakeFirst();
    if (!workplace) return findOwnWorkplace(transaction, userId, id);

    const manager = { workplaceId: workplace.id, userId, displayName: managerName, createdAt };
    await transaction
      .insertInto("members")
      .values({ ...manager, role: "manager", status: "active" })
      .execute();
    return workplace;
  });
}

async function findOwnWorkplace(db: Db, userId: string, id?: string): Promise<Workplace> {
  const memberships = await listMemberships(db, userId);
  const membership = memberships.find(({ workplace }) => workplace.id === id);
  if (!membership) throw new Refusal("invalid_input", { field: "id" });
  return membership.workplace;
}
