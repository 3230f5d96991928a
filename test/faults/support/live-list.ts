import { systemClock } from "@staff-clock/core/clock";
import { watchWorkplace } from "@staff-clock/mobile/api/stream.ts";
import { afterTest } from "../../support/after-test.ts";
import { eventually } from "../../support/eventually.ts";

/** The manager's list of who is on shift, kept by the app's own code. It starts out empty. */
export async function aLiveList(cafe) {
  const network = {
    serverUrl: cafe.url,
    openSocket: (url, protocols) => new WebSocket(url, protocols),
  };
  let names;
  const cancel = watchWorkplace(
    { network, clock: systemClock },
    {
      workplaceId: cafe.id,
      token: cafe.manager.token,
      onOpenShifts: (shifts) => (names = shifts.map((shift) => shift.displayName)),
      onDrop: () => {},
    },
  );
  afterTest(cancel);
  await eventually(() => expect(names).toEqual([]));
  return { names: () => names };
}
