import type { ClockState } from "@staff-clock/core/api/scans";
import type { Shift } from "@staff-clock/core/api/shifts";
import { shiftClosedBy, shiftOpenedBy } from "@staff-clock/core/scan-effects";
import { decideScan, type ScanDecision, type TimedScan } from "@staff-clock/core/scan-table";
import { addMs } from "@staff-clock/core/time";
import type { StoredScan } from "./entries.ts";

interface Timing {
  now: Date;
  serverAheadMs: number;
}

/**
 * The state that the server will reach once it has the waiting scans. A scan of a tag that the
 * phone does not know changes nothing: it may have been a bus card.
 */
export function predictState(known: ClockState, waiting: StoredScan[], timing: Timing): ClockState {
  return waiting
    .filter((scan) => known.tagUids.includes(scan.tagUid))
    .reduce((state, scan) => afterScan(state, scan, timing), known);
}

/** For a scan of one of the state's own tags. */
export function predictDecision(state: ClockState, scan: TimedScan, now: Date): ScanDecision {
  const { lastClockedAt, recentShifts } = state;
  const facts = { tagActive: true, memberRemoved: false, heldScans: [] };
  return decideScan(scan, { ...facts, lastClockedAt, recentShifts }, now);
}

/** A scan that clocks in or out always concerns the latest shift, and leaves no other open. */
export function afterClocking(state: ClockState, shift: Shift, scannedAt: Date): ClockState {
  return { ...state, lastClockedAt: scannedAt, recentShifts: [shift] };
}

function afterScan(state: ClockState, scan: StoredScan, timing: Timing): ClockState {
  const scannedAt = addMs(scan.deviceTime, timing.serverAheadMs);
  const decision = predictDecision(state, { intent: scan.intent, scannedAt }, timing.now);
  const clocking = { scannedAt, late: false };

  if (decision.outcome === "clocked_in") {
    const { workplaceId, memberId, displayName } = state;
    const shift = shiftOpenedBy(clocking, { id: scan.id, workplaceId, memberId, displayName });
    return afterClocking(state, shift, scannedAt);
  }
  if (decision.outcome === "clocked_out") {
    return afterClocking(state, shiftClosedBy(clocking, decision.openShift), scannedAt);
  }
  return state;
}
