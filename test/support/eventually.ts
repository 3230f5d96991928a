import { setTimeout as wait } from "node:timers/promises";

const PATIENCE_MS = 10_000;
const LOOK_EVERY_MS = 10;

/** Repeats a check until it passes, for what arrives over a socket or from a worker. */
export async function eventually(check, patienceMs = PATIENCE_MS) {
  const giveUpAt = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await wait(LOOK_EVERY_MS);
    }
  }
}
