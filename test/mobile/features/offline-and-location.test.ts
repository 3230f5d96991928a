import { PATIENCE_MS } from "@staff-clock/mobile/outbox/outbox.ts";
import { aCafe, aCafeWithShift, anEmployee, aUid } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aPhone } from "../../support/phone.tsx";
import { control, labelled, openTab, press, see, seeNo, toggle } from "../../support/screen.ts";
import { ok } from "../../support/server.ts";

async function onShiftAt(now, options) {
  const { cafe, dana } = await aCafeWithShift();
  cafe.clock.set(now);
  const phone = await aPhone(cafe.server, dana, options);
  await see(/On shift since/);
  return { cafe, dana, phone, world: phone.world };
}

describe("opened with no network", () => {
  async function aRestartOffline() {
    const { cafe, dana } = await aCafeWithShift(at("12:00"));
    const phone = await aPhone(cafe.server, dana);
    await eventually(() => expect(phone.device.storage.items.get("records")).toContain("/months/"));
    phone.world.setOnline(false);
    await phone.scan(cafe.tag);
    await see("Saved, will sync");
    await phone.restart();
  }

  test("the Clock has the state that its waiting scan makes", async () => {
    await aRestartOffline();

    expect(await see("On shift since 23:00")).toBeOnTheScreen();
  });

  test("My shifts has the last known shifts", async () => {
    await aRestartOffline();

    await openTab("My shifts");

    expect(await see("08:00–12:00")).toBeOnTheScreen();
  });
});

test("a verdict that comes after “Saved, will sync” is still shown", async () => {
  const { cafe, phone, world } = await onShiftAt(at("16:00"));
  const network = Promise.withResolvers();
  world.intercept = (_, send) => network.promise.then(send);
  await phone.scan(cafe.tag);
  await eventually(() => expect(world.requests.map(({ path }) => path)).toContain("/scans"));
  cafe.clock.advance(PATIENCE_MS);
  await see("Saved, will sync");

  network.resolve();

  expect(await see("Clocked out at 16:00")).toBeOnTheScreen();
});

test("signing out says that a scan is waiting", async () => {
  const { cafe, phone, world } = await onShiftAt(at("16:00"));
  world.setOnline(false);
  await phone.scan(cafe.tag);
  await see("Saved, will sync");

  await press("Settings");
  await press("Sign out");

  await labelled("E-mail address");
  expect(world.questions[0].message).toContain("1 scan is still waiting");
});

test("the employee is told that a scan was held, and why", async () => {
  const { cafe, phone, world } = await onShiftAt(at("16:00"));
  world.setOnline(false);
  await phone.scan(cafe.tag);
  await see("Saved, will sync");

  cafe.clock.set(at("17:00", "2026-10-06"));
  world.setOnline(true);

  expect(await see(/arrived more than 24 hours late/)).toBeOnTheScreen();
});

test("a tag that the phone does not know yet clocks in and out offline", async () => {
  const { cafe, manager, dana } = await aCafeWithShift(at("12:00"));
  const phone = await aPhone(cafe.server, dana);
  await see("Off shift");
  await phone.services.sync();
  phone.world.setOnline(false);
  const newTag = await ok(manager.post(`${cafe.path}/tags`, { uid: aUid(), label: "Kitchen" }));
  await phone.scan(newTag);
  await see("Saved, will sync");
  await phone.takeOutAt(at("23:30"));
  await phone.scan(newTag, "Leaving now");
  await see(/Out, Mon 5 Oct, 23:30/);

  phone.world.setOnline(true);

  await eventually(async () => expect((await dana.month()).minutes).toBe(270));
});

describe("on a doubtful shift", () => {
  test.each([
    ["Leaving now", "Clocked out at 21:00"],
    ["Starting a new shift", "Clocked in at 21:00"],
  ])("“%s” reads the tag and gives “%s”", async (button, result) => {
    const { cafe, phone } = await onShiftAt(at("21:00"));

    await phone.scan(cafe.tag, button);

    expect(await see(result)).toBeOnTheScreen();
  });

  test("past 24 hours, only a new shift is offered", async () => {
    await onShiftAt(at("08:01", "2026-10-06"));

    expect(await control("Starting a new shift")).toBeOnTheScreen();
    await seeNo("Leaving now");
  });
});

describe("consent", () => {
  async function aFirstClockIn() {
    const cafe = await aCafe();
    const phone = await aPhone(cafe.server, await anEmployee(cafe), { consent: "unasked" });
    await phone.scan(cafe.tag);
    await control("Allow");
    return { cafe, phone };
  }

  test("comes before the system's prompt", async () => {
    const { requestAccess } = (await aFirstClockIn()).phone.device.geofence;
    expect(requestAccess).not.toHaveBeenCalled();

    await press("Allow");

    await eventually(() => expect(requestAccess).toHaveBeenCalled());
  });

  test("that is left unanswered is a no", async () => {
    const { phone } = await aFirstClockIn();

    await press("Back");

    await see("No reminder will come on leaving");
    expect(phone.services.outbox.predictStates()[0].locationConsent).toBe("declined");
  });

  test("that is withdrawn in Settings stops the watching", async () => {
    const { world } = await onShiftAt(at("09:00"), { consent: "granted" });
    await eventually(() => expect(world.watchedArea).not.toBeNull());

    await press("Settings");
    await toggle("Reminder on leaving", false);

    await eventually(() => expect(world.watchedArea).toBeNull());
  });
});

test.each([
  ["denied", "Location must be allowed all the time."],
  ["approximate", "Precise location is off for this app."],
  ["location_off", /The phone's location is off/],
])("the hint for %s leads to the phone's settings", async (access, hint) => {
  const { phone, world } = await onShiftAt(at("09:00"), { consent: "granted" });
  world.locationAccess = access;
  await phone.takeOutAt(at("10:00"));
  await see(hint);

  await press("Turn it on");

  await eventually(() => expect(phone.device.geofence.openSettings).toHaveBeenCalledWith(access));
});
