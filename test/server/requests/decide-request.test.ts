import { aCafe, aCafeWithShift, anEmployee } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";

async function aClaimOf1700() {
  const made = await aCafeWithShift();
  return { ...made, claim: await ok(made.dana.claim(made.shift, at("17:00"))) };
}

test("a forgotten exit, a new shift and an approved claim pay 7 + 7 hours", async () => {
  const cafe = await aCafe();
  const dana = await anEmployee(cafe);
  const forgotten = await dana.clockIn(at("16:00"));
  await dana.work(at("08:00", "2026-10-06"), at("15:00", "2026-10-06"));

  await ok(cafe.manager.approve(await ok(dana.claim(forgotten, at("23:00")))));

  expect((await cafe.export()).members[0].shifts).toMatchObject([
    { minutes: 420 },
    { minutes: 420 },
  ]);
});

test("an approval is logged, and asks nothing of the employee", async () => {
  const { cafe, manager, shift, claim } = await aClaimOf1700();

  await ok(manager.approve(claim));

  expect((await cafe.shift(shift)).changes).toMatchObject([
    {
      action: "approved",
      actorName: "Maya",
      end: { from: null, to: iso("17:00") },
      awaitsAnswer: false,
    },
  ]);
});

test("an approval changes only the time that the request names", async () => {
  const { cafe, manager, dana, shift } = await aCafeWithShift();
  const request = await ok(dana.request(shift, { startAt: at("07:30") }));
  await dana.clockOut(at("23:30"));

  await ok(manager.approve(request));

  expect(await cafe.shift(shift)).toMatchObject({
    startAt: iso("07:30"),
    endAt: iso("23:30"),
    endSource: "tag",
  });
});

test("an approved missing shift is on record with its request", async () => {
  const { cafe, manager, dana } = await aCafeWithShift(at("12:00"));
  const request = await ok(dana.requestShift(at("18:00"), at("20:00")));

  const { shiftId } = await ok(manager.approve(request));

  expect(await cafe.shift({ id: shiftId })).toMatchObject({
    status: "closed",
    startSource: "employee_claim",
    requests: [{ id: request.id, state: "approved" }],
  });
});

test("a request that no longer fits cannot be approved", async () => {
  const { manager, dana, shift } = await aCafeWithShift(at("12:00"));
  const request = await ok(dana.request(shift, { endAt: at("14:00") }));
  await ok(manager.add(dana, at("13:00"), at("17:00")));

  expect((await manager.approve(request)).body.code).toBe("shift_overlaps");
});

test("approving with other times needs a reason", async () => {
  const { manager, claim } = await aClaimOf1700();

  const { body } = await manager.approve(claim, { endAt: at("16:30") });

  expect(body).toMatchObject({ code: "reason_required", field: "reason" });
});

test("approving with other times is an edit, for the employee to answer", async () => {
  const { cafe, manager, shift, claim } = await aClaimOf1700();

  await ok(manager.approve(claim, { endAt: at("16:30"), reason: "We closed at 16:30" }));

  expect(await cafe.shift(shift)).toMatchObject({
    endSource: "manager",
    requests: [{ state: "approved" }],
    changes: [{ action: "closed", end: { to: iso("16:30") }, awaitsAnswer: true }],
  });
});

test("a rejection needs a reason", async () => {
  const { manager, claim } = await aClaimOf1700();

  expect((await manager.reject(claim, { reason: " no " })).body.code).toBe("reason_required");
});

test("a rejected claim reopens the shift", async () => {
  const { cafe, manager, shift, claim } = await aClaimOf1700();

  await ok(manager.reject(claim));

  expect((await cafe.shift(shift)).status).toBe("open");
});

test("the log says why a claim was rejected", async () => {
  const { cafe, manager, shift, claim } = await aClaimOf1700();

  await ok(manager.reject(claim, { reason: "You left earlier" }));

  expect(await cafe.shift(shift)).toMatchObject({
    changes: [{ action: "rejected", reason: "You left earlier" }],
  });
});

test("with a later shift, a rejected claim leaves the shift needing an exit time", async () => {
  const { cafe, manager, dana, shift, claim } = await aClaimOf1700();
  await dana.work(at("23:10"), at("23:50"));

  await ok(manager.reject(claim));

  expect((await cafe.approvals()).shiftsNeedingExit).toMatchObject([{ id: shift.id }]);
});

test("of racing decisions one wins, and the others are told who decided", async () => {
  const { cafe, manager, shift, claim } = await aClaimOf1700();

  const replies = await Promise.all([
    manager.approve(claim),
    manager.reject(claim),
    manager.approve(claim),
  ]);

  const told = { body: { code: "request_decided", decidedBy: "Maya" } };
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([told, told]);
  expect((await cafe.shift(shift)).changes).toHaveLength(1);
});

test("a request that an edit superseded cannot be approved", async () => {
  const { manager, shift, claim } = await aClaimOf1700();
  await ok(manager.edit(shift, { endAt: at("16:00") }));

  expect((await manager.approve(claim)).body.code).toBe("request_superseded");
});

test("a request cannot be approved with the times already on record", async () => {
  const { manager, dana, shift } = await aCafeWithShift(at("16:00"));
  const request = await ok(dana.request(shift, { endAt: at("17:00") }));

  const { body } = await manager.approve(request, { endAt: at("16:00"), reason: "As scanned" });

  expect(body.code).toBe("nothing_changed");
});

test("a withdrawn claim reopens the shift", async () => {
  const { cafe, dana, shift, claim } = await aClaimOf1700();

  await ok(dana.post(`/requests/${claim.id}/withdrawal`));

  expect((await cafe.shift(shift)).status).toBe("open");
});

test("a withdrawn claim stays on record", async () => {
  const { cafe, dana, shift, claim } = await aClaimOf1700();

  await ok(dana.post(`/requests/${claim.id}/withdrawal`));

  expect(await cafe.shift(shift)).toMatchObject({
    requests: [{ state: "withdrawn" }],
  });
});
