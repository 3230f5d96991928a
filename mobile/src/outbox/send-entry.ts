import { membersApi } from "@staff-clock/core/api/members";
import { scansApi, type ScanReply } from "@staff-clock/core/api/scans";
import { shiftsApi } from "@staff-clock/core/api/shifts";
import type { Clock } from "@staff-clock/core/clock";
import { Refusal, type RefusalCode } from "@staff-clock/core/refusals";
import type { Api } from "../api/api.ts";
import { verdictCodeSchema, type LocationNews, type StoredScan } from "./entries.ts";
import type { LastKnown } from "./last-known.ts";
import { afterLocationNews, afterReply } from "./predict.ts";
import type { Queue } from "./queue.ts";

// The shift was never opened, or its owner has been removed.
const NO_LONGER_WANTED: RefusalCode[] = ["not_found", "not_allowed", "time_invalid"];

export type Verdict = ScanReply | { outcome: "refused" };

export interface SendParts {
  api: Api;
  clock: Clock;
  queue: Queue;
  lastKnown: LastKnown;
}

// Both learn before they remove, so that an entry's effect is on disk in one form at all times.
// Both reject if the server gave no verdict, and the entry then stays.

export async function sendScan(
  { api, clock, queue, lastKnown }: SendParts,
  scan: StoredScan,
): Promise<Verdict> {
  const { id, tagUid, intent, deviceTime, serverAheadMs } = scan;
  try {
    const body = { id, tagUid, intent, deviceTime, serverAheadMs, sentAt: clock.now() };
    const reply = await api.call(scansApi.send, { body });
    await lastKnown.learn((state) => afterReply(state, intent, reply));
    const cause = reply.heldReason;
    await (cause ? queue.put({ ...scan, kind: "held_scan", cause }) : queue.remove(id));
    return reply;
  } catch (error) {
    const { data: cause } = verdictCodeSchema.safeParse(error instanceof Refusal && error.code);
    if (!cause) throw error;
    await queue.put({ ...scan, kind: "refused_scan", cause });
    return { outcome: "refused" };
  }
}

export async function sendLocationNews(parts: SendParts, news: LocationNews): Promise<void> {
  try {
    await post(parts, news);
    await parts.lastKnown.learn((state) => afterLocationNews(state, news, parts.lastKnown));
  } catch (error) {
    if (!(error instanceof Refusal && NO_LONGER_WANTED.includes(error.code))) throw error;
  }
  await parts.queue.remove(news.id);
}

function post({ api, clock }: SendParts, news: LocationNews): Promise<unknown> {
  if (news.kind === "consent") {
    const { memberId: id, consent } = news;
    return api.call(membersApi.setLocationConsent, { params: { id }, body: { consent } });
  }
  const body = { deviceTime: news.deviceTime, sentAt: clock.now() };
  return api.call(shiftsApi.recordAreaExit, { params: { id: news.shiftId }, body });
}
