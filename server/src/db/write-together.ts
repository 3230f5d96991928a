import { sql, type Compilable } from "kysely";
import type { Db } from "./database.ts";

/** Sends several writes as one statement, and so in one round trip. None can read another's rows. */
export async function writeTogether(db: Db, writes: Compilable[]): Promise<void> {
  const steps = writes.map((write, index) => sql`${sql.id(`write${index}`)} as (${write})`);
  await sql`with ${sql.join(steps)} select`.execute(db);
}
