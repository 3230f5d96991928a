import { HOUR_MS } from "@staff-clock/core/time";
import { LONGEST_WAIT_MS } from "@staff-clock/mobile/api/backoff.ts";
import { onPeriodicWake } from "@staff-clock/mobile/background.ts";
import { PATIENCE_MS } from "@staff-clock/mobile/outbox/outbox.ts";
import { createServices } from "@staff-clock/mobile/services.ts";
import { aCafe, anEmployee, aUid, aUser } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aHeadlessPhone } from "../../support/headless-phone.ts";
import { ok } from "../../support/server.ts";

const NEXT_DAY = "2026-10-06";

async function danasPhone(options) {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const phone = await aHeadlessPhone(cafe, dana, options);
  const stored = async () =>
    (await phone.device.outboxStore.readAll()).map((text) => JSON.parse(text));
  const minutesPaid = async () =>
    (await cafe.export()).members[0].shifts.map(({ minutes }) => minutes);
  return { cafe, dana, phone, world: phone.world, stored, minutesPaid };
}

/** In at 08:00, out at 12:00, in at 17:00 and out at 22:00, offline from the given scan on. */
async function aSplitShift({ offlineFrom }) {
  const made = await danasPhone();
  for (const [time, intent] of [
    ["08:00", "in"],
    ["12:00", "out"],
    ["17:00", "in"],
    ["22:00", "out"],
  ]) {
    if (time === offlineFrom) made.world.setOnline(false);
    await made.phone.scanAt(at(time), intent);
  }
  return made;
}

async function anOfflineScanIn(options) {
  const made = await danasPhone(options);
  made.world.setOnline(false);
  await made.phone.scanAt(at("09:00"), "in");
  return made;
}

const replyOf = (status, body) => async () => ({
  ok: status === 200,
  json: async () => JSON.parse(body),
});

test("a scan is on disk before it is sent", async () => {
  const { phone, world, stored } = await danasPhone();
  let storedWhenSent;
  world.intercept = async (_, send) => {
    storedWhenSent ??= await stored();
    return send();
  };

  await phone.scanAt(at("08:00"), "in");

  expect(storedWhenSent).toMatchObject([{ kind: "scan" }]);
});

test("after a second with no answer, the scan counts as saved", async () => {
  const { cafe, phone, world } = await danasPhone();
  world.intercept = () => new Promise(() => {});
  const result = phone.scanAt(at("08:00"), "in");
  await eventually(() => expect(world.requests.at(-1).path).toBe("/scans"));

  cafe.clock.advance(PATIENCE_MS);

  expect((await result).outcome).toBe("saved");
});

test.each([
  ["a 401", replyOf(401, '{"code":"signed_out","message":""}')],
  ["a 429", replyOf(429, '{"code":"too_many_requests","message":""}')],
  ["a 500", replyOf(500, '{"code":"server_error","message":""}')],
  ["a proxy's 404", replyOf(404, '{"code":"not_found","message":""}')],
  ["a Wi-Fi portal's page", replyOf(200, "<html>Welcome</html>")],
  ["a Wi-Fi portal's JSON", replyOf(200, "{}")],
])("%s is no verdict, and the scan stays", async (_, intercept) => {
  const { phone, world, stored } = await danasPhone();
  world.intercept = intercept;

  await phone.scanAt(at("08:00"), "in");

  expect(await stored()).toMatchObject([{ kind: "scan" }]);
});

test("sending resumes by itself", async () => {
  const { cafe, world } = await anOfflineScanIn();
  world.online = true;

  cafe.clock.advance(LONGEST_WAIT_MS);

  await eventually(async () => expect(await cafe.openShifts()).toHaveLength(1));
});

test("a periodic wake sends a scan with the app closed", async () => {
  const { cafe, phone, world } = await anOfflineScanIn();
  world.online = true;

  await onPeriodicWake(createServices(phone.device));

  expect(await cafe.openShifts()).toMatchObject([{ startAt: iso("09:00") }]);
});

test("a scan is not sent as the next person to sign in", async () => {
  const { cafe, phone, world } = await anOfflineScanIn();
  await phone.services.signOut();
  world.online = true;

  await phone.signIn(await anEmployee(cafe, "Omer"));

  expect(await cafe.openShifts()).toEqual([]);
});

test("a scan outlives a sign-out and a restart", async () => {
  const { cafe, dana, phone, world } = await anOfflineScanIn();
  await phone.services.signOut();
  await phone.restart();
  world.online = true;

  await phone.signIn(await aUser(cafe.server, dana.email));

  expect(await cafe.openShifts()).toMatchObject([{ displayName: "Dana" }]);
});

