import type { Invite } from "@staff-clock/core/api/members";
import { addMs, DAY_MS } from "@staff-clock/core/time";
import { INVITE_CODE_LENGTH, INVITE_SYMBOLS } from "@staff-clock/core/typed-input";
import { randomInt } from "node:crypto";
import type { Db } from "../db/database.ts";

const INVITE_LIFE_MS = 7 * DAY_MS;

/** Ends the member's earlier code, if they had one. */
export async function makeInvite(
  transaction: Db,
  member: { id: string; workplaceId: string },
  now: Date,
): Promise<Invite> {
  const { id: memberId, workplaceId } = member;
  await endInvite(transaction, memberId);
  const invite = await transaction
    .insertInto("invites")
    .values({ memberId, workplaceId, code: randomCode(), expiresAt: addMs(now, INVITE_LIFE_MS) })
    .onConflict((conflict) => conflict.column("code").doNothing())
    .returning(["code", "expiresAt"])
    .executeTakeFirst();
  // Draws again if the code is taken.
  return invite ?? makeInvite(transaction, member, now);
}

export async function endInvite(transaction: Db, memberId: string): Promise<void> {
  await transaction.deleteFrom("invites").where("memberId", "=", memberId).execute();
}

function randomCode(): string {
  const randomSymbol = (): string => INVITE_SYMBOLS.charAt(randomInt(INVITE_SYMBOLS.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, randomSymbol).join("");
}
