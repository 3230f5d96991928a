import { Refusal } from "@staff-clock/core/refusals";
import { addMs, HOUR_MS } from "@staff-clock/core/time";
import { sql } from "kysely";
import { lockUser } from "../account/lock-user.ts";
import type { Db } from "../db/database.ts";
import type { Services } from "../services.ts";
import { lockWorkplace } from "../workplaces/lock-workplace.ts";
import { findMember } from "./find-member.ts";
import { queueMovedMail } from "./moved-mail.ts";

const MAX_WRONG_TRIES_AN_HOUR = 10;

interface InvitedMember {
  workplaceId: string;
  memberId: string;
}

export async function acceptInvite(
  services: Services,
  userId: string,
  code: string,
): Promise<InvitedMember> {
  const triedAt = services.clock.now();
  const joined = await services.db.transaction().execute(async (db) => {
    await lockUser(db, userId);
    await checkTriesLeft(db, userId, triedAt);
    const invited = await redeem({ ...services, db }, userId, code);
    if (!invited) await db.insertInto("wrongInviteTries").values({ userId, triedAt }).execute();
    return invited;
  });
  // Refused outside the transaction, which would otherwise roll back the wrong try.
  if (!joined) throw new Refusal("invite_invalid", { field: "code" });
  return joined;
}

async function checkTriesLeft(db: Db, userId: string, now: Date): Promise<void> {
  const wrongTries = await db
    .selectFrom("wrongInviteTries")
    .select("id")
    .where("userId", "=", userId)
    .where("triedAt", ">", addMs(now, -HOUR_MS))
    .execute();
  if (wrongTries.length >= MAX_WRONG_TRIES_AN_HOUR) throw new Refusal("too_many_tries");
}

async function redeem(
  services: Services,
  userId: string,
  code: string,
): Promise<InvitedMember | null> {
  const { db, clock } = services;
  const invited = await db
    .selectFrom("invites")
    .select(["workplaceId", "memberId"])
    .where("code", "=", code)
    .executeTakeFirst();
  if (!invited) return null;

  await lockWorkplace(db, invited.workplaceId);
  const member = await findMember(db, invited.memberId);
  // A join that is repeated after a lost reply should not look like a wrong code.
  if (member.userId === userId && member.status === "active") return invited;
  if (!(await spend(db, code, clock.now()))) return null;

  await join(db, userId, invited);
  if (member.userId) await queueMovedMail(services, member.userId, member.workplaceId);
  return invited;
}

async function spend(db: Db, code: string, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("invites")
    .set({ usedAt: now })
    .where("code", "=", code)
    .where("usedAt", "is", null)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function join(
  db: Db,
  userId: string,
  { workplaceId, memberId }: InvitedMember,
): Promise<void> {
  const otherMember = await db
    .selectFrom("members")
    .select("status")
    .where((member) => member.and({ userId, workplaceId }))
    .executeTakeFirst();
  if (otherMember) {
    const code = otherMember.status === "removed" ? "former_member" : "already_member";
    throw new Refusal(code, { field: "code" });
  }
  await db
    .updateTable("members")
    .set({ formerUserIds: sql`array_remove(former_user_ids || user_id, null)` })
    .set({ userId, status: "active", locationConsent: "unasked" })
    .where("id", "=", memberId)
    .execute();
}
