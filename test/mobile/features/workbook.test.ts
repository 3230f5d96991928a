import { reportsApi } from "@staff-clock/core/api/reports";
import { buildWorkbook } from "@staff-clock/mobile/features/report/workbook/build-workbook.ts";
import { createI18n } from "@staff-clock/mobile/i18n/i18n.ts";
import { aCafe, aCafeWithShift, anEmployee } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";
import { readWorkbook } from "../../support/workbook.ts";

async function exportOctober(cafe, language = "en") {
  const report = reportsApi.export.schema.response[200].parse(await cafe.export());
  const file = await buildWorkbook(report, createI18n(language));
  return { name: file.name, ...(await readWorkbook(file.bytes)) };
}

test("a shift is a row of real dates and numbers, in the workplace's wall-clock time", async () => {
  const cafe = await aCafe();
  await (await anEmployee(cafe)).work(at("06:00", "2026-10-01"), at("14:00", "2026-10-01"));

  const { rowsOf } = await exportOctober(cafe);

  expect(rowsOf("2026-10")).toEqual([
    {
      Employee: "Dana",
      Date: new Date("2026-10-01T00:00Z"),
      Start: new Date("2026-10-01T06:00Z"),
      End: new Date("2026-10-01T14:00Z"),
      Hours: 8,
    },
  ]);
});

test("22 shifts of 7 h 20 min are 161.33 on the totals sheet and summed over the rows", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  for (let day = 10; day < 32; day += 1) {
    await dana.work(at("08:00", `2026-10-${day}`), at("15:20", `2026-10-${day}`));
  }

  const { rowsOf } = await exportOctober(cafe);

  expect(rowsOf("Totals")[0].Hours.toFixed(2)).toBe("161.33");
  expect(
    rowsOf("2026-10")
      .reduce((sum, row) => sum + row.Hours, 0)
      .toFixed(2),
  ).toBe("161.33");
});

test.each(["=1+1", "<b>&amp;", "_x0041_"])(
  "the name %s stays text, exactly as typed",
  async (name) => {
    const cafe = await aCafe();
    await anEmployee(cafe, name);

    expect((await exportOctober(cafe)).rowsOf("Totals")[0].Employee).toBe(name);
  },
);

test("a shift across the clock change has a note", async () => {
  const cafe = await aCafe();
  await (await anEmployee(cafe)).work(at("20:00", "2026-10-24"), at("03:00", "2026-10-25"));

  const [row] = (await exportOctober(cafe)).rowsOf("2026-10");

  expect(row).toMatchObject({ Hours: 8, Notes: expect.stringContaining("clocks changed") });
});

test("every sheet has a bold, frozen header", async () => {
  const { sheets } = await exportOctober(await aCafe());

  for (const sheet of sheets) {
    expect(sheet.getCell("A1").font.bold).toBe(true);
    expect(sheet.views).toMatchObject([{ state: "frozen", ySplit: 1 }]);
  }
});

test.each([
  ["he", true],
  ["en", false],
])("in %s, right-to-left is %s on every sheet", async (language, rightToLeft) => {
  const { sheets } = await exportOctober(await aCafe(), language);

  for (const sheet of sheets) expect(sheet.views).toMatchObject([{ rightToLeft }]);
});

test("the file is named for the workplace and the month", async () => {
  expect((await exportOctober(await aCafe())).name).toBe("Café Nona 2026-10.xlsx");
});

test("the totals sheet has the payroll number and the six rates", async () => {
  const { cafe, manager, dana } = await aCafeWithShift(at("19:00"));
  await ok(manager.change(dana, { payrollNumber: "007" }));

  expect((await exportOctober(cafe)).rowsOf("Totals")[0]).toEqual({
    Employee: "Dana",
    "Days worked": 1,
    Hours: 11,
    "Payroll number": "007",
    "Regular 100%": 8,
    "Overtime 125%": 2,
    "Overtime 150%": 1,
    "Rest day 150%": 0,
    "Rest day 175%": 0,
    "Rest day 200%": 0,
  });
});

test("a work day shows its weekday, its holiday and its legal notice", async () => {
  const cafe = await aCafe();
  await (await anEmployee(cafe)).work(at("05:00", "2026-10-03"), at("18:00", "2026-10-03"));

  expect((await exportOctober(cafe)).rowsOf("Work days")).toMatchObject([
    { Day: "Sat", Holiday: "Shemini Atzeret", "Rest day 150%": 8, Notes: "Work day over 12 h" },
  ]);
});

test("the last sheet states the settings that were applied", async () => {
  const cafe = await aCafe();
  await ok(
    cafe.manager.patch(`${cafe.path}/pay-rules`, { fromMonth: "2026-10", restStartsAt: "15:00" }),
  );

  const rows = (await exportOctober(cafe)).rowsOf("Warnings and rules");

  expect(rows).toContainEqual({ Topic: "Weekly rest starts", Details: "Friday at 15:00" });
});

async function exportAfterACorrection() {
  const { cafe, manager, shift } = await aCafeWithShift(at("16:00"));
  await cafe.export();
  await ok(manager.edit(shift, { endAt: at("17:30") }));
  return exportOctober(cafe);
}

test("a corrected month's file is named as a new version", async () => {
  expect((await exportAfterACorrection()).name).toBe("Café Nona 2026-10 v2.xlsx");
});

test("a corrected month's file lists the differences", async () => {
  const { rowsOf } = await exportAfterACorrection();

  expect(rowsOf("Warnings and rules")).toContainEqual({
    Topic: "Changed since version 1",
    Name: "Dana",
    Details: "Hours: \u200E+1.50\nOvertime 125%: \u200E+1.50",
  });
});

test("an empty month is a valid file with all four sheets", async () => {
  const { sheets } = await exportOctober(await aCafe());

  expect(sheets.map(({ name }) => name)).toEqual([
    "2026-10",
    "Totals",
    "Work days",
    "Warnings and rules",
  ]);
});

test("a file made before the month is over says so", async () => {
  const rows = (await exportOctober(await aCafe())).rowsOf("Warnings and rules");

  expect(rows.map((row) => row.Details)).toContain(
    "The month was not over when this file was made",
  );
});

test("every sheet prints one page wide", async () => {
  const { sheets } = await exportOctober(await aCafe());

  for (const { pageSetup } of sheets) {
    expect(pageSetup).toMatchObject({ fitToPage: true, fitToHeight: 0 });
  }
});
