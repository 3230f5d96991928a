import { scansApi, type ScanReply } from "@staff-clock/core/api/scans";
import type { Cancel, Clock } from "@staff-clock/core/clock";
import { oneAtATime } from "@staff-clock/core/one-at-a-time";
import { Refusal } from "@staff-clock/core/refusals";
import type { Api } from "../api/api.ts";
import { backoffMs } from "../api/backoff.ts";
import { verdictCodeSchema, type StoredScan } from "./entries.ts";
import type { LastKnown } from "./last-known.ts";
import type { Queue } from "./queue.ts";

export type Verdict = ScanReply | { outcome: "refused" };

interface SenderParts {
  api: Api;
  clock: Clock;
  queue: Queue;
  lastKnown: LastKnown;
  /** The signed-in user's oldest entry that is still to be sent. */
  nextWaiting: () => StoredScan | undefined;
  onVerdict: (scanId: string, verdict: Verdict) => void;
}

/** Returns the function that sends what is waiting. It never rejects: it tries again later. */
export function createSender(parts: SenderParts): () => Promise<void> {
  const flush = oneAtATime(() => sendAll().catch(retryLater));
  let failures = 0;
  let cancelRetry: Cancel | undefined;

  async function sendAll(): Promise<void> {
    cancelRetry?.();
    for (let entry = parts.nextWaiting(); entry; entry = parts.nextWaiting()) {
      parts.onVerdict(entry.id, await sendScan(parts, entry));
      failures = 0;
    }
  }

  function retryLater(): void {
    failures += 1;
    cancelRetry = parts.clock.after(backoffMs(failures), () => void flush());
  }

  return flush;
}

async function sendScan(
  { api, clock, queue, lastKnown }: SenderParts,
  scan: StoredScan,
): Promise<Verdict> {
  const { id, tagUid, intent, deviceTime } = scan;
  try {
    const body = { id, tagUid, intent, deviceTime, sentAt: clock.now() };
    const reply = await api.call(scansApi.send, { body });
    // In this order, so that the scan's effect is on disk in one form or the other at all times.
    await lastKnown.learn(reply);
    await queue.remove(id);
    return reply;
  } catch (error) {
    const { data: code } = verdictCodeSchema.safeParse(error instanceof Refusal && error.code);
    if (!code) throw error;
    await queue.put({ ...scan, kind: "refused_scan", code });
    return { outcome: "refused" };
  }
}
