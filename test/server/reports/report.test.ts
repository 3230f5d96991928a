import { buildReport } from "@staff-clock/server/reports/build-report";
import { aCafe, anEmployee } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";

test("two shifts on one date are one day worked", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  await dana.work(at("08:00"), at("12:00"));
  await dana.work(at("17:00"), at("22:00"));

  expect((await cafe.report()).members).toMatchObject([{ daysWorked: 1, minutes: 540 }]);
});

test("an open shift is a warning, and counts for nothing", async () => {
  const cafe = await aCafe();
  const shift = await (await anEmployee(cafe)).clockIn();

  expect(await cafe.report()).toMatchObject({
    minutes: 0,
    warnings: [{ kind: "open_shift", shiftId: shift.id, displayName: "Dana" }],
  });
});

test("a forgotten shift is a warning that it needs an exit time", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  await dana.clockIn(at("16:00"));
  await dana.work(at("08:00", "2026-10-06"), at("15:00", "2026-10-06"));

  expect((await cafe.report()).warnings).toMatchObject([{ kind: "needs_exit_time" }]);
});

test("a shift across the autumn clock change counts elapsed time, with a note", async () => {
  const cafe = await aCafe();
  await (await anEmployee(cafe)).work(at("20:00", "2026-10-24"), at("03:00", "2026-10-25"));

  const [dana] = (await cafe.export()).members;

  expect(dana.shifts).toMatchObject([{ minutes: 480, notes: ["clock_change"] }]);
});

test("a shift belongs to the month in which it started, in the workplace's zone", async () => {
  const cafe = await aCafe();
  const [dana, omer] = [await anEmployee(cafe), await anEmployee(cafe, "Omer")];
  await dana.work(at("20:00", "2026-10-31"), at("02:00", "2026-11-01"));
  await omer.work(at("00:30", "2026-11-01"), at("04:30", "2026-11-01"));

  expect((await cafe.report("2026-10")).minutes).toBe(360);
  expect((await cafe.report("2026-11")).minutes).toBe(240);
});

test("an employee with no shifts has a row of zeros", async () => {
  const cafe = await aCafe();
  await anEmployee(cafe);

  const { members } = await cafe.report();

  expect(members).toMatchObject([{ displayName: "Dana", daysWorked: 0, minutes: 0 }]);
});

test("a manager who clocks is in the report", async () => {
  const cafe = await aCafe();
  await cafe.manager.work(at("08:00"), at("09:00"));

  expect((await cafe.report()).members).toMatchObject([{ displayName: "Maya", minutes: 60 }]);
});

test("a week's 42 hours are counted across the edge of the month", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  for (const date of ["12-27", "12-28", "12-29", "12-30", "12-31"]) {
    await dana.work(at("08:00", `2026-${date}`), at("16:00", `2026-${date}`));
  }

  await dana.work(at("08:00", "2027-01-01"), at("12:00", "2027-01-01"));

  expect((await cafe.report("2027-01")).minutesByRate).toMatchObject({
    regular: 120,
    overtime125: 120,
  });
});

test("a report takes the same number of queries for one person as for five", async () => {
  const cafe = await aCafe();
  async function queriesAfterHiring(count) {
    for (let hired = 0; hired < count; hired += 1) {
      await (await anEmployee(cafe)).work(at("08:00"), at("16:00"));
    }
    const transformResult = jest.fn(async ({ result }) => result);
    await buildReport(
      cafe.db.withPlugin({ transformQuery: ({ node }) => node, transformResult }),
      cafe.id,
      "2026-10",
    );
    return transformResult.mock.calls.length;
  }

  expect([await queriesAfterHiring(1), await queriesAfterHiring(4)]).toEqual([8, 8]);
});
