import { addDays } from "@staff-clock/core/calendar";
import { sumByRate } from "@staff-clock/core/rates";
import { createAlmanac } from "@staff-clock/server/pay-rates/almanac";
import { rateShifts } from "@staff-clock/server/pay-rates/rate-shifts";
import { DEFAULT_PAY_RULES } from "@staff-clock/server/pay-rules/pay-rules";
import { TEL_AVIV } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";

const zone = "Asia/Jerusalem";
const [SUN, MON, TUE, WED, THU, FRI, SAT] = [10, 11, 12, 13, 14, 15, 16].map(
  (day) => `2027-01-${day}`,
);
const SUN_TO_THU = [SUN, MON, TUE, WED, THU];

/** One shift on each of the dates. An end before the start is on the next day. */
function on(dates, range) {
  const [start, end] = range.split("–");
  return [dates].flat().map((date) => ({
    startAt: at(start, date),
    endAt: at(end, end > start ? date : addDays(date, 1)),
  }));
}

function rate(shifts, rules) {
  const almanac = createAlmanac({ ...TEL_AVIV, timezone: zone });
  return rateShifts(shifts.flat(), {
    zone,
    almanac,
    rulesIn: () => ({ ...DEFAULT_PAY_RULES, ...rules }),
  });
}

/** Minutes at 100%, 125% and 150%, then the same three inside the rest. */
function split(shifts, rules) {
  return Object.values(sumByRate(rate(shifts, rules).flatMap((day) => day.shifts)));
}

test.each([
  ["a 12-hour night has a 7-hour norm", [on(MON, "19:00–07:00")], [420, 120, 180, 0, 0, 0]],
  ["overtime on Shabbat gets both premiums", [on(SAT, "08:00–16:36")], [0, 0, 0, 480, 36, 0]],
  [
    "42 hours in six days are all regular",
    [on(SUN_TO_THU, "07:00–15:00"), on(FRI, "07:00–09:00")],
    [2520, 0, 0, 0, 0, 0],
  ],
  [
    "daily overtime does not count towards the week",
    [on(SUN_TO_THU, "07:00–17:00"), on(FRI, "07:00–15:00")],
    [2520, 720, 240, 0, 0, 0],
  ],
  ["exactly two hours after 22:00 make a night", [on(MON, "15:00–00:00")], [420, 120, 0, 0, 0, 0]],
  ["a minute less does not", [on(MON, "14:59–23:59")], [480, 60, 0, 0, 0, 0]],
  [
    "a gap of 8 hours starts a new work day",
    [on(MON, "06:00–15:00"), on(MON, "23:00–06:00")],
    [900, 60, 0, 0, 0, 0],
  ],
  [
    "a gap of 6 hours into the next date starts a new work day",
    [on(MON, "17:00–01:00"), on(TUE, "07:00–15:00")],
    [900, 60, 0, 0, 0, 0],
  ],
  [
    "a short break across midnight does not",
    [on(MON, "18:00–23:45"), on(TUE, "00:15–04:00")],
    [420, 120, 30, 0, 0, 0],
  ],
  [
    "a split shift is one work day",
    [on(MON, "08:00–13:00"), on(MON, "18:00–23:00")],
    [480, 120, 0, 0, 0, 0],
  ],
  [
    "a short day does not offset a long one",
    [on(SUN, "07:00–18:00"), on(MON, "07:00–11:00")],
    [720, 120, 60, 0, 0, 0],
  ],
  [
    "Shabbat after a full week is all overtime",
    [on(SUN_TO_THU, "08:00–16:00"), on(FRI, "08:00–15:00"), on(SAT, "10:00–16:00")],
    [2520, 120, 180, 0, 120, 240],
  ],
  [
    "Independence Day begins at 20:00",
    [on("2027-05-11", "16:00–02:00")],
    [240, 0, 0, 180, 120, 60],
  ],
  [
    "Shabbat begins 20 minutes before sunset",
    [on("2027-01-08", "16:00–17:00")],
    [32, 0, 0, 28, 0, 0],
  ],
  [
    "the rest lasts 36 hours, through Saturday night",
    [on("2027-01-09", "22:00–05:00")],
    [28, 0, 0, 392, 0, 0],
  ],
  [
    "a holiday on Shabbat earns the premium once",
    [on("2026-10-03", "08:00–12:00")],
    [0, 0, 0, 240, 0, 0],
  ],
  ["a holiday's eve has a 7-hour norm", [on("2026-09-20", "07:00–15:00")], [420, 60, 0, 0, 0, 0]],
  ["a holiday is over after nightfall", [on("2026-09-21", "20:00–22:00")], [120, 0, 0, 0, 0, 0]],
])("%s", (_, shifts, minutes) => {
  expect(split(shifts)).toEqual(minutes);
});

test.each([
  [
    "42 hours in a five-day week are all regular",
    { daysPerWeek: 5 },
    [on([SUN, MON, TUE, WED], "07:00–15:36"), on(THU, "07:00–14:36")],
    [2520, 0, 0, 0, 0, 0],
  ],
  [
    "the short day can be another weekday",
    { daysPerWeek: 5, shortDay: 1 },
    [on(MON, "07:00–15:36")],
    [456, 60, 0, 0, 0, 0],
  ],
  [
    "a rest from Friday 08:00 is over on Saturday at 20:00",
    { restStartsAt: "08:00" },
    [on(SAT, "19:00–22:00")],
    [120, 0, 0, 60, 0, 0],
  ],
  [
    "a Friday rest day begins on Thursday at 18:00",
    { restDay: 5 },
    [on(THU, "12:00–20:00")],
    [360, 0, 0, 60, 60, 0],
  ],
  [
    "Saturday morning is regular for someone who rests on Sunday",
    { restDay: 0 },
    [on(SAT, "08:00–12:00")],
    [240, 0, 0, 0, 0, 0],
  ],
])("%s", (_, rules, shifts, minutes) => {
  expect(split(shifts, rules)).toEqual(minutes);
});

test.each([
  ["12 hours give no notice", [on(MON, "08:00–20:00")], [[]]],
  ["a minute more does", [on(MON, "08:00–20:01")], [["long_day"]]],
  [
    "under 8 hours between work days is noticed on the second",
    [on(MON, "17:00–01:00"), on(TUE, "07:00–15:00")],
    [[], ["short_rest"]],
  ],
  [
    "over 16 hours of overtime are noticed on the day that passes them",
    [on(SUN_TO_THU, "07:00–19:00")],
    [[], [], [], [], ["weekly_overtime"]],
  ],
])("%s", (_, shifts, notices) => {
  expect(rate(shifts).map((day) => day.notices)).toEqual(notices);
});
