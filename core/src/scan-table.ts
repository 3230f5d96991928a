import type { HeldReason } from "./api/requests.ts";
import type { Intent } from "./api/scans.ts";
import type { Shift } from "./api/shifts.ts";
import { isLate } from "./scan-time.ts";
import { checkShiftTimes } from "./shift-times.ts";
import { DAY_MS, dropSeconds, HOUR_MS, MINUTE_MS, msBetween } from "./time.ts";

export const DEBOUNCE_MS = MINUTE_MS;
const MAX_SCAN_AGE_MS = DAY_MS;
export const DOUBTFUL_AFTER_START_MS = 12 * HOUR_MS;
const DOUBTFUL_AFTER_LEAVING_MS = HOUR_MS;

export interface TimedScan {
  intent: Intent;
  scannedAt: Date;
  clockMoved?: boolean;
}

/** What is known of the scanned tag, and of the user as a member of that tag's workplace. */
export interface ScanFacts {
  tagActive: boolean;
  memberRemoved: boolean;
  /** When the member's last scan that clocked in or out was made. */
  lastClockedAt: Date | null;
  /** At least those within a minute of this scan. */
  heldScans: TimedScan[];
  /** The open shift and all after it; with none open, the latest one. Never a voided one. */
  recentShifts: Shift[];
}

type Effect =
  | { outcome: "clocked_in"; forgottenShift: Shift | null }
  | { outcome: "clocked_out"; openShift: Shift };

export type ScanDecision =
  | Effect
  | { outcome: "ignored"; openShift: Shift | null }
  | { outcome: "held"; reason: HeldReason }
  | { outcome: "refused"; code: "tag_unknown" | "tag_switched_off" | "member_removed" };

/** The table's first row. A tag in none of the user's workplaces has no facts to judge by. */
export const UNKNOWN_TAG = { outcome: "refused", code: "tag_unknown" } as const;

/**
 * The scan table of docs/rules.md: the first row that fits decides. The server decides with it and
 * the phone predicts with it.
 */
export function decideScan(scan: TimedScan, facts: ScanFacts, now: Date): ScanDecision {
  if (facts.memberRemoved || !facts.tagActive) {
    const code = facts.memberRemoved ? "member_removed" : "tag_switched_off";
    // A scan that waited may have been made while it was still allowed.
    const hasWaited = scan.clockMoved || isLate(scan.scannedAt, now);
    return hasWaited ? held(code) : { outcome: "refused", code };
  }
  // Before the debounce, which must not judge by a time that may be wrong.
  if (scan.clockMoved) return held("clock_moved");

  const openShift = openShiftAmong(facts.recentShifts);
  if (isDoubleTap(scan, facts)) return { outcome: "ignored", openShift };
  if (msBetween(scan.scannedAt, now) > MAX_SCAN_AGE_MS) return held("too_old");

  const effect = effectOf(scan, openShift);
  if (effect.outcome === "clocked_in" && scan.intent === "out") return held("not_on_shift");
  if (effect.outcome === "clocked_out" && scan.intent === "in") return held("already_on_shift");
  if (!fits(effect, scan, facts.recentShifts)) return held("times_conflict");
  return effect;
}

/** Whether an open shift has more likely been forgotten than worked all this time. */
export function isDoubtful(shift: Pick<Shift, "startAt" | "leftAreaAt">, at: Date): boolean {
  if (msBetween(shift.startAt, at) >= DOUBTFUL_AFTER_START_MS) return true;
  return shift.leftAreaAt !== null && msBetween(shift.leftAreaAt, at) >= DOUBTFUL_AFTER_LEAVING_MS;
}

export function openShiftAmong(shifts: Shift[]): Shift | null {
  return shifts.find((shift) => shift.status === "open") ?? null;
}

function held(reason: HeldReason): ScanDecision {
  return { outcome: "held", reason };
}

function isDoubleTap(scan: TimedScan, { lastClockedAt, heldScans }: ScanFacts): boolean {
  const isClose = (other: Date): boolean =>
    Math.abs(msBetween(other, scan.scannedAt)) < DEBOUNCE_MS;
  if (lastClockedAt && isClose(lastClockedAt)) return true;
  return heldScans.some((other) => other.intent === scan.intent && isClose(other.scannedAt));
}

function effectOf({ intent, scannedAt }: TimedScan, openShift: Shift | null): Effect {
  if (!openShift) return { outcome: "clocked_in", forgottenShift: null };
  if (intent === "in" && isDoubtful(openShift, scannedAt)) {
    return { outcome: "clocked_in", forgottenShift: openShift };
  }
  return { outcome: "clocked_out", openShift };
}

function fits(effect: Effect, { scannedAt }: TimedScan, shifts: Shift[]): boolean {
  if (shifts.some((shift) => scannedAt < shift.startAt)) return false;

  const minute = dropSeconds(scannedAt);
  if (effect.outcome === "clocked_in") {
    return checkShiftTimes({ startAt: minute, endAt: null }, shifts, scannedAt) === null;
  }
  const times = { startAt: effect.openShift.startAt, endAt: minute };
  const others = shifts.filter((shift) => shift !== effect.openShift);
  return checkShiftTimes(times, others, scannedAt) === null;
}
