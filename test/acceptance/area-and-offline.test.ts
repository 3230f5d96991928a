import { onAreaExit } from "@staff-clock/mobile/background.ts";
import { aCafe, aCafeWithShift, anEmployee } from "../support/cafe.ts";
import { at, iso } from "../support/clock.ts";
import { eventually } from "../support/eventually.ts";
import { aPhone } from "../support/phone.tsx";
import { aPushPhone } from "../support/push.ts";
import { openTab, press, readable, see } from "../support/screen.ts";

async function clockInThenLeave(answer) {
  const cafe = await aCafe();
  const managers = await aPushPhone(cafe.server, cafe.manager);
  const phone = await aPhone(cafe.server, await anEmployee(cafe), { consent: "unasked" });
  await phone.scan(cafe.tag);
  await press(answer);
  await see("On shift since 08:00");
  await phone.services.sync();
  const [shift] = await cafe.openShifts();

  cafe.clock.set(at("18:42"));
  await onAreaExit(phone.services, shift.id);
  return { cafe, phone, managers };
}

describe("check 6: with consent, the employee leaves the area", () => {
  test("they get a reminder, which opens Forgotten exit", async () => {
    const { phone } = await clockInThenLeave("Allow");

    phone.world.tapNotification(phone.world.reminders[0].data);

    expect(await see("Forgotten exit")).toBeOnTheScreen();
  });

  test("the manager gets an alert", async () => {
    const { managers } = await clockInThenLeave("Allow");

    const [alert] = await managers.received();

    expect(readable(`${alert.title}: ${alert.body}`)).toBe(
      "Shift still open: Dana left the area at 18:42",
    );
  });

  test("the time is recorded, and the shift stays open", async () => {
    const { cafe } = await clockInThenLeave("Allow");

    expect(await cafe.openShifts()).toMatchObject([{ leftAreaAt: iso("18:42") }]);
  });

  test.each(["On shift", "Approvals, 1"])("the manager sees it under %s", async (tab) => {
    const { cafe, manager, dana, shift } = await aCafeWithShift();
    await dana.setConsent("granted");
    await dana.leaveArea(shift, at("18:42"));
    await aPhone(cafe.server, manager);

    await openTab(tab);

    expect(await see("Left area 18:42")).toBeOnTheScreen();
  });
});

test("check 7: with consent declined, nothing is watched, no reminder comes and clocking works", async () => {
  const { cafe, phone } = await clockInThenLeave("Decline");

  expect(phone.device.geofence.watch).not.toHaveBeenCalled();
  expect(phone.world.reminders).toEqual([]);
  expect(await cafe.openShifts()).toMatchObject([{ leftAreaAt: null }]);
});

test("check 12: an offline scan says “Saved, will sync”, and reaches the server on reconnecting", async () => {
  const cafe = await aCafe();
  const phone = await aPhone(cafe.server, await anEmployee(cafe));
  await see("Off shift");
  phone.world.setOnline(false);

  await phone.scan(cafe.tag);
  expect(await see("Saved, will sync")).toBeOnTheScreen();
  cafe.clock.set(at("09:30"));
  phone.world.setOnline(true);

  await eventually(async () =>
    expect(await cafe.openShifts()).toMatchObject([{ startAt: iso("08:00") }]),
  );
});
