import { addDays } from "@staff-clock/core/calendar";
import { holidayOn } from "@staff-clock/server/pay-rates/holidays";
import { entryOn, nightfallOn } from "@staff-clock/server/pay-rates/sun";
import { TEL_AVIV } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";

const PLACE = { ...TEL_AVIV, timezone: "Asia/Jerusalem" };
const IN_ORDER = [
  "pesach",
  "pesach_seventh",
  "independence_day",
  "shavuot",
  "rosh_hashana",
  "rosh_hashana",
  "yom_kippur",
  "sukkot",
  "shemini_atzeret",
];

test.each([
  [2026, "04-02 04-08 04-22 05-22 09-12 09-13 09-21 09-26 10-03"],
  [2027, "04-22 04-28 05-12 06-11 10-02 10-03 10-11 10-16 10-23"],
  [2028, "04-11 04-17 05-02 05-31 09-21 09-22 09-30 10-05 10-12"],
])("the holidays of %i fall on %s and no other date", (year, expected) => {
  const dates = Array.from({ length: 365 }, (_, days) => addDays(`${year}-01-01`, days));

  const holidays = dates.filter(holidayOn).map((date) => [date, holidayOn(date)]);

  expect(holidays).toEqual(
    expected.split(" ").map((day, index) => [`${year}-${day}`, IN_ORDER[index]]),
  );
});

test.each(["2021-04-15", "2025-05-01"])("Independence Day moves back to Thursday %s", (date) => {
  expect(holidayOn(date)).toBe("independence_day");
});

test.each([
  ["2027-01-08", "16:52:35", "16:32"],
  ["2027-06-25", "19:50:56", "19:30"],
])("on %s, with sunset at %s, entry in Tel Aviv is at %s", (date, _, entry) => {
  expect(entryOn(date, PLACE)).toEqual(at(entry, date));
});

test("nightfall in Tel Aviv on 9 January 2027 is at 17:32", () => {
  expect(nightfallOn("2027-01-09", PLACE)).toEqual(at("17:32", "2027-01-09"));
});

test("a pin where the sun does not set still has an entry", () => {
  expect(entryOn("2027-06-25", { ...PLACE, lat: 80 })).toEqual(at("17:40", "2027-06-25"));
});
