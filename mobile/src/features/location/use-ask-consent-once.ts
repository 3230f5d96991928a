import type { ClockState } from "@staff-clock/core/api/scans";
import { useRouter } from "expo-router";
import { useEffect } from "react";
import { useAnswerConsent } from "./use-consent.ts";

export function useAskConsentOnce(state: ClockState, hasJustClockedIn: boolean): void {
  const router = useRouter();
  const { mutate: answer } = useAnswerConsent(state.memberId);
  const isDue = hasJustClockedIn && state.locationConsent === "unasked";

  useEffect(() => {
    if (!isDue) return;
    // Leaving the question unanswered is a no, and it is not asked again.
    answer("declined");
    router.navigate("/location-consent");
  }, [isDue, answer, router]);
}
