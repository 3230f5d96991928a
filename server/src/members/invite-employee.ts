import type { Invite, Member } from "@staff-clock/core/api/members";
import { Refusal } from "@staff-clock/core/refusals";
import { addMs, DAY_MS } from "@staff-clock/core/time";
import { INVITE_CODE_LENGTH, INVITE_SYMBOLS } from "@staff-clock/core/typed-input";
import { randomInt, randomUUID } from "node:crypto";
import type { Db } from "../db/database.ts";
import type { Services } from "../services.ts";
import { MEMBER_COLUMNS } from "./list-staff.ts";

const INVITE_LIFE_MS = 7 * DAY_MS;

type InvitedMember = Member & { invite: Invite };

export function inviteEmployee(
  { db, clock }: Services,
  workplaceId: string,
  { id = randomUUID(), displayName }: { id?: string; displayName: string },
): Promise<InvitedMember> {
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    const member = await transaction
      .insertInto("members")
      .values({ id, workplaceId, displayName, role: "employee", status: "invited", createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning(MEMBER_COLUMNS)
      .executeTakeFirst();
    if (!member) return findInvited(transaction, workplaceId, id);

    const invite = await makeInvite(transaction, { workplaceId, memberId: member.id }, now);
    return { ...member, invite };
  });
}

async function findInvited(db: Db, workplaceId: string, id: string): Promise<InvitedMember> {
  const { code, expiresAt, ...member } = await db
    .selectFrom("members")
    .innerJoin("invites", "invites.memberId", "members.id")
    .select([...MEMBER_COLUMNS, "code", "expiresAt"])
    .where("members.id", "=", id)
    .where("members.workplaceId", "=", workplaceId)
    .executeTakeFirstOrThrow(() => new Refusal("invalid_input", { field: "id" }));
  return { ...member, invite: { code, expiresAt } };
}

async function makeInvite(
  transaction: Db,
  member: { workplaceId: string; memberId: string },
  now: Date,
): Promise<Invite> {
  const invite = await transaction
    .insertInto("invites")
    .values({ ...member, code: randomCode(), expiresAt: addMs(now, INVITE_LIFE_MS) })
    .onConflict((conflict) => conflict.column("code").doNothing())
    .returning(["code", "expiresAt"])
    .executeTakeFirst();
  // Draws again if the code is taken.
  return invite ?? makeInvite(transaction, member, now);
}

function randomCode(): string {
  const randomSymbol = (): string => INVITE_SYMBOLS.charAt(randomInt(INVITE_SYMBOLS.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, randomSymbol).join("");
}
