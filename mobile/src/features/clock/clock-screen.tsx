import { reportsApi } from "@staff-clock/core/api/reports";
import type { ClockState } from "@staff-clock/core/api/scans";
import type { Shift } from "@staff-clock/core/api/shifts";
import { openShiftAmong } from "@staff-clock/core/scan-table";
import { MINUTE_MS } from "@staff-clock/core/time";
import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useCallback, useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollViewInstance } from "react-native";
import { KEPT_OFFLINE } from "../../api/record-cache.ts";
import { useRead } from "../../api/use-api.ts";
import { useServices } from "../../services-context.ts";
import { LinkBanner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { Failure, Loading } from "../../ui/states.tsx";
import { useNow } from "../../ui/use-now.ts";
import { useWhileInView } from "../../ui/use-while-in-view.ts";
import { ReminderHint } from "../location/reminder-hint.tsx";
import { useAskConsentOnce } from "../location/use-ask-consent-once.ts";
import { useMembership, useThisMonth } from "../workplace/membership.ts";
import { HoursSoFar } from "./hours-so-far.tsx";
import { InboxNotices } from "./inbox-notices.tsx";
import { OutboxNotices } from "./outbox-notices.tsx";
import { RemovedView } from "./removed-view.tsx";
import { ScanButtons } from "./scan-buttons.tsx";
import { ScanFeedback } from "./scan-feedback.tsx";
import { ShiftState } from "./shift-state.tsx";
import { useClockState } from "./use-clock.ts";
import { useScanner } from "./use-scanner.ts";

export function ClockScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, status, workplace } = useMembership();
  const state = useClockState(id);
  // Read here too, so that My shifts has it offline even if it was never opened.
  useRead(reportsApi.getMemberMonth, { id, month: useThisMonth() }, KEPT_OFFLINE);
  const { mutate: refresh, isError } = useMutation({ mutationFn: useServices().lastKnown.refresh });
  useWhileInView(useCallback(() => refresh(), [refresh]));

  const unknown = isError ? (
    <Failure message={t("common.unreachable")} onRetry={refresh} />
  ) : (
    <Loading />
  );
  const clock = state ? <Clock state={state} /> : unknown;
  return (
    <Screen title={t("clock.title")} subtitle={workplace.name} place="tab">
      {status === "removed" ? <RemovedView /> : clock}
    </Screen>
  );
}

function Clock({ state }: { state: ClockState }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const scanner = useScanner(now);
  const openShift = openShiftAmong(state.recentShifts);
  useAskConsentOnce(state, scanner.result);

  // A scan's result is at the top, which may have been scrolled away to reach the button.
  const scroll = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    if (!scanner.busy) scroll.current?.scrollTo({ y: 0 });
  }, [scanner.busy]);

  return (
    <Scroll ref={scroll} refreshable>
      <ScanFeedback scanner={scanner} openShift={openShift} />
      <OutboxNotices isScanning={scanner.busy} />
      <InboxNotices />
      {openShift?.leftAreaAt && (
        <LinkBanner
          tone="attention"
          icon="walk"
          title={t("location.youLeft")}
          href={`/shifts/${openShift.id}/forgotten-exit`}
        />
      )}
      <ShiftState openShift={openShift} />
      <ScanButtons openShift={openShift} now={now} scanner={scanner} />
      {openShift && <AlreadyLeft shift={openShift} />}
      <HoursSoFar state={state} now={now} />
      {openShift && <ReminderHint consent={state.locationConsent} />}
    </Scroll>
  );
}

function AlreadyLeft({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const open = (): void => router.navigate(`/shifts/${shift.id}/forgotten-exit`);
  return <Button look="quiet" label={t("corrections.alreadyLeft")} onPress={open} />;
}
