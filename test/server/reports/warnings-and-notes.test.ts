import { aCafeWithEdit, aCafeWithShift } from "../../support/cafe.ts";
import { at } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";

const kindsIn = async (cafe, month) => (await cafe.report(month)).warnings.map(({ kind }) => kind);

async function notesOn(cafe, shift) {
  const rows = (await cafe.export()).members.flatMap((member) => member.shifts);
  return rows.find((row) => row.id === shift.id).notes;
}

test("a claimed shift is one warning", async () => {
  const { cafe, dana, shift } = await aCafeWithShift();

  await ok(dana.claim(shift, at("17:00")));

  expect(await kindsIn(cafe)).toEqual(["pending_shift"]);
});

test("a requested missing shift warns in its own month only", async () => {
  const { cafe, dana } = await aCafeWithShift(at("16:00"));

  await ok(dana.requestShift(at("20:00", "2026-09-30"), at("02:00", "2026-10-01")));

  expect(await kindsIn(cafe, "2026-09")).toEqual(["pending_shift"]);
  expect(await kindsIn(cafe, "2026-10")).toEqual([]);
});

test("a request that would move a shift to another month warns in both", async () => {
  const { cafe, manager, dana } = await aCafeWithShift(at("16:00"));
  const shift = await ok(manager.add(dana, at("00:30", "2026-10-01"), at("04:30", "2026-10-01")));

  await ok(dana.request(shift, { startAt: at("23:30", "2026-09-30") }));

  expect(await kindsIn(cafe, "2026-09")).toEqual(["pending_correction"]);
  expect(await kindsIn(cafe, "2026-10")).toEqual(["pending_correction"]);
});

test("an open dispute is a warning", async () => {
  const { cafe, dana, edit } = await aCafeWithEdit();

  await ok(dana.dispute(edit));

  expect(await kindsIn(cafe)).toEqual(["open_dispute"]);
});

test("the notes say which time was entered by hand, and that it was disputed", async () => {
  const { cafe, dana, shift, edit } = await aCafeWithEdit();

  await ok(dana.dispute(edit));

  expect(await notesOn(cafe, shift)).toEqual(["end_by_hand", "disputed"]);
});

test("a manager's change to their own shift is noted", async () => {
  const { cafe, manager } = await aCafeWithShift();

  const shift = await ok(manager.add(manager, at("09:00"), at("17:00")));

  expect(await notesOn(cafe, shift)).toContain("self_approved");
});
