import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { verdictCodeSchema, type RefusedScan, type StoredScan } from "../../outbox/entries.ts";
import { useServices } from "../../services-context.ts";
import { Announcement } from "../../ui/banner.tsx";
import { useFormat } from "../workplace/membership.ts";
import { useOutboxEntries } from "./use-clock.ts";

export function OutboxNotices({ isScanning }: { isScanning: boolean }): ReactNode {
  const entries = useOutboxEntries();
  const refused = entries.filter((entry) => entry.kind === "refused_scan");
  const waiting = entries.filter((entry) => entry.kind === "scan");
  return (
    <>
      {verdictCodeSchema.options.map((code) => (
        <Refused key={code} code={code} scans={refused.filter((scan) => scan.code === code)} />
      ))}
      {waiting.length > 0 && !isScanning && <Waiting scans={waiting} />}
    </>
  );
}

function Waiting({ scans }: { scans: StoredScan[] }): ReactNode {
  const { t } = useTranslation();
  const describe = useDescribeScan();
  const knownUids = useServices()
    .outbox.predictStates()
    .flatMap((state) => state.tagUids);
  const lines = [scans.map(describe).join(" · ")];
  if (scans.some((scan) => !knownUids.includes(scan.tagUid)))
    lines.push(t("clock.unknownTagWaits"));
  return (
    <Announcement
      tone="attention"
      icon="cloud-upload"
      title={t("clock.saved")}
      detail={lines.join("\n")}
    />
  );
}

function Refused({ code, scans }: { code: RefusedScan["code"]; scans: RefusedScan[] }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const describe = useDescribeScan();
  if (scans.length === 0) return null;
  return (
    <Announcement
      tone="harm"
      title={t(`refusals.${code}`)}
      detail={t("clock.notRecorded", { scan: scans.map(describe).join(" · ") })}
      action={{
        label: t("common.dismiss"),
        onPress: () => scans.forEach(({ id }) => void outbox.dismiss(id)),
      }}
    />
  );
}

function useDescribeScan(): (scan: Pick<StoredScan, "intent" | "deviceTime">) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastKnown } = useServices();
  return ({ intent, deviceTime }) =>
    t(`clock.scanAt.${intent}`, { when: format.dayAndTime(lastKnown.serverTimeAt(deviceTime)) });
}
