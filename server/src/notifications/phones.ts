import type { Language } from "@staff-clock/core/language";
import { sql } from "kysely";
import type { Db } from "../db/database.ts";
import { IS_MANAGER } from "../members/find-member.ts";
import type { PushTicket } from "./push-channel.ts";

interface Phone {
  pushToken: string;
  language: Language;
}

/** A token belongs to whoever signed in on that phone last. */
export async function registerPhone(
  db: Db,
  signInId: string,
  { pushToken, language }: Phone,
): Promise<void> {
  await db
    .deleteFrom("phones")
    .where("signInId", "=", signInId)
    .where("pushToken", "<>", pushToken)
    .execute();
  // Inserts nothing if a sign-out got there first.
  const phone = db
    .selectFrom("signIns")
    .select([sql.val(pushToken).as("pushToken"), "id", sql.val(language).as("language")])
    .where("id", "=", signInId)
    .forKeyShare();
  await db
    .insertInto("phones")
    .columns(["pushToken", "signInId", "language"])
    .expression(phone)
    .onConflict((conflict) => conflict.column("pushToken").doUpdateSet({ signInId, language }))
    .execute();
}

export async function forgetPhone(db: Db, pushToken: string): Promise<void> {
  await db.deleteFrom("phones").where("pushToken", "=", pushToken).execute();
}

/** The member's own phones, or those of the workplace's other managers. */
export function listPhones(
  db: Db,
  whose: "employee" | "managers",
  { workplaceId, memberId }: { workplaceId: string; memberId: string },
): Promise<Phone[]> {
  const phones = db
    .selectFrom("members")
    .innerJoin("signIns", "signIns.userId", "members.userId")
    .innerJoin("phones", "phones.signInId", "signIns.id")
    .select(["pushToken", "language"])
    .where("workplaceId", "=", workplaceId);
  if (whose === "employee") return phones.where("members.id", "=", memberId).execute();
  return phones.where(IS_MANAGER).where("members.id", "<>", memberId).execute();
}

/** Kept here and not in the job, so that a token leaves no trace once its phone is forgotten. */
export async function keepTicket(db: Db, { id, to }: PushTicket): Promise<void> {
  const ticket = db
    .selectFrom("phones")
    .select([sql.val(id).as("id"), "pushToken"])
    .where("pushToken", "=", to)
    .forKeyShare();
  await db.insertInto("pushTickets").columns(["id", "pushToken"]).expression(ticket).execute();
}

export function listTickets(db: Db, ids: string[]): Promise<PushTicket[]> {
  return db
    .selectFrom("pushTickets")
    .select(["id", "pushToken as to"])
    .where("id", "in", ids)
    .execute();
}

export async function dropTickets(db: Db, ids: string[]): Promise<void> {
  await db.deleteFrom("pushTickets").where("id", "in", ids).execute();
}