test("a refused scan does not block the next", async () => {
  const { cafe, phone, world } = await danasPhone();
  world.setOnline(false);
  await phone.scanAt(at("08:00:00"), "in", aUid());
  await phone.scanAt(at("08:00:10"), "in");

  await phone.reconnectAt(at("09:00"));

  expect(await cafe.openShifts()).toMatchObject([{ startAt: iso("08:00") }]);
});

test("a double tap made offline is not stored", async () => {
  const { phone, stored } = await anOfflineScanIn();

  await phone.scanAt(at("09:00:30"), "out");

  expect(await stored()).toHaveLength(1);
});

test("another workplace's tag clocks by that workplace's state", async () => {
  const { cafe, dana, phone } = await danasPhone();
  const bar = await aCafe({ server: cafe.server });
  await (await anEmployee(bar, "Dana", dana)).clockIn(at("08:00"));
  await phone.services.sync();

  expect((await phone.scanAt(at("12:00"), "in", bar.tag.uid)).outcome).toBe("clocked_out");
});

test("four offline scans sent that night pay 4 + 5 hours", async () => {
  const { phone, minutesPaid } = await aSplitShift({ offlineFrom: "08:00" });

  await phone.reconnectAt(at("23:00"));

  expect(await minutesPaid()).toEqual([240, 300]);
});

test("the same four sent next morning are one request and one closed shift", async () => {
  const { cafe, phone, minutesPaid } = await aSplitShift({ offlineFrom: "08:00" });

  await phone.reconnectAt(at("10:00", NEXT_DAY));

  expect((await cafe.approvals()).requests).toMatchObject([
    { proposedStart: iso("08:00"), proposedEnd: iso("12:00") },
  ]);
  expect(await minutesPaid()).toEqual([300]);
});

test("three of them sent next afternoon are a claim and one closed shift, never 14 hours", async () => {
  const { cafe, phone, minutesPaid } = await aSplitShift({ offlineFrom: "12:00" });

  await phone.reconnectAt(at("14:00", NEXT_DAY));

  expect((await cafe.approvals()).requests).toMatchObject([
    { kind: "exit_claim", proposedEnd: iso("12:00") },
  ]);
  expect(await minutesPaid()).toEqual([300]);
});

test("an offline exit that arrives after the manager's close opens nothing, and shows as a request", async () => {
  const { cafe, dana, phone, world } = await danasPhone();
  const { shift } = await phone.scanAt(at("08:00"), "in");
  world.setOnline(false);
  await phone.scanAt(at("16:00"), "out");
  cafe.clock.set(at("16:05"));
  await ok(cafe.manager.edit(shift, { endAt: at("16:05") }));

  await phone.reconnectAt(at("18:00"));

  expect((await dana.month()).shifts).toMatchObject([{ status: "closed", endAt: iso("16:05") }]);
  expect((await cafe.approvals()).requests).toMatchObject([
    { shiftId: shift.id, proposedEnd: iso("16:00") },
  ]);
});

test("a phone an hour slow gains and loses nothing", async () => {
  const { cafe, phone } = await anOfflineScanIn({ clockOffMs: -HOUR_MS });

  await phone.reconnectAt(at("09:05"));

  expect(await cafe.openShifts()).toMatchObject([{ startAt: iso("09:00"), startSyncedLate: true }]);
});

test.each([3, -3])("a scan is held if the phone's clock then moves by %i hours", async (hours) => {
  const { phone, world, stored } = await anOfflineScanIn();
  world.clockOffMs = hours * HOUR_MS;

  await phone.reconnectAt(at("10:00"));

  expect(await stored()).toMatchObject([{ kind: "held_scan", cause: "clock_moved" }]);
});

test("scans that wait through a reset of the clock are all held, at their true times", async () => {
  const { cafe, phone, world } = await aSplitShift({ offlineFrom: "08:00" });
  world.clockOffMs = -48 * HOUR_MS;

  await phone.reconnectAt(at("23:00"));

  expect((await cafe.approvals()).requests).toMatchObject([
    { proposedStart: iso("08:00"), proposedEnd: iso("12:00") },
    { proposedStart: iso("17:00"), proposedEnd: iso("22:00") },
  ]);
});

test("a live scan counts, even just after the phone's clock was set", async () => {
  const { phone, world } = await danasPhone();
  world.clockOffMs = HOUR_MS;

  expect((await phone.scanAt(at("08:00"), "in")).outcome).toBe("clocked_in");
});

test("a waiting scan does not pass as live when the clock is set back by as long as it waited", async () => {
  const { cafe, phone, world } = await anOfflineScanIn();
  world.clockOffMs = -2 * HOUR_MS;

  await phone.reconnectAt(at("11:00:30"));

  expect((await cafe.approvals()).requests).toMatchObject([{ proposedStart: iso("09:00") }]);
});
