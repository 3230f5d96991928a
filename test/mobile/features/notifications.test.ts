import { aCafe, aCafeWithEdit, aCafeWithShift, anEmployee } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aPhone } from "../../support/phone.tsx";
import { labelled, press, see } from "../../support/screen.ts";
import { ok } from "../../support/server.ts";

async function aRegisteredPhone() {
  const { cafe, manager, dana, shift } = await aCafeWithShift(at("16:00"));
  const { world } = await aPhone(cafe.server, dana);
  const registration = () =>
    cafe.db
      .selectFrom("phones")
      .selectAll()
      .where("pushToken", "=", world.pushToken)
      .executeTakeFirst();
  await eventually(async () => expect(await registration()).toBeDefined());
  await see("Off shift");
  return { cafe, manager, dana, shift, world, registration };
}

test("a change of language reaches the server and Android's channels", async () => {
  const { world, registration } = await aRegisteredPhone();

  await press("Settings");
  await press("עברית", "radio");

  await eventually(async () => expect((await registration()).language).toBe("he"));
  expect(world.channels.changes).toBe("בקשות ושינויים");
});

test("a sign-out made offline stops the pushes once the network is back", async () => {
  const { world, registration } = await aRegisteredPhone();
  world.setOnline(false);
  await press("Settings");
  await press("Sign out");
  await labelled("E-mail address");

  world.setOnline(true);

  await eventually(async () => expect(await registration()).toBeUndefined());
});

test("a push that arrives while the app is open refreshes the screen", async () => {
  const { manager, shift, world } = await aRegisteredPhone();
  await ok(manager.edit(shift, { endAt: at("15:00") }));

  world.receivePush();

  expect(await see("A change awaits your answer")).toBeOnTheScreen();
});

test("a tap that starts the app opens its shift", async () => {
  const { cafe, dana, shift } = await aCafeWithEdit();

  await aPhone(cafe.server, dana, {
    startedByTap: { kind: "shift_edited", workplaceId: cafe.id, shiftId: shift.id },
  });

  expect(await labelled("End: from 16:00 to 15:00")).toBeOnTheScreen();
});

test("a tap switches to the workplace that it is about", async () => {
  const { cafe, dana, world } = await aRegisteredPhone();
  const bar = await aCafe({ server: cafe.server, name: "Bar Yona" });
  await anEmployee(bar, "Dana", dana);
  world.receivePush();

  world.tapNotification({ kind: "request_rejected", workplaceId: bar.id });

  expect(await see("Bar Yona")).toBeOnTheScreen();
});
