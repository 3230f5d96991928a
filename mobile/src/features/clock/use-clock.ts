import type { ClockState } from "@staff-clock/core/api/scans";
import { useStore } from "zustand";
import type { Entry } from "../../outbox/entries.ts";
import { useServices } from "../../services-context.ts";

/** The last known state plus the waiting scans. Undefined until the server has answered once. */
export function useClockState(memberId: string): ClockState | undefined {
  const { lastKnown, outbox } = useServices();
  useStore(lastKnown.store);
  useStore(outbox.store);
  return outbox.predictStates().find((state) => state.memberId === memberId);
}

export function useOutboxEntries(): Entry[] {
  const { outbox } = useServices();
  useStore(outbox.store);
  return outbox.entries();
}

/** Only the server can tell a newly registered tag from a bus card, so the state is in doubt. */
export function useIsUnknownTagWaiting(): boolean {
  const knownUids = useServices()
    .outbox.predictStates()
    .flatMap((state) => state.tagUids);
  return useOutboxEntries().some(
    (entry) => entry.kind === "scan" && !knownUids.includes(entry.tagUid),
  );
}
