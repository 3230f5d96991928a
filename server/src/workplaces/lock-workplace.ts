import type { Db } from "../db/database.ts";

/** Changes to a staff take turns, so that a workplace is never left without a manager. */
export async function lockWorkplace(transaction: Db, id: string): Promise<void> {
  await transaction
    .selectFrom("workplaces")
    .select("id")
    .where("id", "=", id)
    .forNoKeyUpdate()
    .execute();
}
