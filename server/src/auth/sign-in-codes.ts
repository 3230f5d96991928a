import { addMs, DAY_MS, MINUTE_MS } from "@staff-clock/core/time";
import { sql, type Selectable } from "kysely";
import type { Db } from "../db/database.ts";
import type { Tables } from "../db/tables.ts";

export const CODE_LIFE_MINUTES = 10;
export const CODE_LIFE_MS = CODE_LIFE_MINUTES * MINUTE_MS;
/** A wrong try counts for a day, and may come at the very end of its code's life. */
export const CODE_COUNTS_FOR_MS = DAY_MS + CODE_LIFE_MS;

export type SignInCode = Selectable<Tables["signInCodes"]>;

/** The address's codes of the last day, newest first. Racing requests wait here for their turn. */
export async function lockRecentCodes(
  transaction: Db,
  addressHash: string,
  now: Date,
): Promise<SignInCode[]> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${addressHash}, 0))`.execute(transaction);
  return transaction
    .selectFrom("signInCodes")
    .select(["id", "addressHash", "codeHash", "wrongTries", "createdAt", "usedAt"])
    .where("addressHash", "=", addressHash)
    .where("createdAt", ">", addMs(now, -CODE_COUNTS_FOR_MS))
    .orderBy("id", "desc")
    .execute();
}
