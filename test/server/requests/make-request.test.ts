import { aCafeWithShift } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";

test("a claim stops the shift without giving it an end", async () => {
  const { cafe, dana, shift } = await aCafeWithShift();

  await ok(dana.claim(shift, at("17:00")));

  expect(await cafe.shift(shift)).toMatchObject({ status: "pending_exit", endAt: null });
});

test("the scan after a claim starts a new shift", async () => {
  const { dana, shift } = await aCafeWithShift();
  await ok(dana.claim(shift, at("17:00")));

  expect((await dana.scan("in")).body.outcome).toBe("clocked_in");
});

test.each([
  ["07:00", "end_not_after_start"],
  ["23:01", "time_in_future"],
])("a claim of %s is refused as %s, and the shift stays open", async (time, code) => {
  const { cafe, dana, shift } = await aCafeWithShift();

  const { body } = await dana.claim(shift, at(time));

  expect(body).toMatchObject({ code, field: "endAt" });
  expect((await cafe.shift(shift)).status).toBe("open");
});

test("a closed shift takes no claim", async () => {
  const { dana, shift } = await aCafeWithShift(at("16:00"));

  expect((await dana.claim(shift, at("17:00"))).body.code).toBe("shift_closed");
});

test("a claim cannot reach across another shift, even with a later start", async () => {
  const { manager, dana, shift } = await aCafeWithShift();
  await ok(manager.add(dana, at("09:00"), at("10:00")));

  const { body } = await dana.claim(shift, at("17:00"), { startAt: at("11:00") });

  expect(body.code).toBe("shift_overlaps");
});

test("a correction request changes nothing until it is decided", async () => {
  const { cafe, dana, shift } = await aCafeWithShift(at("16:00"));

  await ok(dana.request(shift, { endAt: at("17:00") }));

  expect(await cafe.shift(shift)).toMatchObject({ status: "closed", endAt: iso("16:00") });
});

test("a request for the times already on record is refused", async () => {
  const { dana, shift } = await aCafeWithShift(at("16:00"));

  expect((await dana.request(shift, { endAt: at("16:00:30") })).body.code).toBe("nothing_changed");
});

test("a newer request supersedes the older, and keeps the time that only the older named", async () => {
  const { cafe, dana, shift } = await aCafeWithShift(at("16:00"));
  await ok(dana.request(shift, { startAt: at("07:30") }));

  await ok(dana.request(shift, { endAt: at("17:00") }));

  expect((await cafe.shift(shift)).requests).toMatchObject([
    { state: "superseded" },
    { state: "pending", proposedStart: iso("07:30"), proposedEnd: iso("17:00") },
  ]);
});

test("a refused request leaves the older one pending", async () => {
  const { cafe, dana, shift } = await aCafeWithShift(at("16:00"));
  const older = await ok(dana.request(shift, { startAt: at("07:30") }));

  await dana.request(shift, { endAt: at("07:00") });

  expect((await cafe.approvals()).requests).toEqual([older]);
});

test("a missing shift that overlaps a recorded one is refused", async () => {
  const { dana } = await aCafeWithShift(at("16:00"));

  expect((await dana.requestShift(at("15:00"), at("20:00"))).body.code).toBe("shift_overlaps");
});

test("a missing shift that is sent twice reaches the manager once", async () => {
  const { cafe, dana } = await aCafeWithShift(at("16:00"));

  await ok(dana.requestShift(at("18:00"), at("20:00")));
  await ok(dana.requestShift(at("18:00"), at("20:00")));

  expect((await cafe.approvals()).requests).toHaveLength(1);
});
