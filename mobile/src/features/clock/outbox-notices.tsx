import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isNotice, type Notice, type StoredScan } from "../../outbox/entries.ts";
import { useServices } from "../../services-context.ts";
import { Announcement } from "../../ui/banner.tsx";
import { useFormat, useMembership } from "../workplace/membership.ts";
import { useClockState, useIsUnknownTagWaiting, useOutboxEntries } from "./use-clock.ts";

export function OutboxNotices({ isScanning }: { isScanning: boolean }): ReactNode {
  const entries = useOutboxEntries();
  const notices = entries.filter(isNotice);
  const causeOf = ({ kind, cause }: Notice): string => `${kind} ${cause}`;
  const waiting = entries.filter((entry) => entry.kind === "scan");
  return (
    <>
      {[...new Set(notices.map(causeOf))].map((cause) => (
        <DidNotClock key={cause} notices={notices.filter((notice) => causeOf(notice) === cause)} />
      ))}
      {waiting.length > 0 && !isScanning && <Waiting scans={waiting} />}
    </>
  );
}

function Waiting({ scans }: { scans: StoredScan[] }): ReactNode {
  const { t } = useTranslation();
  const describe = useDescribeScan();
  const format = useFormat();
  const isUnknownTagWaiting = useIsUnknownTagWaiting();
  const shift = useClockState(useMembership().id)?.recentShifts.at(-1);

  const lines = [scans.map(describe).join(" · ")];
  if (isUnknownTagWaiting) lines.push(t("clock.unknownTagWaits"));
  else if (shift?.endAt) lines.push(format.rangeAndLength(shift.startAt, shift.endAt));
  return (
    <Announcement
      tone="attention"
      icon="cloud-upload"
      title={t("clock.saved")}
      detail={lines.join("\n")}
    />
  );
}

/** One card for all the scans that share a cause. */
function DidNotClock({ notices }: { notices: Notice[] }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const scans = notices.map(useDescribeScan()).join(" · ");
  const dismiss = (): void => notices.forEach(({ id }) => void outbox.dismiss(id));
  const action = { label: t("common.dismiss"), onPress: dismiss };
  const [first] = notices;
  if (!first) return null;

  if (first.kind === "held_scan") {
    const detail = `${scans}\n${t(`held.${first.cause}`)}`;
    return (
      <Announcement
        tone="attention"
        icon="hourglass"
        title={t("clock.held")}
        detail={detail}
        action={action}
      />
    );
  }
  const detail = t("clock.notRecorded", { scan: scans });
  return (
    <Announcement
      tone="harm"
      title={t(`refusals.${first.cause}`)}
      detail={detail}
      action={action}
    />
  );
}

function useDescribeScan(): (scan: StoredScan | Notice) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastKnown } = useServices();
  return (scan) =>
    t(`clock.scanAt.${scan.intent}`, { when: format.dayAndTime(lastKnown.timeOf(scan)) });
}
