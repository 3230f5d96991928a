import type { SignIn } from "@staff-clock/core/api/auth";
import { Refusal } from "@staff-clock/core/refusals";
import { msBetween } from "@staff-clock/core/time";
import { sumBy } from "es-toolkit";
import type { Services } from "../services.ts";
import { CODE_LIFE_MS, lockRecentCodes, type SignInCode } from "./sign-in-codes.ts";
import { startSignIn } from "./sign-ins.ts";

const MAX_WRONG_TRIES_A_CODE = 5;
const MAX_WRONG_TRIES_A_DAY = 20;

interface TypedCode {
  email: string;
  code: string;
}

export async function verifyCode(services: Services, typed: TypedCode): Promise<SignIn> {
  await spendCode(services, typed);
  return startSignIn(services, typed.email);
}

export async function spendCode(services: Services, typed: TypedCode): Promise<void> {
  // Refused outside the transaction, which would otherwise roll back the count of wrong tries.
  if (!(await tryCode(services, typed))) throw new Refusal("code_invalid", { field: "code" });
}

function tryCode({ db, clock, signer }: Services, { email, code }: TypedCode): Promise<boolean> {
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    const codes = await lockRecentCodes(transaction, signer.hash(email), now);
    const wrongTriesToday = sumBy(codes, ({ wrongTries }) => wrongTries);
    if (wrongTriesToday >= MAX_WRONG_TRIES_A_DAY) throw new Refusal("too_many_tries");

    const [newest] = codes;
    if (!newest || !isLive(newest, now)) return false;

    const isRight = newest.codeHash === signer.hash(email, code);
    await transaction
      .updateTable("signInCodes")
      .set(isRight ? { usedAt: now } : { wrongTries: newest.wrongTries + 1 })
      .where("id", "=", newest.id)
      .execute();
    return isRight;
  });
}

function isLive({ usedAt, wrongTries, createdAt }: SignInCode, now: Date): boolean {
  if (usedAt || wrongTries >= MAX_WRONG_TRIES_A_CODE) return false;
  return msBetween(createdAt, now) < CODE_LIFE_MS;
}
