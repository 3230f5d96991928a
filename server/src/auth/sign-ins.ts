import type { SignIn } from "@staff-clock/core/api/auth";
import { Refusal } from "@staff-clock/core/refusals";
import { DAY_MS, msBetween } from "@staff-clock/core/time";
import { CompiledQuery } from "kysely";
import type { Db } from "../db/database.ts";
import type { Services } from "../services.ts";
import type { Caller } from "./signer.ts";

export const LAPSES_AFTER_MS = 90 * DAY_MS;
// Noting every use would add a write to every request.
const NOTE_USE_EVERY_MS = DAY_MS;

/** Makes the user too, if this is the address's first sign-in. */
export async function startSignIn({ db, clock, signer }: Services, email: string): Promise<SignIn> {
  const now = clock.now();
  const { id: userId } = await db
    .insertInto("users")
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  const { id: signInId } = await db
    .insertInto("signIns")
    .values({ userId, createdAt: now, lastUsedAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  return { userId, token: await signer.signToken({ userId, signInId }) };
}

export async function authenticate(
  { db, clock, signer }: Services,
  token: string,
): Promise<Caller> {
  const caller = await signer.readToken(token);
  if (!caller) throw new Refusal("signed_out");

  const { signInId } = caller;
  const now = clock.now();
  const unusedMs = msBetween(await findLastUse(db, signInId), now);
  if (unusedMs > LAPSES_AFTER_MS) throw new Refusal("signed_out");
  if (unusedMs > NOTE_USE_EVERY_MS) {
    await db.updateTable("signIns").set({ lastUsedAt: now }).where("id", "=", signInId).execute();
  }
  return caller;
}

/** Written out, since every request runs it and building a query costs as much as sending it. */
async function findLastUse(db: Db, signInId: string): Promise<Date> {
  const query = CompiledQuery.raw("select last_used_at from sign_ins where id = $1", [signInId]);
  const { rows } = await db.executeQuery<{ lastUsedAt: Date }>(query);
  if (!rows[0]) throw new Refusal("signed_out");
  return rows[0].lastUsedAt;
}

export async function signOut({ db }: Services, { signInId }: Caller): Promise<void> {
  await db.deleteFrom("signIns").where("id", "=", signInId).execute();
}
