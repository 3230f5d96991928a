import { checkShiftTimes } from "@staff-clock/core/shift-times";
import { at } from "../support/clock.ts";
import { aShift } from "../support/shift.ts";

const NOW = at("12:00", "2026-10-07");
const check = (startAt, endAt, others = []) => checkShiftTimes({ startAt, endAt }, others, NOW);

test("a shift must end after it starts", () => {
  expect(check(at("08:00"), at("08:00")).code).toBe("end_not_after_start");
});

test("a shift cannot start in the future", () => {
  const refusal = check(at("12:01", "2026-10-07"), null);

  expect(refusal).toMatchObject({ code: "time_in_future", details: { field: "startAt" } });
});

test("a shift cannot end in the future", () => {
  const refusal = check(at("08:00", "2026-10-07"), at("12:01", "2026-10-07"));

  expect(refusal).toMatchObject({ code: "time_in_future", details: { field: "endAt" } });
});

test("a shift may last exactly 24 hours", () => {
  expect(check(at("08:00"), at("08:00", "2026-10-06"))).toBeNull();
});

test("a shift may not last a minute over 24 hours", () => {
  expect(check(at("08:00"), at("08:01", "2026-10-06")).code).toBe("shift_too_long");
});

test("an overlap names the other shift", () => {
  const other = aShift(at("13:00"), at("17:00"));

  expect(check(at("08:00"), at("14:00"), [other]).details.otherShift.id).toBe(other.id);
});

test("shifts may touch", () => {
  expect(check(at("08:00"), at("13:00"), [aShift(at("13:00"), at("17:00"))])).toBeNull();
});

test("an unfinished shift covers its first minute", () => {
  expect(check(at("08:00"), at("13:01"), [aShift(at("13:00"))]).code).toBe("shift_overlaps");
});

test("an unfinished shift covers no more than its first minute", () => {
  expect(check(at("13:01"), at("17:00"), [aShift(at("13:00"))])).toBeNull();
});

test("a claimed shift covers up to its claimed end", () => {
  const claimed = aShift(at("08:00"), null, { claimedEndAt: at("12:00") });

  expect(check(at("11:59"), null, [claimed]).code).toBe("shift_overlaps");
});
