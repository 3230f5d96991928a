// What the app does when the system wakes it with no screen.
import type { Services } from "./services.ts";

/** Android allows 15 seconds, so the network comes last. */
export async function onAreaExit(services: Services, shiftId: string): Promise<void> {
  await services.load();
  await services.areaWatch.noteExit(shiftId);
  await catchUp(services);
}

export async function onPeriodicWake(services: Services): Promise<void> {
  await services.load();
  await catchUp(services);
}

async function catchUp({ sync, areaWatch }: Services): Promise<void> {
  await sync();
  await areaWatch.matchFacts();
}
