import { aCafe, aCafeWithEdit, aCafeWithShift, anInvitee } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";

test("an edit logs who changed what, and why", async () => {
  const { edit } = await aCafeWithEdit();

  expect(edit).toMatchObject({
    action: "edited",
    actorName: "Maya",
    start: null,
    end: { from: iso("16:00"), to: iso("15:00") },
    reason: "Left early",
  });
});

test("a time that an edit repeats keeps its source", async () => {
  const { manager, shift } = await aCafeWithShift(at("16:00"));

  const { body } = await manager.edit(shift, { startAt: at("08:00"), endAt: at("15:00") });

  expect(body).toMatchObject({ startSource: "tag", endSource: "manager" });
});

test.each([
  ["reason_required", "reason", { endAt: at("15:00"), reason: "\u200Fok " }],
  ["reason_too_long", "reason", { endAt: at("15:00"), reason: "a".repeat(501) }],
  ["end_not_after_start", "endAt", { startAt: at("16:30") }],
  ["time_in_future", "endAt", { endAt: at("23:01") }],
  ["shift_too_long", "endAt", { startAt: at("15:59", "2026-10-04") }],
  ["time_invalid", "endAt", { endAt: "2026-10-05T15:00" }],
])("an edit refused as %s names %s and changes nothing", async (code, field, edit) => {
  const { cafe, manager, shift } = await aCafeWithShift(at("16:00"));

  const { body } = await manager.edit(shift, edit);

  expect(body).toMatchObject({ code, field });
  expect(await cafe.shift(shift)).toMatchObject({ ...shift, changes: [] });
});

test("moving an end into the next shift is refused, naming that shift", async () => {
  const { manager, dana, shift } = await aCafeWithShift(at("12:00"));
  const second = await ok(manager.add(dana, at("13:00"), at("17:00")));

  const { body } = await manager.edit(shift, { endAt: at("14:00") });

  expect(body).toMatchObject({ code: "shift_overlaps", otherShift: { id: second.id } });
});

test("a shift may be added from the minute of a scan out at 12:00:40", async () => {
  const { manager, dana } = await aCafeWithShift(at("12:00:40"));

  expect((await manager.add(dana, at("12:00"), at("16:00"))).status).toBe(200);
});

test("someone who never used their invite is paid for an added shift", async () => {
  const cafe = await aCafe();
  const { id } = await anInvitee(cafe);
  cafe.clock.set(at("19:00"));

  await ok(cafe.manager.add({ memberId: id }, at("10:00"), at("18:00")));

  expect((await cafe.report()).members).toMatchObject([{ daysWorked: 1, minutes: 480 }]);
});

test("a shift that a manager opened is closed by the tag", async () => {
  const { manager, dana } = await aCafeWithShift(at("12:00"));
  await ok(manager.add(dana, at("18:00")));

  expect(await dana.clockOut(at("23:30"))).toMatchObject({
    startSource: "manager",
    endSource: "tag",
  });
});

test("a second open shift cannot be added", async () => {
  const { manager, dana } = await aCafeWithShift();

  expect((await manager.add(dana, at("18:00"))).body.code).toBe("cannot_stay_open");
});

test("a shift that was closed by mistake can be opened again", async () => {
  const { manager, shift } = await aCafeWithShift(at("16:00"));

  expect((await manager.edit(shift, { endAt: null })).body.status).toBe("open");
});

test("a shift with a later one cannot be opened again", async () => {
  const { manager, dana, shift } = await aCafeWithShift(at("12:00"));
  await ok(manager.add(dana, at("13:00"), at("17:00")));

  expect((await manager.edit(shift, { endAt: null })).body.code).toBe("cannot_stay_open");
});

describe("a voided shift", () => {
  async function aVoidedShift() {
    const made = await aCafeWithShift(at("16:00"));
    await ok(made.manager.void(made.shift));
    return made;
  }

  test("stays visible to the employee, and counts for nothing", async () => {
    const { dana } = await aVoidedShift();

    expect(await dana.month()).toMatchObject({ minutes: 0, shifts: [{ status: "voided" }] });
  });

  test("leaves its hours free for another", async () => {
    const { manager, dana } = await aVoidedShift();

    expect((await manager.add(dana, at("09:00"), at("15:00"))).status).toBe(200);
  });

  test("cannot be edited", async () => {
    const { manager, shift } = await aVoidedShift();

    expect((await manager.edit(shift, { endAt: at("15:00") })).body.code).toBe("shift_voided");
  });
});

test("a start moved across midnight on the 1st moves the shift to the month before", async () => {
  const { cafe, manager, dana } = await aCafeWithShift();
  const shift = await ok(manager.add(dana, at("00:30", "2026-10-01"), at("04:30", "2026-10-01")));

  await ok(manager.edit(shift, { startAt: at("23:30", "2026-09-30") }));

  expect((await cafe.report("2026-09")).minutes).toBe(300);
  expect((await cafe.report("2026-10")).minutes).toBe(0);
});

test.each([
  ["20:00", 0],
  ["19:00", 1],
])("adding 18:00–%s leaves %i requests for 18:00–20:00", async (end, count) => {
  const { cafe, manager, dana } = await aCafeWithShift(at("12:00"));
  await ok(dana.requestShift(at("18:00"), at("20:00")));

  await ok(manager.add(dana, at("18:00"), at(end)));

  expect((await cafe.approvals()).requests).toHaveLength(count);
});

test("someone who was removed cannot be clocked in", async () => {
  const { manager, dana } = await aCafeWithShift(at("16:00"));
  await ok(manager.remove(dana));

  expect((await manager.add(dana, at("22:00"))).body.code).toBe("not_active");
});
