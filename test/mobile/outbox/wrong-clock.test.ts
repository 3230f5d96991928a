import { HOUR_MS } from "@staff-clock/core/time";
import { at, iso } from "../../support/clock.ts";
import { ok } from "../../support/server.ts";
import { anOfflineScanIn, aSplitShift, danasPhone } from "./danas-phone.ts";

test("a phone an hour slow gains and loses nothing", async () => {
  const { cafe, phone } = await anOfflineScanIn({ clockOffMs: -HOUR_MS });

  await phone.reconnectAt(at("09:05"));

  expect(await cafe.openShifts()).toMatchObject([{ startAt: iso("09:00"), startSyncedLate: true }]);
});

test.each([3, -3])("a scan is held if the phone's clock then moves by %i hours", async (hours) => {
  const { phone, world, stored } = await anOfflineScanIn();
  world.clockOffMs = hours * HOUR_MS;

  await phone.reconnectAt(at("10:00"));

  expect(await stored()).toMatchObject([{ kind: "held_scan", cause: "clock_moved" }]);
});

test("scans that wait through a reset of the clock are all held, at their true times", async () => {
  const { cafe, phone, world } = await aSplitShift({ offlineFrom: "08:00" });
  world.clockOffMs = -48 * HOUR_MS;

  await phone.reconnectAt(at("23:00"));

  expect((await cafe.approvals()).requests).toMatchObject([
    { proposedStart: iso("08:00"), proposedEnd: iso("12:00") },
    { proposedStart: iso("17:00"), proposedEnd: iso("22:00") },
  ]);
});

test("a live scan counts, even just after the phone's clock was set", async () => {
  const { phone, world } = await danasPhone();
  world.clockOffMs = HOUR_MS;

  expect((await phone.scanAt(at("08:00"), "in")).outcome).toBe("clocked_in");
});

test("a waiting scan does not pass as live when the clock is set back by as long as it waited", async () => {
  const { cafe, phone, world } = await anOfflineScanIn();
  world.clockOffMs = -2 * HOUR_MS;

  await phone.reconnectAt(at("11:00:30"));

  expect((await cafe.approvals()).requests).toMatchObject([{ proposedStart: iso("09:00") }]);
});

test("a scan made while the clock was briefly set ahead is held", async () => {
  const { phone, world, stored } = await danasPhone();
  await phone.scanAt(at("08:00"), "in");
  world.setOnline(false);
  world.clockOffMs = 3 * HOUR_MS;
  await phone.scanAt(at("16:00"), "out");
  world.clockOffMs = 0;

  await phone.reconnectAt(at("17:00"));

  expect(await stored()).toMatchObject([{ kind: "held_scan", cause: "clock_moved" }]);
});

/** The phone's clock jumps two days ahead with no connection, and then Dana scans in at 09:00. */
async function aScanAfterAnUnseenJump() {
  const made = await danasPhone();
  made.world.setOnline(false);
  made.world.clockOffMs = 48 * HOUR_MS;
  await made.phone.scanAt(at("09:00"), "in");
  return made;
}

test("a scan whose shown time is still to come is held at the time that its age gives", async () => {
  const { cafe, phone } = await aScanAfterAnUnseenJump();

  await phone.reconnectAt(at("11:00"));

  expect((await cafe.approvals()).requests).toMatchObject([{ proposedStart: iso("09:00") }]);
});

test("a scan of unknown age on a tag since switched off is held, and not refused", async () => {
  const { cafe, phone, world, stored } = await aScanAfterAnUnseenJump();
  world.clockOffMs = 0;
  await ok(cafe.manager.patch(`/tags/${cafe.tag.id}`, { active: false }));

  await phone.reconnectAt(at("11:00"));

  expect(await stored()).toMatchObject([{ kind: "held_scan", cause: "tag_switched_off" }]);
});
