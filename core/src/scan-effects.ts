import type { Shift, TimeSource } from "./api/shifts.ts";
import { dropSeconds } from "./time.ts";

type Owner = Pick<Shift, "id" | "workplaceId" | "memberId" | "displayName">;

interface Clocking {
  scannedAt: Date;
  late: boolean;
}

export function shiftOpenedBy({ scannedAt, late }: Clocking, owner: Owner): Shift {
  return { ...openShiftAt(dropSeconds(scannedAt), "tag", owner), startSyncedLate: late };
}

export function openShiftAt(startAt: Date, startSource: TimeSource, owner: Owner): Shift {
  return {
    ...owner,
    status: "open",
    startAt,
    startSource,
    startSyncedLate: false,
    endAt: null,
    endSource: null,
    endSyncedLate: false,
    claimedEndAt: null,
    leftAreaAt: null,
  };
}

export function shiftClosedBy({ scannedAt, late }: Clocking, shift: Shift): Shift {
  const endAt = dropSeconds(scannedAt);
  return { ...shift, status: "closed", endAt, endSource: "tag", endSyncedLate: late };
}
