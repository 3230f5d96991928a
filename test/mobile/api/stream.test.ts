import { LONGEST_WAIT_MS } from "@staff-clock/mobile/api/backoff.ts";
import { DEAD_AFTER_SILENCE_MS, watchWorkplace } from "@staff-clock/mobile/api/stream.ts";
import { afterTest } from "../../support/after-test.ts";
import { aCafe, anEmployee } from "../../support/cafe.ts";
import { aClock } from "../../support/clock.ts";
import { aDevice } from "../../support/device.tsx";
import { eventually } from "../../support/eventually.ts";

async function aWatchingManager() {
  const cafe = await aCafe();
  const phoneClock = aClock();
  const device = { ...aDevice(cafe.server).device, clock: phoneClock };
  const lists = [];
  const onOpenShifts = (shifts) => lists.push(shifts);
  afterTest(
    watchWorkplace(device, {
      workplaceId: cafe.id,
      token: cafe.manager.token,
      onOpenShifts,
      onDrop() {},
    }),
  );
  await eventually(() => expect(lists).toHaveLength(1));
  return { cafe, phoneClock, lists };
}

test("a dropped stream reconnects and catches up", async () => {
  const { cafe, phoneClock, lists } = await aWatchingManager();

  cafe.server.app.websocketServer.clients.forEach((socket) => socket.terminate());
  await (await anEmployee(cafe)).clockIn();

  await eventually(() => {
    phoneClock.advance(100);
    expect(lists.at(-1)).toMatchObject([{ displayName: "Dana" }]);
  });
});

test("a stream that has gone silent is replaced", async () => {
  const { phoneClock, lists } = await aWatchingManager();

  phoneClock.advance(DEAD_AFTER_SILENCE_MS);
  phoneClock.advance(LONGEST_WAIT_MS);

  await eventually(() => expect(lists).toHaveLength(2));
});
