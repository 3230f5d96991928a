import type { FastifyBaseLogger } from "fastify";
import { QUEUES, startWorker } from "../db/jobs.ts";
import type { Services } from "../services.ts";
import { composeMessages } from "./compose-messages.ts";
import type { PushJob } from "./notify.ts";
import { dropTickets, forgetPhone, keepTicket, listTickets } from "./phones.ts";
import type { PushFailure } from "./push-channel.ts";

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
    for (const ticket of tickets) await keepTicket(db, ticket);
    const ticketIds = tickets.map(({ id }) => id);
    await jobs.send(
      QUEUES.pushReceipts,
      { ticketIds },
      { startAfter: RECEIPTS_READY_AFTER_SECONDS },
    );
  }

  async function checkReceipts({ ticketIds }: { ticketIds: string[] }): Promise<void> {
    const tickets = await listTickets(db, ticketIds);
    if (tickets.length > 0) await noteFailures(await push.readReceipts(tickets));
    await dropTickets(db, ticketIds);
  }

  async function noteFailures(failures: PushFailure[]): Promise<void> {
    for (const { to, cause, isTokenDead } of failures) {
      log.warn({ cause }, "a push was not delivered");
      if (isTokenDead) await forgetPhone(db, to);
    }
  }
}
