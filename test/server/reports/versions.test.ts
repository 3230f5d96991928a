import { aCafeWithShift, anEmployee } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";

async function anExportedMonth() {
  const made = await aCafeWithShift(at("16:00"));
  await made.cafe.export();
  return made;
}

test("an export is recorded with its number and author", async () => {
  const { cafe } = await anExportedMonth();

  expect(await cafe.report()).toMatchObject({
    lastExport: { number: 1, authorName: "Maya" },
    changesSinceExport: [],
  });
});

test("exporting an unchanged month makes no new version, even after a new hire", async () => {
  const { cafe } = await anExportedMonth();
  await anEmployee(cafe, "Omer");

  expect((await cafe.export()).version.number).toBe(1);
});

test("after an edit, the report says who changed by how much", async () => {
  const { cafe, manager, shift } = await anExportedMonth();

  await ok(manager.edit(shift, { endAt: at("17:00") }));

  expect((await cafe.report()).changesSinceExport).toMatchObject([
    { displayName: "Dana", minutes: 60, minutesByRate: { regular: 0, overtime125: 60 } },
  ]);
});

test("someone whose only shift is voided is a difference", async () => {
  const { cafe, manager, shift } = await anExportedMonth();

  await ok(manager.void(shift));

  expect((await cafe.report()).changesSinceExport).toMatchObject([
    { minutes: -480, daysWorked: -1 },
  ]);
});

test("a shift that moves without changing any total still makes a new version", async () => {
  const { cafe, manager, shift } = await anExportedMonth();

  await ok(manager.edit(shift, { startAt: at("09:00"), endAt: at("17:00") }));

  expect((await cafe.export()).version).toMatchObject({ number: 2, differences: [{ minutes: 0 }] });
});

test("racing exports of a changed month are one version, each with the differences", async () => {
  const { cafe, manager, shift } = await anExportedMonth();
  await ok(manager.edit(shift, { endAt: at("17:00") }));

  const files = await Promise.all([cafe.export(), cafe.export()]);

  const second = { version: { number: 2, differences: [{ minutes: 60 }] } };
  expect(files).toMatchObject([second, second]);
});

test("a new payroll number is a difference that says so", async () => {
  const { cafe, manager, dana } = await anExportedMonth();

  await ok(manager.change(dana, { payrollNumber: "77" }));

  expect((await cafe.report()).changesSinceExport).toMatchObject([{ isNameOrNumberNew: true }]);
});
