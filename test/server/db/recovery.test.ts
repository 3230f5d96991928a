import { sql } from "kysely";
import { aCafe, anEmployee } from "../../support/cafe.ts";
import { eventually } from "../../support/eventually.ts";
import { watchStream } from "../../support/stream.ts";

test("after PostgreSQL drops every connection, a scan still reaches an open stream", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const stream = await watchStream(cafe, cafe.manager);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()
  `.execute(cafe.db);
  await eventually(() => dana.clockIn());

  await eventually(() => expect(stream.namesOnShift()).toEqual(["Dana"]));
});
