import { aCafeWithEdit } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { aPhone } from "../../support/phone.tsx";
import { press, see } from "../../support/screen.ts";
import { ok } from "../../support/server.ts";

test("accepting one edit leads on to the next", async () => {
  const { cafe, manager, dana } = await aCafeWithEdit();
  await ok(manager.add(dana, at("18:00"), at("20:00")));
  await aPhone(cafe.server, dana);
  await press("2 changes await your answer");

  await press("Accept");
  await press("A change awaits your answer");

  expect(await see("Maya added the shift")).toBeOnTheScreen();
});

test("an edit that a later one overtook says so", async () => {
  const { cafe, manager, dana, shift } = await aCafeWithEdit();
  await ok(manager.edit(shift, { endAt: at("14:00") }));
  await aPhone(cafe.server, dana);

  await press("2 changes await your answer");

  expect(await see("The times have changed again since.")).toBeOnTheScreen();
});
