import { addMs, DAY_MS, HOUR_MS } from "@staff-clock/core/time";
import { purge } from "@staff-clock/server/retention/purge";
import { sql } from "kysely";
import { DateTime } from "luxon";
import { aCafe, anEmployee } from "../../support/cafe.ts";
import { aClock } from "../../support/clock.ts";
import { aDatabaseUrl, aServer, ok } from "../../support/server.ts";

const RECORD_TABLES = ["shifts", "clock_events", "correction_requests", "audit_entries"];

// From the real date, because the triggers go by PostgreSQL's clock.
const sevenYearsAgo = (days) => DateTime.now().minus({ years: 7 }).plus({ days }).toJSDate();

/** A database of its own, with records of all four kinds made at the given time. */
async function recordsMadeAt(time) {
  const server = await aServer({ clock: aClock(time), databaseUrl: await aDatabaseUrl() });
  const cafe = await aCafe({ server });
  const dana = await anEmployee(cafe);
  const hours = (count) => addMs(time, count * HOUR_MS);
  const shift = await dana.work(time, hours(8));
  await ok(cafe.manager.approve(await ok(dana.request(shift, { endAt: hours(7) }))));
  await ok(dana.scan("out", { deviceTime: hours(-48) }));
  return { server, cafe, dana };
}

async function tablesWithRows({ db }, tables) {
  const withRows = [];
  for (const table of tables) {
    const { rows } = await sql`select from ${sql.table(table)}`.execute(db);
    if (rows.length > 0) withRows.push(table);
  }
  return withRows;
}

test.each(["delete from TABLE", "truncate TABLE cascade"])(
  "PostgreSQL refuses “%s” on young records of all four kinds",
  async (statement) => {
    const { server } = await recordsMadeAt(sevenYearsAgo(2));

    for (const table of RECORD_TABLES) {
      await expect(sql.raw(statement.replace("TABLE", table)).execute(server.db)).rejects.toThrow(
        "seven years",
      );
    }
  },
);

test("a record cannot be made to look older", async () => {
  const { server } = await recordsMadeAt(sevenYearsAgo(2));

  await expect(sql`update shifts set created_at = '2000-01-01'`.execute(server.db)).rejects.toThrow(
    "seven years",
  );
});

test("a clock event cannot be rewritten", async () => {
  const { server } = await recordsMadeAt(sevenYearsAgo(2));

  await expect(sql`update clock_events set kind = 'in'`.execute(server.db)).rejects.toThrow("kept");
});

test("even an old shift's events cannot go before it", async () => {
  const { server } = await recordsMadeAt(sevenYearsAgo(-2));

  await expect(sql`delete from clock_events`.execute(server.db)).rejects.toThrow(
    "only with their shift",
  );
});

test("the purge keeps records just under seven years old", async () => {
  const { server } = await recordsMadeAt(sevenYearsAgo(2));

  await purge(server);

  expect(await tablesWithRows(server, RECORD_TABLES)).toEqual(RECORD_TABLES);
});

test("the purge takes records just over seven years old", async () => {
  const { server } = await recordsMadeAt(sevenYearsAgo(-2));

  await purge(server);

  expect(await tablesWithRows(server, [...RECORD_TABLES, "scans"])).toEqual([]);
});

test("a shift that was backdated today is kept", async () => {
  const cafe = await aCafe({ server: await aServer({ clock: aClock(new Date()) }) });
  const longAgo = sevenYearsAgo(-100);
  const shift = await ok(cafe.manager.add(cafe.manager, longAgo, addMs(longAgo, HOUR_MS)));

  await purge(cafe.server);

  expect(await cafe.shift(shift)).toMatchObject(shift);
});

test("the purge goes on past its first batch", async () => {
  const { server } = await recordsMadeAt(sevenYearsAgo(-2));
  await sql`
    insert into shifts (workplace_id, member_id, status, start_source, start_at, created_at)
    select workplace_id, member_id, 'voided', 'tag', start_at, created_at from shifts, generate_series(1, 1500)
  `.execute(server.db);

  await purge(server);

  expect(await tablesWithRows(server, ["shifts"])).toEqual([]);
});

test("a deleted account's name goes with its last record", async () => {
  const { server, dana } = await recordsMadeAt(sevenYearsAgo(-2));
  await ok(dana.delete("/account"));

  await purge(server);

  expect(await server.db.selectFrom("members").select("displayName").execute()).toEqual([
    { displayName: "Maya" },
  ]);
});

test("the purge takes expired codes, invites and sign-ins", async () => {
  const { server } = await recordsMadeAt(sevenYearsAgo(2));
  server.clock.advance(91 * DAY_MS);

  await purge(server);

  expect(await tablesWithRows(server, ["sign_in_codes", "invites", "sign_ins"])).toEqual([]);
});
