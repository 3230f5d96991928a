import { QUEUES, startWorker } from "./db/jobs.ts";
import { purge } from "./retention/purge.ts";
import type { Services } from "./services.ts";
import { remindOfLongShifts } from "./shifts/remind-of-long-shifts.ts";

const EVERY_FIVE_MINUTES = "*/5 * * * *";
// In UTC, which is the small hours in Israel.
const NIGHTLY = "30 1 * * *";

const CHORES = [
  { queue: QUEUES.longShifts, cron: EVERY_FIVE_MINUTES, run: remindOfLongShifts },
  { queue: QUEUES.purge, cron: NIGHTLY, run: purge },
];

/** However many servers call this, each chore runs on one of them each time that it is due. */
export async function startChores(services: Services): Promise<void> {
  for (const { queue, cron, run } of CHORES) {
    await services.jobs.schedule(queue, cron);
    await startWorker(services.jobs, queue, () => run(services));
  }
}
