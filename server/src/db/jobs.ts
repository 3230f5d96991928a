import { PgBoss, type Job, type JobResult } from "pg-boss";
import { connectionSettings } from "./database.ts";

const MAX_CONNECTIONS = 3;
const BATCH_SIZE = 10;
// Delays are in seconds, and double each time: eight retries span about an hour.
const RETRIES = { retryLimit: 8, retryDelay: 10, retryBackoff: true };

export const QUEUES = {
  push: "push",
  pushReceipts: "push-receipts",
  longShifts: "long-shifts",
  movedMail: "moved-mail",
  purge: "purge",
};

export async function openJobs(databaseUrl: string): Promise<PgBoss> {
  const jobs = new PgBoss({
    ...connectionSettings(databaseUrl),
    max: MAX_CONNECTIONS,
    useListenNotify: true,
  });
  await jobs.start();
  for (const queue of Object.values(QUEUES)) {
    await jobs.createQueue(queue, { ...RETRIES, notify: true });
  }
  return jobs;
}

/** A job that fails is reported as the queue's "error" event, and tried again later. */
export async function startWorker<Data>(
  jobs: PgBoss,
  queue: string,
  work: (data: Data) => Promise<void>,
): Promise<void> {
  const options = { batchSize: BATCH_SIZE, burstWhenBatchFull: true, perJobResults: true } as const;
  await jobs.work(queue, options, (batch: Job<Data>[]) => Promise.all(batch.map(attempt)));

  async function attempt({ id, data }: Job<Data>): Promise<JobResult> {
    try {
      await work(data);
      return { id, status: "completed" };
    } catch (error) {
      jobs.emit("error", new Error(`A ${queue} job failed: ${String(error)}`));
      return { id, status: "failed" };
    }
  }
}
