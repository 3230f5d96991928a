import type { Invite, Member } from "@staff-clock/core/api/members";
import { addMs, DAY_MS } from "@staff-clock/core/time";
import { INVITE_CODE_LENGTH, INVITE_SYMBOLS } from "@staff-clock/core/typed-input";
import { randomInt } from "node:crypto";
import type { Db } from "../db/database.ts";
import type { Services } from "../services.ts";
import { MEMBER_COLUMNS } from "./list-staff.ts";

const INVITE_LIFE_MS = 7 * DAY_MS;

export function inviteEmployee(
  { db, clock }: Services,
  workplaceId: string,
  displayName: string,
): Promise<Member & { invite: Invite }> {
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    const member = await transaction
      .insertInto("members")
      .values({ workplaceId, displayName, role: "employee", status: "invited", createdAt: now })
      .returning(MEMBER_COLUMNS)
      .executeTakeFirstOrThrow();
    const invite = await makeInvite(transaction, { workplaceId, memberId: member.id }, now);
    return { ...member, invite };
  });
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
