import { eventually } from "../support/eventually.ts";
import { aDeployedCafe, STAFF_SIZE } from "./support/cafe.ts";
import { onceRecovered } from "./support/once-recovered.ts";
import { startScanLoad } from "./support/scan-load.ts";

/** The manager is owed a push for each employee, and the push service answers none. */
async function aCafeWithStalledPushes() {
  const cafe = await aDeployedCafe();
  const resume = cafe.push.stall();
  await Promise.all(cafe.staff.map((employee) => employee.makeHeldScan()));
  await eventually(() => expect(cafe.push.pushes).not.toEqual([]));
  return { cafe, resume };
}

test("scans are answered while pushes wait on a stalled service", async () => {
  const { cafe } = await aCafeWithStalledPushes();

  const { resends } = await startScanLoad(cafe, { scansEach: 4 }).done;

  expect(resends).toBe(0);
  // Had the scans waited for a push to time out, the log would say so.
  expect(cafe.log()).not.toContain("A push job failed");
});

test("the pushes that piled up go out when the stall ends", async () => {
  const { cafe, resume } = await aCafeWithStalledPushes();

  resume();

  await onceRecovered(() => expect(cafe.push.pushes).toHaveLength(STAFF_SIZE));
});
