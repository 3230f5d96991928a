import { addMonths, monthOf, periodOfMonth } from "@staff-clock/core/calendar";
import { addMs, MINUTE_MS } from "@staff-clock/core/time";
import { createAlmanac } from "@staff-clock/server/pay-rates/almanac";
import { detailsOf } from "@staff-clock/server/reports/member-details";
import { sum, sumBy } from "es-toolkit";
import * as fc from "fast-check";
import { TEL_AVIV } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { aShift } from "../../support/shift.ts";

const SEEDED = { seed: 2027, numRuns: 100 };
const workplace = { ...TEL_AVIV, timezone: "Asia/Jerusalem" };

/** Up to 40 shifts, from just before a month's edge, a clock change or the holidays. */
const anyRota = fc.record({
  firstDate: fc.constantFrom("2026-03-24", "2026-08-29", "2026-09-24", "2026-10-22", "2027-04-26"),
  steps: fc.array(fc.record({ gap: fc.nat(1500), minutes: fc.integer({ min: 1, max: 1440 }) }), {
    minLength: 10,
    maxLength: 40,
  }),
  rules: fc.record({
    daysPerWeek: fc.constantFrom(5, 6),
    shortDay: fc.nat(6),
    restStartsAt: fc.constantFrom(null, "02:30", "16:00"),
    restDay: fc.constantFrom(6, 5, 0),
  }),
});

function monthsOf({ firstDate, steps, rules }) {
  let end = at("00:00", firstDate);
  const shifts = steps.map(({ gap, minutes }) => {
    const start = addMs(end, gap * MINUTE_MS);
    end = addMs(start, minutes * MINUTE_MS);
    return aShift(start, end);
  });
  const records = {
    workplace,
    shiftsByMember: { dana: shifts },
    marks: new Map(),
    rulesIn: () => rules,
    almanac: createAlmanac(workplace),
  };
  return [0, 1, 2, 3].map((months) => {
    const month = addMonths(monthOf(shifts[0].startAt, workplace.timezone), months);
    const period = periodOfMonth(month, workplace.timezone);
    return detailsOf({ ...records, month, period }, { id: "dana" });
  });
}

test("the six rates add up to the minutes of the month's shifts", () =>
  fc.assert(
    fc.property(anyRota, (rota) => {
      for (const { minutesByRate, shifts } of monthsOf(rota)) {
        const figures = Object.values(minutesByRate);
        expect(sum(figures)).toBe(sumBy(shifts, ({ minutes }) => minutes));
      }
    }),
    SEEDED,
  ));

test("no rate has negative minutes", () =>
  fc.assert(
    fc.property(anyRota, (rota) => {
      for (const { minutesByRate } of monthsOf(rota)) {
        expect(Math.min(...Object.values(minutesByRate))).toBeGreaterThanOrEqual(0);
      }
    }),
    SEEDED,
  ));

test("each minute worked is in exactly one month", () =>
  fc.assert(
    fc.property(anyRota, (rota) => {
      expect(sumBy(monthsOf(rota), ({ minutes }) => minutes)).toBe(
        sumBy(rota.steps, ({ minutes }) => minutes),
      );
    }),
    SEEDED,
  ));
