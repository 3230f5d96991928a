import { at, iso } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";
import { aSplitShift, danasPhone } from "./danas-phone.ts";

const NEXT_DAY = "2026-10-06";

test("four offline scans sent that night pay 4 + 5 hours", async () => {
  const { phone, minutesPaid } = await aSplitShift({ offlineFrom: "08:00" });

  await phone.reconnectAt(at("23:00"));

  expect(await minutesPaid()).toEqual([240, 300]);
});

test("the same four sent next morning are one request and one closed shift", async () => {
  const { cafe, phone, minutesPaid } = await aSplitShift({ offlineFrom: "08:00" });

  await phone.reconnectAt(at("10:00", NEXT_DAY));

  expect((await cafe.approvals()).requests).toMatchObject([
    { proposedStart: iso("08:00"), proposedEnd: iso("12:00") },
  ]);
  expect(await minutesPaid()).toEqual([300]);
});

test("three of them sent next afternoon are a claim and one closed shift, never 14 hours", async () => {
  const { cafe, phone, minutesPaid } = await aSplitShift({ offlineFrom: "12:00" });

  await phone.reconnectAt(at("14:00", NEXT_DAY));

  expect((await cafe.approvals()).requests).toMatchObject([
    { kind: "exit_claim", proposedEnd: iso("12:00") },
  ]);
  expect(await minutesPaid()).toEqual([300]);
});

test("an offline exit that arrives after the manager's close opens nothing, and shows as a request", async () => {
  const { cafe, dana, phone, world } = await danasPhone();
  const { shift } = await phone.scanAt(at("08:00"), "in");
  world.setOnline(false);
  await phone.scanAt(at("16:00"), "out");
  cafe.clock.set(at("16:05"));
  await ok(cafe.manager.edit(shift, { endAt: at("16:05") }));

  await phone.reconnectAt(at("18:00"));

  expect((await dana.month()).shifts).toMatchObject([{ status: "closed", endAt: iso("16:05") }]);
  expect((await cafe.approvals()).requests).toMatchObject([
    { shiftId: shift.id, proposedEnd: iso("16:00") },
  ]);
});
