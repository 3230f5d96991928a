import { blame } from "@staff-clock/server/start-failure";
import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { createDatabase } from "../../dev/local-database.ts";

/** Migrates once. Each test file then clones this database, which is much quicker. */
export default async function createTemplateDatabase() {
  const name = `staff_clock_test_${randomBytes(4).toString("hex")}`;
  await createDatabase(name).catch(blame("PostgreSQL cannot be reached; set DATABASE_URL"));
  execFileSync(process.execPath, ["test/support/migrate-database.ts", name]);
  process.env.TEMPLATE_DATABASE = name;
}
