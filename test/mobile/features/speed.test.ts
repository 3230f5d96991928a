import { SECOND_MS } from "@staff-clock/core/time";
import { screen } from "@testing-library/react-native";
import { aCafe, aCafeWithShift } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aPhone } from "../../support/phone.tsx";
import { control, openTab, press, see } from "../../support/screen.ts";

const texts = () => screen.container.queryAll(({ type }) => type === "Text");

/** Lets time pass until the timer shows it. */
async function nextTick(clock) {
  const shown = () => screen.getByRole("timer").children[0];
  const before = shown();
  await eventually(() => {
    clock.advance(SECOND_MS / 2);
    expect(shown()).not.toBe(before);
  });
}

test("a tick of the timer redraws only the timer", async () => {
  const { cafe, dana } = await aCafeWithShift();
  cafe.clock.set(at("09:00"));
  const phone = await aPhone(cafe.server, dana);
  await see("No reminder will come on leaving");
  await phone.services.sync();
  await nextTick(cafe.clock);
  const propsBefore = new Set(texts().map(({ props }) => props));

  await nextTick(cafe.clock);

  const redrawn = texts().filter(({ props }) => !propsBefore.has(props));
  expect(redrawn.map(({ props }) => props.role)).toEqual(["timer"]);
});

test("a staff of 300 draws only the rows near the screen", async () => {
  const cafe = await aCafe();
  const invited = {
    workplaceId: cafe.id,
    role: "employee",
    status: "invited",
    createdAt: at("08:00"),
  };
  const staff = Array.from({ length: 300 }, (_, index) => ({
    ...invited,
    displayName: `Cook ${index}`,
  }));
  await cafe.db.insertInto("members").values(staff).execute();
  await aPhone(cafe.server, cafe.manager);

  await openTab("Staff");

  await control(/Cook 0/);
  expect(screen.queryAllByText(/^Cook /).length).toBeLessThan(30);
});

test("a person's month asks for all that it needs before any reply has come", async () => {
  const { cafe, manager, dana } = await aCafeWithShift(at("16:00"));
  const { world } = await aPhone(cafe.server, manager);
  await openTab("Staff");
  await control(/Dana/);
  world.intercept = () => new Promise(() => {});
  world.requests = [];

  await press(/Dana/);

  const member = `/members/${dana.memberId}`;
  const needed = [member, `${member}/months/2026-10`, `${cafe.path}/open-shifts`];
  await eventually(() =>
    expect(world.requests.map(({ path }) => path)).toEqual(expect.arrayContaining(needed)),
  );
});
