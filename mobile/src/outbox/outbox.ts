import type { ClockState } from "@staff-clock/core/api/scans";
import { atMost } from "@staff-clock/core/clock";
import { Refusal } from "@staff-clock/core/refusals";
import { SECOND_MS } from "@staff-clock/core/time";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Api } from "../api/api.ts";
import type { Device } from "../device/device.ts";
import type { Session } from "../session/session.ts";
import {
  isNotice,
  type Entry,
  type LocationNews,
  type StoredScan,
  type Waiting,
} from "./entries.ts";
import type { LastKnown } from "./last-known.ts";
import { predictState } from "./predict.ts";
import { createQueue } from "./queue.ts";
import { sendLocationNews, sendScan, type Verdict } from "./send-entry.ts";
import { createSender } from "./sender.ts";

/** How long an employee waits at the door for the server, before "Saved, will sync". */
export const PATIENCE_MS = SECOND_MS;

type Stamp = Pick<Entry, "id" | "userId" | "deviceTime">;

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
  /** What every new entry has: an id, the signed-in user and the time. */
  stamp: () => Stamp;
  /** Stores it, and sends it without waiting. */
  add: (news: LocationNews) => Promise<void>;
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
  { clock, outboxStore, randomId }: Device,
  { api, session, lastKnown, onEmptied }: OutboxParts,
): Outbox {
  const queue = createQueue(outboxStore);
  const lastVerdict = createStore<AnsweredScan | null>(() => null);
  const flush = createSender(clock, () => waiting()[0], send);
  let liveScanId: string | null = null;

  function entries(): Entry[] {
    return queue.store.getState().filter(({ userId }) => userId === session.current()?.userId);
  }

  function waiting(): Waiting[] {
    return entries().filter((entry) => !isNotice(entry));
  }

  function predictStates(): ClockState[] {
    const known = session.current() && lastKnown.get();
    return known?.workplaces.map((state) => predictState(state, waiting(), lastKnown)) ?? [];
  }

  function stamp(): Stamp {
    const signIn = session.current();
    if (!signIn) throw new Refusal("signed_out");
    return { id: randomId(), userId: signIn.userId, deviceTime: clock.now() };
  }

  async function add(news: LocationNews): Promise<void> {
    await queue.put(news);
    void flush();
  }

  async function submit(scan: StoredScan): Promise<Verdict | null> {
    await queue.put(scan);
    liveScanId = scan.id;
    await atMost(PATIENCE_MS, clock, flush());
    liveScanId = null;
    const last = lastVerdict.getState();
    return last?.scanId === scan.id ? last.verdict : null;
  }

  async function send(entry: Waiting): Promise<void> {
    const parts = { api, clock, queue, lastKnown };
    if (entry.kind !== "scan") await sendLocationNews(parts, entry);
    else lastVerdict.setState({ scanId: entry.id, verdict: await sendScan(parts, asSent(entry)) });
    if (waiting().length === 0) onEmptied();
  }

  // The clock cannot have been set since a live scan, so the server has nothing to check. Only the
  // phone knows which is live: a clock that was set back makes an old scan look new.
  function asSent(scan: StoredScan): StoredScan {
    return scan.id === liveScanId ? { ...scan, serverAheadMs: undefined } : scan;
  }

  const { store, load, remove: dismiss } = queue;
  return { store, lastVerdict, load, entries, predictStates, stamp, add, submit, flush, dismiss };
}
