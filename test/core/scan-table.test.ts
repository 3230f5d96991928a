import { decideScan } from "@staff-clock/core/scan-table";
import { at } from "../support/clock.ts";
import { aShift } from "../support/shift.ts";

const NEXT_DAY = "2026-10-06";

function decide(intent, scannedAt, { now = scannedAt, ...facts } = {}) {
  const usual = { tagActive: true, memberRemoved: false, lastClockedAt: null };
  return decideScan(
    { intent, scannedAt },
    { ...usual, heldScans: [], recentShifts: [], ...facts },
    now,
  );
}

describe.each([
  ["tag_switched_off", { tagActive: false }],
  ["member_removed", { memberRemoved: true }],
])("%s", (cause, facts) => {
  test("refuses a live scan", () => {
    const decision = decide("in", at("08:00"), { ...facts, now: at("08:01:00") });

    expect(decision).toEqual({ outcome: "refused", code: cause });
  });

  test("holds a late scan", () => {
    const decision = decide("in", at("08:00"), { ...facts, now: at("08:01:01") });

    expect(decision).toEqual({ outcome: "held", reason: cause });
  });
});

test.each(["07:59:01", "08:00:59"])("a scan at %s is ignored beside one at 08:00", (time) => {
  expect(decide("in", at(time), { lastClockedAt: at("08:00") }).outcome).toBe("ignored");
});

test("a scan a full minute after the last one counts", () => {
  const facts = { lastClockedAt: at("08:00"), recentShifts: [aShift(at("08:00"))] };

  expect(decide("out", at("08:01"), facts).outcome).toBe("clocked_out");
});

test("a repeat of a held scan is ignored", () => {
  const heldScans = [{ intent: "out", scannedAt: at("08:00") }];

  expect(decide("out", at("08:00:30"), { heldScans }).outcome).toBe("ignored");
});

test("a held scan does not swallow one with the other intent", () => {
  const heldScans = [{ intent: "out", scannedAt: at("08:00") }];

  expect(decide("in", at("08:00:30"), { heldScans }).outcome).toBe("clocked_in");
});

test("a scan exactly 24 hours old counts", () => {
  expect(decide("in", at("08:00"), { now: at("08:00", NEXT_DAY) }).outcome).toBe("clocked_in");
});

test("a scan over 24 hours old is held", () => {
  expect(decide("in", at("08:00"), { now: at("08:00:01", NEXT_DAY) }).reason).toBe("too_old");
});

test("a scan meant as an exit never opens a shift", () => {
  expect(decide("out", at("16:00")).reason).toBe("not_on_shift");
});

test("a scan meant as an entry never closes a shift", () => {
  const decision = decide("in", at("19:59"), { recentShifts: [aShift(at("08:00"))] });

  expect(decision.reason).toBe("already_on_shift");
});

test("an exit that would make a shift over 24 hours is held", () => {
  const decision = decide("out", at("08:01", NEXT_DAY), { recentShifts: [aShift(at("08:00"))] });

  expect(decision.reason).toBe("times_conflict");
});

test.each(["07:00", "12:00"])("an entry at %s is held once 08:00–16:00 is on record", (time) => {
  const recentShifts = [aShift(at("08:00"), at("16:00"))];

  expect(decide("in", at(time), { recentShifts, now: at("17:00") }).reason).toBe("times_conflict");
});

test("an entry 12 hours into a shift starts a new one", () => {
  const forgottenShift = aShift(at("08:00"));

  const decision = decide("in", at("20:00"), { recentShifts: [forgottenShift] });

  expect(decision).toEqual({ outcome: "clocked_in", forgottenShift });
});

test("an entry an hour after leaving the area starts a new shift", () => {
  const forgottenShift = aShift(at("08:00"), null, { leftAreaAt: at("12:00") });

  const decision = decide("in", at("13:00"), { recentShifts: [forgottenShift] });

  expect(decision).toEqual({ outcome: "clocked_in", forgottenShift });
});

test("an exit from a doubtful shift closes it", () => {
  const decision = decide("out", at("22:00"), { recentShifts: [aShift(at("08:00"))] });

  expect(decision.outcome).toBe("clocked_out");
});
