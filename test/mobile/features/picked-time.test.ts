import { endFollowing } from "@staff-clock/mobile/features/forms/picked-time.ts";
import { at } from "../../support/clock.ts";

const ZONE = "Asia/Jerusalem";

test("an end comes along when its start moves to another day", () => {
  expect(endFollowing(at("08:00", "2026-10-02"), at("16:00"), ZONE)).toEqual(
    at("16:00", "2026-10-02"),
  );
});

test("an end stays when its start moves to just before midnight", () => {
  expect(endFollowing(at("23:50", "2026-10-04"), at("08:00"), ZONE)).toEqual(at("08:00"));
});

test("a start just after the end does not make a shift of almost a day", () => {
  expect(endFollowing(at("16:30"), at("16:00"), ZONE)).toEqual(at("16:00"));
});
