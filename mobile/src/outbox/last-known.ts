import { clockStateSchema, scansApi, type ClockState } from "@staff-clock/core/api/scans";
import { addMs, msBetween } from "@staff-clock/core/time";
import * as z from "zod";
import { REQUEST_TIMEOUT_MS, type Api } from "../api/api.ts";
import type { Device } from "../device/device.ts";
import { createStoredValue, type StoredValue } from "../session/stored-value.ts";
import type { ServerTime } from "./predict.ts";

const knowledgeSchema = z.object({
  /** How far the server's clock was ahead of the phone's. */
  serverAheadMs: z.number(),
  workplaces: z.array(clockStateSchema),
});
type Knowledge = z.infer<typeof knowledgeSchema>;

/** What the server last said about the user's clock in each workplace. */
export interface LastKnown extends Omit<StoredValue<Knowledge>, "save">, ServerTime {
  refresh: () => Promise<void>;
  learn: (update: (state: ClockState) => ClockState) => Promise<void>;
  forget: () => Promise<void>;
}

export function createLastKnown({ storage, clock }: Device, api: Api): LastKnown {
  const stored = createStoredValue(storage, "last-known", knowledgeSchema);
  // Numbers news in the order in which it was asked for, so a slow reply cannot undo a newer one.
  let latestAsked = 0;
  let latestSaved = 0;

  async function save(knowledge: Knowledge | null, asked = ++latestAsked): Promise<void> {
    if (asked < latestSaved) return;
    latestSaved = asked;
    await stored.save(knowledge);
  }

  async function refresh(): Promise<void> {
    const asked = ++latestAsked;
    const askedAt = clock.now();
    const { serverTime, workplaces } = await api.call(scansApi.getClockStates);
    // A reply that waited while the app was suspended would set the server's clock back.
    if (Math.abs(msBetween(askedAt, clock.now())) > REQUEST_TIMEOUT_MS) return refresh();
    await save({ serverAheadMs: msBetween(clock.now(), serverTime), workplaces }, asked);
  }

  async function learn(update: (state: ClockState) => ClockState): Promise<void> {
    const known = stored.get();
    if (known) await save({ ...known, workplaces: known.workplaces.map(update) });
  }

  const timeOf: ServerTime["timeOf"] = ({ deviceTime, serverAheadMs }) =>
    addMs(deviceTime, serverAheadMs ?? stored.get()?.serverAheadMs ?? 0);

  return {
    store: stored.store,
    get: stored.get,
    load: stored.load,
    now: () => timeOf({ deviceTime: clock.now() }),
    timeOf,
    refresh,
    learn,
    forget: () => save(null),
  };
}
