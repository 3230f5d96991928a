import type { ClockState } from "@staff-clock/core/api/scans";
import { useRouter } from "expo-router";
import { useEffect } from "react";
import type { ScanResult } from "../../outbox/scan-tag.ts";
import { useAnswerConsent } from "./use-consent.ts";

export function useAskConsentOnce(state: ClockState, lastScan: ScanResult | null): void {
  const router = useRouter();
  const { mutate: answer } = useAnswerConsent(state.memberId);
  const isDue = hasClockedIn(lastScan, state) && state.locationConsent === "unasked";

  useEffect(() => {
    if (!isDue) return;
    // Leaving the question unanswered is a no, and it is not asked again.
    answer("declined");
    router.navigate("/location-consent");
  }, [isDue, answer, router]);
}

function hasClockedIn(scan: ScanResult | null, { recentShifts }: ClockState): boolean {
  if (scan?.outcome === "saved") return recentShifts.some(({ id }) => id === scan.scanId);
  return scan?.outcome === "clocked_in";
}
