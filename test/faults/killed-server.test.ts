import { ok } from "../support/server.ts";
import { aDeployedCafe } from "./support/cafe.ts";
import { aLiveList } from "./support/live-list.ts";
import { onceRecovered } from "./support/once-recovered.ts";
import { startScanLoad, storedScans } from "./support/scan-load.ts";

test("killing the server under load loses and doubles no acknowledged scan", async () => {
  const cafe = await aDeployedCafe();
  const load = startScanLoad(cafe, { scansEach: 30 });

  for (const count of [100, 200, 300]) {
    await load.untilAcknowledged(count);
    await cafe.killServer();
    await cafe.startServer();
  }

  const { acknowledged, resends } = await load.done;
  expect(resends).toBeGreaterThan(0);
  expect(await storedScans(cafe)).toEqual(acknowledged);
});

test("a live list catches up on a scan that another server took while its own was dead", async () => {
  const cafe = await aDeployedCafe();
  const [employee] = cafe.staff;
  const otherServer = await cafe.addServer();
  const list = await aLiveList(cafe);

  await cafe.killServer();
  await ok(employee.scan("in", { url: otherServer.url }));
  await cafe.startServer();

  await onceRecovered(() => expect(list.names()).toEqual([employee.displayName]));
});
