import type { ClockState } from "@staff-clock/core/api/scans";
import { atMost } from "@staff-clock/core/clock";
import { SECOND_MS } from "@staff-clock/core/time";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Api } from "../api/api.ts";
import type { Device } from "../device/device.ts";
import type { Session } from "../session/session.ts";
import type { Entry, StoredScan } from "./entries.ts";
import type { LastKnown } from "./last-known.ts";
import { predictState } from "./predict.ts";
import { createQueue } from "./queue.ts";
import { createSender, type Verdict } from "./sender.ts";

/** How long an employee waits at the door for the server, before "Saved, will sync". */
export const PATIENCE_MS = SECOND_MS;

interface AnsweredScan {
  scanId: string;
  verdict: Verdict;
}

export interface Outbox {
  store: StoreApi<Entry[]>;
  /** The newest verdict, for a screen that is still showing its scan as saved. */
  lastVerdict: StoreApi<AnsweredScan | null>;
  load: () => Promise<void>;
  /** The signed-in user's entries, oldest first. */
  entries: () => Entry[];
  /** The last known state in each workplace, plus the waiting scans. */
  predictStates: () => ClockState[];
  /** Stores the scan, then sends it. Resolves to null if the verdict does not come at once. */
  submit: (scan: StoredScan) => Promise<Verdict | null>;
  flush: () => Promise<void>;
  dismiss: (id: string) => Promise<void>;
}

interface OutboxParts {
  api: Api;
  session: Session;
  lastKnown: LastKnown;
  /** Called when all that was waiting has been sent. */
  onEmptied: () => void;
}

export function createOutbox(
  { clock, outboxStore }: Device,
  { api, session, lastKnown, onEmptied }: OutboxParts,
): Outbox {
  const queue = createQueue(outboxStore);
  const lastVerdict = createStore<AnsweredScan | null>(() => null);
  const nextWaiting = (): StoredScan | undefined => waitingScans()[0];
  const flush = createSender({ api, clock, queue, lastKnown, nextWaiting, onVerdict });

  function entries(): Entry[] {
    return queue.store.getState().filter(({ userId }) => userId === session.current()?.userId);
  }

  function waitingScans(): StoredScan[] {
    return entries().filter((entry) => entry.kind === "scan");
  }

  function predictStates(): ClockState[] {
    const known = lastKnown.get();
    if (!known) return [];
    const timing = { now: lastKnown.now(), serverAheadMs: known.serverAheadMs };
    return known.workplaces.map((state) => predictState(state, waitingScans(), timing));
  }

  async function submit(scan: StoredScan): Promise<Verdict | null> {
    await queue.put(scan);
    await atMost(PATIENCE_MS, clock, flush());
    const last = lastVerdict.getState();
    return last?.scanId === scan.id ? last.verdict : null;
  }

  function onVerdict(scanId: string, verdict: Verdict): void {
    lastVerdict.setState({ scanId, verdict });
    if (!nextWaiting()) onEmptied();
  }

  const { store, load, remove: dismiss } = queue;
  return { store, lastVerdict, load, entries, predictStates, submit, flush, dismiss };
}
