import type { ClockState, Intent } from "@staff-clock/core/api/scans";
import { isDoubtful, openShiftAmong } from "@staff-clock/core/scan-table";
import type { Services } from "../services.ts";
import { predictDecision } from "./predict.ts";
import type { Verdict } from "./send-entry.ts";

export type ScanResult =
  | Verdict
  | { outcome: "double_tap"; workplaceId: string }
  /** With no workplace if the phone does not know the tag. */
  | { outcome: "saved"; scanId: string; workplaceId: string | undefined };

/** What the Clock screen was showing when the tag was read. */
interface Shown {
  workplaceId: string;
  intent: Intent;
}

/** Rejects only if the scan could not be stored. */
export async function scanTag(
  { lastKnown, outbox }: Services,
  tagUid: string,
  shown: Shown,
): Promise<ScanResult> {
  const now = lastKnown.now();
  const state = outbox.predictStates().find(({ tagUids }) => tagUids.includes(tagUid));
  const intent = state ? intentAt(state, shown, now) : shown.intent;
  if (state && predictDecision(state, { intent, scannedAt: now }, now).outcome === "ignored") {
    return { outcome: "double_tap", workplaceId: state.workplaceId };
  }

  const scan = { ...outbox.stamp(), tagUid, intent, serverAheadMs: lastKnown.get()?.serverAheadMs };
  const verdict = await outbox.submit({ kind: "scan", ...scan });
  return verdict ?? { outcome: "saved", scanId: scan.id, workplaceId: state?.workplaceId };
}

/** The button's intent was about the workplace on screen. The tag may pick another. */
function intentAt(state: ClockState, shown: Shown, now: Date): Intent {
  if (state.workplaceId === shown.workplaceId) return shown.intent;
  const openShift = openShiftAmong(state.recentShifts);
  // Closing a doubtful shift unasked could invent hours. Starting a new one cannot.
  return openShift && !isDoubtful(openShift, now) ? "out" : "in";
}
