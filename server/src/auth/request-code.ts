import type { Language } from "@staff-clock/core/language";
import { Refusal } from "@staff-clock/core/refusals";
import { HOUR_MS, msBetween } from "@staff-clock/core/time";
import { SIGN_IN_CODE_LENGTH } from "@staff-clock/core/typed-input";
import { randomInt } from "node:crypto";
import type { Services } from "../services.ts";
import { codeMail } from "./code-mail.ts";
import { lockRecentCodes } from "./sign-in-codes.ts";

const MAX_CODES_AN_HOUR = 5;

/** Never looks at the users table, so known and unknown addresses get the same answer. */
export async function requestCode(
  services: Services,
  { email, language }: { email: string; language: Language },
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const codeId = await storeCode(services, email, code);
  // After the commit, so that a slow mail server holds no database connection.
  try {
    await services.mailer.send(codeMail(email, code, language));
  } catch (error) {
    await forgetUnsentCode(services, codeId);
    throw error;
  }
}

function storeCode({ db, clock, signer }: Services, email: string, code: string): Promise<number> {
  const now = clock.now();
  const addressHash = signer.hash(email);
  return db.transaction().execute(async (transaction) => {
    const codes = await lockRecentCodes(transaction, addressHash, now);
    const lastHour = codes.filter(({ createdAt }) => msBetween(createdAt, now) < HOUR_MS);
    if (lastHour.length >= MAX_CODES_AN_HOUR) throw new Refusal("too_many_codes");

    const { id } = await transaction
      .insertInto("signInCodes")
      .values({ addressHash, codeHash: signer.hash(email, code), createdAt: now })
      .returning("id")
      .executeTakeFirstOrThrow();
    return id;
  });
}

/** A mail outage should not use up the hour's codes. A code that was guessed at still counts. */
async function forgetUnsentCode({ db }: Services, codeId: number): Promise<void> {
  await db.deleteFrom("signInCodes").where("id", "=", codeId).where("wrongTries", "=", 0).execute();
}
