import { Refusal } from "@staff-clock/core/refusals";
import { addMs, HOUR_MS } from "@staff-clock/core/time";
import type { Db } from "../db/database.ts";
import type { Services } from "../services.ts";

const MAX_WRONG_TRIES_AN_HOUR = 10;

interface InvitedMember {
  workplaceId: string;
  memberId: string;
}

export async function acceptInvite(
  { db, clock }: Services,
  userId: string,
  code: string,
): Promise<InvitedMember> {
  const now = clock.now();
  const joined = await db.transaction().execute(async (transaction) => {
    await checkTriesLeft(transaction, userId, now);
    const earlier = await findOwnSpentInvite(transaction, userId, code);
    if (earlier) return earlier;

    const invited = await spendInvite(transaction, code, now);
    if (invited) await join(transaction, userId, invited);
    else
      await transaction.insertInto("wrongInviteTries").values({ userId, triedAt: now }).execute();
    return invited;
  });
  // Refused outside the transaction, which would otherwise roll back the wrong try.
  if (!joined) throw new Refusal("invite_invalid", { field: "code" });
  return joined;
}

async function checkTriesLeft(transaction: Db, userId: string, now: Date): Promise<void> {
  // Racing tries wait here for their turn.
  await transaction
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .execute();
  const wrongTries = await transaction
    .selectFrom("wrongInviteTries")
    .select("id")
    .where("userId", "=", userId)
    .where("triedAt", ">", addMs(now, -HOUR_MS))
    .execute();
  if (wrongTries.length >= MAX_WRONG_TRIES_AN_HOUR) throw new Refusal("too_many_tries");
}

/** A join that is repeated after a lost reply should not look like a wrong code. */
function findOwnSpentInvite(
  db: Db,
  userId: string,
  code: string,
): Promise<InvitedMember | undefined> {
  return db
    .selectFrom("invites")
    .innerJoin("members", "members.id", "invites.memberId")
    .select(["invites.workplaceId", "memberId"])
    .where((invite) => invite.and({ code, userId, status: "active" }))
    .where("usedAt", "is not", null)
    .executeTakeFirst();
}

function spendInvite(transaction: Db, code: string, now: Date): Promise<InvitedMember | undefined> {
  return transaction
    .updateTable("invites")
    .set({ usedAt: now })
    .where("code", "=", code)
    .where("usedAt", "is", null)
    .where("expiresAt", ">", now)
    .returning(["workplaceId", "memberId"])
    .executeTakeFirst();
}

async function join(transaction: Db, userId: string, invited: InvitedMember): Promise<void> {
  const otherMember = await transaction
    .selectFrom("members")
    .select("id")
    .where("userId", "=", userId)
    .where("workplaceId", "=", invited.workplaceId)
    .where("id", "<>", invited.memberId)
    .executeTakeFirst();
  if (otherMember) throw new Refusal("already_member", { field: "code" });

  await transaction
    .updateTable("members")
    .set({ userId, status: "active" })
    .where("id", "=", invited.memberId)
    .execute();
}
