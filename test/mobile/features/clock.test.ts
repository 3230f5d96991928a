import { DAY_MS, SECOND_MS } from "@staff-clock/core/time";
import { aCafe, anEmployee, aUid } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aPhone } from "../../support/phone.tsx";
import { labelled, openTab, press, see, seeNo } from "../../support/screen.ts";

async function anEmployeeAtTheClock({ onShiftSince, ...options } = {}) {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  if (onShiftSince) await dana.clockIn(onShiftSince);
  const phone = await aPhone(cafe.server, dana, options);
  await see("Hold phone to tag");
  return { cafe, dana, phone };
}

test("clocking in and out feel different", async () => {
  const { cafe, phone } = await anEmployeeAtTheClock();

  await phone.scan(cafe.tag);
  await see("Clocked in at 08:00");
  await phone.takeOutAt(at("16:00"));
  await phone.scan(cafe.tag);
  await see("Clocked out at 16:00");

  expect(phone.world.haptics).toEqual(["clocked_in", "clocked_out"]);
});

test("a clock-out shows the shift's times and length", async () => {
  const { cafe, phone } = await anEmployeeAtTheClock({ onShiftSince: at("08:00") });
  await phone.takeOutAt(at("15:20"));

  await phone.scan(cafe.tag);

  expect(await see("08:00–15:20 · 7 h 20 min")).toBeOnTheScreen();
});

test("the timer runs on the server's time, even on a phone an hour slow", async () => {
  const { cafe } = await anEmployeeAtTheClock({
    onShiftSince: at("08:00"),
    clockOffMs: -3_600_000,
  });

  cafe.clock.advance(5 * SECOND_MS);

  expect(await see("0:00:05")).toBeOnTheScreen();
});

test.each(["off", "missing"])(
  "with NFC %s, the employee is sent to the manager",
  async (result) => {
    const { phone } = await anEmployeeAtTheClock();
    phone.world.nextRead = { result };

    await press("Hold phone to tag");

    const message = "NFC isn't available on this phone; ask your manager to record your time.";
    expect(await see(message)).toBeOnTheScreen();
  },
);

test("leaving the screen cancels the read", async () => {
  const { phone } = await anEmployeeAtTheClock();
  await press("Hold phone to tag");

  await openTab("My shifts");

  await eventually(() => expect(phone.world.readSignal.aborted).toBe(true));
});

test("a refusal outlasts a restart, until it is dismissed", async () => {
  const { phone } = await anEmployeeAtTheClock();
  await phone.scan({ uid: aUid() });
  await see(/isn't registered/);

  await phone.restart();

  expect(await see(/isn't registered/)).toBeOnTheScreen();
  await press("Dismiss");
  await seeNo(/isn't registered/);
});

test("a clock-out on another phone shows when the app comes back", async () => {
  const { dana, phone } = await anEmployeeAtTheClock({ onShiftSince: at("08:00") });
  await dana.clockOut(at("12:00"));

  await phone.takeOutAt(at("12:05"));

  expect(await see("Off shift")).toBeOnTheScreen();
});

test("My shifts shows a shift that ended since it was last opened", async () => {
  const { cafe, phone } = await anEmployeeAtTheClock({ onShiftSince: at("08:00") });
  await openTab("My shifts");
  await labelled("Total hours: 0.00");
  await openTab("Clock");
  await phone.takeOutAt(at("15:20"));
  await phone.scan(cafe.tag);
  await see("Clocked out at 15:20");

  await openTab("My shifts");

  expect(await labelled("Total hours: 7.33")).toBeOnTheScreen();
});

test("a phone set to Hebrew opens in Hebrew", async () => {
  const cafe = await aCafe();

  await aPhone(cafe.server, await anEmployee(cafe), { languageCode: "he" });

  expect(await see("לא במשמרת")).toBeOnTheScreen();
});

test("the language chosen in Settings outlasts a restart", async () => {
  const { phone } = await anEmployeeAtTheClock();
  await press("Settings");
  await press("עברית", "radio");

  await phone.restart();

  expect(await see("לא במשמרת")).toBeOnTheScreen();
});

test("signing out leaves no records on the phone", async () => {
  const { phone } = await anEmployeeAtTheClock({ onShiftSince: at("08:00") });

  await press("Settings");
  await press("Sign out");

  await labelled("E-mail address");
  await eventually(() =>
    expect([...phone.device.storage.items.values()].join()).not.toContain("Dana"),
  );
});

test("a lapsed sign-in leads back to Sign in", async () => {
  const { cafe, phone } = await anEmployeeAtTheClock();

  await phone.takeOutAt(cafe.clock.now().getTime() + 91 * DAY_MS);

  expect(await labelled("E-mail address")).toBeOnTheScreen();
});
