import { aCafe, aCafeWithShift, anEmployee } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aPhone } from "../../support/phone.tsx";
import { labelled, openTab, pick, press, see } from "../../support/screen.ts";
import { ok } from "../../support/server.ts";

async function openLastMonthsReport(cafe) {
  cafe.clock.set(at("09:00", "2026-11-02"));
  const phone = await aPhone(cafe.server, cafe.manager);
  await openTab("Report");
  await press("Previous month");
  await see("October 2026");
  return phone;
}

test("last month's file is three presses from home", async () => {
  const { world } = await openLastMonthsReport((await aCafeWithShift(at("16:00"))).cafe);

  await press("Export to Excel");

  await eventually(() =>
    expect(world.sharedFiles).toMatchObject([{ name: "Café Nona 2026-10.xlsx" }]),
  );
});

test("a warning opens what fixes it, and then the month is ready", async () => {
  await openLastMonthsReport((await aCafeWithShift()).cafe);

  await press(/Still open/);
  await pick("End time", "16:00");
  await press("Forgot to scan", "radio");
  await press("Save");

  expect(await see("Ready for the accountant")).toBeOnTheScreen();
});

test("the export shows its progress", async () => {
  const { world } = await openLastMonthsReport(await aCafe());
  world.intercept = () => new Promise(() => {});

  await press("Export to Excel");

  expect(await see("Fetching the month…")).toBeOnTheScreen();
});

test("a change after the export shows on the report", async () => {
  const { cafe, manager, shift } = await aCafeWithShift(at("16:00"));
  await cafe.export();
  await ok(manager.edit(shift, { endAt: at("15:00") }));

  await openLastMonthsReport(cafe);

  expect(await see(/Hours: \u200E-1\.00/)).toBeOnTheScreen();
});

async function openMyShifts({ cafe, dana }) {
  await aPhone(cafe.server, dana);
  await openTab("My shifts");
}

test("My shifts shows the hours at each rate", async () => {
  await openMyShifts(await aCafeWithShift(at("21:00")));

  expect(await labelled("Overtime 150%: 3.00")).toBeOnTheScreen();
});

test("My shifts says who changed the rest day after the month began", async () => {
  const { cafe, manager, dana } = await aCafeWithShift(at("16:00"));
  await ok(
    manager.patch(`/members/${dana.memberId}/pay-rules`, { fromMonth: "2026-10", restDay: 5 }),
  );

  await openMyShifts({ cafe, dana });

  expect(await see(/Maya.* changed the pay rules/)).toBeOnTheScreen();
  expect(await see(/Weekly rest day: Fri/)).toBeOnTheScreen();
});

test("My shifts shows a legal notice on its day", async () => {
  await openMyShifts(await aCafeWithShift(at("21:00")));

  expect(await see("Work day over 12 h")).toBeOnTheScreen();
});

test("22 shifts of 7 h 20 min are 161.33 on screen", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  for (let day = 10; day < 32; day += 1) {
    await dana.work(at("08:00", `2026-10-${day}`), at("15:20", `2026-10-${day}`));
  }

  await openLastMonthsReport(cafe);

  expect(await labelled("Total hours: 161.33")).toBeOnTheScreen();
});

test("pay rules are changed from the month that the manager picks", async () => {
  const cafe = await aCafe();
  await aPhone(cafe.server, cafe.manager);
  await press("Settings");
  await press(/Pay rules/);

  await press("At a fixed time", "radio");
  await pick("Time on Friday", "15:00");
  await press("Previous month");
  await press("Apply from September 2026");

  await eventually(async () =>
    expect((await cafe.export("2026-09")).payRules.restStartsAt).toBe("15:00"),
  );
});

test("a member's rest day is changed from Staff", async () => {
  const { cafe, manager, dana } = await aCafeWithShift(at("16:00"));
  await aPhone(cafe.server, manager);
  await openTab("Staff");
  await press(/Dana/);
  await press("Manage");

  await press(/Weekly rest day/);
  await press("Fri", "radio");
  await press("Apply from October 2026");

  await eventually(async () => expect((await dana.month()).restDay).toBe(5));
});
