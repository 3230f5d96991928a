import type { FastifyBaseLogger } from "fastify";
import { QUEUES, startWorker } from "../db/jobs.ts";
import type { Services } from "../services.ts";
import { composeMessages } from "./compose-messages.ts";
import type { PushJob } from "./notify.ts";
import { forgetPhone } from "./phones.ts";
import type { PushFailure, PushTicket } from "./push-channel.ts";

const RECEIPTS_READY_AFTER_SECONDS = 15 * 60;

export async function startPushWorkers(
  { db, jobs, push }: Services,
  log: FastifyBaseLogger,
): Promise<void> {
  await startWorker(jobs, QUEUES.push, deliver);
  await startWorker(jobs, QUEUES.pushReceipts, checkReceipts);

  async function deliver(job: PushJob): Promise<void> {
    const messages = await composeMessages(db, job);
    if (messages.length === 0) return;

    const { tickets, failures } = await push.send(messages);
    await noteFailures(failures);
    if (tickets.length === 0) return;
    await jobs.send(QUEUES.pushReceipts, { tickets }, { startAfter: RECEIPTS_READY_AFTER_SECONDS });
  }

  async function checkReceipts({ tickets }: { tickets: PushTicket[] }): Promise<void> {
    await noteFailures(await push.readReceipts(tickets));
  }

  async function noteFailures(failures: PushFailure[]): Promise<void> {
    for (const { to, cause, isTokenDead } of failures) {
      log.warn({ cause }, "a push was not delivered");
      if (isTokenDead) await forgetPhone(db, to);
    }
  }
}
