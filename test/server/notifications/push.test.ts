import { sql } from "kysely";
import { aCafeWithEdit, aCafeWithShift, anEmployee } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aPushPhone, pushesSettled } from "../../support/push.ts";
import { aServer, ok } from "../../support/server.ts";

async function danaWithAPhone(options) {
  const made = await aCafeWithShift(at("16:00"));
  const { server } = made.cafe;
  const phone = await aPushPhone(server, made.dana, options);
  const edit = (time = "15:00") => ok(made.manager.edit(made.shift, { endAt: at(time) }));
  return { ...made, server, phone, edit };
}

/** The queue keeps PostgreSQL's time, so this brings its jobs forward. A new worker looks at once. */
async function skipTheWait(server) {
  await sql`update pgboss.job set start_after = now()`.execute(server.db);
  await aServer({ push: server.push });
}

const listTokens = async ({ db }) =>
  (await db.selectFrom("phones").selectAll().execute()).map((row) => row.pushToken);

test("an edit is pushed to the employee, with its shift", async () => {
  const { cafe, shift, phone, edit } = await danaWithAPhone();

  await edit();

  expect(await phone.received()).toMatchObject([
    { title: "Shift changed", data: { shiftId: shift.id, workplaceId: cafe.id } },
  ]);
});

test("each phone is told in its own language", async () => {
  const { phone, edit } = await danaWithAPhone({ language: "he" });

  await edit();

  expect(await phone.received()).toMatchObject([{ title: "המשמרת שונתה" }]);
});

test("a request is pushed to the manager, and to no colleague", async () => {
  const { cafe, manager, dana, shift } = await aCafeWithShift();
  const managers = await aPushPhone(cafe.server, manager);
  const colleagues = await aPushPhone(cafe.server, await anEmployee(cafe, "Omer"));

  await ok(dana.claim(shift, at("17:00")));

  expect(await managers.received()).toMatchObject([
    { body: "\u2068Dana\u2069 has a request about 5/10" },
  ]);
  expect(await colleagues.received()).toEqual([]);
});

test("a dispute is pushed to the manager", async () => {
  const { cafe, manager, dana, edit } = await aCafeWithEdit();
  const phone = await aPushPhone(cafe.server, manager);

  await ok(dana.dispute(edit));

  expect(await phone.received()).toMatchObject([{ title: "Edit disputed" }]);
});

test.each([
  ["approve", "Request approved"],
  ["reject", "Request rejected"],
])("the decision to %s is pushed to the employee", async (decide, title) => {
  const { manager, dana, shift, phone } = await danaWithAPhone();

  await ok(manager[decide](await ok(dana.request(shift, { endAt: at("17:00") }))));

  expect(await phone.received()).toMatchObject([{ title }]);
});

test("an edit whose notification cannot be queued is not made", async () => {
  const { cafe, server, manager, shift } = await danaWithAPhone();
  jest.spyOn(server.jobs, "send").mockRejectedValueOnce(new Error("disk full"));

  await manager.edit(shift, { endAt: at("15:00") });

  expect(await cafe.shift(shift)).toMatchObject({ ...shift, changes: [] });
});

test("signing out stops a phone's pushes", async () => {
  const { dana, phone, edit } = await danaWithAPhone();
  await ok(dana.post("/auth/sign-out"));

  await edit();

  expect(await phone.received()).toEqual([]);
});

test("a phone belongs to whoever signed in on it last", async () => {
  const { cafe, server, phone, edit } = await danaWithAPhone();
  await aPushPhone(server, await anEmployee(cafe, "Omer"), { pushToken: phone.pushToken });

  await edit();

  expect(await phone.received()).toEqual([]);
});

describe("a send that fails", () => {
  async function aFailedSend() {
    const made = await danaWithAPhone();
    jest.spyOn(made.server.push, "send").mockRejectedValueOnce(new Error("503"));
    await made.edit();
    await pushesSettled(made.server);
    return made;
  }

  test("is logged", async () => {
    const { server } = await aFailedSend();

    expect(server.logLines.join()).toContain("A push job failed: Error: 503");
  });

  test("hides nothing from the employee", async () => {
    const { dana } = await aFailedSend();

    expect((await dana.inbox()).unansweredEdits).toHaveLength(1);
  });

  test("is tried again", async () => {
    const { server, phone } = await aFailedSend();

    await skipTheWait(server);

    await eventually(async () => expect(await phone.received()).toHaveLength(1));
  });
});

test("a token that a ticket calls dead is removed", async () => {
  const { server, phone, edit } = await danaWithAPhone();
  const failures = [{ to: phone.pushToken, cause: "DeviceNotRegistered", isTokenDead: true }];
  jest.spyOn(server.push, "send").mockResolvedValue({ tickets: [], failures });

  await edit();

  await eventually(async () => expect(await listTokens(server)).not.toContain(phone.pushToken));
});

test("a token that a receipt calls dead is removed", async () => {
  const { server, phone, edit } = await danaWithAPhone();
  server.push.readReceipts = async (tickets) =>
    tickets.map(({ to }) => ({ to, isTokenDead: true }));
  await edit();
  await pushesSettled(server);

  await skipTheWait(server);

  await eventually(async () => expect(await listTokens(server)).not.toContain(phone.pushToken));
});

test("a registration that races its own sign-out is no server error", async () => {
  const { dana } = await aCafeWithShift();
  const phone = { pushToken: "racing", language: "en" };

  const replies = await Promise.all([
    dana.put("/account/push-token", phone),
    dana.post("/auth/sign-out"),
  ]);

  expect(replies.map(({ status }) => status)).not.toContain(500);
});
