import type { Intent } from "@staff-clock/core/api/scans";
import { MINUTE_MS, msBetween } from "@staff-clock/core/time";
import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { Haptic } from "../../device/device.ts";
import { scanTag, type ScanResult } from "../../outbox/scan-tag.ts";
import { useServices } from "../../services-context.ts";
import { useTagReader, type TagReader } from "../tags/use-tag-reader.ts";
import { useMembership } from "../workplace/membership.ts";

// Long enough to notice a mistake, and short enough not to be taken for the next shift's.
const RESULT_SHOWS_FOR_MS = 10 * MINUTE_MS;

const HAPTICS: Record<ScanResult["outcome"], Haptic> = {
  clocked_in: "clocked_in",
  clocked_out: "clocked_out",
  saved: "saved",
  held: "refused",
  ignored: "saved",
  double_tap: "saved",
  refused: "refused",
};

export interface Scanner {
  reader: TagReader;
  scan: (intent: Intent) => void;
  busy: boolean;
  result: ScanResult | null;
  couldNotStore: boolean;
}

export function useScanner(now: Date): Scanner {
  const services = useServices();
  const { device, lastKnown, chosenWorkplace, outbox } = services;
  const workplaceId = useMembership().workplace.id;
  const reader = useTagReader();
  const answered = useStore(outbox.lastVerdict);
  const scanning = useMutation({
    mutationFn: readAndScan,
    onError: () => device.haptics.play("refused"),
  });

  async function readAndScan(intent: Intent): Promise<{ result: ScanResult; at: Date } | null> {
    const uid = await reader.read();
    if (!uid) return null;

    const result = await scanTag(services, uid, { workplaceId, intent });
    device.haptics.play(HAPTICS[result.outcome]);
    if (result.outcome !== "refused") void chosenWorkplace.save(result.workplaceId ?? workplaceId);
    return { result, at: lastKnown.now() };
  }

  function resultToShow(): ScanResult | null {
    if (!scanning.data || msBetween(scanning.data.at, now) > RESULT_SHOWS_FOR_MS) return null;
    const { result } = scanning.data;
    const isAnsweredSince = result.outcome === "saved" && result.scanId === answered?.scanId;
    return isAnsweredSince ? answered.verdict : result;
  }

  const { mutate: scan, isPending: busy, isError: couldNotStore } = scanning;
  return { reader, scan, busy, result: resultToShow(), couldNotStore };
}
