import { aCafe } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";

/** Writes past the server, as a bug or a careless operator might. */
function insertShift(cafe, startAt, endAt) {
  const end = endAt ? { status: "closed", endAt, endSource: "tag" } : { status: "open" };
  const owner = { workplaceId: cafe.id, memberId: cafe.manager.memberId };
  const shift = { ...owner, startAt, startSource: "tag", createdAt: startAt, ...end };
  return cafe.db.insertInto("shifts").values(shift).execute();
}

test("PostgreSQL refuses a second open shift", async () => {
  const cafe = await aCafe();
  await insertShift(cafe, at("08:00"));

  await expect(insertShift(cafe, at("12:00"))).rejects.toThrow("one_open_shift");
});

test("PostgreSQL refuses an overlap", async () => {
  const cafe = await aCafe();
  await insertShift(cafe, at("08:00"), at("12:00"));

  await expect(insertShift(cafe, at("11:59"), at("16:00"))).rejects.toThrow("no_overlap");
});

test.each([
  ["ends_after_start", at("08:00")],
  ["at_most_24_hours", at("08:01", "2026-10-06")],
  ["whole_minute", at("12:00:30")],
])("PostgreSQL holds the rule %s", async (rule, endAt) => {
  await expect(insertShift(await aCafe(), at("08:00"), endAt)).rejects.toThrow(rule);
});
