import { startChores } from "@staff-clock/server/chores";
import { remindOfLongShifts } from "@staff-clock/server/shifts/remind-of-long-shifts";
import { aCafeWithShift } from "../../support/cafe.ts";
import { at, iso } from "../../support/clock.ts";
import { eventually } from "../../support/eventually.ts";
import { aPushPhone } from "../../support/push.ts";

describe("an exit from the area", () => {
  test("is recorded only the first time, at the time it happened", async () => {
    const { cafe, dana, shift } = await aCafeWithShift();
    await dana.setConsent("granted");

    await dana.leaveArea(shift, at("16:00"));
    await dana.leaveArea(shift, at("18:00"));

    expect((await cafe.shift(shift)).leftAreaAt).toBe(iso("16:00"));
  });

  test("is not recorded without consent", async () => {
    const { cafe, dana, shift } = await aCafeWithShift();

    await dana.leaveArea(shift);

    expect((await cafe.shift(shift)).leftAreaAt).toBeNull();
  });

  test("is not recorded on a closed shift", async () => {
    const { cafe, dana, shift } = await aCafeWithShift(at("16:00"));
    await dana.setConsent("granted");

    await dana.leaveArea(shift);

    expect((await cafe.shift(shift)).leftAreaAt).toBeNull();
  });

  test("stays out of the report", async () => {
    const { cafe, dana, shift } = await aCafeWithShift();
    await dana.setConsent("granted");
    await dana.leaveArea(shift, at("16:07"));
    await dana.clockOut(at("23:00"));

    expect(JSON.stringify(await cafe.export())).not.toContain(iso("16:07"));
  });
});

describe("the backstop", () => {
  async function anOpenShiftAt(time) {
    const { cafe, manager, dana } = await aCafeWithShift();
    cafe.clock.set(at(time));
    const { server } = cafe;
    return {
      cafe,
      server,
      danas: await aPushPhone(server, dana),
      managers: await aPushPhone(server, manager),
    };
  }

  test("says nothing before 12 hours", async () => {
    const { server, danas } = await anOpenShiftAt("19:59");

    await remindOfLongShifts(server);

    expect(await danas.received()).toEqual([]);
  });

  test("tells the employee and the manager once, even when two servers race", async () => {
    const { server, danas, managers } = await anOpenShiftAt("20:00");

    await Promise.all([remindOfLongShifts(server), remindOfLongShifts(server)]);

    expect(await danas.received()).toMatchObject([{ title: "Still on shift?" }]);
    expect(await managers.received()).toMatchObject([{ title: "Open for 12 hours" }]);
  });

  test("closes nothing", async () => {
    const { cafe, server } = await anOpenShiftAt("23:00");

    await remindOfLongShifts(server);

    expect(await cafe.openShifts()).toHaveLength(1);
  });

  test("runs as a scheduled job", async () => {
    const { server, danas } = await anOpenShiftAt("20:00");
    await startChores(server);

    for (const { name } of await server.jobs.getSchedules()) await server.jobs.send(name);

    await eventually(async () => expect(await danas.received()).toHaveLength(1));
  });
});
