import type { Shift } from "@staff-clock/core/api/shifts";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Announcement } from "../../ui/banner.tsx";
import { ReaderState } from "../tags/reader-state.tsx";
import { useFormat } from "../workplace/membership.ts";
import type { Scanner } from "./use-scanner.ts";

interface Props {
  scanner: Scanner;
  openShift: Shift | null;
}

/** What the last scan did. Waiting and refused scans outlast the screen, so the outbox tells those. */
export function ScanFeedback({ scanner, openShift }: Props): ReactNode {
  const { t } = useTranslation();
  const { reader, result, couldNotStore } = scanner;

  if (couldNotStore) return <Announcement tone="harm" title={t("clock.notStored")} />;
  if (!result) return <ReaderState reader={reader} />;
  if (result.outcome === "ignored" || result.outcome === "double_tap") {
    return (
      <Announcement
        tone="neutral"
        icon="repeat"
        title={t("clock.ignored")}
        detail={t("clock.ignoredWhy")}
      />
    );
  }
  if (result.outcome === "clocked_in" && openShift) return <ClockedIn shift={openShift} />;
  if (result.outcome === "clocked_out" && result.shift) return <ClockedOut shift={result.shift} />;
  return null;
}

function ClockedIn({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const time = useFormat().time(shift.startAt);
  const router = useRouter();
  const onPress = (): void => router.navigate(`/shifts/${shift.id}/was-leaving`);
  return (
    <Announcement
      tone="accent"
      icon="checkmark-circle"
      title={t("clock.clockedIn", { time })}
      action={{ label: t("corrections.wasLeaving"), onPress }}
    />
  );
}

function ClockedOut({ shift: { id, startAt, endAt } }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const onPress = (): void => router.navigate(`/shifts/${id}/request`);
  if (!endAt) return null;
  return (
    <Announcement
      tone="neutral"
      icon="log-out"
      action={{ label: t("corrections.notRight"), onPress }}
      title={t("clock.clockedOut", { time: format.time(endAt) })}
      detail={format.rangeAndLength(startAt, endAt)}
    />
  );
}
