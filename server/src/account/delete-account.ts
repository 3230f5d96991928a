import { Refusal } from "@staff-clock/core/refusals";
import type { Db } from "../db/database.ts";
import { isLastManager } from "../members/find-member.ts";
import { endInvite } from "../members/make-invite.ts";
import { REMOVED } from "../members/manage-staff.ts";
import { lockWorkplace } from "../workplaces/lock-workplace.ts";
import { lockUser } from "./lock-user.ts";

/** The login, its address and its phones go. Each member stays, as a name on their records. */
export function deleteAccount(db: Db, userId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const members = await transaction
      .selectFrom("members")
      .select(["id", "workplaceId"])
      .where("userId", "=", userId)
      .orderBy("workplaceId")
      .execute();
    for (const member of members) await leave(transaction, member);
    await transaction.deleteFrom("users").where("id", "=", userId).execute();
  });
}

async function leave(db: Db, member: { id: string; workplaceId: string }): Promise<void> {
  await lockWorkplace(db, member.workplaceId);
  const wasLastManager = await isLastManager(db, member);
  await endInvite(db, member.id);
  await db
    .updateTable("members")
    .set({ ...REMOVED, userId: null })
    .where("id", "=", member.id)
    .execute();
  if (wasLastManager) await closeWorkplace(db, member.workplaceId);
}

async function closeWorkplace(db: Db, workplaceId: string): Promise<void> {
  const stillActive = await db
    .selectFrom("members")
    .select("id")
    .where((member) => member.and({ workplaceId, status: "active" }))
    .executeTakeFirst();
  if (stillActive) throw new Refusal("last_manager");

  await db
    .updateTable("tags")
    .set({ active: false, retired: true })
    .where("workplaceId", "=", workplaceId)
    .execute();
}
