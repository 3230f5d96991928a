import type { Cancel, Clock } from "@staff-clock/core/clock";
import { oneAtATime } from "@staff-clock/core/one-at-a-time";
import { backoffMs } from "../api/backoff.ts";
import type { Waiting } from "./entries.ts";

/** Returns the function that sends what is waiting, in order. It never rejects: it retries. */
export function createSender(
  clock: Clock,
  next: () => Waiting | undefined,
  send: (entry: Waiting) => Promise<void>,
): () => Promise<void> {
  const flush = oneAtATime(() => sendAll().catch(retryLater));
  let failures = 0;
  let cancelRetry: Cancel | undefined;

  async function sendAll(): Promise<void> {
    cancelRetry?.();
    for (let entry = next(); entry; entry = next()) {
      await send(entry);
      failures = 0;
    }
  }

  function retryLater(): void {
    failures += 1;
    cancelRetry = clock.after(backoffMs(failures), () => void flush());
  }

  return flush;
}
