import { LONGEST_WAIT_MS } from "@staff-clock/mobile/api/backoff.ts";
import { onPeriodicWake } from "@staff-clock/mobile/background.ts";
import { PATIENCE_MS } from "@staff-clock/mobile/outbox/outbox.ts";
import { createServices } from "@staff-clock/mobile/services.ts";
import { aCafe, anEmployee, aUid, aUser } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { anOfflineScanIn, danasPhone } from "./danas-phone.ts";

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
