import type { ClockState, Intent, ScanReply } from "@staff-clock/core/api/scans";
import type { Shift } from "@staff-clock/core/api/shifts";
import { shiftClosedBy, shiftOpenedBy } from "@staff-clock/core/scan-effects";
import {
  decideScan,
  openShiftAmong,
  type ScanDecision,
  type TimedScan,
} from "@staff-clock/core/scan-table";
import { MAX_SHIFT_MS } from "@staff-clock/core/shift-times";
import { msBetween } from "@staff-clock/core/time";
import type { LocationNews, StoredScan, Waiting } from "./entries.ts";

/** The phone's best guess at the server's clock. */
export interface ServerTime {
  now: () => Date;
  timeOf: (entry: Pick<StoredScan, "deviceTime" | "serverAheadMs">) => Date;
}

/** The state that the server will reach once it has what is waiting. */
export function predictState(known: ClockState, waiting: Waiting[], time: ServerTime): ClockState {
  return waiting.reduce((state, entry) => {
    if (entry.kind === "scan") return afterScan(state, entry, time);
    return afterLocationNews(state, entry, time);
  }, known);
}

/** For a scan of one of the state's own tags. */
export function predictDecision(state: ClockState, scan: TimedScan, now: Date): ScanDecision {
  const { lastClockedAt, recentShifts } = state;
  const facts = { tagActive: true, memberRemoved: false, heldScans: [] };
  return decideScan(scan, { ...facts, lastClockedAt, recentShifts }, now);
}

export function afterReply(state: ClockState, intent: Intent, reply: ScanReply): ClockState {
  const { outcome, memberId, scannedAt, shift } = reply;
  if (memberId !== state.memberId || outcome === "ignored") return state;
  return shift
    ? afterClocking(state, shift, scannedAt)
    : afterHolding(state, { intent, scannedAt });
}

export function afterLocationNews(
  state: ClockState,
  news: LocationNews,
  time: ServerTime,
): ClockState {
  if (news.kind === "area_exit") {
    return withShift(state, news.shiftId, { leftAreaAt: time.timeOf(news) });
  }
  return news.memberId === state.memberId ? { ...state, locationConsent: news.consent } : state;
}

function afterScan(state: ClockState, stored: StoredScan, time: ServerTime): ClockState {
  // It may have been a bus card, and must not make the real tag's scan look like a double tap.
  if (!state.tagUids.includes(stored.tagUid)) return state;

  const scan = { intent: stored.intent, scannedAt: time.timeOf(stored), late: false };
  const decision = predictDecision(state, scan, time.now());
  if (decision.outcome === "clocked_in") {
    const { workplaceId, memberId, displayName } = state;
    const shift = shiftOpenedBy(scan, { id: stored.id, workplaceId, memberId, displayName });
    return afterClocking(state, shift, scan.scannedAt);
  }
  if (decision.outcome === "clocked_out") {
    return afterClocking(state, shiftClosedBy(scan, decision.openShift), scan.scannedAt);
  }
  return decision.outcome === "held" ? afterHolding(state, scan) : state;
}

/** A scan that clocks in or out always concerns the latest shift, and leaves no other open. */
function afterClocking(state: ClockState, shift: Shift, scannedAt: Date): ClockState {
  return { ...state, lastClockedAt: scannedAt, recentShifts: [shift] };
}

/** A held exit becomes a claim, which stops the shift that it falls in. */
function afterHolding(state: ClockState, { intent, scannedAt }: TimedScan): ClockState {
  const open = openShiftAmong(state.recentShifts);
  if (!open || intent === "in") return state;
  const lengthMs = msBetween(open.startAt, scannedAt);
  if (lengthMs < 0 || lengthMs > MAX_SHIFT_MS) return state;
  return withShift(state, open.id, { status: "pending_exit" });
}

function withShift(state: ClockState, id: string, change: Partial<Shift>): ClockState {
  const changed = (shift: Shift): Shift => (shift.id === id ? { ...shift, ...change } : shift);
  return { ...state, recentShifts: state.recentShifts.map(changed) };
}
