import type { SignIn } from "@staff-clock/core/api/auth";
import { Refusal } from "@staff-clock/core/refusals";
import { DAY_MS, msBetween } from "@staff-clock/core/time";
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

  const signIn = await db
    .selectFrom("signIns")
    .select(["id", "lastUsedAt"])
    .where("id", "=", caller.signInId)
    .executeTakeFirstOrThrow(() => new Refusal("signed_out"));

  const now = clock.now();
  const unusedMs = msBetween(signIn.lastUsedAt, now);
  if (unusedMs > LAPSES_AFTER_MS) throw new Refusal("signed_out");
  if (unusedMs > NOTE_USE_EVERY_MS) {
    await db.updateTable("signIns").set({ lastUsedAt: now }).where("id", "=", signIn.id).execute();
  }
  return caller;
}

export async function signOut({ db }: Services, { signInId }: Caller): Promise<void> {
  await db.deleteFrom("signIns").where("id", "=", signInId).execute();
}
