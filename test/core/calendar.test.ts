import {
  addMonths,
  dateOf,
  datesOfMonth,
  instantsShowing,
  periodOfMonth,
  timeOf,
} from "@staff-clock/core/calendar";
import * as fc from "fast-check";
import { DateTime } from "luxon";

const ZONE = "Asia/Jerusalem";

test("a month runs from midnight to midnight in its zone, across a clock change", () => {
  expect(periodOfMonth("2026-10", ZONE)).toEqual({
    from: new Date("2026-09-30T21:00Z"),
    until: new Date("2026-10-31T22:00Z"),
  });
});

test("the month before January is last year's December", () => {
  expect(addMonths("2027-01", -1)).toBe("2026-12");
});

test("a leap February ends on the 29th", () => {
  expect(datesOfMonth("2028-02").at(-1)).toBe("2028-02-29");
});

test.each([
  ["2026-03-26", "2026-03-28"],
  ["2026-10-24", "2026-10-26"],
])("dates and times agree with Luxon around the clock change of %s to %s", async (from, until) => {
  const instants = fc.date({ min: new Date(from), max: new Date(until), noInvalidDate: true });

  const samples = await fc.sample(instants, { seed: 1, numRuns: 300 });

  const ours = samples.map((instant) => `${dateOf(instant, ZONE)} ${timeOf(instant, ZONE)}`);
  const luxons = samples.map((instant) => DateTime.fromJSDate(instant, { zone: ZONE }));
  expect(ours).toEqual(luxons.map((time) => time.toFormat("yyyy-MM-dd HH:mm")));
});

test.each([
  ["2026-10-05T08:00Z", ["2026-10-05T05:00Z"]],
  ["2026-10-25T01:30Z", ["2026-10-24T22:30Z", "2026-10-24T23:30Z"]],
  ["2026-03-27T02:30Z", []],
])("the clocks show %s at %j", (wall, instants) => {
  expect(instantsShowing(new Date(wall), ZONE)).toEqual(instants.map((text) => new Date(text)));
});
