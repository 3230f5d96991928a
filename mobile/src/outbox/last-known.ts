import {
  clockStateSchema,
  scansApi,
  type ClockState,
  type ScanReply,
} from "@staff-clock/core/api/scans";
import { addMs, msBetween } from "@staff-clock/core/time";
import * as z from "zod";
import type { Api } from "../api/api.ts";
import type { Device } from "../device/device.ts";
import { createStoredValue, type StoredValue } from "../session/stored-value.ts";
import { afterClocking } from "./predict.ts";

const knowledgeSchema = z.object({
  /** How far the server's clock was ahead of the phone's. */
  serverAheadMs: z.number(),
  workplaces: z.array(clockStateSchema),
});
export type Knowledge = z.infer<typeof knowledgeSchema>;

/** What the server last said about the user's clock in each workplace. */
export interface LastKnown extends Omit<StoredValue<Knowledge>, "save"> {
  /** The phone's best guess at the server's time. */
  now: () => Date;
  serverTimeAt: (phoneTime: Date) => Date;
  refresh: () => Promise<void>;
  learn: (reply: ScanReply) => Promise<void>;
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
    const { serverTime, workplaces } = await api.call(scansApi.getClockStates);
    await save({ serverAheadMs: msBetween(clock.now(), serverTime), workplaces }, asked);
  }

  async function learn({ outcome, workplaceId, scannedAt, shift }: ScanReply): Promise<void> {
    const known = stored.get();
    if (!known || !shift || outcome === "ignored") return;
    const update = (state: ClockState): ClockState =>
      state.workplaceId === workplaceId ? afterClocking(state, shift, scannedAt) : state;
    await save({ ...known, workplaces: known.workplaces.map(update) });
  }

  function serverTimeAt(phoneTime: Date): Date {
    return addMs(phoneTime, stored.get()?.serverAheadMs ?? 0);
  }

  return {
    store: stored.store,
    get: stored.get,
    load: stored.load,
    now: () => serverTimeAt(clock.now()),
    serverTimeAt,
    refresh,
    learn,
    forget: () => save(null),
  };
}
