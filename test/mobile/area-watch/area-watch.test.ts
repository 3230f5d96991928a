import { onAreaExit } from "@staff-clock/mobile/background.ts";
import { createServices } from "@staff-clock/mobile/services.ts";
import { aCafe, anEmployee, TEL_AVIV } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aHeadlessPhone } from "../../support/headless-phone.ts";
import { ok } from "../../support/server.ts";

async function aConsentingEmployee() {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  await dana.setConsent("granted");
  const phone = await aHeadlessPhone(cafe, dana);
  return { cafe, dana, phone, world: phone.world };
}

async function aWatchedShift({ online = true } = {}) {
  const made = await aConsentingEmployee();
  const { cafe, phone, world } = made;
  world.setOnline(online);
  await phone.scanAt(at("08:00"), "in");
  await eventually(() => expect(world.watchedArea).not.toBeNull());
  const shift = { id: world.watchedArea.shiftId };

  /** As the system does it: in a new process, with no screen. */
  function leaveAt(time) {
    cafe.clock.set(at(time));
    return onAreaExit(createServices(phone.device), shift.id);
  }
  return { ...made, shift, leaveAt };
}

test("nothing is watched outside a shift", async () => {
  const { phone } = await aConsentingEmployee();

  await phone.services.areaWatch.matchFacts();

  expect(phone.device.geofence.watch).not.toHaveBeenCalled();
});

test("an open shift watches 150 m around the workplace", async () => {
  const { world } = await aWatchedShift();

  expect(world.watchedArea).toMatchObject({ ...TEL_AVIV, radiusM: 150 });
});

test("a restart does not register the same area again", async () => {
  const { phone } = await aWatchedShift();

  await phone.restart();
  await phone.services.areaWatch.matchFacts();

  expect(phone.device.geofence.watch).toHaveBeenCalledTimes(1);
});

test.each([
  ["a clock-out", ({ phone }) => phone.scanAt(at("16:00"), "out")],
  ["a sign-out", ({ phone }) => phone.services.signOut()],
  [
    "withdrawn consent",
    ({
      dana: { memberId },
      phone: {
        services: { outbox },
      },
    }) => outbox.add({ ...outbox.stamp(), kind: "consent", memberId, consent: "declined" }),
  ],
])("watching stops on %s, even offline", async (_, act) => {
  const made = await aWatchedShift({ online: false });

  await act(made);

  await eventually(() => expect(made.world.watchedArea).toBeNull());
});

test.each([
  ["a claim", ({ dana, shift }) => ok(dana.claim(shift, at("16:00")))],
  ["a manager's close", ({ cafe, shift }) => ok(cafe.manager.edit(shift, { endAt: at("16:00") }))],
  ["a revoked permission", ({ world }) => (world.locationAccess = "denied")],
])("watching stops once the phone hears of %s", async (_, act) => {
  const made = await aWatchedShift();
  made.cafe.clock.set(at("17:00"));
  await act(made);

  await made.phone.services.sync();

  await eventually(() => expect(made.world.watchedArea).toBeNull());
});

test("an exit reminds with no network", async () => {
  const { world, leaveAt } = await aWatchedShift({ online: false });

  await leaveAt("16:00");

  expect(world.reminders).toMatchObject([{ title: "You're still clocked in" }]);
});

test("an exit from a shift that was opened offline reaches that shift, at its own time", async () => {
  const { cafe, phone, leaveAt } = await aWatchedShift({ online: false });
  await leaveAt("16:00");
  await phone.restart();

  await phone.reconnectAt(at("18:00"));

  expect(await cafe.openShifts()).toMatchObject([{ leftAreaAt: iso("16:00") }]);
});

test("the phone reminds once a shift", async () => {
  const { world, leaveAt } = await aWatchedShift();

  await leaveAt("12:00");
  await leaveAt("16:00");

  expect(world.reminders).toHaveLength(1);
});

test("an exit reported twice at once reminds once", async () => {
  const { phone, world, shift } = await aWatchedShift();

  await Promise.all([onAreaExit(phone.services, shift.id), onAreaExit(phone.services, shift.id)]);

  expect(world.reminders).toHaveLength(1);
});

test.each([
  ["08:04", 0],
  ["08:06", 1],
])("an exit at %s that no fix confirms gives %i reminders", async (time, count) => {
  const { world, leaveAt } = await aWatchedShift();
  world.isOutside = false;

  await leaveAt(time);

  expect(world.reminders).toHaveLength(count);
});

test("no request carries coordinates", async () => {
  const { phone, world, leaveAt } = await aWatchedShift({ online: false });

  await phone.reconnectAt(at("08:02"));
  await leaveAt("08:03");
  await phone.scanAt(at("16:00"), "out");

  const fieldsSent = world.requests.flatMap(({ body }) => Object.keys(JSON.parse(body ?? "{}")));
  expect(new Set(fieldsSent)).toEqual(
    new Set(["id", "tagUid", "intent", "deviceTime", "sentAt", "serverAheadMs"]),
  );
});

test("a location call that never returns does not hold up a scan", async () => {
  const { phone } = await aConsentingEmployee();
  const { geofence } = phone.device;
  for (const call of Object.keys(geofence)) geofence[call] = () => new Promise(() => {});

  expect((await phone.scanAt(at("08:00"), "in")).outcome).toBe("clocked_in");
});
