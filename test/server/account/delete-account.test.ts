import { sql } from "kysely";
import { aCafe, aCafeWithShift, anEmployee, anInvitee, aUser } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { aPushPhone } from "../../support/push.ts";
import { ok } from "../../support/server.ts";

async function tablesHolding(db, text) {
  const holding = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const table = sql.raw(`"${schema}"."${name}"`);
    const { rows } =
      await sql`select from ${table} as each where each::text like ${`%${text}%`}`.execute(db);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

test("after deletion, the address and the push token are in no table, jobs included", async () => {
  const { cafe, manager, dana, shift } = await aCafeWithShift();
  const phone = await aPushPhone(cafe.server, dana);
  await ok(manager.edit(shift, { endAt: at("16:00") }));
  await phone.received();
  expect(await tablesHolding(cafe.db, shift.id)).toContain("job");

  await ok(dana.delete("/account"));

  expect(await tablesHolding(cafe.db, dana.email)).toEqual([]);
  expect(await tablesHolding(cafe.db, phone.pushToken)).toEqual([]);
});

test("deletion ends the sign-in on every phone", async () => {
  const { cafe, dana } = await aCafeWithShift();
  const otherPhone = await aUser(cafe.server, dana.email);

  await ok(dana.delete("/account"));

  expect((await otherPhone.get("/account")).status).toBe(401);
});

test("deletion closes no shift", async () => {
  const { cafe, dana } = await aCafeWithShift();

  await ok(dana.delete("/account"));

  expect(await cafe.openShifts()).toMatchObject([{ displayName: "Dana" }]);
});

test("signing up again with the same address starts afresh", async () => {
  const { cafe, dana } = await aCafeWithShift();
  await ok(dana.delete("/account"));

  const again = await aUser(cafe.server, dana.email);

  expect((await ok(again.get("/account"))).memberships).toEqual([]);
});

test("someone removed on the 15th and deleted on the 20th keeps a row beside their namesake", async () => {
  const { cafe, manager, dana } = await aCafeWithShift(at("16:00"));
  await (await anEmployee(cafe, "Dana")).work(at("08:00", "2026-10-15"), at("12:00", "2026-10-15"));
  await ok(manager.remove(dana));
  cafe.clock.set(at("12:00", "2026-10-20"));

  await ok(dana.delete("/account"));

  expect((await cafe.report()).members).toMatchObject([
    { displayName: "Dana", minutes: 480 },
    { displayName: "Dana (2)", minutes: 240 },
  ]);
});

test("the last manager must hand over first", async () => {
  const { manager } = await aCafeWithShift();

  expect((await manager.delete("/account")).body.code).toBe("last_manager");
});

test("after handing over, a manager can delete their account", async () => {
  const { manager, dana } = await aCafeWithShift();
  await ok(manager.change(dana, { role: "manager" }));

  expect((await manager.delete("/account")).status).toBe(200);
});

describe("when a lone manager deletes their account", () => {
  test("the workplace's invites stop working", async () => {
    const cafe = await aCafe();
    const { invite } = await anInvitee(cafe);
    const user = await aUser(cafe.server);

    await ok(cafe.manager.delete("/account"));

    expect((await user.post("/invites/accept", invite)).body.code).toBe("invite_invalid");
  });

  test("its tag is free for another workplace", async () => {
    const cafe = await aCafe();
    const bar = await aCafe({ server: cafe.server });

    await ok(cafe.manager.delete("/account"));

    expect((await bar.manager.post(`${bar.path}/tags`, cafe.tag)).status).toBe(200);
  });
});
