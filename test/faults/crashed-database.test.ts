import { eventually } from "../support/eventually.ts";
import { ok } from "../support/server.ts";
import { aDeployedCafe } from "./support/cafe.ts";
import { aLiveList } from "./support/live-list.ts";
import { onceRecovered } from "./support/once-recovered.ts";
import { startScanLoad, storedScans } from "./support/scan-load.ts";

test("crashing the database under load loses and doubles no acknowledged scan", async () => {
  const cafe = await aDeployedCafe();
  const load = startScanLoad(cafe, { scansEach: 30 });

  for (const count of [100, 200, 300]) {
    await load.untilAcknowledged(count);
    await cafe.database.crash();
    await cafe.database.start();
  }

  const { acknowledged, resends } = await load.done;
  expect(resends).toBeGreaterThan(0);
  expect(await storedScans(cafe)).toEqual(acknowledged);
});

test("a live list follows scans again once the database is back", async () => {
  const cafe = await aDeployedCafe();
  const [employee] = cafe.staff;
  const list = await aLiveList(cafe);

  await cafe.database.crash();
  await cafe.database.start();
  await ok(employee.scan("in"));

  await onceRecovered(() => expect(list.names()).toEqual([employee.displayName]));
});

test("a live list recovers when the database comes back read-only at first", async () => {
  const cafe = await aDeployedCafe();
  const [employee] = cafe.staff;
  const list = await aLiveList(cafe);

  await cafe.database.crash();
  await cafe.database.startAsStandby();
  await eventually(() => expect(cafe.log()).toContain("cannot execute LISTEN during recovery"));
  await cafe.database.promote();
  await ok(employee.scan("in"));

  await onceRecovered(() => expect(list.names()).toEqual([employee.displayName]));
});

test("pushes go out again once the database is back", async () => {
  const cafe = await aDeployedCafe();
  const [employee] = cafe.staff;

  await cafe.database.crash();
  await cafe.database.start();
  await employee.makeHeldScan();

  await onceRecovered(() => expect(cafe.push.pushes).toHaveLength(1));
});
