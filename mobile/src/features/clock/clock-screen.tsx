import type { ClockState } from "@staff-clock/core/api/scans";
import type { Shift } from "@staff-clock/core/api/shifts";
import { openShiftAmong } from "@staff-clock/core/scan-table";
import { MINUTE_MS } from "@staff-clock/core/time";
import { useMutation } from "@tanstack/react-query";
import { useFocusEffect, useRouter } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { Button } from "../../ui/button.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { Failure, Loading } from "../../ui/states.tsx";
import { useNow } from "../../ui/use-now.ts";
import { useMembership } from "../workplace/membership.ts";
import { HoursSoFar } from "./hours-so-far.tsx";
import { InboxNotices } from "./inbox-notices.tsx";
import { OutboxNotices } from "./outbox-notices.tsx";
import { ScanButtons } from "./scan-buttons.tsx";
import { ScanFeedback } from "./scan-feedback.tsx";
import { ShiftState } from "./shift-state.tsx";
import { useClockState } from "./use-clock.ts";
import { useScanner } from "./use-scanner.ts";

export function ClockScreen(): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const state = useClockState();
  const { mutate: refresh, isError } = useMutation({ mutationFn: useServices().lastKnown.refresh });
  useFocusEffect(useCallback(() => refresh(), [refresh]));

  const unknown = isError ? (
    <Failure message={t("common.unreachable")} onRetry={refresh} />
  ) : (
    <Loading />
  );
  return (
    <Screen title={t("clock.title")} subtitle={workplace.name} place="tab">
      {state ? <Clock state={state} /> : unknown}
    </Screen>
  );
}

function Clock({ state }: { state: ClockState }): ReactNode {
  const now = useNow(MINUTE_MS);
  const scanner = useScanner(now);
  const openShift = openShiftAmong(state.recentShifts);
  return (
    <Scroll refreshable>
      <ScanFeedback scanner={scanner} openShift={openShift} />
      <OutboxNotices isScanning={scanner.busy} />
      <InboxNotices />
      <ShiftState openShift={openShift} />
      <ScanButtons openShift={openShift} now={now} scanner={scanner} />
      {openShift && <AlreadyLeft shift={openShift} />}
      <HoursSoFar state={state} now={now} />
    </Scroll>
  );
}

function AlreadyLeft({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const open = (): void => router.navigate(`/shifts/${shift.id}/forgotten-exit`);
  return <Button look="quiet" label={t("corrections.alreadyLeft")} onPress={open} />;
}
