import { Refusal } from "@staff-clock/core/refusals";
import type { Db } from "../db/database.ts";

/** One user's joins, new workplaces and deletion take turns. Lock it before any workplace. */
export async function lockUser(transaction: Db, id: string): Promise<void> {
  await transaction
    .selectFrom("users")
    .select("id")
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal("signed_out"));
}
